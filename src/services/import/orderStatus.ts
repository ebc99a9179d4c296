/** Matches the state of a marketplace or spreadsheet order to one of the maker's statuses. */
import type { Status } from '../../domain/entities';
import {
  CANCELLED_STATUS_ID,
  findInitialStatus,
  isShippedStatus,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { normalizeLabel } from '../csv/findHeader';
import { findRowWith, getFirstText, type OrderRows } from './groupOrderRows';

const CANCELLED_LABEL = /^(cancell?ed|void(ed)?|refunded)$|キャンセル(済み?|完了)?$|取り?消し?$/;
const SHIPPED_LABEL =
  /^(shipped|fulfilled|delivered|dispatched|posted|sent|completed?|finished|done)$|^(発送|出荷|配送|納品|取引|受取|対応)?(済み?|完了)$/;
const PARTLY_SHIPPED_LABEL = /^(unfulfilled|partial)/;

/**
 * `statuses` are the live ones, in the maker's order. `matchesNames` lets a cell name one of them.
 *
 * @throws CsvError when the maker has no status of the kind that the order needs.
 */
export function findOrderStatus(
  rows: OrderRows,
  statuses: readonly Status[],
  { matchesNames }: { matchesNames: boolean },
): Status {
  const label = normalizeLabel(getFirstText(rows, 'status'));
  const namedStatus =
    matchesNames && label && statuses.find((status) => normalizeLabel(status.name) === label);
  if (namedStatus) return namedStatus;

  const paymentLabel = normalizeLabel(getFirstText(rows, 'paymentStatus'));
  const hasCancelledLabel = CANCELLED_LABEL.test(label) || CANCELLED_LABEL.test(paymentLabel);
  if (hasCancelledLabel || findRowWith(rows, 'cancelledDate')) {
    const candidates = statuses.filter((status) => status.isFinished && !status.countsAsSales);
    const status = candidates.find(({ id }) => id === CANCELLED_STATUS_ID) ?? candidates[0];
    if (!status) throw rows[0].createError('noCancelledStatus');
    return status;
  }

  const hasShippedDate = findRowWith(rows, 'shippedDate') && !PARTLY_SHIPPED_LABEL.test(label);
  if (SHIPPED_LABEL.test(label) || hasShippedDate) {
    const candidates = statuses.filter(isShippedStatus);
    const status = candidates.find(({ id }) => id === SHIPPED_STATUS_ID) ?? candidates[0];
    if (!status) throw rows[0].createError('noShippedStatus');
    return status;
  }

  const status = findInitialStatus(statuses);
  if (!status) throw new RangeError('statuses must contain a live status');
  return status;
}
