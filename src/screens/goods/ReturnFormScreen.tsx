import * as z from 'zod/mini';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { ShopAndSrFields } from '../../components/fields/ShopAndSrFields';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { addReturn, editReturn } from '../../domain/commands/goods';
import { likelySrOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

const schema = z.omit(z.object(typedFields('return')), { marketId: true });

export function ReturnFormScreen({ route }: ScreenProps<'ReturnForm'>) {
  const { t } = useWords();
  const book = useBook();
  const { id, shopId = '', srId = likelySrOf(book, shopId) } = route.params ?? {};
  const form = useRecordForm({
    type: 'return',
    id,
    schema,
    initial: { shopId, srId, value: '', reason: '', date: useToday() },
    add: addReturn,
    edit: editReturn,
  });
  const { control } = form;
  return (
    <FormScreen form={form}>
      <ShopAndSrFields
        control={control}
        isSrKnown={Boolean(id ?? route.params?.srId)}
        onBothPicked={() => !id && form.focus('value')}
      />
      <AmountField
        control={control}
        name="value"
        label={t('field.value')}
        autoFocus={Boolean(shopId && srId)}
      />
      <Notice text={t('entry.returnEffect')} />
      <DateField control={control} name="date" />
      <TextField control={control} name="reason" label={t('field.reason')} isOptional />
    </FormScreen>
  );
}
