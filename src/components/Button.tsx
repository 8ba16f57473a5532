import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorRole, radius, space } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Look {
  readonly text: ColorRole;
  readonly ground?: ColorRole;
  readonly border?: ColorRole;
}

const LOOKS = {
  main: { text: 'onMain', ground: 'main' },
  outline: { text: 'text', border: 'outline' },
  plain: { text: 'text' },
  link: { text: 'link' },
  card: { text: 'text', ground: 'card', border: 'border' },
  inset: { text: 'text', ground: 'inset' },
  selected: { text: 'onLink', ground: 'link' },
  heroMain: { text: 'hero', ground: 'onHero' },
  heroOutline: { text: 'onHero', border: 'heroOutline' },
  destructive: { text: 'card', ground: 'bad' },
  good: { text: 'good', ground: 'goodTint' },
  attention: { text: 'attention', ground: 'attentionTint' },
  bad: { text: 'bad', ground: 'badTint' },
} satisfies Record<string, Look>;

export type ButtonLook = keyof typeof LOOKS;

function useLook(name: ButtonLook) {
  const colors = useColors();
  const { text, ground, border = ground }: Look = LOOKS[name];
  const surface = {
    backgroundColor: ground && colors[ground],
    borderColor: border ? colors[border] : 'transparent',
  };
  return { text, textColor: colors[text], surface };
}

interface ButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  readonly look?: ButtonLook;
  readonly icon?: IconName;
  /** Shares its row with its neighbours. */
  readonly fill?: boolean;
}

export function Button({
  look = 'main',
  icon,
  fill,
  isBusy,
  ...control
}: ButtonProps & { isBusy?: boolean }) {
  const { text, textColor, surface } = useLook(look);
  return (
    <Tappable
      {...control}
      style={[styles.shape, styles.button, surface, fill && [styles.fill, styles.snug]]}
    >
      {isBusy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant="button" color={text} align="center" style={styles.shrink}>
        {control.label}
      </Text>
    </Tappable>
  );
}

interface PillProps extends ButtonProps {
  /** What it shows, where that is shorter than its label. */
  readonly text?: string;
  readonly opensList?: boolean;
}

/** A small button. It is drawn 40 high, within a full-size touch target. */
export function Pill({ look = 'card', icon, fill, text, opensList, ...control }: PillProps) {
  const { text: color, surface } = useLook(look);
  return (
    <Tappable {...control} style={fill ? styles.grow : styles.bounded}>
      <View style={[styles.shape, styles.pill, surface, fill && styles.snug]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="strong" color={color} numberOfLines={1} style={styles.shrink}>
          {text ?? control.label}
        </Text>
        {opensList && <Icon name="chevron-down" size={15} color={color} />}
      </View>
    </Tappable>
  );
}

export function IconButton({ look = 'plain', icon, ...control }: ButtonProps & { icon: IconName }) {
  const { text, surface } = useLook(look);
  return (
    <Tappable {...control}>
      <View style={[styles.shape, styles.disc, surface]}>
        <Icon name={icon} size={look === 'plain' ? 23 : 20} color={text} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  button: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  pill: { minHeight: 40, paddingHorizontal: space.md },
  snug: { paddingHorizontal: 6 },
  disc: { width: 40, height: 40, alignSelf: 'center' },
  fill: { flex: 1 },
  bounded: { flexShrink: 1, maxWidth: 240 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
