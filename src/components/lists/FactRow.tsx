import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface Fact {
  readonly label: string;
  readonly value: string;
  /** An amount stays whole, and its label wraps instead. */
  readonly isAmount?: boolean;
  readonly onPress?: () => void;
}

export function FactRow({ label, value, isAmount, onPress }: Fact) {
  const spoken = `${label}, ${value}`;
  const face = (
    <>
      <Text color="quiet" style={isAmount ? styles.fill : styles.label}>
        {label}
      </Text>
      <Text
        variant="strong"
        color={onPress ? 'link' : 'text'}
        align="right"
        isFigure={isAmount}
        style={!isAmount && styles.fill}
      >
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={onPress} style={styles.row}>
      {face}
      <Icon name="chevron-forward" size={14} color="link" />
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={styles.row}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  label: { maxWidth: '50%' },
  fill: { flex: 1 },
});
