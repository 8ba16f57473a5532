import type { Book } from '../book/Book';
import { amountOf, type Entry, newestFirst } from '../book/entries';
import { groupBy, sumOf } from '../lists';
import type { EntryType } from '../records/schema';
import { compareText } from '../text';
import { ALL_TIME, type Day } from '../time/days';
import { type Figures, figuresOf } from './figures';
import { type EntryFilter, partyFilter } from './filter';
import { openDuesOn } from './outstanding';
import { entryMatcher } from './search';

/** What an entry adds to a figure, or null if it has no part in it. */
type Contribution = (entry: Entry) => number | null;

const every =
  (type: EntryType): Contribution =>
  (entry) =>
    entry.type === type ? amountOf(entry) : null;

/** Each history lists the entries behind the figure of the same name. */
const CONTRIBUTIONS = {
  received: every('goodsReceipt'),
  collected: every('cashReceipt'),
  deposit: every('deposit'),
  return: every('return'),
  assigned: every('due'),
  transferred: every('marketTransfer'),
  fund: (entry) => (entry.type === 'collection' && entry.fundChange) || null,
  sold: (entry) => (entry.type === 'return' ? -entry.value : every('goodsReceipt')(entry)),
  dueCollections: (entry) =>
    entry.type === 'collection' && entry.source === 'cash' ? entry.amount : null,
} satisfies Partial<Record<keyof Figures, Contribution>>;

export type HistoryKind = keyof typeof CONTRIBUTIONS | 'outstanding';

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

function* rowsByDay(
  book: Book,
  kind: HistoryKind,
  filter: EntryFilter,
): Generator<[Day, HistoryRow[]]> {
  const passes = partyFilter(book, filter);
  if (kind === 'outstanding') {
    const open = openDuesOn(book, filter.range.to).filter(({ due }) => passes(due));
    const rows = open.map(({ due, remaining }) => ({ entry: due, amount: remaining }));
    yield* [...groupBy(rows, ({ entry }) => entry.date)].sort(([a], [b]) => compareText(b, a));
    return;
  }
  for (const { day, entries } of book.days(filter.range)) {
    const rows: HistoryRow[] = [];
    for (const entry of entries) {
      const amount = CONTRIBUTIONS[kind](entry);
      if (amount !== null && passes(entry)) rows.push({ entry, amount });
    }
    yield [day, rows];
  }
}

/** The newest days that hold at least `rowLimit` rows, and the total of the whole history. */
export function historyOf(
  book: Book,
  kind: HistoryKind,
  filter: EntryFilter & { readonly text?: string },
  rowLimit = Infinity,
) {
  const { srId, teamId, text = '' } = filter;
  const matches = entryMatcher(book, text);
  // The book keeps totals by market and day, so only a narrower filter must read every row.
  const isNarrowed = Boolean(srId || teamId || text);
  const days: HistoryDay[] = [];
  let rowCount = 0;
  let sum = 0;

  for (const [day, candidates] of rowsByDay(book, kind, filter)) {
    const rows = candidates.filter(({ entry, amount }) => matches(entry, amount));
    if (rows.length === 0) continue;
    const total = sumOf(rows, ({ amount }) => amount);
    sum += total;
    if (rowCount < rowLimit)
      days.push({ day, total, rows: rows.sort((a, b) => newestFirst(a.entry, b.entry)) });
    rowCount += rows.length;
    if (rowCount >= rowLimit && !isNarrowed) break;
  }
  return { days, total: isNarrowed ? sum : figuresOf(book, filter)[kind] };
}

/** The newest entries that pass a test, reading no further back than it must. */
export function latestEntries(
  book: Book,
  passes: (entry: Entry) => boolean,
  count: number,
): Entry[] {
  const latest: Entry[] = [];
  for (const { entries } of book.days(ALL_TIME)) {
    if (latest.length >= count) break;
    latest.push(
      ...entries
        .filter(passes)
        .sort(newestFirst)
        .slice(0, count - latest.length),
    );
  }
  return latest;
}
