import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addCashReceipt, editCashReceipt } from '../../domain/commands/cash';
import { soleIdOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { CountedAmountField } from './CountedAmountField';

const schema = z.object(typedFields('cashReceipt'));

export function CashReceiptFormScreen({ route }: ScreenProps<'CashReceiptForm'>) {
  const { t } = useTranslation();
  const book = useBook();
  const { id, srId = soleIdOf(book, 'sr') } = route.params ?? {};
  const form = useRecordForm({
    type: 'cashReceipt',
    id,
    schema,
    initial: {
      srId,
      marketId: useMarket().formMarketId,
      amount: '',
      date: useToday(),
      note: '',
      denominations: null,
    },
    add: addCashReceipt,
    edit: editCashReceipt,
  });
  const { control } = form;
  return (
    <FormScreen form={form}>
      <PartyField
        control={control}
        name="srId"
        type="sr"
        onPicked={() => !id && form.focus('amount')}
      />
      <CountedAmountField form={form} autoFocus={Boolean(!id && srId)} />
      <PartyField control={control} name="marketId" type="market" />
      <DateField control={control} name="date" />
      <TextField control={control} name="note" label={t('field.note')} isOptional />
    </FormScreen>
  );
}
