import type { Book } from '../book/Book';
import type { Selection } from '../book/selection';
import type { Totals } from '../book/totals';
import { type Day, type DayRange, upTo } from '../time/days';

/** What a list or a report is narrowed to. */
export interface Scope extends Omit<Selection, 'types'> {
  readonly range: DayRange;
}

/** The dashboard's eight, in the order of its tiles. */
export const INDICATORS = [
  'received',
  'collected',
  'deposit',
  'return',
  'assigned',
  'outstanding',
  'fund',
  'sold',
] as const;

export const soldOf = (totals: Totals) => totals.received - totals.return;
export const unpaidOf = (totals: Totals) => totals.assigned - totals.applied;
export const netCashOf = (totals: Totals) => totals.collected - totals.deposit;

export function cashInHand(book: Book, marketId: string | null, day: Day): number {
  return netCashOf(book.totals({ marketId, range: upTo(day) }));
}

/** The sums within a period, with the balances at its end. */
export function figuresOf(book: Book, scope: Scope) {
  const { marketId } = scope;
  const range = upTo(scope.range.to);
  const within = book.totals(scope);
  const toDate = book.totals({ ...scope, range });
  return {
    ...within,
    sold: soldOf(within),
    // Over all markets, what leaves one is what enters another.
    transferred: within.transferredOut + (marketId ? within.transferredIn : 0),
    outstanding: unpaidOf(toDate),
    cashInHand: netCashOf(toDate),
    /** A fund belongs to its SR, not to a market. */
    fundHeld: book.totals({ range }).fund,
  };
}

export type Figures = ReturnType<typeof figuresOf>;
