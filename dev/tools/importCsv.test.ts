import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const FILE_PATH = join(__dirname, '../../test/fixtures/csvImport/etsy-order-items.csv');

function runCommand(currency: string) {
  const scriptPath = join(__dirname, 'importCsv.ts');
  const options = ['--source', 'etsy', '--currency', currency];
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...options, FILE_PATH], {
    encoding: 'utf8',
  });
}

test('the command prints the imported orders as JSON', () => {
  const { stdout } = runCommand('USD');

  expect(JSON.parse(stdout)).toEqual({
    orders: [
      {
        title: "Potter's mug, speckled (+1)",
        customerName: 'Ada Fern',
        postalCode: '01002',
        orderDate: '2026-03-04',
        itemCount: 2,
        total: 7000,
      },
      expect.objectContaining({ total: 8200 }),
      expect.objectContaining({ total: 1650 }),
    ],
    rejectedRows: [],
  });
});

test('a refused file exits with 1 and the cause on standard error', () => {
  expect(runCommand('EUR')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/USD.*EUR/),
  });
});
