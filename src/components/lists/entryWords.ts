import type { Book } from '../../domain/book/Book';
import { type DueStatus, type Entry, type EntryKind, kindOf } from '../../domain/book/entries';
import { ageBandOf } from '../../domain/queries/outstanding';
import type { EntryType } from '../../domain/records/schema';
import type { Words } from '../../hooks/useWords';
import { dotted } from '../../i18n/formats';
import type { IconName } from '../Icon';
import type { Status } from './Row';

export const ENTRY_ICONS: Record<EntryType | EntryKind, IconName> = {
  due: 'receipt-outline',
  collection: 'checkmark-done-outline',
  credit: 'wallet-outline',
  cashReceipt: 'arrow-down',
  deposit: 'business-outline',
  bank: 'business-outline',
  mobile: 'phone-portrait-outline',
  cash: 'cash-outline',
  goodsReceipt: 'cube-outline',
  return: 'arrow-undo-outline',
  marketTransfer: 'swap-horizontal',
};

/** What was written on an entry, or what else is worth knowing of it at a glance. */
export function remarkOf(entry: Entry, { t, money }: Words): string | null {
  switch (entry.type) {
    case 'collection':
      return entry.toFund > 0
        ? t('entry.toFundShort', { amount: money(entry.toFund) })
        : entry.due.note;
    case 'deposit':
      return dotted(entry.reference, entry.note);
    case 'goodsReceipt':
      return null;
    case 'return':
      return entry.reason;
    default:
      return entry.note;
  }
}

export function describeEntry(
  entry: Entry,
  book: Book,
  words: Words,
): { title: string; subtitle: string } {
  const kind = words.t(`kind.${kindOf(entry)}`);
  const remark = remarkOf(entry, words);
  switch (entry.type) {
    case 'cashReceipt':
      return { title: book.nameOf(entry.srId), subtitle: dotted(kind, remark) };
    case 'deposit':
      return { title: kind, subtitle: dotted(remark, book.nameOf(entry.marketId)) };
    case 'goodsReceipt':
      return { title: entry.allocationNo, subtitle: dotted(kind, book.nameOf(entry.teamId)) };
    case 'marketTransfer':
      return {
        title: `${book.nameOf(entry.fromMarketId)} → ${book.nameOf(entry.toMarketId)}`,
        subtitle: dotted(kind, remark),
      };
    default:
      return {
        title: book.nameOf(entry.shopId),
        subtitle: dotted(kind, book.nameOf(entry.srId), remark),
      };
  }
}

const DUE_TONES = { open: undefined, partial: 'attention', paid: 'good' } as const;
const AGE_BAND_TONES = [undefined, 'attention', 'attention', 'bad'] as const;

export function dueStatusOf(status: DueStatus, { t }: Words): Status {
  return { text: t(`due.${status}`), tone: DUE_TONES[status] };
}

export function ageStatusOf(days: number, { t }: Words): Status {
  return {
    text: days === 0 ? t('dates.today') : t('count.days', { count: days }),
    tone: AGE_BAND_TONES[ageBandOf(days)],
  };
}

/** The SR of a shop's entry, or the shop of an SR's. */
export function counterpartOf(book: Book, entry: Entry, of: 'shop' | 'sr'): string {
  return 'shopId' in entry ? book.nameOf(of === 'shop' ? entry.srId : entry.shopId) : '';
}
