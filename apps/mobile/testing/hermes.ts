// Takes from Node what Hermes lacks, so that code which needs it fails here and not on a phone.
import { Platform } from 'react-native';

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) Reflect.deleteProperty(Intl, name);
}
for (const format of [Intl.NumberFormat, Intl.DateTimeFormat]) {
  Reflect.deleteProperty(format.prototype, 'formatRange');
  Reflect.deleteProperty(format.prototype, 'formatRangeToParts');
}
if (Platform.OS === 'ios') Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

Reflect.deleteProperty(Array.prototype, 'toSorted');
for (const name of ['crypto', 'Crypto', 'CompressionStream', 'WebAssembly']) {
  Reflect.deleteProperty(globalThis, name);
}
