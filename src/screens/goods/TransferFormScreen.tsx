import * as z from 'zod/mini';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { addTransfer, editTransfer } from '../../domain/commands/goods';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

const schema = z.object(typedFields('marketTransfer'));

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>) {
  const { t } = useWords();
  const { markets, formMarketId } = useMarket();
  const [other, third] = markets.filter(({ id }) => id !== formMarketId);
  const form = useRecordForm({
    type: 'marketTransfer',
    id: route.params?.id,
    schema,
    initial: {
      fromMarketId: formMarketId,
      toMarketId: other && !third && formMarketId ? other.id : '',
      value: '',
      date: useToday(),
      note: '',
    },
    add: addTransfer,
    edit: editTransfer,
  });
  const { control } = form;
  return (
    <FormScreen form={form}>
      <PartyField
        control={control}
        name="fromMarketId"
        type="market"
        label={t('field.fromMarket')}
      />
      <PartyField control={control} name="toMarketId" type="market" label={t('field.toMarket')} />
      <AmountField control={control} name="value" label={t('field.value')} />
      <Notice text={t('entry.transferEffect')} />
      <DateField control={control} name="date" />
      <TextField control={control} name="note" label={t('field.note')} isOptional />
    </FormScreen>
  );
}
