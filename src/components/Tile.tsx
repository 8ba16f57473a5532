import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { useCardStyles } from './Card';
import { FittedAmount } from './FittedAmount';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TileProps {
  readonly title: string;
  readonly amount: string;
  /** Says what the amount counts. A tile without one is drawn smaller. */
  readonly caption?: string;
  readonly isChosen?: boolean;
  readonly onPress: () => void;
}

export function Tile({ title, amount, caption, isChosen, onPress }: TileProps) {
  const { surface } = useCardStyles();
  const { link } = useColors();
  return (
    <Tappable
      label={[title, amount, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[surface, styles.tile, isChosen && { borderColor: link }]}
    >
      <Text variant={caption ? 'small' : 'caption'} color={caption ? 'text' : 'quiet'}>
        {title}
      </Text>
      <FittedAmount variant={caption ? 'amount' : 'strong'}>{amount}</FittedAmount>
      {caption ? (
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: 7,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
});
