import type { Book } from '../book/Book';
import type { Entry } from '../book/entries';
import type { Shop, Sr } from '../records/schema';
import { latestEntries } from './history';
import { oldestDueFirst } from './outstanding';

export const PARTY_LISTS = ['due', 'collection', 'return', 'fund'] as const;
export type PartyList = (typeof PARTY_LISTS)[number];

/** The field by which entries name this shop or SR, as a filter. */
export function ownerOf({ type, id }: Shop | Sr): { shopId: string } | { srId: string } {
  return type === 'shop' ? { shopId: id } : { srId: id };
}

/** Newest first, except that open dues lead, oldest first, as they are what is collected next. */
export function partyListOf(book: Book, party: Shop | Sr, list: PartyList, count: number): Entry[] {
  const belongs = (entry: Entry) =>
    entry.type === 'collection'
      ? list !== 'fund' || entry.fundChange !== 0
      : !book.balanceOf(entry.id)?.remaining;
  const past = latestEntries(
    book,
    { ...ownerOf(party), types: [list === 'fund' ? 'collection' : list] },
    count,
    belongs,
  );
  const open = list === 'due' ? book.openDues(ownerOf(party)).sort(oldestDueFirst) : [];
  return [...open.map(({ due }) => due), ...past];
}
