import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { ShopAndSrFields } from '../../components/fields/ShopAndSrFields';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { assignDue, editDue } from '../../domain/commands/dues';
import { amountOrZero } from '../../domain/money/parseAmount';
import { creditFor } from '../../domain/queries/collectionPlan';
import { likelySrOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

const schema = z.omit(z.object({ ...typedFields('due'), applyCredit: z.boolean() }), {
  marketId: true,
});

export function DueFormScreen({ route, navigation }: ScreenProps<'DueForm'>) {
  const { t, money } = useWords();
  const book = useBook();
  const { id, shopId = '', srId: knownSrId } = route.params ?? {};
  const blank = { shopId, amount: '', note: '', applyCredit: false };
  const form = useRecordForm({
    type: 'due',
    id,
    schema,
    initial: { ...blank, srId: knownSrId ?? likelySrOf(book, shopId), date: useToday() },
    add: assignDue,
    edit: editDue,
    onSaved: (due) =>
      id || due.shopId === shopId
        ? navigation.goBack()
        : navigation.replace('Shop', { id: due.shopId }),
  });
  const { control } = form;
  const [srId, typed, applyCredit] = useWatch({ control, name: ['srId', 'amount', 'applyCredit'] });
  const fund = id ? 0 : book.fundOf(srId);
  const amount = amountOrZero(typed);
  const credit = applyCredit ? creditFor(book, srId, amount) : 0;

  return (
    <FormScreen
      form={form}
      onSaveAndNext={id ? undefined : () => form.saveAndNext({ ...blank, shopId: '' })}
    >
      <ShopAndSrFields
        control={control}
        isSrKnown={Boolean(id ?? knownSrId)}
        fixedBecause={id && book.paymentsOn(id).length > 0 ? t('due.fixed') : undefined}
        onBothPicked={() => !typed && form.focus('amount')}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('field.amount')}
        autoFocus={Boolean(shopId && srId)}
      />
      {fund > 0 && (
        <SwitchField
          control={control}
          name="applyCredit"
          label={t('due.applyCredit')}
          hint={t('due.fundHolds', { sr: book.nameOf(srId), amount: money(fund) })}
        />
      )}
      {credit > 0 && (
        <Notice
          tone="good"
          figures={[
            [t('due.paidByCredit'), money(credit)],
            [t('due.leftToCollect'), money(amount - credit)],
          ]}
        />
      )}
      <DateField control={control} name="date" />
      <TextField
        control={control}
        name="note"
        label={t('field.note')}
        placeholder={t('due.noteExample')}
      />
    </FormScreen>
  );
}
