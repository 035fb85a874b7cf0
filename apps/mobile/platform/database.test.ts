import { DATABASE_CONTRACT, runContractCase } from '../testing/database-contract';
import * as adapter from './database';
import { secureStorage } from './secure-storage';

const { files, isSQLCipher } = jest.requireMock<typeof import('../testing/op-sqlite')>(
  '@op-engineering/op-sqlite',
);
const storedKey = () => files.get('books/phone.db')?.key;

it.each(DATABASE_CONTRACT)('$name', async (contractCase) => {
  expect(await runContractCase(contractCase, adapter)).toEqual(contractCase.expected);
});

it('encrypts with a random key from the secure store, and takes a new one after erasing', async () => {
  await (await adapter.openDatabase('phone')).close();
  const first = storedKey();
  expect(first).toBe(`x'${await secureStorage.get('database-key.phone')}'`);
  expect(first).toMatch(/^x'[0-9a-f]{64}'$/);

  await adapter.eraseDatabase('phone');
  expect(await secureStorage.get('database-key.phone')).toBeNull();
  await (await adapter.openDatabase('phone')).close();
  expect(storedKey()).not.toBe(first);
});

it('refuses a file whose key is lost, and leaves it there', async () => {
  await (await adapter.openDatabase('phone')).close();
  const key = storedKey();
  await secureStorage.remove('database-key.phone');
  await expect(adapter.openDatabase('phone')).rejects.toThrow('file is not a database');
  expect(storedKey()).toBe(key);
});

it('refuses to store anything in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValueOnce(false);
  await expect(adapter.openDatabase('phone')).rejects.toThrow('SQLCipher');
});
