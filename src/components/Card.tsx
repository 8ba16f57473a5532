import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { FittedAmount } from './FittedAmount';
import { Stack } from './layout';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useCardStyles();
  return <View {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function Rule() {
  return <View style={useCardStyles().rule} />;
}

/** A short, fixed run of rows in one card. A list that can grow is a `GroupedList`. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The dark card that holds a screen's main figure and actions. */
export function HeroCard({ children }: { children: ReactNode }) {
  return <View style={useCardStyles().hero}>{children}</View>;
}

interface HeroFigureProps {
  readonly label: string;
  readonly amount: string;
  readonly isSmall?: boolean;
  /** A last line of the card, with the amount beside its label. */
  readonly isInline?: boolean;
  readonly fill?: boolean;
}

export function HeroFigure({ label, amount, isSmall, isInline, fill }: HeroFigureProps) {
  const { inline } = useCardStyles();
  return (
    <Stack
      fill={fill}
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      style={isInline && inline}
    >
      <Text variant="overline" color="onHeroQuiet">
        {label}
      </Text>
      {isInline ? (
        <Text variant="heading" color="onHero" isFigure>
          {amount}
        </Text>
      ) : (
        <FittedAmount variant={isSmall ? 'amount' : 'heroAmount'} color="onHero">
          {amount}
        </FittedAmount>
      )}
    </Stack>
  );
}

export const useCardStyles = themedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.md, gap: space.sm },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  rule: { height: 1, marginHorizontal: space.md, backgroundColor: colors.border },
  hero: {
    backgroundColor: colors.hero,
    borderRadius: radius.hero,
    padding: space.lg,
    gap: space.sm,
  },
}));
