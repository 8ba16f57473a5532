import * as z from 'zod/mini';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addShop, editShop } from '../../domain/commands/parties';
import { formatPin, pinOf } from '../../domain/pins';
import { typedFields } from '../../domain/records/validation';
import { useMarket } from '../../hooks/useMarket';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { DeletePartyButton } from '../parties/DeletePartyButton';
import { PinField, typedPin } from './PinField';

const schema = z.omit(z.object({ ...typedFields('shop'), pin: typedPin }), {
  lat: true,
  lng: true,
});

export function ShopFormScreen({ route }: ScreenProps<'ShopForm'>) {
  const { t } = useWords();
  const { id, name = '' } = route.params ?? {};
  const shop = useBook().find('shop', id);
  const savedPin = shop && pinOf(shop);
  const form = useRecordForm({
    type: 'shop',
    id,
    schema,
    initial: {
      marketId: useMarket().formMarketId,
      name,
      owner: '',
      phone: '',
      address: '',
      pin: savedPin ? formatPin(savedPin) : '',
    },
    add: ({ pin, ...fields }) => addShop({ ...fields, ...pin }),
    edit: (shopId, { pin, ...changes }) => editShop(shopId, { ...changes, ...pin }),
  });
  const { control } = form;

  return (
    <FormScreen form={form}>
      <TextField
        control={control}
        name="name"
        label={t('field.name')}
        autoCapitalize="words"
        autoFocus={!id}
      />
      <PartyField
        control={control}
        name="marketId"
        type="market"
        fixedBecause={id && t('problem.shopMarketFixed')}
      />
      <TextField
        control={control}
        name="owner"
        label={t('field.owner')}
        autoCapitalize="words"
        isOptional
      />
      <TextField
        control={control}
        name="phone"
        label={t('field.phone')}
        inputMode="tel"
        isOptional
      />
      <TextField control={control} name="address" label={t('field.address')} isOptional />
      <PinField control={control} name="pin" />
      {shop && <DeletePartyButton party={shop} form={form} />}
    </FormScreen>
  );
}
