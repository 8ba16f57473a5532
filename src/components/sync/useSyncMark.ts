import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../hooks/useWorkspace';
import { selectMarksById } from '../../store/syncSlice';
import type { Status } from '../lists/Row';

/** What a record's row says of its upload; nothing, once the cloud has it. */
export function useSyncMark(id: string): Status | undefined {
  const { t } = useWords();
  const failure = useAppSelector((state) => selectMarksById(state).get(id)?.failure);
  if (failure === undefined) return undefined;
  return failure === null
    ? { text: t('sync.pending'), tone: 'quiet' }
    : { text: t('sync.failed'), tone: 'bad' };
}
