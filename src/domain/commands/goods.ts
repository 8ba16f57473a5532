import type { FieldsOf, GoodsReceipt, MarketTransfer } from '../records/schema';
import { foldText } from '../text';
import type { Command } from './command';
import { type Draft, refuse } from './Draft';
import { withShopsMarket } from './shopsMarket';

type ReturnFields = Omit<FieldsOf<'return'>, 'marketId'>;

export const addGoodsReceipt =
  (fields: FieldsOf<'goodsReceipt'>): Command =>
  (draft) => {
    const receipt = draft.create('goodsReceipt', fields);
    cautionIfDuplicate(draft, receipt);
    return receipt.id;
  };

export const editGoodsReceipt =
  (id: string, changes: Partial<FieldsOf<'goodsReceipt'>>): Command =>
  (draft) => {
    const receipt = draft.require('goodsReceipt', id);
    const edited = draft.edit(receipt, changes);
    if (
      edited.teamId !== receipt.teamId ||
      foldText(edited.allocationNo) !== foldText(receipt.allocationNo)
    ) {
      cautionIfDuplicate(draft, edited);
    }
    return id;
  };

function cautionIfDuplicate(draft: Draft, { id, teamId, allocationNo }: GoodsReceipt): void {
  const twin = draft.book
    .goodsNumbered(allocationNo)
    .find((other) => other.teamId === teamId && other.id !== id);
  if (twin) draft.cautions.push({ kind: 'duplicateAllocation', partyId: teamId, date: twin.date });
}

export const addReturn =
  (fields: ReturnFields): Command =>
  (draft) =>
    draft.create('return', withShopsMarket(draft, fields)).id;

export const editReturn =
  (id: string, changes: Partial<ReturnFields>): Command =>
  (draft) =>
    draft.edit(draft.require('return', id), withShopsMarket(draft, changes)).id;

export const addTransfer =
  (fields: FieldsOf<'marketTransfer'>): Command =>
  (draft) =>
    betweenTwoMarkets(draft.create('marketTransfer', fields)).id;

export const editTransfer =
  (id: string, changes: Partial<FieldsOf<'marketTransfer'>>): Command =>
  (draft) =>
    betweenTwoMarkets(draft.edit(draft.require('marketTransfer', id), changes)).id;

function betweenTwoMarkets(transfer: MarketTransfer): MarketTransfer {
  return transfer.fromMarketId === transfer.toMarketId
    ? refuse('sameMarket', 'toMarketId')
    : transfer;
}
