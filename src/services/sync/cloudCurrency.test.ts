import { GERMANY_LOCALE, JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { listRows } from '../../../test/helpers/csvFiles';
import { createProduct } from '../../../test/helpers/records';
import {
  createDevicePair,
  createOfflineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { changeCurrency } from '../settings/currency';
import { getSettings } from '../settings/settings';

/** The cloud holds amounts in USD, and a new device holds one in `locale`'s currency. */
async function createMismatch(locale = JAPAN_LOCALE) {
  const pair = await createPairWithOrder({ items: [{}] });
  const newPhone = await createOfflineDevice(pair.account, { locale });
  await createProduct(newPhone, { unitPrice: 1500 });
  return { ...pair, newPhone };
}

test('a device without amounts adopts the cloud’s currency over its own later choice', async () => {
  const { account } = await createPairWithOrder({ items: [{}] });
  const newPhone = await createOfflineDevice(account);
  newPhone.clock.advanceBy(60_000);
  await changeCurrency(newPhone, 'JPY');

  await goOnline(newPhone);

  expect((await getSettings(newPhone)).currency).toBe('USD');
});

test.each([JAPAN_LOCALE, GERMANY_LOCALE])(
  'a first sync with amounts in $currencyCode stops and names both currencies',
  async (locale) => {
    const { newPhone } = await createMismatch(locale);

    await goOnline(newPhone);

    expect(newPhone.engine.getState()).toMatchObject({
      kind: 'currencyMismatch',
      deviceCurrency: locale.currencyCode,
      cloudCurrency: 'USD',
    });
  },
);

test('a cloud that another device refills in another currency stops sync', async () => {
  const { account, phone, newPhone } = await createMismatch(GERMANY_LOCALE);
  account.removeZones('zoneNotFound');
  await goOnline(newPhone);

  await syncDevices(phone);

  expect(phone.engine.getState()).toMatchObject({ kind: 'currencyMismatch', cloudCurrency: 'EUR' });
});

test('choosing the cloud’s currency ends the quarantine of its earlier record', async () => {
  const { account, newPhone } = await createMismatch();
  const { name, payload } = account.records.get('settings.currency');
  account.writeRecord(name, 'not JSON');
  newPhone.cloudStore.failNext('push', 'networkFailure');
  await goOnline(newPhone);
  account.writeRecord(name, payload);
  await syncDevices(newPhone);

  await newPhone.engine.chooseCurrency('USD');

  expect(newPhone.engine.getState()).toMatchObject({ kind: 'upToDate', quarantinedCount: 0 });
});

test('no amount is exchanged when the currency is on the last page', async () => {
  const { account, phone, newPhone } = await createMismatch();
  const { name, payload } = account.records.get('settings.currency');
  account.writeRecord(name, payload);
  account.pageSize = 1;

  await goOnline(newPhone, phone);

  expect(await listRows(newPhone, 'orderItems')).toEqual([]);
  expect(await listRows(phone, 'products')).toEqual([]);
});

test('no amount is pushed when another currency arrives between pull and push', async () => {
  const { account, phone } = await createDevicePair();
  const newPhone = await createOfflineDevice(account, { locale: JAPAN_LOCALE });
  const productId = await createProduct(newPhone);
  runDuringRequest(newPhone, 'push', async () => {
    await createProduct(phone);
    await syncDevices(phone);
  });

  await goOnline(newPhone);

  expect(account.records.has(`products.${productId}`)).toBe(false);
});

test('no amount is pushed while the currency’s record fails', async () => {
  const { account, phone } = await createDevicePair();
  phone.cloudStore.recordErrorCodes.set('settings.currency', 'unknown');

  await createProduct(phone);
  await syncDevices(phone);

  expect(account.records.size).toBe(0);
});

test('the chosen currency becomes this device’s', async () => {
  const { newPhone } = await createMismatch();
  await goOnline(newPhone);

  await newPhone.engine.chooseCurrency('USD');

  expect((await getSettings(newPhone)).currency).toBe('USD');
});

test('after the choice, amounts sync without conversion', async () => {
  const { phone, newPhone } = await createMismatch();
  await goOnline(newPhone);

  await newPhone.engine.chooseCurrency('USD');
  await syncDevices(phone);

  expect(await listRows(phone, 'products')).toMatchObject([{ unitPrice: 1500 }]);
});

test('choosing a currency of another scale asks on the other devices too', async () => {
  const { phone, newPhone } = await createMismatch();
  await goOnline(newPhone);

  await newPhone.engine.chooseCurrency('JPY');
  await syncDevices(phone);

  expect(newPhone.engine.getState().kind).toBe('upToDate');
  expect(phone.engine.getState()).toMatchObject({ kind: 'currencyMismatch', cloudCurrency: 'JPY' });
});

test('a change to a currency of the same scale reaches a device that shared the old one', async () => {
  const { phone, tablet } = await createPairWithOrder({ items: [{}] });
  await goOffline(tablet);
  await changeCurrency(phone, 'EUR');

  await goOnline(phone, tablet);

  expect((await getSettings(tablet)).currency).toBe('EUR');
});
