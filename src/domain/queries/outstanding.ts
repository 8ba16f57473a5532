import type { Book } from '../book/Book';
import { type DueBalance, oldestFirst } from '../book/entries';
import { groupBy } from '../lists';
import type { Due, Party } from '../records/schema';
import { after, type Day, daysBetween } from '../time/days';
import type { Scope } from './figures';

/** The last day of each age band but the oldest. */
const AGE_BAND_ENDS = [30, 60, 90];

export type OpenDue = Pick<DueBalance, 'due' | 'remaining'>;
export type DueParty = 'shopId' | 'srId' | 'marketId';

export interface Outstanding {
  readonly amount: number;
  readonly dueCount: number;
  /** Null with no open due. */
  readonly oldestDays: number | null;
}

export const NOTHING_OUTSTANDING: Outstanding = { amount: 0, dueCount: 0, oldestDays: null };

export function ageOf(date: Day, today: Day): number {
  return Math.max(0, daysBetween(date, today));
}

/** 0 for the youngest band, up to 3 for over 90 days. */
export function ageBandOf(days: number): number {
  return AGE_BAND_ENDS.filter((end) => days > end).length;
}

/** Youngest band first. */
export function ageingOf(dues: readonly OpenDue[], today: Day): number[] {
  const bands = groupBy(dues, ({ due }) => ageBandOf(ageOf(due.date, today)));
  return [0, 1, 2, 3].map((band) => outstandingOf(bands.get(band) ?? [], today).amount);
}

export function outstandingOf(dues: readonly OpenDue[], today: Day): Outstanding {
  let amount = 0;
  let oldest = today;
  for (const { due, remaining } of dues) {
    amount += remaining;
    if (due.date < oldest) oldest = due.date;
  }
  return dues.length === 0
    ? NOTHING_OUTSTANDING
    : { amount, dueCount: dues.length, oldestDays: ageOf(oldest, today) };
}

export function outstandingBy(party: DueParty, dues: readonly OpenDue[], today: Day) {
  const groups = [...groupBy(dues, ({ due }) => due[party])];
  return new Map(groups.map(([id, own]) => [id, outstandingOf(own, today)]));
}

export const oldestDueFirst = (a: OpenDue, b: OpenDue) => oldestFirst(a.due, b.due);

/** The dues that were open as a range ended: those open now, with later payments taken back. */
export function openDuesAtEnd(book: Book, scope: Scope): OpenDue[] {
  const { to } = scope.range;
  const remaining = new Map<Due, number>(
    book.openDues(scope).map((open) => [open.due, open.remaining]),
  );
  for (const entry of book.entries({ ...scope, range: after(to), types: ['collection'] })) {
    if (entry.type === 'collection')
      remaining.set(entry.due, (remaining.get(entry.due) ?? 0) + entry.appliedToDue);
  }
  return [...remaining].flatMap(([due, left]) =>
    due.date <= to && left > 0 ? { due, remaining: left } : [],
  );
}

export const DEBTOR_ORDERS = ['amount', 'age', 'name'] as const;
export type DebtorOrder = (typeof DEBTOR_ORDERS)[number];

export interface Debtor<P extends Party> extends Outstanding {
  readonly party: P;
}

/** `parties` come in name order, which also settles ties. */
export function rankDebtors<P extends Party>(
  parties: readonly P[],
  outstanding: ReadonlyMap<string, Outstanding>,
  order: DebtorOrder,
): Debtor<P>[] {
  const debtors = parties.map((party) => ({
    party,
    ...(outstanding.get(party.id) ?? NOTHING_OUTSTANDING),
  }));
  if (order === 'name') return debtors;
  return debtors.sort(
    (a, b) =>
      (order === 'age' && (b.oldestDays ?? -1) - (a.oldestDays ?? -1)) || b.amount - a.amount,
  );
}

/** A market's shops, or every SR, with what each has outstanding in that market. */
export function debtorsIn<T extends 'shop' | 'sr'>(
  book: Book,
  type: T,
  marketId: string | null,
  order: DebtorOrder,
  today: Day,
) {
  const parties = book
    .parties(type)
    .filter((party: Party) => !marketId || party.type !== 'shop' || party.marketId === marketId);
  return rankDebtors(
    parties,
    outstandingBy(`${type}Id`, book.openDues({ marketId }), today),
    order,
  );
}
