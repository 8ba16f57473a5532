import type { Book } from '../book/Book';
import { type Entry, isInMarket } from '../book/entries';
import type { Scope } from './figures';

export interface EntryFilter extends Scope {
  readonly srId?: string | null;
  readonly teamId?: string | null;
}

/** Tests market, SR and team. An entry with an SR belongs to the team that the SR is now in. */
export function partyFilter(book: Book, { marketId, srId, teamId }: EntryFilter) {
  const teamSrs = new Set(book.parties('sr').flatMap((sr) => (sr.teamId === teamId ? sr.id : [])));
  return (entry: Entry): boolean =>
    isInMarket(entry, marketId) &&
    (!srId || ('srId' in entry && entry.srId === srId)) &&
    (!teamId ||
      ('srId' in entry ? teamSrs.has(entry.srId) : 'teamId' in entry && entry.teamId === teamId));
}

/** Newest day first; within a day, in no particular order. */
export function entriesIn(book: Book, filter: EntryFilter): Entry[] {
  const passes = partyFilter(book, filter);
  const found: Entry[] = [];
  for (const { entries } of book.days(filter.range)) {
    for (const entry of entries) if (passes(entry)) found.push(entry);
  }
  return found;
}
