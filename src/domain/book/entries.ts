import type { Collection, DepositMethod, Due, EntryRecord, EntryType } from '../records/schema';
import { byEntryOrder } from '../records/stamps';
import { compareText } from '../text';
import type { Day } from '../time/days';

export type DueStatus = 'open' | 'partial' | 'paid';

/** A due with what the replay has applied to it. */
export interface DueBalance {
  readonly due: Due;
  readonly paid: number;
  readonly remaining: number;
  readonly status: DueStatus;
}

export interface Split {
  readonly appliedToDue: number;
  readonly toFund: number;
}

/** A collection as the replay counts it: under its due's SR, shop and market. */
export interface Payment extends Split {
  readonly type: 'collection';
  readonly id: string;
  readonly entryStamp: number;
  readonly record: Collection;
  readonly due: Due;
  readonly source: Collection['source'];
  readonly srId: string;
  readonly shopId: string;
  readonly marketId: string;
  /** The day it counts on, which can be later than the record's own date. */
  readonly date: Day;
  /** The cash taken, or the credit that was applied. */
  readonly amount: number;
  /** The spec's FundEntry amount: plus for an excess, minus for a credit, else 0. */
  readonly fundChange: number;
}

/** Whatever counts in the book's figures. */
export type Entry = Exclude<EntryRecord, Collection> | Payment;

/** An entry's kind as people name it, which is finer than its record type. */
export type EntryKind = Exclude<EntryType, 'deposit'> | DepositMethod | 'credit';

export function kindOf(entry: Entry): EntryKind {
  if (entry.type === 'deposit') return entry.method;
  return entry.type === 'collection' && entry.source === 'fund' ? 'credit' : entry.type;
}

export function amountOf(entry: Entry): number {
  return 'value' in entry ? entry.value : entry.amount;
}

export function oldestFirst(a: Entry, b: Entry): number {
  return compareText(a.date, b.date) || byEntryOrder(a, b);
}

export function newestFirst(a: Entry, b: Entry): number {
  return oldestFirst(b, a);
}
