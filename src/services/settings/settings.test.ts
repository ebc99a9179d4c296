import { createTestContext } from '../../../test/helpers/testContext';
import { readStoredSettings } from '../../database/queries/settings';
import { saveReminderSettings, saveSender } from './settings';

const EMPTY_SENDER = {
  senderName: '',
  senderPostalCode: '',
  senderAddress: '',
  senderCountryCode: 'US',
  documentFooter: '',
};

function saveSenderFields(context, fields) {
  return saveSender(context, { initialInput: EMPTY_SENDER, input: { ...EMPTY_SENDER, ...fields } });
}

test('the sender stores its changed fields and its country only', async () => {
  const context = await createTestContext();

  await saveSenderFields(context, { senderName: 'Fern Pottery' });

  expect(await readStoredSettings(context.database)).toEqual({
    senderName: 'Fern Pottery',
    senderCountryCode: 'US',
  });
});

test('an unchanged sender stores nothing', async () => {
  const context = await createTestContext();

  await saveSenderFields(context, {});

  expect(await readStoredSettings(context.database)).toEqual({});
});

test('a postal code with letters is refused in a country without them', async () => {
  const context = await createTestContext();

  const saving = saveSenderFields(context, { senderPostalCode: 'SW1A 1AA' });

  await expect(saving).rejects.toMatchObject({ issues: [{ message: 'invalidPostalCode' }] });
});

test.each([-1, 31, 1.5])('a default reminder offset of %d is refused', async (dayCount) => {
  const context = await createTestContext();

  const saving = saveReminderSettings(context, { defaultReminderDays: dayCount });

  await expect(saving).rejects.toMatchObject({ issues: [{ path: ['defaultReminderDays'] }] });
});
