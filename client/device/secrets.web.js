// Browsers have no keychain; the origin's own storage is the nearest thing.
const named = (key) => `secret.${key}`;

export const readSecret = async (key) => localStorage.getItem(named(key));
export const saveSecret = async (key, value) => localStorage.setItem(named(key), value);
export const removeSecret = async (key) => localStorage.removeItem(named(key));
