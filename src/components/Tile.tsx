import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { useCardStyles } from './Card';
import { FittedAmount, narrowestWidthOf } from './FittedAmount';
import { Inline } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SIDES_WIDTH = space.md + space.xs + 2;

interface TileProps {
  readonly title: string;
  readonly amount: string;
  /** Says what the amount counts. A tile without one is drawn smaller. */
  readonly caption?: string;
  readonly isChosen?: boolean;
  readonly onPress: () => void;
}

function Tile({
  title,
  amount,
  caption,
  isChosen,
  onPress,
  minWidth,
}: TileProps & { minWidth: number }) {
  const { surface } = useCardStyles();
  const { link } = useColors();
  return (
    <Tappable
      label={[title, amount, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[surface, styles.tile, { minWidth }, isChosen && { borderColor: link }]}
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

/** Equal tiles side by side, or one under another if an amount cannot shrink enough. */
export function TileRow({ tiles }: { tiles: readonly TileProps[] }) {
  const minWidth = SIDES_WIDTH + Math.max(...tiles.map(({ amount }) => narrowestWidthOf(amount)));
  return (
    <Inline stretch wrap style={styles.row}>
      {tiles.map((tile) => (
        <Tile key={tile.title} {...tile} minWidth={minWidth} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: 7,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
});
