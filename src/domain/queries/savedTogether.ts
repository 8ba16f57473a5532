import type { Book } from '../book/Book';
import { type Entry, oldestFirst, type Payment } from '../book/entries';

/** The collections and cash of the action that saved this payment, as far as they share its day. */
export function savedTogether(book: Book, { record, date, srId, marketId }: Payment): Entry[] {
  return book
    .entries({
      srId,
      marketId,
      range: { from: date, to: date },
      types: ['collection', 'cashReceipt'],
    })
    .filter(
      (entry) =>
        (entry.type === 'collection' ? entry.record : entry).createdAt === record.createdAt,
    )
    .sort(oldestFirst);
}
