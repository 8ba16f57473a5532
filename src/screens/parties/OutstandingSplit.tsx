import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { FactRow } from '../../components/lists/FactRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { type OpenDue, outstandingBy } from '../../domain/queries/outstanding';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { space } from '../../theme/tokens';

/** How what is outstanding divides among SRs, shops or markets. It opens on a press. */
export function OutstandingSplit({
  dues,
  by,
}: {
  dues: readonly OpenDue[];
  by: 'sr' | 'shop' | 'market';
}) {
  const navigation = useNavigation();
  const { t, money } = useWords();
  const book = useBook();
  const [isOpen, setIsOpen] = useState(false);
  const shares = [...outstandingBy(`${by}Id`, dues, useToday())].sort(
    ([, a], [, b]) => b.amount - a.amount,
  );
  const title = t(`breakdown.${by}`);
  const open = (id: string) =>
    navigation.dispatch(StackActions.push(by === 'sr' ? 'Sr' : 'Shop', { id }));

  return (
    <RowCard>
      <Tappable
        label={title}
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="quiet" align="right" numberOfLines={1} style={styles.names}>
          {shares
            .slice(0, 5)
            .map(([id]) => book.nameOf(id))
            .join(', ')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </Tappable>
      {isOpen &&
        shares.map(([id, { amount }]) => (
          <FactRow
            key={id}
            isAmount
            label={book.nameOf(id)}
            value={money(amount)}
            onPress={by === 'market' ? undefined : () => open(id)}
          />
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  names: { flex: 1 },
});
