import { Pill } from '../../components/Button';
import { GoneScreen } from '../../components/Screen';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { ContactTools } from '../parties/ContactTools';
import { PartyAccount } from '../parties/PartyAccount';

export function SrScreen({ route, navigation }: ScreenProps<'Sr'>) {
  const { t } = useWords();
  const book = useBook();
  const sr = book.find('sr', route.params.id);
  if (!sr) return <GoneScreen />;
  return (
    <PartyAccount
      party={sr}
      about={dotted(book.nameOf(sr.teamId), sr.phone, t('filter.all.market'))}
      tools={
        <>
          {book.openDues({ srId: sr.id }).length > 0 ? (
            <Pill
              fill
              look="selected"
              icon="checkmark-done"
              label={t('settle.open')}
              onPress={() => navigation.navigate('Settle', { srId: sr.id })}
            />
          ) : (
            <Pill
              fill
              icon="arrow-down"
              label={t('kind.cashReceipt')}
              onPress={() => navigation.navigate('CashReceiptForm', { srId: sr.id })}
            />
          )}
          <ContactTools party={sr} />
        </>
      }
    />
  );
}
