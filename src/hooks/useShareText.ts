import { showToast } from '../components/AppToast';
import { useOneAtATime } from './useOneAtATime';
import { useWords } from './useWords';
import { useDevice } from './useWorkspace';

export function useShareText() {
  const device = useDevice();
  const { run } = useOneAtATime();
  const { t } = useWords();
  return (text: string) =>
    run(() => device.shareText(text).catch(() => showToast(t('problem.shareFailed'), 'bad')));
}
