import type { Fact } from '../../components/lists/FactRow';
import type { Book } from '../../domain/book/Book';
import type { Entry, Payment } from '../../domain/book/entries';
import { OTHER_ROW, rowAmount } from '../../domain/money/cashCount';
import type { CashCount } from '../../domain/records/fields';
import type { Words } from '../../hooks/useWords';
import { dotted } from '../../i18n/formats';

type Open = (route: 'Shop' | 'Sr' | 'Entry', id: string) => void;

const present = (facts: (Fact | false | null | '')[]) =>
  facts.filter((fact): fact is Fact => Boolean(fact));

function paymentFacts(
  { due, record, date, appliedToDue, toFund }: Payment,
  words: Words,
  open: Open,
): Fact[] {
  const { t, money, fullDay } = words;
  return present([
    date !== record.date && { label: t('entry.countsOn'), value: fullDay(date) },
    {
      label: t('kind.due'),
      value: dotted(fullDay(due.date), money(due.amount)),
      onPress: () => open('Entry', due.id),
    },
    { label: t('entry.applied'), value: money(appliedToDue), isAmount: true },
    toFund > 0 && { label: t('entry.toFund'), value: money(toFund), isAmount: true },
  ]);
}

export function entryFacts(entry: Entry, book: Book, words: Words, open: Open): Fact[] {
  const { t, fullDay } = words;
  return present([
    'allocationNo' in entry && { label: t('field.allocationNo'), value: entry.allocationNo },
    'shopId' in entry && {
      label: t('kind.shop'),
      value: book.nameOf(entry.shopId),
      onPress: () => open('Shop', entry.shopId),
    },
    'srId' in entry && {
      label: t('kind.sr'),
      value: book.nameOf(entry.srId),
      onPress: () => open('Sr', entry.srId),
    },
    'teamId' in entry && { label: t('kind.team'), value: book.nameOf(entry.teamId) },
    'marketId' in entry && { label: t('kind.market'), value: book.nameOf(entry.marketId) },
    'fromMarketId' in entry && {
      label: t('field.fromMarket'),
      value: book.nameOf(entry.fromMarketId),
    },
    'toMarketId' in entry && { label: t('field.toMarket'), value: book.nameOf(entry.toMarketId) },
    {
      label: t('field.date'),
      value: fullDay(entry.type === 'collection' ? entry.record.date : entry.date),
    },
    ...(entry.type === 'collection' ? paymentFacts(entry, words, open) : []),
    'reference' in entry &&
      entry.reference && { label: t('field.reference'), value: entry.reference },
    'reason' in entry && entry.reason && { label: t('field.reason'), value: entry.reason },
    'note' in entry && entry.note && { label: t('field.note'), value: entry.note },
  ]);
}

export function countFacts(count: CashCount, { t, money, number }: Words): Fact[] {
  return Object.entries(count)
    .sort(([a], [b]) => (Number(b) || 0) - (Number(a) || 0))
    .map(([row, quantity]) => ({
      label: row === OTHER_ROW ? t('counter.other') : `${number(quantity)} × ${money(Number(row))}`,
      value: money(rowAmount(row, quantity)),
      isAmount: true,
    }));
}
