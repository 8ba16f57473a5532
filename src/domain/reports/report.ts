import type { Book } from '../book/Book';
import { sumOf } from '../lists';
import type { Scope } from '../queries/figures';
import type { DepositMethod } from '../records/schema';
import type { Day } from '../time/days';

/**
 * Every column that a report can have, by what it holds: a user's `text`, one of the app's own
 * words (`term`), an `amount` that adds up down the column, or a `balance` that does not.
 */
export const COLUMN_KINDS = {
  date: 'day',
  month: 'month',
  rank: 'count',
  entries: 'count',
  openDues: 'count',
  oldestDays: 'count',
  entryKind: 'term',
  method: 'term',
  shop: 'text',
  sr: 'text',
  team: 'text',
  market: 'text',
  reference: 'text',
  reason: 'text',
  note: 'text',
  amount: 'amount',
  owedBefore: 'amount',
  assigned: 'amount',
  paid: 'amount',
  outstanding: 'amount',
  dueCollections: 'amount',
  fundAdded: 'amount',
  fundUsed: 'amount',
  fundChange: 'amount',
  fundHeld: 'amount',
  received: 'amount',
  returned: 'amount',
  sold: 'amount',
  cashIn: 'amount',
  cashOut: 'amount',
  bank: 'amount',
  mobile: 'amount',
  cash: 'amount',
  transferredIn: 'amount',
  transferredOut: 'amount',
  opening: 'balance',
  closing: 'balance',
} as const;

export type Column = keyof typeof COLUMN_KINDS;
export type Term = DepositMethod | 'due' | 'collection' | 'credit';
export type Cell = string | number | null | undefined;

export type ReportRow = Readonly<Partial<Record<Column, Cell>>> & {
  /** The record that the row stands for, or its day. */
  readonly id: string;
};

/** What a report can be broken down by. */
type Breakdown = 'shop' | 'sr' | 'day' | 'month';

interface ReportRequest {
  readonly filter: Scope;
  readonly today: Day;
  readonly breakdown?: Breakdown;
}

export interface ReportTable {
  /** All of them, in the order of the CSV. */
  readonly columns: readonly Column[];
  /** What of them fits a phone: a row's title, the line below it, and the figures beside it. */
  readonly layout: {
    readonly title: Column;
    readonly details: readonly Column[];
    readonly figures: readonly Column[];
  };
  readonly rows: readonly ReportRow[];
  /** The main one first. */
  readonly totals: readonly (readonly [Column, number])[];
}

export interface Report {
  readonly hasSrFilters: boolean;
  readonly breakdowns?: readonly Breakdown[];
  table(book: Book, request: ReportRequest): ReportTable;
}

export function columnTotals(
  rows: readonly ReportRow[],
  columns: readonly Column[],
): ReportTable['totals'] {
  return columns.map((column) => [column, sumOf(rows, (row) => Number(row[column] ?? 0))]);
}
