/**
 * Usage: tsx test/durability/runWorkload.ts WORKLOAD DATABASE_PATH
 * The process that gets killed. It prints one line when it is ready, and one after each step.
 */
import { writeSync } from 'node:fs';

import { WORKLOADS, type WorkloadName } from './workloads';

async function runWorkload(workloadName: WorkloadName, path: string) {
  const steps = await WORKLOADS[workloadName](path);
  // A synchronous write is in the pipe before the next step starts.
  writeSync(process.stdout.fd, 'ready\n');
  for (const step of steps) {
    await step();
    writeSync(process.stdout.fd, 'acknowledged\n');
  }
}

const [workloadName, path = ''] = process.argv.slice(2);
void runWorkload(workloadName as WorkloadName, path);
