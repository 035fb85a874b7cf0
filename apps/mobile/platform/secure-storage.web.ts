import type { SecureStorage } from './secure-storage';

// The console shares this origin, and so this storage.
const PREFIX = 'app.';

/** A browser has no keychain: values are as safe as its profile folder. */
export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
};
