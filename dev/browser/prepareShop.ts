import { z } from 'zod';

import { readLocalValue } from '../../src/database/queries/settings';
import { runWrite } from '../../src/database/write/runWrite';
import { hasProEntitlement, writeEntitlement } from '../../src/services/entitlement/entitlement';
import type { ServiceContext } from '../../src/services/serviceContext';
import { openServiceContext } from '../../src/services/startup';
import { seedExtremeShop } from '../sampleData/seedExtremeShop';
import { seedLargeShop } from '../sampleData/seedLargeShop';
import { seedSampleShop } from '../sampleData/seedSampleShop';
import type { BrowserDependencies } from './createBrowserDependencies';
import { addSamplePhotos } from './samplePhotos';
import type { Scenario } from './scenario';

const SEEDED_KEY = 'previewSeeded';

export type BrowserContext = BrowserDependencies & ServiceContext;

/** Fills a new database with the scenario's shop, and sets its tier. */
export async function prepareShop(
  dependencies: BrowserDependencies,
  scenario: Scenario,
): Promise<BrowserContext> {
  const context = await openServiceContext(dependencies);
  const isNew = (await readLocalValue(context.database, SEEDED_KEY, z.boolean())) === null;
  if (isNew) await seedShop(context, scenario);

  const isProByDefault = scenario.data !== 'empty' || (await hasProEntitlement(context.database));
  const isPro = scenario.tier === undefined ? isProByDefault : scenario.tier === 'pro';
  context.billing.purchaseState = isPro ? 'purchased' : null;
  await runWrite(context, async (writer) => {
    await writeEntitlement(writer, isPro);
    await writer.saveLocalValue(SEEDED_KEY, true);
  });
  return context;
}

async function seedShop(context: BrowserContext, { data, orders }: Scenario): Promise<void> {
  if (data === 'large') await seedLargeShop(context, orders);
  if (data === 'extreme') await seedExtremeShop(context);
  if (data === 'sample') {
    await seedSampleShop(context);
    await addSamplePhotos(context);
  }
}
