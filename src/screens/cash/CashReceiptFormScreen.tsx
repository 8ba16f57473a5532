import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addCashReceipt, editCashReceipt } from '../../domain/commands/cash';
import { soleIdOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { CountedAmountField } from './CountedAmountField';

const schema = z.object(typedFields('cashReceipt'));

export function CashReceiptFormScreen({ route }: ScreenProps<'CashReceiptForm'>) {
  const { t, money, typedMoney } = useWords();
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
  const [chosenSrId, marketId, date] = useWatch({ control, name: ['srId', 'marketId', 'date'] });
  const thatDay = book.totals({ srId: chosenSrId, marketId, range: { from: date, to: date } });
  const stillHeld = id || !chosenSrId || !marketId ? 0 : thatDay.dueCollections - thatDay.collected;
  return (
    <FormScreen form={form}>
      <PartyField
        control={control}
        name="srId"
        type="sr"
        onPicked={() => !id && form.focus('amount')}
      />
      <CountedAmountField form={form} autoFocus={Boolean(!id && srId)} />
      {stillHeld > 0 && (
        <Button
          look="inset"
          label={t('cash.notHandedOver', { amount: money(stillHeld) })}
          onPress={() => form.fill('amount', typedMoney(stillHeld))}
        />
      )}
      <PartyField control={control} name="marketId" type="market" />
      <DateField control={control} name="date" />
      <TextField control={control} name="note" label={t('field.note')} isOptional />
    </FormScreen>
  );
}
