import { countTotal } from '../money/cashCount';
import { cashInHand } from '../queries/figures';
import type { CashReceipt, Deposit, FieldsOf } from '../records/schema';
import { after, type Day } from '../time/days';
import type { Command } from './command';
import type { Draft } from './Draft';

type Counted = Pick<CashReceipt, 'amount' | 'denominations'>;

/** A count is kept only while it adds up to the amount. */
function withMatchingCount<Fields extends Partial<Counted>>(fields: Fields, before?: Counted) {
  const { amount = before?.amount, denominations = before?.denominations } = fields;
  const matches = denominations && countTotal(denominations) === amount;
  return { ...fields, denominations: matches ? denominations : null };
}

export const addCashReceipt =
  (fields: FieldsOf<'cashReceipt'>): Command =>
  (draft) =>
    draft.create('cashReceipt', withMatchingCount(fields)).id;

export const editCashReceipt =
  (id: string, changes: Partial<FieldsOf<'cashReceipt'>>): Command =>
  (draft) => {
    const receipt = draft.require('cashReceipt', id);
    return draft.edit(receipt, withMatchingCount(changes, receipt)).id;
  };

export const addDeposit =
  (fields: FieldsOf<'deposit'>): Command =>
  (draft) => {
    const deposit = draft.create('deposit', withMatchingCount(fields));
    cautionIfOverdrawn(draft, deposit);
    return deposit.id;
  };

export const editDeposit =
  (id: string, changes: Partial<FieldsOf<'deposit'>>): Command =>
  (draft) => {
    const deposit = draft.require('deposit', id);
    cautionIfOverdrawn(draft, draft.edit(deposit, withMatchingCount(changes, deposit)), deposit);
    return id;
  };

/** Looks at the cash in hand on every day from the deposit's own, in case it is backdated. */
function cautionIfOverdrawn(draft: Draft, deposit: Deposit, before?: Deposit): void {
  const { marketId } = deposit;
  const takenBy = (version: Deposit | undefined, day: Day) =>
    version?.marketId === marketId && version.date <= day ? version.amount : 0;
  for (const day of [...draft.book.activeDays(after(deposit.date)), deposit.date]) {
    const increase = takenBy(deposit, day) - takenBy(before, day);
    const left = cashInHand(draft.book, marketId, day) - increase;
    if (increase > 0 && left < 0) {
      const elsewhere = cashInHand(draft.book, null, day) - left - increase;
      draft.cautions.push({ kind: 'cashBelowZero', partyId: marketId, amount: left });
      if (elsewhere > 0) draft.cautions.push({ kind: 'cashElsewhere', amount: elsewhere });
      return;
    }
  }
}
