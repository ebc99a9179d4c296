import { z } from 'zod';

import { CLOUD_SCENARIOS } from '../../test/fakes/cloudScenarios';

const CLOUD_SCENARIO_NAMES = Object.keys(CLOUD_SCENARIOS) as (keyof typeof CLOUD_SCENARIOS)[];

/** The preview's URL parameters. */
const scenarioSchema = z.object({
  /** Each shop, in each language, keeps its own changes across reloads. `large` keeps none. */
  data: z.enum(['sample', 'empty', 'large', 'extreme']).default('sample'),
  /** The size of the `large` shop. */
  orders: z.coerce.number().int().positive().default(5000),
  /** Discards the shop's changes. */
  reset: z.string().optional(),
  language: z.enum(['en', 'ja']).default(navigator.language.startsWith('ja') ? 'ja' : 'en'),
  /** The default is `free` for the empty shop, and `pro` for the others. */
  tier: z.enum(['free', 'pro']).optional(),
  /** The local time at which the clock starts, such as `2026-10-14T10:00`. */
  now: z.iso.datetime({ local: true }).optional(),
  textScale: z.coerce.number().min(1).max(3).default(1),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  photos: z
    .enum(['permissionDenied', 'noCamera', 'unreadable', 'storageFull', 'notDownloaded', 'adding'])
    .optional(),
  store: z.enum(['loading', 'unreachable', 'cancelled', 'refused', 'deferred']).optional(),
  /** The fake cloud lives in memory, so any state but `cloudOff` keeps no changes. */
  cloud: z.enum([...CLOUD_SCENARIO_NAMES, 'conflict']).default('cloudOff'),
  database: z.enum(['newer', 'unreadable', 'full', 'failingReads']).optional(),
});

export type Scenario = z.infer<typeof scenarioSchema>;

export function readScenario(): Scenario {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
