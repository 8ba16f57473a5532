import type { Collection, Due } from '../records/schema';
import type { Day } from '../time/days';
import type { DueBalance, Payment } from './entries';

/** The replay's working copy of a due's balance. It is handed out only while its due counts. */
export class DueAccount implements DueBalance {
  /** False while the due is deleted, or it or what it names has not been pulled yet. */
  isCounted = false;
  /** Set when it first counts: a collection can arrive before its due. */
  due!: Due;
  paid = 0;
  payments: readonly ReplayedPayment[] = [];

  get remaining() {
    return this.due.amount - this.paid;
  }
  get status() {
    if (this.paid === 0) return 'open';
    return this.remaining > 0 ? 'partial' : 'paid';
  }
}

/** The replay's working copy of a payment. Getters keep it small: a book holds 100,000. */
export class ReplayedPayment implements Payment {
  readonly type = 'collection';
  /** Empty while it does not count. */
  date: Day = '';
  appliedToDue = 0;
  fundChange = 0;
  /** The latest day on which the SR's fund had grown, counting this payment. */
  fundGrewOn: Day = '';

  constructor(
    readonly record: Collection,
    readonly account: DueAccount,
  ) {}

  get id() {
    return this.record.id;
  }
  get entryStamp() {
    return this.record.entryStamp;
  }
  get source() {
    return this.record.source;
  }
  get due() {
    return this.account.due;
  }
  get srId() {
    return this.account.due.srId;
  }
  get shopId() {
    return this.account.due.shopId;
  }
  get marketId() {
    return this.account.due.marketId;
  }
  get toFund() {
    return Math.max(0, this.fundChange);
  }
  get amount() {
    return this.appliedToDue + this.toFund;
  }
}
