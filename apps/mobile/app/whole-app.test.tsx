import { find, findById, findByLabel, findInList, press, startApp } from '../testing/start-app';
import { act, fireEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { BackHandler, type HardwareBackPressEvent } from 'react-native';
import { secureStorage } from '../platform/secure-storage';

const { files } = jest.requireMock<typeof import('../testing/op-sqlite')>(
  '@op-engineering/op-sqlite',
);

const PRODUCT = 'Chaskaa Zeera Biscuits Family Pack';

/** Presses Android's back button, and tells whether the app took it or would be left. */
function useBackButton(): () => Promise<boolean> {
  type Handler = Parameters<typeof BackHandler.addEventListener>[1];
  const handlers = new Set<Handler>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async () => {
    let taken = false;
    await act(async () => {
      taken = [...handlers].reverse().some((handler) => handler({} as HardwareBackPressEvent));
    });
    return taken;
  };
}

it('books an order in Urdu without what Hermes lacks, and goes back by the back button', async () => {
  expect([Intl.RelativeTimeFormat, Intl.Locale, crypto.subtle]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  jest.mocked(getLocales).mockReturnValueOnce([{ languageCode: 'ur' }] as never);
  const back = useBackButton();
  await startApp();
  await press('نمونے کے ڈیٹا سے آزمائیں');
  await findById('tab-Routes');
  await press('Gulberg');
  fireEvent.press(await findInList(t('routes.orderFor', { name: 'Madina General Store' })));

  fireEvent.changeText(await findByLabel(t('cart.search')), 'zeera family');
  fireEvent.changeText(await findInList(t('ui.stepper.quantity', { name: PRODUCT })), '۲');
  expect(await findById('total')).toHaveTextContent(/234\.00/);
  await press(t('cart.book'));
  expect(await findById('document-total')).toHaveTextContent(/234\.00/);

  expect([await back(), await back()]).toEqual([true, true]);
  await find('سِنک ہو گیا');
  const office = files.get('books/sample-office.db')!.sqlite;
  expect(office.prepare("select totalMinor from orders where customerId = 'c-1'").all()).toEqual([
    { totalMinor: 23_400 },
  ]);
  expect(await back()).toBe(false);

  const arabic = [1, 2, 3, 11].map((count) => t('queue.badge.pending', { lng: 'ar', count }));
  expect(arabic).toEqual(['١ معلّقة', '٢ معلّقتان', '٣ معلّقات', '١١ معلّقة']);
});

it('says that it cannot open its data, keeps it, and erases it only when told to', async () => {
  await startApp();
  await press('Try with sample data');
  await findById('tab-Routes');
  const key = (await secureStorage.get('database-key.phone'))!;

  await secureStorage.set('database-key.phone', '0'.repeat(64));
  await startApp();
  await find("This phone's data cannot be opened");
  await secureStorage.set('database-key.phone', key);
  await press('Try again');
  await findById('tab-Routes');

  await secureStorage.remove('database-key.phone');
  await startApp();
  await press('Start over');
  expect(files.size).toBe(2);
  await press('Erase');
  await find('Try with sample data');
  expect(files.size).toBe(0);
});

it('asks for a sign-in after a reinstall, though iOS has kept the secure store', async () => {
  const account = {
    kind: 'office',
    server: 'http://127.0.0.1:1',
    userId: 'u',
    name: '',
    email: '',
  };
  await secureStorage.set('account', JSON.stringify(account));
  await startApp();
  await find('Try with sample data');
  expect(await secureStorage.get('account')).toBeNull();
});
