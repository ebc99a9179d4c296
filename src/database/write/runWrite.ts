import type { Clock } from '../../platform/clock';
import type { Database } from '../schema';
import type { ChangeFeed } from './changeFeed';
import { ChangeSet } from './changeSet';
import { refreshListings } from './refreshListings';
import { Writer } from './writer';

export interface WriteContext {
  database: Database;
  clock: Clock;
  changeFeed: ChangeFeed;
}

/**
 * The one write path. Runs `operation` in a transaction, refreshes the listings that its changes
 * affect, commits, and then tells the change feed which tables changed. If `operation` throws,
 * nothing is written and nothing is published.
 */
export async function runWrite<Result>(
  context: WriteContext,
  operation: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const changeSet = new ChangeSet();
  const result = await context.database.transaction().execute(async (transaction) => {
    const operationResult = await operation(
      new Writer(transaction, context.clock.now(), changeSet),
    );
    await refreshListings(transaction, changeSet);
    return operationResult;
  });
  if (changeSet.changedTables.size > 0) context.changeFeed.publish(changeSet.changedTables);
  return result;
}
