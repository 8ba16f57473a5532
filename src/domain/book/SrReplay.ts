import { countBefore } from '../lists';
import { byEntryOrder } from '../records/stamps';
import type { Day } from '../time/days';
import type { ReplayedPayment } from './dueAccount';

/**
 * One SR's collections, played in entry order. A change rewinds only as far as the first
 * collection it can affect, so a new entry costs one step however long the book is.
 */
export class SrReplay {
  fund = 0;
  readonly payments: ReplayedPayment[] = [];
  private playedCount = 0;

  insert(payment: ReplayedPayment): void {
    const last = this.payments[this.payments.length - 1];
    if (!last || last.record.entryStamp < payment.record.entryStamp) this.payments.push(payment);
    else this.payments.splice(this.rewindTo(payment), 0, payment);
  }

  remove(payment: ReplayedPayment): void {
    this.payments.splice(this.rewindTo(payment), 1);
  }

  /** Plays what is not played yet, handing each outcome to `settle`, which stores it. */
  play(settle: (payment: ReplayedPayment, applied: number, fundChange: number, day: Day) => void) {
    let fundGrewOn = this.payments[this.playedCount - 1]?.fundGrewOn ?? '';
    this.payments.slice(this.playedCount).forEach((payment) => {
      const { record, account } = payment;
      const { due } = account;
      const isCredit = record.source === 'fund';
      const offered = isCredit ? Math.min(record.amount, this.fund) : record.amount;
      const applied = Math.min(offered, due.amount - account.paid);
      const fundChange = (isCredit ? 0 : record.amount) - applied;

      let day = record.date > due.date ? record.date : due.date;
      if (isCredit && fundGrewOn > day) day = fundGrewOn;
      if (fundChange > 0 && day > fundGrewOn) fundGrewOn = day;

      account.paid += applied;
      this.fund += fundChange;
      payment.fundGrewOn = fundGrewOn;
      settle(payment, applied, fundChange, day);
    });
    this.playedCount = this.payments.length;
  }

  /** Undoes every payment from this one's place on, and returns that place. */
  private rewindTo(payment: ReplayedPayment): number {
    const place = countBefore(
      this.payments,
      (other) => byEntryOrder(other.record, payment.record) < 0,
    );
    for (const undone of this.payments.slice(place, this.playedCount)) {
      undone.account.paid -= undone.appliedToDue;
      this.fund -= undone.fundChange;
    }
    this.playedCount = Math.min(this.playedCount, place);
    return place;
  }
}
