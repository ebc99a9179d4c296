/** Kills a writing process at random times, and checks what its database holds afterwards. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { isEqual } from 'es-toolkit/predicate';

import { SeededRandom } from '../../dev/sampleData/seededRandom';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { checkIntegrity, dumpDatabase, withTemporaryDirectory } from './databaseFiles';
import {
  createInitialDatabase,
  openLatestRelease,
  WORKLOADS,
  type WorkloadName,
} from './workloads';

const SEED = 20_261_014;

export interface KillTrial {
  acknowledgedCount: number;
  /** `null` when the database passed every check. */
  failure: string | null;
}

/** Returns `killCount` trials. A process that ends before its kill is repeated, and not counted. */
export function runKillTrials(workloadName: WorkloadName, killCount: number): Promise<KillTrial[]> {
  return withTemporaryDirectory(async (directory) => {
    const initialPath = join(directory, 'initial.db');
    await createInitialDatabase(initialPath);
    let copyCount = 0;
    function copyInitialDatabase() {
      copyCount += 1;
      const path = join(directory, `copy-${copyCount}.db`);
      copyFileSync(initialPath, path);
      return path;
    }

    const expectedDumps = await listExpectedDumps(workloadName, copyInitialDatabase());
    let { durationMs } = await runProcess(workloadName, copyInitialDatabase());
    const random = new SeededRandom(SEED);
    const trials: KillTrial[] = [];
    while (trials.length < killCount) {
      const path = copyInitialDatabase();
      const run = await runProcess(workloadName, path, random.drawFraction() * durationMs);
      const { acknowledgedCount } = run;
      if (acknowledgedCount === expectedDumps.length - 1) {
        durationMs = run.durationMs;
        continue;
      }
      // The kill can fall between a commit and its acknowledgement.
      const allowedDumps = expectedDumps.slice(acknowledgedCount, acknowledgedCount + 2);
      trials.push({ acknowledgedCount, failure: await findFailure(path, allowedDumps) });
    }
    return trials;
  });
}

/** Returns the database's contents after 0, 1, 2... steps of an uninterrupted run. */
async function listExpectedDumps(workloadName: WorkloadName, path: string) {
  const steps = await WORKLOADS[workloadName](path);
  const connection = openNodeSqlConnection(path);
  const dumps = [await dumpDatabase(connection)];
  for (const step of steps) {
    await step();
    dumps.push(await dumpDatabase(connection));
  }
  await connection.close();
  return dumps;
}

/** `killDelayMs` and the returned `durationMs` count from the start of the first step. */
async function runProcess(workloadName: WorkloadName, path: string, killDelayMs?: number) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'runWorkload.ts'), workloadName, path],
    { stdio: ['ignore', 'pipe', 'inherit'], env: { ...process.env, TZ: getTimeZone() } },
  );
  let killTimer: ReturnType<typeof setTimeout> | undefined;
  const lineTimes: number[] = [];
  createInterface(child.stdout).on('line', (line) => {
    lineTimes.push(performance.now());
    if (line === 'ready' && killDelayMs !== undefined) {
      killTimer = setTimeout(() => child.kill('SIGKILL'), killDelayMs);
    }
  });

  const [exitCode, signal] = await once(child, 'close');
  clearTimeout(killTimer);
  if (exitCode !== 0 && signal !== 'SIGKILL') {
    throw new Error(`workload ${workloadName} ended with exit code ${exitCode}, signal ${signal}`);
  }
  const durationMs = Math.max(...lineTimes) - Math.min(...lineTimes);
  return { acknowledgedCount: lineTimes.length - 1, durationMs };
}

function getTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

async function findFailure(path: string, allowedDumps: readonly object[]) {
  const connection = openNodeSqlConnection(path);
  try {
    const integrity = await checkIntegrity(connection);
    if (integrity !== 'ok') return `integrity_check returned ${integrity}`;
    const dump = await dumpDatabase(connection);
    const isAllowed = allowedDumps.some((allowedDump) => isEqual(allowedDump, dump));
    if (!isAllowed) return 'a write is lost or partial';
    // The next launch must succeed too, and complete any pending migration.
    await openLatestRelease(path);
    return null;
  } catch (error) {
    return `reopening failed with ${String(error)}`;
  } finally {
    await connection.close();
  }
}
