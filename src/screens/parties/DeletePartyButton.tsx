import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import type { Shop, Sr, Team } from '../../domain/records/schema';
import { useDelete } from '../../hooks/useCommands';
import { useWords } from '../../hooks/useWords';

/** On a party's form, which opens over the party's own screen; a delete leaves both. */
export function DeletePartyButton({
  party,
  form,
}: {
  party: Shop | Sr | Team;
  form: { allowLeaving(): void };
}) {
  const navigation = useNavigation();
  const { t } = useWords();
  const askToDelete = useDelete();

  function leave() {
    form.allowLeaving();
    navigation.dispatch(StackActions.pop(2));
  }
  return (
    <Button
      look="bad"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() =>
        askToDelete(party.id, { title: t('party.deleteQuestion', { name: party.name }) }, leave)
      }
    />
  );
}
