import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../hooks/useWorkspace';
import { selectFailedMarks, selectLink } from '../../store/syncSlice';
import { type ButtonLook, Pill } from '../Button';
import type { IconName } from '../Icon';
import { Stack } from '../layout';

export function useSyncSummary(): { label: string; icon: IconName; look: ButtonLook } {
  const { t } = useWords();
  const pendingCount = useAppSelector(({ sync }) => sync.queue.length);
  const failedCount = useAppSelector((state) => selectFailedMarks(state).length);
  const isCaughtUp = useAppSelector(({ sync }) => sync.lastResult === 'synced');
  const link = useAppSelector(selectLink);

  if (failedCount > 0)
    return {
      label: t('sync.failedCount', { count: failedCount }),
      icon: 'alert-circle-outline',
      look: 'bad',
    };
  if (pendingCount > 0) {
    const icon = link === 'online' ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return { label: t('sync.pendingCount', { count: pendingCount }), icon, look: 'attention' };
  }
  if (link !== 'online') {
    return {
      label: t(link === 'offline' ? 'sync.offline' : 'sync.paused'),
      icon: 'cloud-offline-outline',
      look: 'inset',
    };
  }
  return isCaughtUp
    ? { label: t('sync.synced'), icon: 'cloud-done-outline', look: 'good' }
    : { label: t('sync.syncing'), icon: 'sync-outline', look: 'inset' };
}

export function SyncBadge() {
  const navigation = useNavigation();
  return (
    <Stack>
      <Pill {...useSyncSummary()} onPress={() => navigation.navigate('Settings')} />
    </Stack>
  );
}
