import type { Book } from '../book/Book';
import { type Entry, oldestFirst } from '../book/entries';
import { sumOf } from '../lists';
import type { Shop, Sr } from '../records/schema';
import { type DayRange, isWithin } from '../time/days';
import { accountEntriesOf } from './partyEntries';

interface StatementLine {
  readonly entry: Entry;
  readonly change: number;
  readonly balance: number;
}

export interface Statement {
  readonly opening: number;
  /** Oldest first. */
  readonly lines: readonly StatementLine[];
  readonly closing: number;
}

function changeOf(entry: Entry): number {
  if (entry.type === 'due') return entry.amount;
  return entry.type === 'collection' ? 0 - entry.appliedToDue : 0;
}

/** How what a shop or SR owes moved. Returns leave dues as they are, so they are not in it. */
export function statementOf(book: Book, party: Shop | Sr, range: DayRange): Statement {
  const entries = accountEntriesOf(book, party);
  const opening = sumOf(entries, (entry) => (entry.date < range.from ? changeOf(entry) : 0));
  let balance = opening;
  const lines = entries
    .filter((entry) => isWithin(entry.date, range) && entry.type !== 'return')
    .sort(oldestFirst)
    .map((entry) => ({ entry, change: changeOf(entry), balance: (balance += changeOf(entry)) }));
  return { opening, lines, closing: balance };
}
