import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { obtain } from '../domain/lists';
import type { Currency } from '../domain/money/currencies';
import { formatAmount, formatDigits, formatSignedAmount } from '../domain/money/formatAmount';
import { ALL_TIME, dateOf, type Day, type DayRange, shiftDay } from '../domain/time/days';
import { rangeOf } from '../domain/time/periods';
import { type Language, LANGUAGES } from './languages';

/** Joins the parts of a line that are there. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Amounts and dates as one language writes them. */
export function createFormats(t: TFunction, language: Language, currency: Currency, today: Day) {
  const { digits, dates: locale } = LANGUAGES[language];
  // Lists repeat few days, and date-fns is slow to write one.
  const writtenDays = new Map<string, string>();
  const written = (day: Day, pattern: string) =>
    obtain(writtenDays, day + pattern, () => digits(format(dateOf(day), pattern, { locale })));
  const withYear = (day: Day, pattern: string) =>
    written(day, day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
  const fullDay = (day: Day) => written(day, 'd MMM yyyy');
  const month = (day: Day) => written(day, 'MMMM yyyy');

  return {
    currency,
    number: (count: number) => digits(String(count)),
    money: (amount: number) => digits(formatAmount(amount, currency)),
    signedMoney: (amount: number) => digits(formatSignedAmount(amount, currency)),
    /** What an amount field is filled with. */
    typedMoney: (amount: number) => digits(formatDigits(amount, currency)),
    instant: (ms: number) => digits(format(ms, 'd MMM yyyy, h:mm a', { locale })),
    fullDay,
    month,
    shortMonth: (day: Day) => written(day, 'MMM yyyy'),
    shortDay: (day: Day) => withYear(day, 'd MMM'),
    // date-fns ends the Bangla for Thursday with a space.
    dayHeading: (day: Day) => withYear(day, 'EEEE d MMMM').replace('  ', ' '),

    longDay(day: Day) {
      const date = withYear(day, 'd MMMM');
      if (day === today) return t('dates.todayIs', { date });
      return day === shiftDay(today, -1) ? t('dates.yesterdayIs', { date }) : date;
    },

    /** Always with the year, as this also goes into statements and exports. */
    range({ from, to }: DayRange) {
      if (from === ALL_TIME.from) return t('dates.allTime');
      if (from === to) return fullDay(from);
      const isWhole = (unit: 'month' | 'year') => {
        const whole = rangeOf({ unit, day: from });
        return whole.from === from && whole.to === to;
      };
      if (isWhole('month')) return month(from);
      return isWhole('year') ? written(from, 'yyyy') : `${fullDay(from)} – ${fullDay(to)}`;
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
