import type { Book } from '../book/Book';
import { amountOf, type Entry, newestFirst } from '../book/entries';
import type { Selection } from '../book/selection';
import { groupBy, sumOf } from '../lists';
import type { EntryType } from '../records/schema';
import { compareText } from '../text';
import type { Day } from '../time/days';
import { type Figures, figuresOf, type Scope } from './figures';
import { openDuesAtEnd } from './outstanding';
import { entryMatcher } from './search';

/** Each history lists the entries behind the figure of the same name. */
const LISTED_TYPES = {
  received: ['goodsReceipt'],
  collected: ['cashReceipt'],
  deposit: ['deposit'],
  return: ['return'],
  assigned: ['due'],
  outstanding: ['due'],
  transferred: ['marketTransfer'],
  fund: ['collection'],
  sold: ['goodsReceipt', 'return'],
  dueCollections: ['collection'],
} satisfies Partial<Record<keyof Figures, EntryType[]>>;

export type HistoryKind = keyof typeof LISTED_TYPES;

export interface HistoryRow {
  readonly entry: Entry;
  readonly amount: number;
}

export interface HistoryDay<Row = HistoryRow> {
  readonly day: Day;
  readonly total: number;
  /** Newest first. */
  readonly rows: readonly Row[];
}

function contributionTo(kind: HistoryKind, entry: Entry): number {
  if (entry.type !== 'collection')
    return kind === 'sold' && entry.type === 'return' ? -entry.value : amountOf(entry);
  if (kind === 'fund') return entry.fundChange;
  return entry.source === 'cash' ? entry.amount : 0;
}

function* rowsByDay(book: Book, kind: HistoryKind, scope: Scope): Generator<[Day, HistoryRow[]]> {
  if (kind === 'outstanding') {
    const rows = openDuesAtEnd(book, scope).map(({ due, remaining }) => ({
      entry: due,
      amount: remaining,
    }));
    yield* [...groupBy(rows, ({ entry }) => entry.date)].sort(([a], [b]) => compareText(b, a));
    return;
  }
  for (const { day, entries } of book.days({ ...scope, types: LISTED_TYPES[kind] })) {
    yield [day, entries.map((entry) => ({ entry, amount: contributionTo(kind, entry) }))];
  }
}

/** The newest days that hold at least `rowLimit` rows, and the total of the whole history. */
export function historyOf(
  book: Book,
  kind: HistoryKind,
  { text = '', ...scope }: Scope & { readonly text?: string },
  rowLimit = Infinity,
) {
  const matches = entryMatcher(book, text);
  const days: HistoryDay[] = [];
  let rowCount = 0;
  let found = 0;

  for (const [day, candidates] of rowsByDay(book, kind, scope)) {
    const rows = candidates.filter(({ entry, amount }) => amount !== 0 && matches(entry, amount));
    if (rows.length === 0) continue;
    const total = sumOf(rows, ({ amount }) => amount);
    if (rowCount < rowLimit)
      days.push({ day, total, rows: rows.sort((a, b) => newestFirst(a.entry, b.entry)) });
    found += total;
    rowCount += rows.length;
    // The book knows every total but that of a search, which alone must read every row.
    if (rowCount >= rowLimit && !text) break;
  }
  return { days, total: text ? found : figuresOf(book, scope)[kind] };
}

/** The newest of the selected entries that pass a test, reading no further back than it must. */
export function latestEntries(
  book: Book,
  selection: Selection,
  count: number,
  passes: (entry: Entry) => boolean = () => true,
): Entry[] {
  const latest: Entry[] = [];
  for (const { entries } of book.days(selection)) {
    latest.push(
      ...entries
        .filter(passes)
        .sort(newestFirst)
        .slice(0, count - latest.length),
    );
    if (latest.length >= count) break;
  }
  return latest;
}
