import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Inline } from '../../components/layout';
import { EntryRow } from '../../components/lists/EntryRow';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { Text } from '../../components/Text';
import { type DueBalance, oldestFirst, kindOf } from '../../domain/book/entries';
import { applyCredit } from '../../domain/commands/dues';
import { creditFor } from '../../domain/queries/collectionPlan';
import { useAction } from '../../hooks/useCommands';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';

export function DuePayments({ dueId }: { dueId: string }) {
  const payments = useBook().paymentsOn(dueId).sort(oldestFirst);
  const navigation = useNavigation();
  const { t, money, shortDay } = useWords();
  return (
    <>
      <SectionHeading title={t('due.payments')} />
      {payments.length === 0 ? (
        <Text color="quiet">{t('due.noPayments')}</Text>
      ) : (
        <RowCard>
          {payments.map((payment) => (
            <EntryRow
              key={payment.id}
              entry={payment}
              title={t(`kind.${kindOf(payment)}`)}
              subtitle={dotted(
                shortDay(payment.date),
                payment.toFund > 0 && t('entry.toFundShort', { amount: money(payment.toFund) }),
              )}
              onPress={() => navigation.dispatch(StackActions.push('Entry', { id: payment.id }))}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

export function OpenDueActions({ balance: { due, remaining } }: { balance: DueBalance }) {
  const navigation = useNavigation();
  const { t, money } = useWords();
  const book = useBook();
  const act = useAction();
  const credit = creditFor(book, due.srId, remaining);
  const question = {
    title: t('due.creditQuestion', { amount: money(credit) }),
    lines: [
      t('due.fundHolds', { sr: book.nameOf(due.srId), amount: money(book.fundOf(due.srId)) }),
    ],
    confirmLabel: t('due.applyCredit'),
  };
  return (
    <Inline stretch>
      {credit > 0 && (
        <Button
          fill
          look="outline"
          label={t('due.applyCredit')}
          onPress={() =>
            act({ command: applyCredit(due.id), question, doneMessage: t('due.creditApplied') })
          }
        />
      )}
      <Button
        fill
        label={t('due.collect')}
        // In this screen's place, so that saving leads back to the list with the next due in it.
        onPress={() =>
          navigation.dispatch(StackActions.replace('CollectionForm', { dueId: due.id }))
        }
      />
    </Inline>
  );
}
