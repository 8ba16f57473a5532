import type { Book } from '../book/Book';
import type { Totals } from '../book/totals';
import type { Day, DayRange } from '../time/days';
import { type Period, rangeOf, shiftPeriod } from '../time/periods';
import type { Scope } from './figures';

export type TrendUnit = 'day' | 'month';

export interface TrendPoint {
  /** The first day of the point's day or month. */
  readonly day: Day;
  readonly totals: Totals;
}

/** A point for every day or month of a bounded range, quiet ones included, oldest first. */
export function trendOf(book: Book, filter: Scope, unit: TrendUnit): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (let period: Period = { unit, day: filter.range.from }; ; period = shiftPeriod(period, 1)) {
    const whole = rangeOf(period);
    if (whole.from > filter.range.to) return points;
    const range = overlapOf(whole, filter.range);
    const totals = book.totals({ ...filter, range });
    points.push({ day: whole.from, totals });
  }
}

function overlapOf(a: DayRange, b: DayRange): DayRange {
  return { from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to };
}

const RECENT_POINTS = { day: 7, all: 12 };

/**
 * A month's days or a year's months so far; for a day the week up to it, and for all time a year.
 */
export function recentTrendOf(book: Book, marketId: string | null, period: Period, today: Day) {
  const unit: TrendUnit = period.unit === 'day' || period.unit === 'month' ? 'day' : 'month';
  const { to } = overlapOf(rangeOf(period), { from: today, to: today });
  const { from } = rangeOf(
    period.unit === 'day' || period.unit === 'all'
      ? shiftPeriod({ unit, day: to }, 1 - RECENT_POINTS[period.unit])
      : period,
  );
  const range = { from, to };
  return { unit, range, points: trendOf(book, { marketId, range }, unit) };
}
