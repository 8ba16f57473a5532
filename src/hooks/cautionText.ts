import type { Book } from '../domain/book/Book';
import type { Caution } from '../domain/commands/command';
import type { Words } from './useWords';

export function cautionText(
  { kind, amount = 0, date, partyId = '', srId = '' }: Caution,
  book: Book,
  { t, money, shortDay }: Words,
): string {
  return t(`caution.${kind}`, {
    amount: money(amount),
    date: date && shortDay(date),
    name: book.nameOf(partyId),
    sr: book.nameOf(srId),
  });
}
