/** Puts the fake cloud into the condition that leads to each sync state. */
import type { SyncStatus } from '../../src/services/sync/syncState';
import { FakeCloudAccount } from './fakeCloudAccount';
import type { FakeCloudStore } from './fakeCloudStore';

type CloudScenario = Exclude<SyncStatus['kind'], 'starting'> | 'quarantined';

/**
 * Apply one after the device's first sync, then sync again. `storageFull` needs a change waiting in
 * the outbox, and `currencyMismatch` a stored amount in a currency with decimals.
 */
export const CLOUD_SCENARIOS: Record<CloudScenario, (store: FakeCloudStore) => void> = {
  upToDate: () => undefined,
  syncing(store) {
    store.onRequest = () => new Promise(() => undefined);
  },
  offline(store) {
    store.errorCode = 'networkUnavailable';
  },
  retrying(store) {
    store.errorCode = 'serviceUnavailable';
  },
  cloudOff(store) {
    store.account = null;
  },
  accountUnavailable(store) {
    store.errorCode = 'accountTemporarilyUnavailable';
  },
  configurationError(store) {
    store.errorCode = 'missingEntitlement';
  },
  storageFull(store) {
    if (store.account) store.account.isFull = true;
  },
  accountChanged(store) {
    store.account = new FakeCloudAccount('another-account');
  },
  dataRemoved: (store) => store.account?.removeZones('userDeletedZone'),
  updateRequired: (store) => store.account?.writeRecord('orders.newer', '{"formatVersion":1000}'),
  quarantined: (store) => store.account?.writeRecord('orders.invalid', 'not JSON'),
  currencyMismatch(store) {
    const payload = {
      formatVersion: 1,
      pushId: 'another-device',
      tableName: 'settings',
      id: 'currency',
      updatedAt: 1,
      fields: { deletedAt: null, restoredAt: null, value: '"EUR"' },
    };
    store.account?.writeRecord('settings.currency', JSON.stringify(payload));
  },
};
