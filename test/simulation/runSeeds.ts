/** Usage: tsx test/simulation/runSeeds.ts [--first 1] [--count 10000] */
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { runSimulation } from './runSimulation';

const positiveInteger = z.coerce.number().int().positive();

async function runSeeds() {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '10000' },
    },
  });
  const { first, count } = z
    .object({ first: positiveInteger, count: positiveInteger })
    .parse(values);

  const totals = { seedCount: count, failureCount: 0, editCount: 0, replacedCount: 0 };
  for (let seed = first; seed < first + count; seed += 1) {
    try {
      const { editCount, replacedCount } = await runSimulation(seed);
      totals.editCount += editCount;
      totals.replacedCount += replacedCount;
    } catch (error) {
      totals.failureCount += 1;
      console.error(`seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    }
  }
  console.log(JSON.stringify(totals));
  process.exitCode = totals.failureCount === 0 ? 0 : 1;
}

// A deadlock empties the event loop, and must not look like success.
process.exitCode = 1;
void runSeeds();
