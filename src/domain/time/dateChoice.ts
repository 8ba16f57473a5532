import type { Day, DayRange } from './days';
import { type PeriodUnit, rangeOf, shiftPeriod } from './periods';

const PRESETS = {
  today: ['day', 0],
  yesterday: ['day', -1],
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisYear: ['year', 0],
  allTime: ['all', 0],
} satisfies Record<string, [PeriodUnit, number]>;

export type DatePreset = keyof typeof PRESETS;
export const DATE_PRESETS = Object.keys(PRESETS) as DatePreset[];

/** A preset moves on with the calendar, while a range stays put. */
export type DateChoice = DatePreset | DayRange;

export function resolveDates(choice: DateChoice, today: Day): DayRange {
  if (typeof choice !== 'string') return choice;
  const [unit, steps] = PRESETS[choice];
  return rangeOf(shiftPeriod({ unit, day: today }, steps));
}
