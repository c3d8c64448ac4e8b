// The database keeps epoch milliseconds; the rules and the API speak ISO 8601.
export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());

export const toMs = (iso) => (iso === null ? null : Date.parse(iso));
