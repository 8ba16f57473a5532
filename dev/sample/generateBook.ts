import { Book } from '../../src/domain/book/Book';
import { type Command, decide } from '../../src/domain/commands/command';
import type { BookRecord } from '../../src/domain/records/schema';
import { dateOf, type Day, dayOf, shiftDay } from '../../src/domain/time/days';
import { addParties } from './parties';
import { Random } from './Random';
import { Trade } from './Trade';

export const SAMPLE_LOGIN = { email: 'sample@rokor.test', password: 'sample-book' };
export const SAMPLE_BOOK = { seed: 1, size: 3000, days: 122 };

/** 25,000 records a year. */
const BUSY_DAY_RECORDS = 68.5;
const DAY_START_MS = 8 * 3_600_000;

interface BookShape {
  readonly seed: number;
  /** How many records it has, give or take one. */
  readonly size: number;
  /** How many days they span; as many as a busy trade needs, if not given. */
  readonly days?: number;
  readonly lastDay?: Day;
}

/** A believable book, made through the app's own commands. Records come in entry order. */
export function generateBook({
  seed,
  size,
  days = Math.ceil(size / BUSY_DAY_RECORDS),
  lastDay = dayOf(Date.now()),
}: BookShape): BookRecord[] {
  const random = new Random(seed);
  const book = new Book();
  let nowMs = dateOf(shiftDay(lastDay, -days - 2)).getTime();

  function run(command: Command): string {
    nowMs += random.between(20_000, 200_000);
    const decision = decide(command, book, {
      nowMs,
      deviceId: 'sample',
      newId: () => random.uuid(),
    });
    if (decision.refusal)
      throw new Error(`The sample book broke a rule: ${decision.refusal.reason}`);
    book.apply(decision.records);
    return decision.id;
  }

  const trade = new Trade(book, run, random, addParties(run, random, size));
  for (let daysLeft = days; daysLeft > 0; daysLeft--) {
    const date = shiftDay(lastDay, 1 - daysLeft);
    const quota = Math.round((size - book.recordCount) / daysLeft);
    const loads = Math.ceil(quota / 25);
    const endOfVisits = book.recordCount + quota - 3 * loads;

    nowMs = dateOf(date).getTime() + DAY_START_MS;
    for (let load = 0; load < loads; load++) trade.receiveGoods(date);
    while (book.recordCount < endOfVisits) trade.visitShop(date);
    for (let handOver = 0; handOver < 2 * loads; handOver++) trade.takeCash(date);
    for (let load = 0; load < loads; load++) trade.deposit(date);
  }
  return [...book.allStored()].filter(({ type }) => type !== 'settings');
}
