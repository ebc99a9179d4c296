import { readStoredSettings } from '../../database/queries/settings';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import { getChangedFields } from '../../domain/edits';
import { letterheadInputSchema, type LetterheadInput } from '../../domain/inputs';
import { getDefaultSettings, settingsSchema, type Settings } from '../../domain/settings';
import type { ServiceContext } from '../serviceContext';

/** Inside `runWrite`, pass the writer's transaction as `database`. */
export async function getSettings({
  database,
  locale,
}: Pick<ServiceContext, 'database' | 'locale'>): Promise<Settings> {
  return { ...getDefaultSettings(locale), ...(await readStoredSettings(database)) };
}

/** Writes one row for each property of `settings`. */
export async function writeSettings(writer: Writer, settings: Partial<Settings>): Promise<void> {
  const entries = Object.entries(settingsSchema.partial().parse(settings));
  await writer.saveRows(
    'settings',
    entries.map(([id, value]) => ({ id, value: JSON.stringify(value) })),
  );
}

/** Writes the changed fields only, so that an untouched default never reaches other devices. */
export async function saveSender(
  context: ServiceContext,
  edit: { input: LetterheadInput; initialInput: LetterheadInput },
): Promise<void> {
  const input = letterheadInputSchema.parse(edit.input);
  const changedFields = getChangedFields(edit.initialInput, input);
  await runWrite(context, async (writer) => {
    // The country's default differs between devices, so it is stored with the first address.
    const { senderCountryCode } = await readStoredSettings(writer.database);
    if (senderCountryCode === undefined && Object.keys(changedFields).length > 0) {
      changedFields.senderCountryCode = input.senderCountryCode;
    }
    await writeSettings(writer, changedFields);
  });
}

/** Applies to the orders saved from now on. Existing reminders stay as they are. */
export async function saveReminderSettings(
  context: ServiceContext,
  settings: Partial<Pick<Settings, 'remindersOn' | 'defaultReminderDays'>>,
): Promise<void> {
  await runWrite(context, (writer) => writeSettings(writer, settings));
}
