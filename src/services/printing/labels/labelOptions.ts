import { z } from 'zod';

import { readLocalValue } from '../../../database/queries/settings';
import type { Database } from '../../../database/schema';
import { runWrite } from '../../../database/write/runWrite';
import type { ServiceContext } from '../../serviceContext';
import { LABEL_SHEET_IDS, type LabelSheetId } from './labelSheets';

/** At this offset, the text of every sheet is still on the page. */
export const MAX_LABEL_OFFSET = 5;

export interface LabelOptions {
  sheetId: LabelSheetId;
  /** The first label to use on the first sheet. Beyond the sheet's last label, it counts as 0. */
  startIndex: number;
  /** Moves all text right and down, by up to ±`MAX_LABEL_OFFSET` millimetres. */
  offset: { x: number; y: number };
  /** Has no effect on a sheet that cannot hold a sender, or when Settings has none. */
  includeSender: boolean;
  /** Replaces every customer's honorific. `null` keeps theirs; the empty string prints none. */
  honorific: string | null;
}

const LOCAL_VALUE_ID = 'labelOptions';

const offsetSchema = z.number().min(-MAX_LABEL_OFFSET).max(MAX_LABEL_OFFSET);

const storedOptionsSchema = z.object({
  sheetIdForOne: z.enum(LABEL_SHEET_IDS),
  sheetIdForSeveral: z.enum(LABEL_SHEET_IDS),
  offset: z.object({ x: offsetSchema, y: offsetSchema }),
  includeSender: z.boolean(),
});

type StoredOptions = z.infer<typeof storedOptionsSchema>;

const DEFAULT_OPTIONS: StoredOptions = {
  sheetIdForOne: 'single',
  sheetIdForSeveral: 'aOne72212',
  offset: { x: 0, y: 0 },
  includeSender: false,
};

/** Returns the options that a new job starts with. */
export async function readLabelOptions(
  database: Database,
  recipientCount: number,
): Promise<LabelOptions> {
  const { sheetIdForOne, sheetIdForSeveral, ...options } = await readStoredOptions(database);
  const sheetId = recipientCount > 1 ? sheetIdForSeveral : sheetIdForOne;
  return { ...options, sheetId, startIndex: 0, honorific: null };
}

/**
 * Remembers `options` on this device, except `startIndex` and `honorific`, which belong to one job.
 * Printing one address on a single label does not change the sheet that a selection starts with.
 */
export async function saveLabelOptions(
  context: ServiceContext,
  { sheetId, offset, includeSender }: LabelOptions,
  recipientCount: number,
): Promise<void> {
  await runWrite(context, async (writer) => {
    const { sheetIdForSeveral } = await readStoredOptions(writer.database);
    const isOneSingleLabel = sheetId === 'single' && recipientCount <= 1;
    const storedOptions: StoredOptions = {
      sheetIdForOne: sheetId,
      sheetIdForSeveral: isOneSingleLabel ? sheetIdForSeveral : sheetId,
      offset,
      includeSender,
    };
    await writer.saveLocalValue(LOCAL_VALUE_ID, storedOptionsSchema.parse(storedOptions));
  });
}

async function readStoredOptions(database: Database): Promise<StoredOptions> {
  return (await readLocalValue(database, LOCAL_VALUE_ID, storedOptionsSchema)) ?? DEFAULT_OPTIONS;
}
