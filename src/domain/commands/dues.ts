import { creditFor } from '../queries/collectionPlan';
import type { FieldsOf } from '../records/schema';
import { createCollection, requireOpenDue } from './collections';
import type { Command } from './command';
import { refuse } from './Draft';
import { settleMoved } from './settleMoved';
import { withShopsMarket } from './shopsMarket';

export type DueFields = Omit<FieldsOf<'due'>, 'marketId'>;

export const assignDue =
  ({ applyCredit, ...fields }: DueFields & { applyCredit: boolean }): Command =>
  (draft) => {
    const due = draft.create('due', withShopsMarket(draft, fields));
    const credit = applyCredit ? creditFor(draft.book, due.srId, due.amount) : 0;
    if (credit > 0)
      createCollection(draft, { due, remaining: due.amount }, 'fund', credit, due.date);
    return due.id;
  };

export const applyCredit =
  (dueId: string): Command =>
  (draft) => {
    const balance = requireOpenDue(draft, dueId);
    const credit = creditFor(draft.book, balance.due.srId, balance.remaining);
    if (credit === 0) refuse('fundEmpty');
    return createCollection(draft, balance, 'fund', credit, draft.today).id;
  };

export const editDue =
  (id: string, changes: Partial<DueFields>): Command =>
  (draft) => {
    const { due } = draft.book.balanceOf(id) ?? refuse('gone');
    const payments = draft.book.paymentsOn(id);
    const edited = draft.edit(due, withShopsMarket(draft, changes));
    if (payments.length === 0) return id;

    if (edited.shopId !== due.shopId) refuse('duePartiesFixed', 'shopId');
    if (edited.srId !== due.srId) refuse('duePartiesFixed', 'srId');
    const [firstCashDate] = payments
      .filter(({ source }) => source === 'cash')
      .map(({ record }) => record.date)
      .sort();
    if (firstCashDate && edited.date !== due.date && edited.date > firstCashDate) {
      refuse('dueAfterCollection', 'date', firstCashDate);
    }
    if (edited.amount !== due.amount) settleMoved(draft, due);
    return id;
  };
