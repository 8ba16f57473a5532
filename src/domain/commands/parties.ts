import { type CurrencyCode, currencyOf } from '../money/currencies';
import { hasOpenDues } from '../queries/markets';
import type { FieldsOf } from '../records/schema';
import type { Command } from './command';
import { refuse } from './Draft';

export const addMarket =
  (fields: { name: string }): Command =>
  (draft) =>
    draft.create('market', { ...fields, archived: false }).id;

export const editMarket =
  (id: string, changes: Partial<FieldsOf<'market'>>): Command =>
  (draft) => {
    const market = draft.require('market', id);
    if (changes.archived && hasOpenDues(draft.book, id)) refuse('marketHasOpenDues');
    return draft.edit(market, changes).id;
  };

export const addTeam =
  (fields: FieldsOf<'team'>): Command =>
  (draft) =>
    draft.create('team', fields).id;

export const editTeam =
  (id: string, changes: Partial<FieldsOf<'team'>>): Command =>
  (draft) =>
    draft.edit(draft.require('team', id), changes).id;

export const addSr =
  (fields: FieldsOf<'sr'>): Command =>
  (draft) =>
    draft.create('sr', fields).id;

export const editSr =
  (id: string, changes: Partial<FieldsOf<'sr'>>): Command =>
  (draft) =>
    draft.edit(draft.require('sr', id), changes).id;

export const addShop =
  (fields: FieldsOf<'shop'>): Command =>
  (draft) =>
    draft.create('shop', fields).id;

export const editShop =
  (id: string, changes: Partial<FieldsOf<'shop'>>): Command =>
  (draft) => {
    const shop = draft.require('shop', id);
    if (draft.edit(shop, changes).marketId !== shop.marketId) refuse('shopMarketFixed', 'marketId');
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
