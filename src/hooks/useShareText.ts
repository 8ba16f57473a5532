import { useTranslation } from 'react-i18next';
import { showToast } from '../components/AppToast';
import { useOneAtATime } from './useOneAtATime';
import { useDevice } from './useWorkspace';

export function useShareText() {
  const device = useDevice();
  const { run } = useOneAtATime();
  const { t } = useTranslation();
  return (text: string) =>
    run(() => device.shareText(text).catch(() => showToast(t('problem.shareFailed'), 'bad')));
}
