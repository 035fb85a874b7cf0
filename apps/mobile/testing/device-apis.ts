// Stand-ins for the native libraries that the app's frame uses. All the code above them is real.

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('./op-sqlite'));

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  function set(key: string, value: string): void {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    if (Buffer.byteLength(value) > 2048) throw new Error('Too large for some keychains');
    values.set(key, value);
  }
  return {
    values,
    getItem: (key: string) => values.get(key) ?? null,
    setItem: set,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } =
    jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA1: 'sha1' },
    getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
    digestStringAsync: async (kind: string, text: string) =>
      createHash(kind).update(text).digest('hex'),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const netInfo = jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js');
  return { __esModule: true, ...netInfo, default: netInfo };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These libraries' own JavaScript runs, and checks the arguments that it is given.
Object.assign(jest.requireActual<typeof import('react-native')>('react-native').NativeModules, {
  RNAppAuth: { authorize: jest.fn() },
  RNShare: { getConstants: () => ({}) },
});
