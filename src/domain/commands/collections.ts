import type { DueBalance } from '../book/entries';
import { groupBy, sumOf } from '../lists';
import { planCollection, splitAmount } from '../queries/collectionPlan';
import type { OpenDue } from '../queries/outstanding';
import { savedTogether } from '../queries/savedTogether';
import type { Collection } from '../records/schema';
import type { Day } from '../time/days';
import type { Command } from './command';
import { type Draft, refuse } from './Draft';
import { settleMoved } from './settleMoved';

export interface CollectionFields {
  readonly dueId: string;
  readonly amount: number;
  readonly date: Day;
}

export function requireOpenDue(draft: Draft, dueId: string): DueBalance {
  const balance = draft.book.balanceOf(dueId) ?? refuse('gone', 'dueId');
  return balance.remaining > 0 ? balance : refuse('duePaid', 'dueId');
}

export function createCollection(
  draft: Draft,
  { due, remaining }: OpenDue,
  source: Collection['source'],
  amount: number,
  date: Day,
): Collection {
  const { id: dueId, srId, shopId } = due;
  const split = splitAmount(amount, remaining);
  const created = draft.create('collection', {
    dueId,
    srId,
    shopId,
    amount,
    ...split,
    source,
    date,
  });
  if (source === 'cash' && date < due.date) refuse('collectionBeforeDue', 'date', due.date);
  if (split.toFund > due.amount)
    draft.cautions.push({ kind: 'largeExcess', amount: split.toFund, partyId: shopId, srId });
  return created;
}

/**
 * A settlement's cash receipt is an entry of its own, which a change to a collection leaves alone.
 */
export function cautionIfCashStays(draft: Draft, id: string): void {
  const payment = draft.book.entry(id);
  if (payment?.type !== 'collection') return;
  const receipt = savedTogether(draft.book, payment).find((entry) => entry.type === 'cashReceipt');
  if (receipt)
    draft.cautions.push({
      kind: 'cashStays',
      amount: receipt.amount,
      date: receipt.date,
      srId: receipt.srId,
    });
}

/** With `spreadExcess`, what exceeds the due goes to the shop's other dues before the SR Fund. */
export const recordCollection =
  (fields: CollectionFields & { spreadExcess: boolean }): Command =>
  (draft) => {
    const { shares } = planCollection(draft.book, requireOpenDue(draft, fields.dueId), fields);
    const [first] = shares.map(({ balance, amount }) =>
      createCollection(draft, balance, 'cash', amount, fields.date),
    );
    return first?.id ?? refuse('nothingChosen');
  };

const FIXED_FIELDS = ['dueId', 'srId', 'shopId', 'source'] as const;

export const editCollection =
  (id: string, changes: Partial<CollectionFields>): Command =>
  (draft) => {
    const record = draft.require('collection', id);
    const { due } = draft.book.balanceOf(record.dueId) ?? refuse('gone');
    const edited = draft.edit(record, changes);
    if (edited === record) return id;

    if (FIXED_FIELDS.some((field) => edited[field] !== record[field])) {
      refuse('collectionDueFixed', 'dueId');
    }
    if (record.source === 'fund') refuse('creditFixed');
    if (edited.date !== record.date && edited.date < due.date) {
      refuse('collectionBeforeDue', 'date', due.date);
    }
    if (edited.amount !== record.amount) {
      settleMoved(draft, due);
      cautionIfCashStays(draft, id);
    }
    return id;
  };

export interface Settlement {
  readonly srId: string;
  readonly date: Day;
  /** The cash taken, by due id. */
  readonly amounts: Readonly<Record<string, number>>;
  /** Also records the cash as handed over, with one receipt for each market. */
  readonly withCash: boolean;
}

export const settleWithSr =
  ({ srId, date, amounts, withCash }: Settlement): Command =>
  (draft) => {
    if (Object.keys(amounts).length === 0) refuse('nothingChosen');
    const taken = Object.entries(amounts).map(([dueId, amount]) => {
      const balance = requireOpenDue(draft, dueId);
      if (balance.due.srId !== srId) refuse('gone');
      createCollection(draft, balance, 'cash', amount, date);
      return { marketId: balance.due.marketId, amount };
    });
    for (const [marketId, parts] of groupBy(withCash ? taken : [], (part) => part.marketId)) {
      const amount = sumOf(parts, (part) => part.amount);
      draft.create('cashReceipt', {
        srId,
        marketId,
        amount,
        date,
        note: null,
        denominations: null,
      });
    }
    return srId;
  };
