import type { Book } from '../book/Book';
import { type Entry, oldestFirst } from '../book/entries';
import { sumOf } from '../lists';
import type { Shop, Sr } from '../records/schema';
import { ALL_TIME, type DayRange } from '../time/days';
import { ownerOf } from './partyEntries';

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
  const owner = ownerOf(party);
  const since = book.entries({
    ...owner,
    range: { ...ALL_TIME, from: range.from },
    types: ['due', 'collection'],
  });
  // Working back from what is owed now reads no entry from before the statement.
  const opening =
    sumOf(book.openDues(owner), ({ remaining }) => remaining) - sumOf(since, changeOf);
  let balance = opening;
  const lines = since
    .filter(({ date }) => date <= range.to)
    .sort(oldestFirst)
    .map((entry) => ({ entry, change: changeOf(entry), balance: (balance += changeOf(entry)) }));
  return { opening, lines, closing: balance };
}
