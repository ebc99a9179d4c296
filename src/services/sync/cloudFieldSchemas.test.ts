import { createSpreadsheetRequest, importFile, listRows } from '../../../test/helpers/csvFiles';
import { createDevicePair, syncDevices } from '../../../test/helpers/syncDevices';

test('an imported payment above the limit of a single amount syncs', async () => {
  const { phone, tablet } = await createDevicePair();
  const request = await createSpreadsheetRequest(
    'a,b,c,d,e\n2026-01-01,Kiln,900000,2,2026-01-02\n',
  );
  const mapping = { orderDate: 0, itemName: 1, unitPrice: 2, quantity: 3, paymentDate: 4 };
  await importFile(phone, { ...request, mapping });

  await syncDevices(phone, tablet);

  expect(await listRows(tablet, 'payments')).toMatchObject([{ amount: 180_000_000 }]);
});
