import * as z from 'zod/mini';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addGoodsReceipt, editGoodsReceipt } from '../../domain/commands/goods';
import { soleIdOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

const schema = z.object(typedFields('goodsReceipt'));

export function GoodsFormScreen({ route }: ScreenProps<'GoodsForm'>) {
  const { t } = useWords();
  const id = route.params?.id;
  const form = useRecordForm({
    type: 'goodsReceipt',
    id,
    schema,
    initial: {
      allocationNo: '',
      teamId: soleIdOf(useBook(), 'team'),
      marketId: useMarket().formMarketId,
      value: '',
      date: useToday(),
    },
    add: addGoodsReceipt,
    edit: editGoodsReceipt,
  });
  const { control } = form;
  return (
    <FormScreen form={form}>
      <TextField
        control={control}
        name="allocationNo"
        label={t('field.allocationNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!id}
      />
      <PartyField control={control} name="teamId" type="team" />
      <AmountField control={control} name="value" label={t('field.value')} />
      <PartyField control={control} name="marketId" type="market" />
      <DateField control={control} name="date" />
    </FormScreen>
  );
}
