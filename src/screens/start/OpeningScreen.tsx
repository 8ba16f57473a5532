import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export function OpeningScreen({ fractionRead }: { fractionRead: number }) {
  const { t } = useWords();
  const styles = useStyles();
  const percent = Math.round(fractionRead * 100);
  return (
    <View style={styles.page}>
      <Text variant="display">{t('common.appName')}</Text>
      <View
        role="progressbar"
        aria-label={t('start.opening')}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  track: {
    width: 160,
    height: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  done: { height: '100%', backgroundColor: colors.link },
}));
