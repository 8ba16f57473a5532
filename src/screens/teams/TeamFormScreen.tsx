import * as z from 'zod/mini';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { addTeam, editTeam } from '../../domain/commands/parties';
import { typedFields } from '../../domain/records/validation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { DeletePartyButton } from '../parties/DeletePartyButton';

const schema = z.object(typedFields('team'));

export function TeamFormScreen({ route }: ScreenProps<'TeamForm'>) {
  const { t } = useWords();
  const { id, name = '' } = route.params ?? {};
  const team = useBook().find('team', id);
  const form = useRecordForm({
    type: 'team',
    id,
    schema,
    initial: { name },
    add: addTeam,
    edit: editTeam,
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
      {team && <DeletePartyButton party={team} form={form} />}
    </FormScreen>
  );
}
