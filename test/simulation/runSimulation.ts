/** Three devices under random edits and faults. The same seed always gives the same run. */
import assert from 'node:assert/strict';

import { SeededRandom } from '../../dev/sampleData/seededRandom';
import { DAY_MS } from '../../src/domain/dates';
import type { Order } from '../../src/domain/entities';
import type { CloudErrorCode } from '../../src/platform/cloudStore';
import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import type { CloudOperation } from '../fakes/fakeCloudStore';
import { waitForBackgroundTasks } from '../helpers/backgroundTasks';
import {
  createOfflineDevice,
  readSyncedData,
  restartDevice,
  type SyncDevice,
} from '../helpers/syncDevices';
import { assertDeviceInvariants } from './deviceInvariants';
import { EditHistory } from './editHistory';
import { MAKER_ACTIONS } from './makerActions';

const STEP_COUNT = 80;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const FINAL_ROUND_COUNT = 4;
const FAULTY_OPERATIONS: CloudOperation[] = ['push', 'push', 'pull', 'uploadFile', 'downloadFile'];
const FAULT_CODES: CloudErrorCode[] = [
  'serverResponseLost',
  'serverResponseLost',
  'networkFailure',
  'requestRateLimited',
  'zoneBusy',
  'limitExceeded',
  'quotaExceeded',
  'accountTemporarilyUnavailable',
];

class Simulation {
  readonly history = new EditHistory();
  readonly devices: SyncDevice[] = [];
  private readonly account = new FakeCloudAccount();
  private readonly backupOrders: Order[] = [];
  /** Releases the request that a device has in flight. */
  private readonly heldRequests = new Map<SyncDevice, () => void>();
  private holdProbability = 0.25;

  constructor(private readonly random: SeededRandom) {}

  async createDevices() {
    this.account.pageSize = this.random.drawItem([1, 3, 200]);
    for (const offsetMs of CLOCK_OFFSETS_MS) {
      const generateId = () => this.random.drawId();
      const device = await createOfflineDevice(this.account, { generateId });
      device.clock.advanceBy(offsetMs);
      device.cloudStore.onRequest = () => this.holdRequest(device);
      if (this.random.drawBoolean(0.7)) this.toggleConnection(device);
      this.history.observeDevice(device);
      this.devices.push(device);
    }
  }

  async runStep() {
    const { random, history, backupOrders } = this;
    const device = random.drawItem(this.devices);
    // Every engine is now idle or waiting for a held request.
    await waitForBackgroundTasks();
    if (random.drawBoolean(0.55)) {
      await random.drawItem(MAKER_ACTIONS)({ device, random, history, backupOrders });
    } else {
      await this.runEvent(device);
    }
    await waitForBackgroundTasks();
    // Without elapsed time, edits under different clocks can tie.
    if (random.drawBoolean(0.7)) this.advanceClocks(random.drawInteger(1, 10_000));
    for (const other of this.devices) if (random.drawBoolean(0.5)) this.releaseRequest(other);
  }

  /** Removes every fault and lets the devices sync in turn. */
  async finishSyncing() {
    await waitForBackgroundTasks();
    this.holdProbability = 0;
    for (const device of this.devices) {
      device.cloudStore.errorCode = null;
      device.cloudStore.clearInjectedErrors();
      this.releaseRequest(device);
      await device.engine.waitUntilIdle();
    }
    this.advanceClocks(DAY_MS);
    for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
      for (const device of this.devices) {
        await device.engine.syncNow();
        await device.engine.confirmUpload();
      }
    }
  }

  private async runEvent(device: SyncDevice) {
    const { random } = this;
    const percentile = random.drawInteger(1, 100);
    if (device.engine.getState().kind === 'dataRemoved') {
      void device.engine.confirmUpload();
    } else if (percentile <= 42) {
      device.appLifecycle.enterForeground();
    } else if (percentile <= 65) {
      this.toggleConnection(device);
    } else if (percentile <= 81) {
      const operation = random.drawItem(FAULTY_OPERATIONS);
      device.cloudStore.failNext(operation, random.drawItem(FAULT_CODES), random.drawInteger(0, 2));
    } else if (percentile <= 89) {
      await this.killAndRestart(device);
    } else if (percentile <= 92) {
      this.account.expireChangeTokens();
    } else if (percentile <= 94) {
      this.account.removeZones(random.drawItem(['userDeletedZone', 'encryptedDataReset']));
    } else if (percentile <= 96) {
      this.deleteCloudRecord();
    } else {
      this.advanceClocks(31 * DAY_MS);
    }
  }

  /** The request in flight reaches the server, but the app is gone before the response. */
  private async killAndRestart(device: SyncDevice) {
    if (this.heldRequests.has(device)) device.cloudStore.failNext('push', 'serverResponseLost');
    const restart = restartDevice(device);
    this.releaseRequest(device);
    await waitForBackgroundTasks();
    this.releaseRequest(device);
    await restart;
  }

  private deleteCloudRecord() {
    const names = [...this.account.records.keys()];
    if (names.length > 0) this.account.deleteRecord(this.random.drawItem(names));
  }

  private toggleConnection({ cloudStore, networkMonitor }: SyncDevice) {
    cloudStore.errorCode = cloudStore.errorCode ? null : 'networkUnavailable';
    if (!cloudStore.errorCode) networkMonitor.reconnect();
  }

  private advanceClocks(durationMs: number) {
    for (const device of this.devices) device.clock.advanceBy(durationMs);
  }

  private async holdRequest(device: SyncDevice) {
    if (!this.random.drawBoolean(this.holdProbability)) return;
    await new Promise<void>((resolve) => this.heldRequests.set(device, resolve));
  }

  private releaseRequest(device: SyncDevice) {
    this.heldRequests.get(device)?.();
    this.heldRequests.delete(device);
  }
}

/** Rejects when an invariant is violated. `seed` is a positive integer. */
export async function runSimulation(seed: number) {
  // Consecutive seeds would otherwise begin with nearly the same draws.
  const simulation = new Simulation(new SeededRandom(((seed * 2_654_435_761) % 2_147_483_646) + 1));
  const { devices, history } = simulation;
  await simulation.createDevices();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await simulation.runStep();
  await simulation.finishSyncing();

  const expectedData = await readSyncedData(devices[0]);
  for (const device of devices) {
    await assertDeviceInvariants(device, history);
    assert.deepEqual(await readSyncedData(device), expectedData);
  }
  const lostMarkers = await history.findLostMarkers(devices[0]);
  assert.equal(lostMarkers.length, 0, `the edits with markers ${lostMarkers} were lost`);

  for (const device of devices) {
    await device.engine.stop();
    await device.database.destroy();
  }
  return { editCount: history.editCount, replacedCount: history.keptCount };
}
