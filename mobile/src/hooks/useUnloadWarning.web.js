import { useEffect } from 'react';

const askFirst = (event) => event.preventDefault();

/** Has the browser ask before it reloads or closes the page. */
export function useUnloadWarning(isNeeded) {
  useEffect(() => {
    if (!isNeeded) return undefined;
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [isNeeded]);
}
