import { View } from 'react-native';
import { type ColorRole, radius, space, type Tone } from '../../theme/tokens';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { useSyncMark } from '../sync/useSyncMark';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface Status {
  readonly text: string;
  /** Without one it is plain text; with one, a tinted tag. */
  readonly tone?: Tone;
}

export interface RowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly amount?: string;
  readonly amountColor?: ColorRole;
  /** Under the amount. */
  readonly status?: Status;
  /** The record whose pending or failed mark the row shows. */
  readonly recordId?: string;
  readonly color?: ColorRole;
  /** Makes it one option among several. */
  readonly isChosen?: boolean;
  readonly onPress: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  amount,
  amountColor,
  status,
  recordId = '',
  color,
  isChosen,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const mark = useSyncMark(recordId);
  const isOption = isChosen !== undefined;
  return (
    <Tappable
      label={[title, subtitle, amount, status?.text, mark?.text].filter(Boolean).join(', ')}
      role={isOption ? 'radio' : 'button'}
      isOn={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" color={isChosen ? 'link' : color} numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.subtitle}>
          {subtitle ? (
            <Text variant="caption" color="quiet" numberOfLines={3} style={styles.shrink}>
              {subtitle}
            </Text>
          ) : null}
          {mark && <StatusTag {...mark} />}
        </View>
      </View>
      {amount || status ? (
        <View style={styles.figures}>
          {amount ? (
            <Text variant="strong" color={amountColor} isFigure maxFontSizeMultiplier={1.4}>
              {amount}
            </Text>
          ) : null}
          {status && <StatusTag {...status} />}
        </View>
      ) : null}
      {isChosen && <Icon name="checkmark" color="link" />}
      {!isOption && !amount && <Icon name="chevron-forward" size={16} color="quiet" />}
    </Tappable>
  );
}

export function StatusTag({ text, tone }: Status) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={tone && [styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant={tone ? 'tag' : 'caption'} color={tone ?? 'quiet'} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrink: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  tag: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.round },
}));
