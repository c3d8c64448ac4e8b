/** The names of the values that were changed in an editor's draft. */
export const typedKeys = ({ initial, values }) =>
  Object.keys(values).filter((key) => JSON.stringify(values[key]) !== JSON.stringify(initial[key]));
