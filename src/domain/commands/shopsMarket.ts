import type { Draft } from './Draft';

/** An entry for a shop belongs to that shop's market. */
export function withShopsMarket<Fields extends { shopId?: string }>(draft: Draft, fields: Fields) {
  const shop = fields.shopId === undefined ? null : draft.require('shop', fields.shopId, 'shopId');
  return { ...fields, marketId: shop?.marketId as Fields['shopId'] };
}
