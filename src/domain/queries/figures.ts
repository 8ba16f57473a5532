import type { Book } from '../book/Book';
import type { Totals } from '../book/totals';
import { type Day, type DayRange, upTo } from '../time/days';

export interface Scope {
  /** Null for all markets. */
  readonly marketId: string | null;
  readonly range: DayRange;
}

export const soldOf = (totals: Totals) => totals.received - totals.return;
export const unpaidOf = (totals: Totals) => totals.assigned - totals.applied;
export const netCashOf = (totals: Totals) => totals.collected - totals.deposit;

export function cashInHand(book: Book, marketId: string | null, day: Day): number {
  return netCashOf(book.totals(marketId, upTo(day)));
}

/** The sums within a period, with the balances at its end. */
export function figuresOf(book: Book, { marketId, range }: Scope) {
  const within = book.totals(marketId, range);
  const toDate = book.totals(marketId, upTo(range.to));
  return {
    ...within,
    sold: soldOf(within),
    // Over all markets, what leaves one is what enters another.
    transferred: within.transferredOut + (marketId === null ? 0 : within.transferredIn),
    outstanding: unpaidOf(toDate),
    cashInHand: netCashOf(toDate),
    /** A fund belongs to its SR, not to a market. */
    fundHeld: (marketId === null ? toDate : book.totals(null, upTo(range.to))).fund,
  };
}

export type Figures = ReturnType<typeof figuresOf>;
