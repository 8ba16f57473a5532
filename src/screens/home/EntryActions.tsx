import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { ENTRY_ICONS } from '../../components/lists/entryWords';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { FORM_ROUTES } from '../../navigation/routes';
import { space } from '../../theme/tokens';

const OTHER_ENTRIES = [
  'cashReceipt',
  'deposit',
  'goodsReceipt',
  'return',
  'marketTransfer',
] as const;

export function EntryActions() {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <Inline wrap stretch style={styles.grid}>
      {OTHER_ENTRIES.map((type) => (
        <Action
          key={type}
          icon={ENTRY_ICONS[type]}
          label={t(`kind.${type}`)}
          onPress={() => navigation.navigate(FORM_ROUTES[type])}
        />
      ))}
      <Action
        icon="bar-chart-outline"
        label={t('reports.title')}
        onPress={() => navigation.navigate('Reports')}
      />
    </Inline>
  );
}

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Tappable label={label} onPress={onPress} style={[useCardStyles().surface, styles.action]}>
      <Icon name={icon} color="link" />
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.sm },
  action: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    padding: space.xs,
  },
  label: { flex: 1 },
});
