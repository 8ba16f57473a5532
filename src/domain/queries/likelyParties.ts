import type { Book } from '../book/Book';
import type { PartyType } from '../records/schema';
import { latestEntries } from './history';

/** The only team, SR or shop that there is, or nothing if there is a choice to make. */
export function soleIdOf(book: Book, type: PartyType): string {
  const [first, second] = book.parties(type);
  return first && !second ? first.id : '';
}

/** The SR of a shop's latest due, who most likely serves it still. */
export function likelySrOf(book: Book, shopId: string): string {
  const [latest] = shopId ? latestEntries(book, { shopId, types: ['due'] }, 1) : [];
  return latest?.type === 'due' ? latest.srId : soleIdOf(book, 'sr');
}
