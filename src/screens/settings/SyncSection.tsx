import { useState } from 'react';
import Spinner from 'react-native-loading-spinner-overlay';
import { showToast } from '../../components/AppToast';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/layout';
import { RecordRow } from '../../components/lists/RecordRow';
import { Notice } from '../../components/Notice';
import { useSyncSummary } from '../../components/sync/SyncBadge';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { useAppSelector, useWorkspace } from '../../hooks/useWorkspace';
import { selectFailedMarks } from '../../store/syncSlice';
import { useColors } from '../../theme/useTheme';

/** iOS can leave a modal stuck if it is dismissed while it is still appearing. */
const MIN_SPINNER_MS = 500;
/** After this the spinner gives the screen back, and the sync goes on behind it. */
const MAX_SPINNER_MS = 8000;
/** More would share one cause, and make the screen slow to open. */
const MAX_FAILURES_AT_FIRST = 20;

export function SyncSection() {
  const { t, instant } = useWords();
  const colors = useColors();
  const workspace = useWorkspace();
  const summary = useSyncSummary();
  const { lastSyncAtMs, queue, invalidDocuments } = useAppSelector(({ sync }) => sync);
  const failed = useAppSelector(selectFailedMarks);
  const [isSpinning, setIsSpinning] = useState(false);
  const [shownCount, setShownCount] = useState(MAX_FAILURES_AT_FIRST);

  async function syncNow() {
    setIsSpinning(true);
    const timer = setTimeout(() => setIsSpinning(false), MAX_SPINNER_MS);
    const [result] = await Promise.all([
      workspace.open.scheduler.request({ retryFailed: true }),
      new Promise((resume) => setTimeout(resume, MIN_SPINNER_MS)),
    ]);
    clearTimeout(timer);
    setIsSpinning(false);
    showToast(t(`syncResult.${result}`), result === 'synced' ? 'good' : 'bad');
  }

  return (
    <>
      <Card>
        <Inline gap="md">
          <Icon name={summary.icon} size={24} />
          <Stack fill>
            <Text variant="button">{summary.label}</Text>
            <Text variant="caption" color="quiet">
              {lastSyncAtMs === null
                ? t('sync.never')
                : t('sync.last', { when: instant(lastSyncAtMs) })}
            </Text>
          </Stack>
        </Inline>
        {queue.length > 0 && <Text color="quiet">{t('sync.onlyHere')}</Text>}
        <Button look="outline" icon="sync-outline" label={t('sync.now')} onPress={syncNow} />
      </Card>
      {failed.slice(0, shownCount).map(({ id, failure }) => (
        <Notice key={id} tone="bad" text={t('sync.refused', { code: failure })}>
          <RecordRow id={id} />
        </Notice>
      ))}
      {invalidDocuments.slice(0, shownCount).map(({ type, id }) => (
        <Notice
          key={`${type} ${id}`}
          tone="attention"
          text={t('sync.invalid', { kind: t(`kind.${type}`), id })}
        />
      ))}
      {Math.max(failed.length, invalidDocuments.length) > shownCount && (
        <Button
          look="link"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
      <Spinner visible={isSpinning} color={colors.onHero} overlayColor={colors.scrim} />
    </>
  );
}
