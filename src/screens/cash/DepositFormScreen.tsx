import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Segmented } from '../../components/Segmented';
import { addDeposit, editDeposit } from '../../domain/commands/cash';
import { countTotal } from '../../domain/money/cashCount';
import { cashInHand } from '../../domain/queries/figures';
import { DEPOSIT_METHODS } from '../../domain/records/schema';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { CountedAmountField } from './CountedAmountField';

const schema = z.object(typedFields('deposit'));

export function DepositFormScreen({ route }: ScreenProps<'DepositForm'>) {
  const { t, money, typedMoney } = useWords();
  const book = useBook();
  const { id, denominations = null } = route.params ?? {};
  const form = useRecordForm({
    type: 'deposit',
    id,
    schema,
    initial: {
      marketId: useMarket().formMarketId,
      method: 'bank',
      amount: denominations ? typedMoney(countTotal(denominations)) : '',
      reference: '',
      date: useToday(),
      note: '',
      denominations,
    },
    add: addDeposit,
    edit: editDeposit,
  });
  const { control } = form;
  const [method, marketId, date] = useWatch({ control, name: ['method', 'marketId', 'date'] });
  const inHand = id || !marketId ? 0 : cashInHand(book, marketId, date);

  return (
    <FormScreen form={form}>
      <Segmented
        label={t('field.method')}
        options={DEPOSIT_METHODS}
        value={method}
        labelOf={(option) => t(`method.${option}`)}
        onChange={(option) => form.fill('method', option)}
      />
      <CountedAmountField form={form} autoFocus={!id && !denominations} />
      {inHand > 0 && (
        <Button
          look="inset"
          label={t('cash.depositAll', { market: book.nameOf(marketId), amount: money(inHand) })}
          onPress={() => form.fill('amount', typedMoney(inHand))}
        />
      )}
      <PartyField control={control} name="marketId" type="market" />
      <TextField
        control={control}
        name="reference"
        label={t('field.reference')}
        placeholder={t('cash.referenceExample')}
        autoCorrect={false}
      />
      <DateField control={control} name="date" />
      <TextField control={control} name="note" label={t('field.note')} isOptional />
    </FormScreen>
  );
}
