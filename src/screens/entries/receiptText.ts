import type { Book } from '../../domain/book/Book';
import type { Payment } from '../../domain/book/entries';
import { sumOf } from '../../domain/lists';
import { outstandingOf } from '../../domain/queries/outstanding';
import { savedTogether } from '../../domain/queries/savedTogether';
import type { Day } from '../../domain/time/days';
import type { Words } from '../../hooks/useWords';
import { dotted } from '../../i18n/formats';

/** One receipt for all that the shop paid at that time, even if it went on several dues. */
export function receiptText(
  payment: Payment,
  book: Book,
  today: Day,
  { t, money, fullDay }: Words,
): string {
  const { shopId, srId, record } = payment;
  const parts = savedTogether(book, payment)
    .filter((entry) => entry.type === 'collection')
    .filter((part) => part.shopId === shopId);
  const toFund = sumOf(parts, (part) => part.toFund);
  const owed = outstandingOf(book.openDues({ shopId }), today).amount;
  return [
    book.nameOf(shopId),
    dotted(t('receipt.title'), fullDay(record.date), book.nameOf(srId)),
    '',
    `${t(record.source === 'cash' ? 'receipt.received' : 'kind.credit')}: ${money(sumOf(parts, ({ amount }) => amount))}`,
    ...parts.map(
      ({ due, appliedToDue }) =>
        `${dotted(t('kind.due'), fullDay(due.date), due.note)}: ${money(appliedToDue)}`,
    ),
    ...(toFund > 0 ? [`${t('entry.toFund')}: ${money(toFund)}`] : []),
    '',
    t('receipt.owes', { date: fullDay(today), amount: money(owed) }),
  ].join('\n');
}
