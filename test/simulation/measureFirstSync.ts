/**
 * Usage: tsx test/simulation/measureFirstSync.ts ORDER_COUNT
 * Measures a shop's first upload and a new device's first download, on file databases. Each phase
 * runs in its own process without a JIT, so that its peak memory is one device's.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedLargeShop } from '../../dev/sampleData/seedLargeShop';
import { countOrders } from '../../src/database/queries/orderLists';
import type { CloudPage, OutgoingRecord, PushResult } from '../../src/platform/cloudStore';
import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { createOfflineDevice, goOnline } from '../helpers/syncDevices';

const PHASES = ['seed', 'upload', 'download'];

/** Two pushes of 100 records fill one page of 200. */
const PUSHES_PER_PAGE = 2;

/** Keeps each push in a file, so that the cloud's copy of the data takes no memory. */
class FileCloudAccount extends FakeCloudAccount {
  private pushCount = 0;

  constructor(private readonly directory: string) {
    super();
  }

  override saveRecords(records: readonly OutgoingRecord[]): PushResult[] {
    const savedRecords = records.map((record) => ({ ...record, changeTag: '1' }));
    writeFileSync(this.getPath(this.pushCount), JSON.stringify(savedRecords));
    this.pushCount += 1;
    return savedRecords.map(({ name, changeTag }) => ({ name, changeTag, outcome: 'saved' }));
  }

  override readChanges(since: string | null): CloudPage {
    const startIndex = Number(since);
    const endIndex = startIndex + PUSHES_PER_PAGE;
    const records = Array.from({ length: PUSHES_PER_PAGE }, (_item, offset) => startIndex + offset)
      .map((index) => this.getPath(index))
      .filter((path) => existsSync(path))
      .flatMap((path) => JSON.parse(readFileSync(path, 'utf8')));
    const hasMore = existsSync(this.getPath(endIndex));
    return { records, deletedNames: [], changeToken: String(endIndex), hasMore };
  }

  private getPath(pushIndex: number) {
    return join(this.directory, `push-${pushIndex}.json`);
  }
}

async function runPhase(orderCount: number, phase: string, directory: string) {
  const databasePath = join(directory, phase === 'download' ? 'new.db' : 'old.db');
  const device = await createOfflineDevice(new FileCloudAccount(directory), {
    openSqlConnection: async () => openNodeSqlConnection(databasePath),
  });
  if (phase === 'seed') {
    await seedLargeShop(device, orderCount);
  } else {
    const startTime = performance.now();
    const startUsage = process.cpuUsage();
    await goOnline(device);
    const { user, system } = process.cpuUsage(startUsage);
    const cpuMs = Math.round((user + system) / 1000);
    const elapsedMs = Math.round(performance.now() - startTime);
    const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
    assert.equal(device.engine.getState().kind, 'upToDate');
    assert.equal(await countOrders(device.database), orderCount);
    console.log(JSON.stringify({ phase, orderCount, elapsedMs, cpuMs, peakMemoryMb }));
  }
  await device.engine.stop();
  await device.database.destroy();
}

function runAllPhases(orderCount: string) {
  const directory = mkdtempSync(join(tmpdir(), 'first-sync-'));
  try {
    for (const phase of PHASES) {
      const nodeArguments = ['--jitless', '--import', 'tsx', __filename];
      execFileSync(process.execPath, [...nodeArguments, orderCount, phase, directory], {
        stdio: 'inherit',
      });
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const [orderCount, phase, directory] = process.argv.slice(2);
if (phase === undefined) {
  runAllPhases(orderCount);
} else {
  void runPhase(Number(orderCount), phase, directory);
}
