import { runWrite } from '../../src/database/write/runWrite';
import { startSyncEngine } from '../../src/services/sync/syncEngine';
import { CLOUD_SCENARIOS } from '../../test/fakes/cloudScenarios';
import { SAMPLE_ORDER_IDS } from '../sampleData/shopProfile';
import type { BrowserContext } from './prepareShop';
import type { Scenario } from './scenario';

const EDITED_ORDER_ID = SAMPLE_ORDER_IDS.mugSet;

/** Completes a first sync, makes one more edit, and puts the fake cloud into the scenario's state. */
export async function prepareCloud(context: BrowserContext, { cloud }: Scenario): Promise<void> {
  if (cloud !== 'cloudOff') {
    const engine = startSyncEngine(context);
    await engine.waitUntilIdle();
    await engine.stop();
    await runWrite(context, (writer) =>
      writer.updateRows('orders', [EDITED_ORDER_ID], { trackingNumber: 'RR123456785' }),
    );
  }
  if (cloud === 'conflict') await writeLaterCloudEdit(context);
  else CLOUD_SCENARIOS[cloud](context.cloudStore);
}

/** Stands in for another device that edits the same order a second later. */
async function writeLaterCloudEdit({ cloudStore, clock }: BrowserContext): Promise<void> {
  const record = await cloudStore.fetchRecord(`orders.${EDITED_ORDER_ID}`);
  if (!record) return;
  const version = {
    ...(JSON.parse(record.payload) as object),
    pushId: 'another-device',
    updatedAt: clock.now() + 1000,
  };
  cloudStore.account?.writeRecord(record.name, JSON.stringify(version));
}
