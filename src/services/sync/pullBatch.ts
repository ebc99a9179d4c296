import type { CloudPage, CloudStore } from '../../platform/cloudStore';

/** A batch holds about this fraction of the records pulled before it, so the first ones show at once. */
const BATCH_FRACTION = 0.1;
/** Bounds how long the screens' queries wait for a batch's transaction. */
const MAX_BATCH_RECORD_COUNT = 3000;

/**
 * Returns consecutive pages after `since` as one page, in which a later version of a record follows
 * an earlier one. A commit rewrites every index page that it touches, and ids are random, so a large
 * pull writes far less when each commit holds more records.
 */
export async function pullBatch(
  cloudStore: Pick<CloudStore, 'pull'>,
  since: string | null,
  pulledCount: number,
): Promise<CloudPage> {
  const targetCount = Math.min(pulledCount * BATCH_FRACTION, MAX_BATCH_RECORD_COUNT);
  let batch = await cloudStore.pull(since);
  // Deletions apply after records, so a page with deletions ends the batch.
  while (batch.hasMore && batch.records.length < targetCount && batch.deletedNames.length === 0) {
    const page = await cloudStore.pull(batch.changeToken);
    batch = { ...page, records: [...batch.records, ...page.records] };
  }
  return batch;
}
