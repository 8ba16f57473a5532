import * as z from 'zod/mini';
import { PartyField } from '../../components/fields/PartyField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addSr, editSr } from '../../domain/commands/parties';
import { soleIdOf } from '../../domain/queries/likelyParties';
import { typedFields } from '../../domain/records/validation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { DeletePartyButton } from '../parties/DeletePartyButton';

const schema = z.object(typedFields('sr'));

export function SrFormScreen({ route }: ScreenProps<'SrForm'>) {
  const { t } = useWords();
  const book = useBook();
  const { id, name = '', teamId = soleIdOf(book, 'team') } = route.params ?? {};
  const sr = book.find('sr', id);
  const form = useRecordForm({
    type: 'sr',
    id,
    schema,
    initial: { name, phone: '', teamId },
    add: addSr,
    edit: editSr,
  });
  return (
    <FormScreen form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('field.name')}
        autoCapitalize="words"
        autoFocus={!id}
      />
      <PartyField control={form.control} name="teamId" type="team" />
      <TextField
        control={form.control}
        name="phone"
        label={t('field.phone')}
        inputMode="tel"
        isOptional
      />
      {sr && <DeletePartyButton party={sr} form={form} />}
    </FormScreen>
  );
}
