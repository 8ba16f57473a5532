import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A business date: a local `YYYY-MM-DD`, never an instant. Days compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  readonly from: Day;
  readonly to: Day;
}

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

const MS_PER_DAY = 86_400_000;

/** The phone's calendar day at an instant. */
export function dayOf(instant: Date | number): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The local midnight that starts a day. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

/** Both days parse as UTC midnights, so a clock change between them cannot skew the count. */
export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / MS_PER_DAY;
}

export function upTo(day: Day): DayRange {
  return { from: ALL_TIME.from, to: day };
}

export function after(day: Day): DayRange {
  return { from: day < ALL_TIME.to ? shiftDay(day, 1) : day, to: ALL_TIME.to };
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}
