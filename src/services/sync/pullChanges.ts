import { deleteRows, toSqlList } from '../../database/bulkSql';
import { runWrite } from '../../database/write/runWrite';
import { hasCloudErrorCode, type CloudPage } from '../../platform/cloudStore';
import { CURRENCY_RECORD_NAME } from './cloudCurrency';
import { queueMissingRecords, readCloudLink, resetCloudLink, updateCloudLink } from './cloudLink';
import { mergeRecords } from './mergeRecords';
import { pullBatch } from './pullBatch';
import { assertRunActive, type SyncContext, type SyncRun } from './syncRun';

/** Merges every change since the stored token. An interrupted pull resumes after its last batch. */
export async function pullChanges(run: SyncRun): Promise<void> {
  try {
    await pullPages(run);
  } catch (error) {
    if (!hasCloudErrorCode(error, 'changeTokenExpired')) throw error;
    await assertRunActive(run);
    await resetCloudLink(run.context, {});
    await pullPages(run);
  }
}

async function pullPages(run: SyncRun): Promise<void> {
  const { context, controller } = run;
  let { changeToken } = await readCloudLink(context.database);
  let completedCount = 0;
  let isCurrencyChecked = false;
  let page: CloudPage;
  do {
    controller.handleProgress({ phase: 'pull', completedCount, totalCount: null });
    page = await pullBatch(context.cloudStore, changeToken, completedCount);
    // Pages are unordered, and no amount may be merged before the currency has been checked.
    if (page.hasMore && !isCurrencyChecked) {
      const currency = await context.cloudStore.fetchRecord(CURRENCY_RECORD_NAME);
      if (currency) page = { ...page, records: [...page.records, currency] };
      isCurrencyChecked = currency !== null;
    }
    await assertRunActive(run);
    await commitPage(context, page);
    changeToken = page.changeToken;
    completedCount += page.records.length;
  } while (page.hasMore);
}

/** Stores the page's records and its token in one transaction. */
async function commitPage(context: SyncContext, page: CloudPage): Promise<void> {
  await runWrite(context, async (writer) => {
    const { database } = writer;
    const link = await readCloudLink(database);
    const latestRecords = new Map(
      [...link.deferredRecords, ...page.records].map((record) => [record.name, record]),
    );
    const deferredRecords = await mergeRecords(context, writer, [...latestRecords.values()], {
      canDefer: page.hasMore,
    });

    // The app never deletes a record, so one that is gone was removed by hand and is sent again.
    const hasDeletions = page.deletedNames.length > 0;
    if (hasDeletions) {
      await deleteRows(database, 'quarantinedRecords', page.deletedNames);
      await database
        .updateTable('cloudRecords')
        .set({ changeTag: null })
        .where('id', 'in', toSqlList(page.deletedNames))
        .execute();
    }

    const needsBackfill = link.needsBackfill || hasDeletions;
    if (needsBackfill && !page.hasMore) await queueMissingRecords(database);
    await updateCloudLink(database, {
      changeToken: page.changeToken,
      deferredRecords: deferredRecords.filter(({ name }) => !page.deletedNames.includes(name)),
      needsBackfill: needsBackfill && page.hasMore,
    });
  });
}
