import { useNavigation } from '@react-navigation/native';
import type { Debtor } from '../../domain/queries/outstanding';
import type { Shop, Sr } from '../../domain/records/schema';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import { ageStatusOf } from './entryWords';
import { Row } from './Row';

/** A shop or SR with what is outstanding, on how many dues, and since when. */
export function DebtorRow({ party, amount, dueCount, oldestDays }: Debtor<Shop | Sr>) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, money } = words;
  const fund = useBook().fundOf(party.id);
  const dues = dueCount > 0 ? t('count.openDues', { count: dueCount }) : t('party.nothingOwed');
  return (
    <Row
      title={party.name}
      subtitle={
        party.type === 'shop'
          ? dotted(party.owner, dues)
          : dotted(dues, t('sr.fundIs', { amount: money(fund) }))
      }
      amount={money(amount)}
      amountColor={amount > 0 ? 'text' : 'quiet'}
      status={oldestDays === null ? undefined : ageStatusOf(oldestDays, words)}
      recordId={party.id}
      onPress={() => navigation.navigate(party.type === 'shop' ? 'Shop' : 'Sr', { id: party.id })}
    />
  );
}
