// Hermes has no Intl.PluralRules, without which Arabic's six plural forms collapse into two.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ur.js';
import { getRandomValues } from 'expo-crypto';

// Nor has it `crypto`, from which `uuid` draws its random bytes.
if (typeof globalThis.crypto === 'undefined') {
  Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true });
}
