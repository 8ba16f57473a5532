import type { Book } from '../book/Book';
import type { Market } from '../records/schema';
import { unpaidOf } from './figures';

export function hasOpenDues(book: Book, marketId: string): boolean {
  return unpaidOf(book.totals({ marketId })) > 0;
}

/** A market with open dues counts as active, even if another phone archived it. */
export function isActiveMarket(book: Book, market: Market): boolean {
  return !market.archived || hasOpenDues(book, market.id);
}

export function activeMarkets(book: Book): Market[] {
  return book.parties('market').filter((market) => isActiveMarket(book, market));
}
