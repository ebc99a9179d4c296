/**
 * Sequences of writes, each of which must be atomic and durable. They are deterministic: a given
 * number of steps always leaves the same rows.
 */
import { range } from 'es-toolkit/math';

import { SeededRandom } from '../../dev/sampleData/seededRandom';
import { seedLargeShop } from '../../dev/sampleData/seedLargeShop';
import { MIGRATIONS, type Migration } from '../../src/database/migrations/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { DAY_MS } from '../../src/domain/dates';
import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { commitRestore } from '../../src/services/backup/commitRestore';
import { prepareRestore } from '../../src/services/backup/prepareRestore';
import { changeOrderStatus } from '../../src/services/orders/changeOrderStatus';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { exportZip, getPlan } from '../helpers/csvFiles';
import { setTier } from '../helpers/entitlement';
import { createOrder, updateOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';
import { openFileContext } from './databaseFiles';

const INITIAL_ORDER_COUNT = 200;
const RESTORED_ORDER_COUNTS = [300, 600];
const ADDED_MIGRATION_COUNTS = [2, 4, 6, 8, 10];

type Step = () => Promise<unknown>;

export const WORKLOADS = {
  save: listSaveSteps,
  restore: listRestoreSteps,
  migrate: listMigrationSteps,
};

export type WorkloadName = keyof typeof WORKLOADS;

/** Writes the shop that every workload starts from. */
export async function createInitialDatabase(path: string) {
  const context = await openFileContext(path);
  await setTier(context, 'pro');
  await seedLargeShop(context, INITIAL_ORDER_COUNT);
  await context.database.destroy();
}

export function openLatestRelease(path: string) {
  return openRelease(path, Math.max(...ADDED_MIGRATION_COUNTS));
}

/** Returns a migration like that of a later release: it changes the schema and rewrites existing rows. */
export function buildMigration(version: number): Migration {
  return [
    `ALTER TABLE orders ADD COLUMN label${version} TEXT`,
    `UPDATE orders SET label${version} = title || notes || id`,
    `CREATE INDEX ordersByLabel${version} ON orders (label${version})`,
    `CREATE TABLE itemCopies${version} AS SELECT * FROM orderItems`,
  ];
}

/** Creates, edits and ships orders. Each write spans several tables. */
async function listSaveSteps(path: string): Promise<Step[]> {
  const random = new SeededRandom(1);
  const context = { ...(await openFileContext(path)), generateId: () => random.drawId() };
  const deadline = context.clock.now() + 7 * DAY_MS;
  const items = [{ name: 'Mug' }, { name: 'Saucer' }];
  let id = '';
  return range(10).flatMap(() => [
    async () => {
      id = await createOrder(context, { deadline, items });
    },
    () => updateOrder(context, id, { notes: 'Gift wrap. '.repeat(500), shippingFee: 500 }),
    () => changeOrderStatus(context, [id], SHIPPED_STATUS_ID),
  ]);
}

/** Restores backups that replace some of the stored records and add others. */
async function listRestoreSteps(path: string): Promise<Step[]> {
  const context = await openFileContext(path);
  const steps: Step[] = [];
  for (const orderCount of RESTORED_ORDER_COUNTS) {
    const source = await createTestContext();
    await seedLargeShop(source, orderCount);
    const plan = getPlan(await prepareRestore(context, [await exportZip(source)]));
    steps.push(() => commitRestore(context, plan, 'replace'));
  }
  return steps;
}

/** Each step is a launch of a release with two more migrations. */
async function listMigrationSteps(path: string): Promise<Step[]> {
  return ADDED_MIGRATION_COUNTS.map((count) => () => openRelease(path, count));
}

async function openRelease(path: string, addedMigrationCount: number) {
  const migrations = [...MIGRATIONS, ...range(addedMigrationCount).map(buildMigration)];
  const database = await openDatabase(openNodeSqlConnection(path), migrations);
  await database.destroy();
}
