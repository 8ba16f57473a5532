import { View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentedProps<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  labelOf(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isOn = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            isOn={isOn}
            label={labelOf(option)}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.thumb, isOn && styles.chosen]}>
              <Text
                variant="strong"
                color={isOn ? 'onLink' : 'text'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  option: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.link },
}));
