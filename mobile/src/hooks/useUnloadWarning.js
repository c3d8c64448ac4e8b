// Only a browser can reload or close the app with a form open.
export function useUnloadWarning() {}
