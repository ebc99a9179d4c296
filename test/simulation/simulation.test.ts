import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// Under Jest's transforms the same seeds take four times as long.
test('three devices converge and lose no edit with each of 100 seeds', async () => {
  const nodeArguments = ['--import', 'tsx', `${__dirname}/runSeeds.ts`, '--count', '100'];

  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments);

  expect(JSON.parse(stdout)).toMatchObject({ seedCount: 100, failureCount: 0 });
});
