import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Pill } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DateField } from '../../components/fields/DateField';
import { useField } from '../../components/fields/Field';
import { SwitchField } from '../../components/fields/SwitchField';
import { Inline, Stack } from '../../components/layout';
import { FormFooter } from '../../components/FormScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { settleWithSr } from '../../domain/commands/collections';
import { groupBy, sumOf } from '../../domain/lists';
import { amountOrZero } from '../../domain/money/parseAmount';
import { oldestDueFirst } from '../../domain/queries/outstanding';
import { typedFields } from '../../domain/records/validation';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { SettleRow } from './SettleRow';

const { amount, date } = typedFields('collection');
const schema = z.object({ date, withCash: z.boolean(), amounts: z.record(z.string(), amount) });

export function SettleScreen({
  route: {
    params: { srId },
  },
}: ScreenProps<'Settle'>) {
  const { t, money, typedMoney } = useWords();
  const book = useBook();
  // Another phone may delete a ticked due, or give it to another SR.
  const stillTheirs = <Amount,>(byDue: Record<string, Amount>) =>
    Object.fromEntries(
      Object.entries(byDue).filter(([id]) => book.balanceOf(id)?.due.srId === srId),
    );
  const form = useCommandForm({
    schema,
    initial: { date: useToday(), withCash: false, amounts: {} },
    command: (settlement) =>
      settleWithSr({ ...settlement, srId, amounts: stillTheirs(settlement.amounts) }),
    savedMessage: () => t('settle.saved'),
  });
  const { control } = form;
  const { onChange: setAmounts } = useField({ control, name: 'amounts' });
  const amounts = stillTheirs(useWatch({ control, name: 'amounts' }));

  // A ticked due stays in view even if another phone pays it meanwhile.
  const ticked = Object.keys(amounts).flatMap((dueId) => book.balanceOf(dueId) ?? []);
  const dues = [
    ...book.openDues({ srId }),
    ...ticked.filter(({ remaining }) => remaining === 0),
  ].sort(oldestDueFirst);
  const total = money(sumOf(Object.values(amounts), amountOrZero));
  const isAllTicked = ticked.length === dues.length;

  function setAmount(dueId: string, typed: string) {
    const kept = Object.entries({ ...amounts, [dueId]: typed }).filter(([, text]) => text.trim());
    setAmounts(Object.fromEntries(kept));
  }
  const tickAll = () =>
    setAmounts(
      Object.fromEntries(
        dues.map(({ due, remaining }) => [due.id, amounts[due.id] ?? typedMoney(remaining)]),
      ),
    );

  // Typed parts stay, as they took more than a tap to enter.
  const untickFull = () =>
    setAmounts(
      Object.fromEntries(
        Object.entries(amounts).filter(
          ([id, typed]) => amountOrZero(typed) !== book.balanceOf(id)?.remaining,
        ),
      ),
    );

  const header = (
    <Stack gap="sm">
      <DateField control={control} name="date" />
      <SwitchField
        control={control}
        name="withCash"
        label={t('settle.withCash')}
        hint={t('settle.withCashHint')}
      />
      <Inline>
        <Stack fill>
          <Text color="quiet">{t('settle.lead')}</Text>
        </Stack>
        <Pill
          label={t(isAllTicked ? 'settle.untickAll' : 'settle.tickAll')}
          onPress={isAllTicked ? untickFull : tickAll}
        />
      </Inline>
    </Stack>
  );
  const footer = (
    <>
      <SectionHeading
        title={t('settle.ticked', { ticked: ticked.length, count: dues.length })}
        total={total}
      />
      <FormFooter form={form} saveLabel={t('form.saveAmount', { amount: total })} />
    </>
  );

  return (
    <Screen
      kind="form"
      title={t('settle.title', { sr: book.nameOf(srId) })}
      footer={dues.length > 0 && footer}
    >
      <GroupedList
        groups={[...groupBy(dues, ({ due }) => due.marketId)].map(([marketId, items]) => ({
          title: book.nameOf(marketId),
          total: money(sumOf(items, ({ remaining }) => remaining)),
          items,
        }))}
        keyOf={({ due }) => due.id}
        renderItem={(balance) => (
          // Keyed, so that a recycled row cannot carry the cursor over to another shop's amount.
          <SettleRow
            key={balance.due.id}
            balance={balance}
            typed={amounts[balance.due.id] ?? ''}
            onChange={(typed) => setAmount(balance.due.id, typed)}
          />
        )}
        header={dues.length > 0 && header}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('settle.none')}
            hint={t('settle.noneHint')}
          />
        }
      />
    </Screen>
  );
}
