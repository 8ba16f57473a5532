import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { PartyType } from '../../domain/records/schema';
import { useWords } from '../../hooks/useWords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { FORM_ROUTES } from '../../navigation/routes';
import type { AppState } from '../../store/createAppStore';

/**
 * A picker's Add button. The new record's form opens over this screen, and it comes back chosen.
 */
export function useAddParty(type: PartyType, onAdded: (id: string) => void) {
  const { t } = useWords();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const store = useStore<AppState>();

  function onPress(name: string) {
    const savedBefore = store.getState().book.lastSavedId;
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      const { lastSavedId } = store.getState().book;
      if (lastSavedId !== savedBefore && workspace.open.view.find(type, lastSavedId))
        onAdded(lastSavedId);
    });
    navigation.navigate(FORM_ROUTES[type], { name });
  }
  return { label: t(`add.${type}`), onPress };
}
