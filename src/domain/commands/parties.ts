import { type CurrencyCode, currencyOf } from '../money/currencies';
import { netCashOf } from '../queries/figures';
import { hasOpenDues } from '../queries/markets';
import type { FieldsOf, Party } from '../records/schema';
import { foldText } from '../text';
import type { Command } from './command';
import { type Draft, refuse } from './Draft';

const marketOf = (party: Party) => (party.type === 'shop' ? party.marketId : null);

/** A new name that is taken already, for a shop within its market, must be confirmed. */
function checkedForTwin<P extends Party>(draft: Draft, party: P): P {
  const { id, type } = party;
  const name = foldText(party.name);
  const isTwin = (other: Party) =>
    marketOf(other) === marketOf(party) && foldText(other.name) === name;
  const twins = draft.book
    .parties(type)
    .filter(isTwin)
    .map((twin: Party) => twin.id);
  if (twins.length > 0 && !twins.includes(id))
    draft.cautions.push({ kind: 'duplicateName', partyId: twins[0] });
  return party;
}

export const addMarket =
  (fields: { name: string }): Command =>
  (draft) =>
    checkedForTwin(draft, draft.create('market', { ...fields, archived: false })).id;

export const editMarket =
  (id: string, changes: Partial<FieldsOf<'market'>>): Command =>
  (draft) => {
    const market = draft.require('market', id);
    if (changes.archived && hasOpenDues(draft.book, id)) refuse('marketHasOpenDues');
    const amount = changes.archived ? netCashOf(draft.book.totals({ marketId: id })) : 0;
    if (amount !== 0) draft.cautions.push({ kind: 'marketHoldsCash', partyId: id, amount });
    return checkedForTwin(draft, draft.edit(market, changes)).id;
  };

export const addTeam =
  (fields: FieldsOf<'team'>): Command =>
  (draft) =>
    checkedForTwin(draft, draft.create('team', fields)).id;

export const editTeam =
  (id: string, changes: Partial<FieldsOf<'team'>>): Command =>
  (draft) =>
    checkedForTwin(draft, draft.edit(draft.require('team', id), changes)).id;

export const addSr =
  (fields: FieldsOf<'sr'>): Command =>
  (draft) =>
    checkedForTwin(draft, draft.create('sr', fields)).id;

export const editSr =
  (id: string, changes: Partial<FieldsOf<'sr'>>): Command =>
  (draft) =>
    checkedForTwin(draft, draft.edit(draft.require('sr', id), changes)).id;

export const addShop =
  (fields: FieldsOf<'shop'>): Command =>
  (draft) =>
    checkedForTwin(draft, draft.create('shop', fields)).id;

export const editShop =
  (id: string, changes: Partial<FieldsOf<'shop'>>): Command =>
  (draft) => {
    const shop = draft.require('shop', id);
    if (checkedForTwin(draft, draft.edit(shop, changes)).marketId !== shop.marketId)
      refuse('shopMarketFixed', 'marketId');
    return id;
  };

export const chooseCurrency =
  (currencyCode: CurrencyCode): Command =>
  (draft) => {
    const currencySymbol = currencyOf(currencyCode).symbol;
    return draft.edit(draft.book.settings, { currencyCode, currencySymbol }).id;
  };

/** The first run: one action, so that a book never has its currency without a market. */
export const startBook =
  ({ name, currencyCode }: { name: string; currencyCode: CurrencyCode }): Command =>
  (draft) => {
    chooseCurrency(currencyCode)(draft);
    return addMarket({ name })(draft);
  };
