import type { Book } from '../book/Book';
import { newestFirst } from '../book/entries';
import type { PartyType } from '../records/schema';

/** The only team, SR or shop that there is, or nothing if there is a choice to make. */
export function soleIdOf(book: Book, type: PartyType): string {
  const [first, second] = book.parties(type);
  return first && !second ? first.id : '';
}

/** The SR of a shop's latest due, who most likely serves it still. */
export function likelySrOf(book: Book, shopId: string): string {
  const dues = book.entriesOf(shopId).filter((entry) => entry.type === 'due');
  return dues.sort(newestFirst)[0]?.srId ?? soleIdOf(book, 'sr');
}
