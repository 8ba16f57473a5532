import type { Book } from '../../src/domain/book/Book';
import { addCashReceipt, addDeposit } from '../../src/domain/commands/cash';
import { recordCollection } from '../../src/domain/commands/collections';
import type { Command } from '../../src/domain/commands/command';
import { deleteRecord } from '../../src/domain/commands/deleteRecord';
import { assignDue, editDue } from '../../src/domain/commands/dues';
import { addGoodsReceipt, addReturn, addTransfer } from '../../src/domain/commands/goods';
import { currencyOf, MINOR_PER_UNIT } from '../../src/domain/money/currencies';
import { cashInHand } from '../../src/domain/queries/figures';
import type { Day } from '../../src/domain/time/days';
import type { addParties } from './parties';
import type { Random } from './Random';

const TAKA = MINOR_PER_UNIT;
const REASONS = ['Expired', 'Damaged in transit', 'Wrong item', 'মেয়াদ শেষ', 'Not ordered', null];

const roundDown = (amount: number, step: number) => amount - (amount % step);

function notesFor(amount: number) {
  const count: Record<string, number> = {};
  let left = amount;
  for (const value of currencyOf('BDT').denominations) {
    if (left >= value) count[value] = Math.floor(left / value);
    left %= value;
  }
  return count;
}

/** What a delivery assistant does in a day, one entry at a time. */
export class Trade {
  /** Oldest first. */
  private readonly openDueIds: string[] = [];
  private billNumber = 4000;
  private allocationCount = 0;
  private handOverCount = 0;

  constructor(
    private readonly book: Book,
    private readonly run: (command: Command) => string,
    private readonly random: Random,
    private readonly parties: ReturnType<typeof addParties>,
  ) {}

  receiveGoods(date: Day): void {
    const { teamId, marketId } = this.routeNumber(++this.allocationCount);
    const value = this.random.between(600, 1100) * 100 * TAKA;
    this.run(
      addGoodsReceipt({
        allocationNo: `AL-${1000 + this.allocationCount}`,
        teamId,
        marketId,
        value,
        date,
      }),
    );
  }

  visitShop(date: Day): void {
    const { random, parties } = this;
    const { shopId, srId: usualSrId } = random.pick(parties.shops);
    const srId = random.chance(0.9) ? usualSrId : random.pick(parties.routes).srId;
    if (random.chance(0.06)) {
      this.run(
        addReturn({
          shopId,
          srId,
          value: random.between(10, 250) * 10 * TAKA,
          reason: random.pick(REASONS),
          date,
        }),
      );
    } else if (random.chance(0.01)) {
      const fromMarketId = random.pick(parties.marketIds);
      const toMarketId = random.pick(parties.marketIds.filter((id) => id !== fromMarketId));
      this.run(
        addTransfer({
          fromMarketId,
          toMarketId,
          value: random.between(5, 40) * 500 * TAKA,
          date,
          note: 'Stock ran short',
        }),
      );
    } else if (!this.collect(date)) {
      this.assign(shopId, srId, date);
    }
  }

  takeCash(date: Day): void {
    const { srId, marketId } = this.routeNumber(++this.handOverCount);
    const amount = this.random.between(560, 1040) * 50 * TAKA;
    this.run(
      addCashReceipt({
        srId,
        marketId,
        amount,
        date,
        note: null,
        denominations: this.random.chance(0.3) ? notesFor(amount) : null,
      }),
    );
  }

  deposit(date: Day): void {
    const { random } = this;
    const inHand = (marketId: string) => cashInHand(this.book, marketId, date);
    const [marketId = ''] = [...this.parties.marketIds].sort((a, b) => inHand(b) - inHand(a));
    const method = random.pick(['bank', 'bank', 'bank', 'bank', 'mobile', 'cash'] as const);
    const amount = roundDown(
      Math.floor(inHand(marketId) * (method === 'bank' ? 0.95 : 0.4)),
      1000 * TAKA,
    );
    const reference = {
      bank: `Slip ${random.between(10_000, 99_999)}`,
      mobile: `Ref ${random.uuid().slice(0, 6).toUpperCase()}`,
      cash: null,
    }[method];
    const note = method === 'cash' ? 'To the depot cashier' : null;
    if (amount > 0)
      this.run(
        addDeposit({
          marketId,
          method,
          amount,
          reference,
          date,
          note,
          denominations: method === 'cash' ? notesFor(amount) : null,
        }),
      );
  }

  private routeNumber(turn: number) {
    const { routes } = this.parties;
    return routes[turn % routes.length] as (typeof routes)[number];
  }

  private assign(shopId: string, srId: string, date: Day): void {
    const { random } = this;
    const amount = random.between(50, 1500) * 10 * TAKA + (random.chance(0.03) ? 50 : 0);
    const note = random.chance(0.7) ? `Bill ${++this.billNumber}` : null;
    const applyCredit = random.chance(0.1);
    const id = this.run(assignDue({ shopId, srId, amount, date, note, applyCredit }));
    if (random.chance(0.02)) this.run(editDue(id, { amount: amount + 100 * TAKA }));
    else if (!applyCredit && random.chance(0.01)) this.run(deleteRecord(id));
    if (this.remainingOn(id) > 0) this.openDueIds.push(id);
  }

  private remainingOn(dueId: string): number {
    return this.book.balanceOf(dueId)?.remaining ?? 0;
  }

  /** The more dues are open, the likelier a visit is a collection, so their number levels off. */
  private collect(date: Day): boolean {
    const { random, openDueIds } = this;
    if (!random.chance(openDueIds.length / (this.parties.shops.length * 3))) return false;
    // Mostly the younger of two, so that some dues grow old.
    const anyPlace = () => random.between(0, openDueIds.length - 1);
    const place = Math.max(anyPlace(), random.chance(0.75) ? anyPlace() : 0);
    const dueId = openDueIds[place] ?? '';
    const remaining = this.remainingOn(dueId);
    const part = roundDown(Math.floor(remaining / 2), 500 * TAKA);
    const withExcess = roundDown(remaining, 100 * TAKA) + 100 * TAKA;
    const amount =
      part > 0 && random.chance(0.2) ? part : random.chance(0.12) ? withExcess : remaining;
    this.run(recordCollection({ dueId, amount, date, spreadExcess: false }));
    if (amount >= remaining) openDueIds.splice(place, 1);
    return true;
  }
}
