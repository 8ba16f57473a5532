import { EntryRow } from '../../components/lists/EntryRow';
import { counterpartOf, dueStatusOf, remarkOf } from '../../components/lists/entryWords';
import type { RowProps } from '../../components/lists/Row';
import { type Entry, kindOf } from '../../domain/book/entries';
import type { PartyList } from '../../domain/queries/partyEntries';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';

interface PartyEntryRowProps {
  readonly entry: Entry;
  readonly list: PartyList;
  /** Whose screen it is on. The row names the other party. */
  readonly of: 'shop' | 'sr';
}

export function PartyEntryRow({ entry, list, of }: PartyEntryRowProps) {
  const words = useWords();
  const { t, money, signedMoney, shortDay } = words;
  const book = useBook();
  const balance = book.balanceOf(entry.id);
  const remark = remarkOf(entry, words);

  function wording(): Partial<RowProps> {
    if (balance) {
      const progress =
        balance.paid > 0 &&
        t('due.paidOf', { paid: money(balance.paid), amount: money(balance.due.amount) });
      return {
        subtitle: dotted(remark, progress),
        amount: money(balance.remaining),
        status: dueStatusOf(balance.status, words),
      };
    }
    if (list === 'fund' && entry.type === 'collection') {
      const isExcess = entry.fundChange > 0;
      return {
        subtitle: t(isExcess ? 'sr.excess' : 'kind.credit'),
        amount: signedMoney(entry.fundChange),
        amountColor: isExcess ? 'good' : 'text',
      };
    }
    return { subtitle: dotted(t(`kind.${kindOf(entry)}`), remark) };
  }

  return (
    <EntryRow
      entry={entry}
      icon={undefined}
      title={dotted(shortDay(entry.date), counterpartOf(book, entry, of))}
      {...wording()}
    />
  );
}
