import type { RecordTable } from '../records/RecordTable';
import { compareText } from '../text';
import type { Listing } from './Directory';
import type { EntryKind } from './entries';
import type { Span } from './Timeline';

/**
 * One entry as the ledger works on it. Every line has the same shape and points straight at what
 * it names, so that a quarter of a million can be counted quickly even without a JIT.
 */
export interface Line {
  table: RecordTable;
  row: number;
  kind: EntryKind;
  amount: number;
  /** Its own date. */
  dated: Span;
  /** A collection takes these three from its due. */
  market: Listing;
  sr: Listing;
  /** Its shop, or the team of goods, or the market that a transfer goes to. */
  other: Listing;
  /** The day it counts on; null while it is deleted, or waits for something to be pulled. */
  countsOn: Span | null;
  /** A collection's due. */
  due: Line | null;
  /** Chains a due to its live collections, one after another. */
  next: Line | null;
  /** What a collection took off its due, or all that was taken off a due. */
  applied: number;
}

export type LineParty = 'market' | 'sr' | 'other';

export const stampOf = ({ table, row }: Line) => table.entryStamps[row] as number;
export const idOf = ({ table, row }: Line) => table.idAt(row);
export const recordOf = ({ table, row }: Line) => table.recordAt(row);

export const isDeleted = ({ table, row }: Line) => table.outline.deletedRows.includes(row);

/** Plus what a collection had over, or minus what a credit took. */
export const fundChangeOf = ({ kind, amount, applied }: Line) =>
  (kind === 'credit' ? 0 : amount) - applied;

export function isEnteredBefore(a: Line, b: Line): boolean {
  if (a.table === b.table) return a.row < b.row;
  if (a.table.outline.lastStamp < b.table.outline.firstStamp) return true;
  return (stampOf(a) - stampOf(b) || compareText(idOf(a), idOf(b))) < 0;
}

export function collectionsOf(due: Line): Line[] {
  const collections = [];
  for (let line = due.next; line; line = line.next) collections.push(line);
  return collections;
}
