import { CLOUD_SCENARIOS } from '../../../test/fakes/cloudScenarios';
import { createOrder, updateOrder } from '../../../test/helpers/records';
import {
  createOnlineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  readOrderTitle,
  recordRequests,
  restartDevice,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { DAY_MS } from '../../domain/dates';

async function advanceClock(device, durationMs) {
  device.clock.advanceBy(durationMs);
  await device.engine.waitUntilIdle();
}

describe('triggers', () => {
  test('a write is pushed at once', async () => {
    const phone = await createOnlineDevice();

    const orderId = await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(phone.cloudStore.account.records.has(`orders.${orderId}`)).toBe(true);
  });

  test.each([
    ['launch', restartDevice],
    ['foreground', (device) => device.appLifecycle.enterForeground()],
    ['reconnection', (device) => device.networkMonitor.reconnect()],
    ['Sync now', (device) => device.engine.syncNow()],
  ])('%s pulls', async (_name, trigger) => {
    const { phone, tablet, orderId } = await createPairWithOrder();
    await updateOrder(phone, orderId, { title: 'Edited' });
    await phone.engine.waitUntilIdle();

    await trigger(tablet);
    await tablet.engine.waitUntilIdle();

    expect(await readOrderTitle(tablet, orderId)).toBe('Edited');
  });

  test('requests made during a sync become one more sync', async () => {
    const phone = await createOnlineDevice();
    const requests = recordRequests(phone);

    await Promise.all([1, 2, 3, 4].map(() => phone.engine.syncNow()));

    expect(requests).toEqual(['pull', 'pull']);
  });

  test('a stopped engine sends nothing', async () => {
    const phone = await createOnlineDevice();
    const requests = recordRequests(phone);
    await phone.engine.stop();

    await createOrder(phone);
    phone.appLifecycle.enterForeground();
    await phone.engine.syncNow();

    expect(requests).toEqual([]);
  });
});

describe('backoff', () => {
  test.each([
    'networkUnavailable',
    'networkFailure',
    'serviceUnavailable',
    'requestRateLimited',
    'zoneBusy',
    'serverResponseLost',
    'unknown',
  ])('a push that fails with %s is retried', async (code) => {
    const phone = await createOnlineDevice();
    phone.cloudStore.failNext('push', code);
    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    await advanceClock(phone, 2000);

    expect(phone.engine.getState()).toMatchObject({ kind: 'upToDate', pendingCount: 0 });
  });

  test('the delay doubles from 2 seconds up to 5 minutes', async () => {
    const phone = await createOnlineDevice();
    const startTimer = jest.spyOn(phone.clock, 'startTimer');
    await goOffline(phone);
    await syncDevices(phone);

    for (let count = 0; count < 9; count += 1) await advanceClock(phone, DAY_MS);

    const delaysInSeconds = startTimer.mock.calls.map(([, delayMs]) => delayMs / 1000);
    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('a write does not shorten the delay', async () => {
    const phone = await createOnlineDevice();
    phone.cloudStore.failNext('pull', 'zoneBusy');
    await syncDevices(phone);
    const requests = recordRequests(phone);

    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(requests).toEqual([]);
  });

  test.each([
    [59_999, []],
    [60_000, ['pull']],
  ])('%i ms after retryAfterSeconds 60, Sync now has sent %j', async (elapsedMs, expected) => {
    const phone = await createOnlineDevice();
    phone.cloudStore.failNext('pull', 'requestRateLimited', 60);
    await syncDevices(phone);
    const requests = recordRequests(phone);

    await syncDevices(phone);
    await advanceClock(phone, elapsedMs);

    expect(requests).toEqual(expected);
  });

  test.each(['badContainer', 'missingEntitlement', 'invalidArguments', 'quotaExceeded'])(
    '%s is not retried by a timer or a write',
    async (code) => {
      const phone = await createOnlineDevice();
      phone.cloudStore.failNext('push', code);
      await createOrder(phone);
      await phone.engine.waitUntilIdle();
      const requests = recordRequests(phone);

      await createOrder(phone);
      await advanceClock(phone, DAY_MS);

      expect(requests).toEqual([]);
    },
  );

  /** The tablet's disk has no room for the order that it is about to pull. */
  async function createDeviceWithFullDisk() {
    const { phone, tablet } = await createPairWithOrder();
    await createOrder(phone, { notes: 'x'.repeat(10_000) });
    await syncDevices(phone);
    const connection = await tablet.openSqlConnection();
    await connection.execute('PRAGMA max_page_count = 1', []);
    return tablet;
  }

  test('a database failure is retried', async () => {
    const tablet = await createDeviceWithFullDisk();

    await syncDevices(tablet);

    expect(tablet.engine.getState().kind).toBe('retrying');
  });

  test('a database failure is logged', async () => {
    const tablet = await createDeviceWithFullDisk();

    await syncDevices(tablet);

    expect(String(tablet.errorLog.errors)).toContain('disk is full');
  });
});

describe('state', () => {
  const finalKinds = Object.keys(CLOUD_SCENARIOS).filter(
    (kind) => kind !== 'syncing' && kind !== 'quarantined',
  );

  test.each(finalKinds)('the cloud’s condition leads to %s', async (kind) => {
    const { phone } = await createPairWithOrder({ items: [{}] });
    CLOUD_SCENARIOS[kind](phone.cloudStore);

    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(phone.engine.getState().kind).toBe(kind);
  });

  test('the last sync time survives a failure and a restart', async () => {
    const phone = await createOnlineDevice();
    const lastSyncAt = phone.clock.now();
    await goOffline(phone);
    phone.clock.advanceBy(DAY_MS);

    await restartDevice(phone);
    await phone.engine.waitUntilIdle();

    expect(phone.engine.getState()).toMatchObject({ kind: 'offline', lastSyncAt });
  });

  test('offline, subscribers see the number of waiting changes grow', async () => {
    const phone = await createOnlineDevice();
    await goOffline(phone);
    await syncDevices(phone);
    const pendingCounts = [];
    phone.engine.subscribe(() => pendingCounts.push(phone.engine.getState().pendingCount));

    await createOrder(phone);
    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(pendingCounts).toEqual([1, 2]);
  });

  test('a push reports its progress', async () => {
    const phone = await createOnlineDevice();
    await goOffline(phone);
    await createOrder(phone, { items: [{ unitPrice: 0 }, { unitPrice: 0 }] });
    await phone.engine.waitUntilIdle();
    let state;
    runDuringRequest(phone, 'push', () => (state = phone.engine.getState()), 2);

    await goOnline(phone);

    expect(state).toMatchObject({
      kind: 'syncing',
      phase: 'push',
      completedCount: 2,
      totalCount: 3,
    });
  });

  test('getState returns the same object while nothing changes', async () => {
    const { engine } = await createOnlineDevice();

    expect(engine.getState()).toBe(engine.getState());
  });
});
