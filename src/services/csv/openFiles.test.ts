import { strToU8, zipSync } from 'fflate';

import { createPickedFile } from '../../../test/fakes/fakeFilePicker';
import { openFiles } from './openFiles';

const CSV_BYTES = strToU8('a,b\n1,2\n');

function expectRefusal(files, code) {
  return expect(openFiles(files)).rejects.toMatchObject({ problem: { code } });
}

test('a ZIP made by macOS gives only its CSV files', async () => {
  const zip = zipSync({
    'backup/orders.csv': CSV_BYTES,
    '__MACOSX/backup/._orders.csv': CSV_BYTES,
  });

  const files = await openFiles([createPickedFile('backup.zip', zip)]);

  expect(files.map((file) => file.fileName)).toEqual(['orders.csv']);
});

test('a file over the size limit is refused without being read', async () => {
  const readBytes = jest.fn();

  await expectRefusal([{ name: 'big.csv', byteCount: 100_000_001, readBytes }], 'fileTooLarge');

  expect(readBytes).not.toHaveBeenCalled();
});

test('a ZIP whose entry declares a size over the limit is refused', async () => {
  const zip = Buffer.from(zipSync({ 'orders.csv': CSV_BYTES }, { level: 0 }));
  const uncompressedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(100_000_001, uncompressedSizeOffset);

  await expectRefusal([createPickedFile('backup.zip', zip)], 'fileTooLarge');
});

test('a truncated ZIP is refused', async () => {
  const zip = zipSync({ 'orders.csv': CSV_BYTES }).slice(0, -30);

  await expectRefusal([createPickedFile('backup.zip', zip)], 'damagedZip');
});

test('an Excel workbook is refused as not CSV', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': CSV_BYTES });

  await expectRefusal([createPickedFile('orders.xlsx', workbook)], 'notCsv');
});

test('a file that cannot be read is refused', async () => {
  const readBytes = () => Promise.reject(new Error('permission denied'));

  await expectRefusal([{ name: 'orders.csv', byteCount: 1, readBytes }], 'unreadableFile');
});
