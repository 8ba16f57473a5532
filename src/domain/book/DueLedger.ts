import { obtain } from '../lists';
import type { Collection, Due } from '../records/schema';
import type { Day } from '../time/days';
import { DueAccount, ReplayedPayment } from './dueAccount';
import type { DueBalance, Payment } from './entries';
import { SrReplay } from './SrReplay';
import type { Timeline } from './Timeline';

const newAccount = () => new DueAccount();
const newReplay = () => new SrReplay();

/** Dues, their collections and each SR's fund. Call `replay` after any number of changes. */
export class DueLedger {
  /** Dues with something left to pay. */
  readonly open = new Set<DueBalance>();
  /** Payments whose record no longer says what the replay makes of it. */
  readonly unconfirmed = new Set<Payment>();
  private readonly accounts = new Map<string, DueAccount>();
  private readonly replays = new Map<string, SrReplay>();

  constructor(private readonly timeline: Timeline) {}

  balanceOf(dueId: string): DueBalance | undefined {
    const account = this.accounts.get(dueId);
    return account?.isCounted ? account : undefined;
  }

  collectionCount(dueId: string): number {
    return this.accounts.get(dueId)?.payments.length ?? 0;
  }

  fundOf(srId: string): number {
    return this.replays.get(srId)?.fund ?? 0;
  }

  paymentsOf(srId: string): readonly Payment[] {
    return this.replays.get(srId)?.payments ?? [];
  }

  addDue(due: Due): void {
    const account = obtain(this.accounts, due.id, newAccount);
    account.due = due;
    account.isCounted = true;
    this.open.add(account);
    account.payments.forEach(this.startCounting);
  }

  removeDue(due: Due): void {
    const account = obtain(this.accounts, due.id, newAccount);
    account.payments.forEach(this.stopCounting);
    this.open.delete(account);
    account.isCounted = false;
  }

  addCollection(record: Collection): void {
    const account = obtain(this.accounts, record.dueId, newAccount);
    const payment = new ReplayedPayment(record, account);
    // Unlike `push`, `concat` leaves no spare room in what is nearly always a list of one.
    account.payments = account.payments.concat([payment]);
    if (account.isCounted) this.startCounting(payment);
  }

  removeCollection(record: Collection): void {
    const account = obtain(this.accounts, record.dueId, newAccount);
    const payment = account.payments.find((candidate) => candidate.record === record);
    if (payment && account.isCounted) this.stopCounting(payment);
    account.payments = account.payments.filter((other) => other !== payment);
  }

  replay(): void {
    for (const replay of this.replays.values()) replay.play(this.settle);
  }

  private readonly startCounting = (payment: ReplayedPayment): void => {
    obtain(this.replays, payment.srId, newReplay).insert(payment);
  };

  private readonly stopCounting = (payment: ReplayedPayment): void => {
    this.replays.get(payment.srId)?.remove(payment);
    if (payment.date) this.timeline.remove(payment);
    payment.date = '';
    this.unconfirmed.delete(payment);
    if (payment.account.remaining > 0) this.open.add(payment.account);
  };

  private readonly settle = (
    payment: ReplayedPayment,
    applied: number,
    fundChange: number,
    day: Day,
  ): void => {
    // Most of a replay comes out as before, and then that day's totals stay worked out.
    if (payment.date !== day || payment.appliedToDue !== applied) {
      if (payment.date) this.timeline.remove(payment);
      payment.date = day;
      payment.appliedToDue = applied;
      payment.fundChange = fundChange;
      this.timeline.add(payment);
    }

    const { record, account } = payment;
    const { due } = account;
    if (account.paid < due.amount) this.open.add(account);
    else this.open.delete(account);

    const isConfirmed =
      record.appliedToDue === applied &&
      record.toFund === payment.toFund &&
      record.srId === due.srId &&
      record.shopId === due.shopId;
    if (!isConfirmed) this.unconfirmed.add(payment);
    else if (this.unconfirmed.size > 0) this.unconfirmed.delete(payment);
  };
}
