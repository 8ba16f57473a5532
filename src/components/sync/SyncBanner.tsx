import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch, useAppSelector } from '../../hooks/useWorkspace';
import { damageNoted } from '../../store/sessionSlice';
import { selectLink } from '../../store/syncSlice';
import { space, type Tone } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Pill } from '../Button';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';

const SYNCED_VISIBLE_MS = 2500;

interface BannerProps {
  readonly tone: Tone;
  readonly text: string;
  readonly action?: { readonly label: string; onPress(): void };
}

function Banner({ tone, text, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Inline role="status" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Text variant="tag" color={tone} align={action ? undefined : 'center'} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Stack>
          <Pill {...action} />
        </Stack>
      )}
    </Inline>
  );
}

/** Says when the phone is cut off from the cloud, and when it has caught up again. */
export function SyncBanner() {
  const { t } = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectLink);
  const { isRunning, queue, lastSyncAtMs, pullUnfinished, recordCount } = useAppSelector(
    ({ sync }) => sync,
  );
  const damage = useAppSelector(({ session }) =>
    session.stage === 'open' ? session.damage : null,
  );

  // Every save syncs, so the banner speaks of syncing only after a time without.
  const [wasCutOff, setWasCutOff] = useState(false);
  if (link !== 'online' && !wasCutOff) setWasCutOff(true);
  const hasCaughtUp = wasCutOff && link === 'online' && !isRunning;
  useEffect(() => {
    if (!hasCaughtUp) return undefined;
    const timer = setTimeout(() => setWasCutOff(false), SYNCED_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [hasCaughtUp]);

  if (damage) {
    const action = { label: t('common.ok'), onPress: () => dispatch(damageNoted()) };
    return <Banner tone="bad" text={t(`banner.${damage.cause}`)} action={action} />;
  }
  if (link === 'signedOut') {
    const action = { label: t('auth.signIn'), onPress: () => navigation.navigate('SignInAgain') };
    return <Banner tone="attention" text={t('banner.signedOut')} action={action} />;
  }
  if (link === 'diskFailed') return <Banner tone="bad" text={t('banner.diskFailed')} />;
  if (link === 'offline')
    return (
      <Banner
        tone="attention"
        text={t(pullUnfinished ? 'banner.offlineMidPull' : 'banner.offline')}
      />
    );
  if (pullUnfinished && lastSyncAtMs === null)
    return <Banner tone="attention" text={t('banner.firstPull', { count: recordCount })} />;
  if (wasCutOff && isRunning) return <Banner tone="quiet" text={t('banner.syncing')} />;
  return hasCaughtUp && queue.length === 0 ? (
    <Banner tone="good" text={t('banner.synced')} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  text: { flex: 1 },
});
