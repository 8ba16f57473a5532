import type { Book } from '../book/Book';
import { groupBy } from '../lists';
import type { BookRecord } from '../records/schema';
import { byEntryOrder } from '../records/stamps';
import { after, type Day } from '../time/days';
import { hasOpenDues } from './markets';

export type ReviewReason =
  'splitMoved' | 'followedDue' | 'deletedButUsed' | 'archivedButOpen' | 'datedAhead';

export interface ReviewItem {
  readonly record: BookRecord;
  readonly reasons: readonly ReviewReason[];
  readonly canAccept: boolean;
}

function* findings(book: Book, today: Day): Generator<[BookRecord, ReviewReason]> {
  for (const { record, appliedToDue, toFund, srId, shopId } of book.unconfirmedPayments()) {
    if (record.appliedToDue !== appliedToDue || record.toFund !== toFund)
      yield [record, 'splitMoved'];
    if (record.srId !== srId || record.shopId !== shopId) yield [record, 'followedDue'];
  }
  for (const record of book.revived()) yield [record, 'deletedButUsed'];
  for (const market of book.parties('market')) {
    if (market.archived && hasOpenDues(book, market.id)) yield [market, 'archivedButOpen'];
  }
  for (const entry of book.entries({ range: after(today) })) {
    const record = entry.type === 'collection' ? entry.record : entry;
    if (record.date > today) yield [record, 'datedAhead'];
  }
}

/** What two phones each did rightly but does not fit together, newest first. */
export function reviewItems(book: Book, today: Day): ReviewItem[] {
  return [...groupBy(findings(book, today), ([record]) => record)]
    .map(([record, found]) => {
      const reasons = found.map(([, reason]) => reason);
      return { record, reasons, canAccept: reasons.some((reason) => reason !== 'datedAhead') };
    })
    .sort((a, b) => byEntryOrder(b.record, a.record));
}
