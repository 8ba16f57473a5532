import type { Book } from '../book/Book';
import { type Entry, newestFirst } from '../book/entries';
import type { Shop, Sr } from '../records/schema';
import { latestEntries } from './history';
import { oldestDueFirst, openDuesOf } from './outstanding';

export const PARTY_LISTS = ['due', 'collection', 'return', 'fund'] as const;
export type PartyList = (typeof PARTY_LISTS)[number];

/** The field by which entries name this shop or SR, as a filter. */
export function ownerOf({ type, id }: Shop | Sr): { shopId: string } | { srId: string } {
  return type === 'shop' ? { shopId: id } : { srId: id };
}

/** Every due, payment and return of a shop or SR, in no particular order. */
export function accountEntriesOf(book: Book, party: Shop | Sr): Entry[] {
  const own = book.entriesOf(party.id).filter(({ type }) => type !== 'cashReceipt');
  const payments =
    party.type === 'sr'
      ? book.paymentsOf(party.id)
      : own.flatMap(({ id }) => book.balanceOf(id)?.payments ?? []);
  return ([] as Entry[]).concat(own, payments);
}

/** Newest first, except that open dues lead, oldest first, as they are what is collected next. */
export function partyListOf(book: Book, party: Shop | Sr, list: PartyList, count: number): Entry[] {
  const belongs = (entry: Entry) => {
    if (list === 'fund') return entry.type === 'collection' && entry.fundChange !== 0;
    return entry.type === list && (list !== 'due' || book.balanceOf(entry.id)?.remaining === 0);
  };
  // A shop has few entries spread over all days; an SR has some on nearly every day.
  const past =
    party.type === 'shop'
      ? accountEntriesOf(book, party).filter(belongs).sort(newestFirst).slice(0, count)
      : latestEntries(
          book,
          (entry) => 'srId' in entry && entry.srId === party.id && belongs(entry),
          count,
        );
  const open = list === 'due' ? openDuesOf(book, ownerOf(party)).sort(oldestDueFirst) : [];
  return [...open.map(({ due }) => due), ...past];
}
