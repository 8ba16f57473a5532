import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ConfirmDialog';
import { useWords } from './useWords';

/** Asks before a screen with unsaved input is left, until that input is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useWords();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      lines: [t('form.discardBody')],
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    };
    if (isReleased.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return { release: () => void (isReleased.current = true), isReleased: () => isReleased.current };
}
