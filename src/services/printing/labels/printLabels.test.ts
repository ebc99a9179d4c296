import {
  buildLabelJob,
  createPrintingContext,
  SHARE_ANCHOR,
  US_CUSTOMER,
} from '../../../../test/helpers/printing';
import { readLabelOptions } from './labelOptions';
import { printLabels, shareLabelsPdf } from './printLabels';

test('printing opens the dialog with the size of the sheet in points', async () => {
  const context = await createPrintingContext();

  await printLabels(context, buildLabelJob([US_CUSTOMER]));

  expect(context.printer.printedJobs).toMatchObject([{ pageSize: { width: 595, height: 842 } }]);
});

test('saving shares a PDF that is named with the date', async () => {
  const context = await createPrintingContext();

  await shareLabelsPdf(context, buildLabelJob([US_CUSTOMER]), SHARE_ANCHOR);

  const uri = 'file:///cache/Address%20labels%202026-10-14.pdf';
  expect(context.sharing.sharedFiles).toEqual([
    { uri, mimeType: 'application/pdf', anchor: SHARE_ANCHOR },
  ]);
});

test('a failed rendering is reported to the caller', async () => {
  const context = await createPrintingContext();
  context.printer.canRender = false;

  await expect(shareLabelsPdf(context, buildLabelJob([US_CUSTOMER]), SHARE_ANCHOR)).rejects.toThrow(
    'cannot render',
  );
});

test('a job without recipients is refused', async () => {
  const context = await createPrintingContext();

  await expect(printLabels(context, buildLabelJob([]))).rejects.toThrow(RangeError);
});

test.each([
  [1, 'single'],
  [2, 'aOne72212'],
])('the first job for %d recipients uses %s', async (recipientCount, expectedSheetId) => {
  const { database } = await createPrintingContext();

  expect(await readLabelOptions(database, recipientCount)).toMatchObject({
    sheetId: expectedSheetId,
  });
});

test('the next job starts with the same options, except start index and honorific', async () => {
  const context = await createPrintingContext();
  const options = { sheetId: 'avery5163', offset: { x: 1, y: -0.5 }, includeSender: true };

  await printLabels(
    context,
    buildLabelJob([US_CUSTOMER], { ...options, startIndex: 3, honorific: '御中' }),
  );

  expect(await readLabelOptions(context.database, 5)).toEqual({
    ...options,
    startIndex: 0,
    honorific: null,
  });
});

test('one single label does not change the sheet of the next selection', async () => {
  const context = await createPrintingContext();

  await printLabels(context, buildLabelJob([US_CUSTOMER], { sheetId: 'single' }));

  expect(await readLabelOptions(context.database, 5)).toMatchObject({ sheetId: 'aOne72212' });
});
