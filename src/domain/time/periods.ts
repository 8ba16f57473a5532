import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { ALL_TIME, dateOf, type Day, dayOf, type DayRange } from './days';

export const PERIOD_UNITS = ['day', 'month', 'year', 'all'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The day, month or year that holds `day`, or all time. */
export interface Period {
  readonly unit: PeriodUnit;
  readonly day: Day;
}

const CALENDAR = {
  day: { start: startOfDay, end: endOfDay, add: addDays },
  month: { start: startOfMonth, end: endOfMonth, add: addMonths },
  year: { start: startOfYear, end: endOfYear, add: addYears },
};

export function rangeOf({ unit, day }: Period): DayRange {
  if (unit === 'all') return ALL_TIME;
  const { start, end } = CALENDAR[unit];
  const date = dateOf(day);
  return { from: dayOf(start(date)), to: dayOf(end(date)) };
}

export function shiftPeriod({ unit, day }: Period, steps: number): Period {
  return { unit, day: unit === 'all' ? day : dayOf(CALENDAR[unit].add(dateOf(day), steps)) };
}
