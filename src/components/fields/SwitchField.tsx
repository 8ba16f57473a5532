import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { useBoxStyles } from '../InputBox';
import { Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { type FieldProps, useField } from './Field';

/** The whole row is the switch, as the system's own is too small a target on its own. */
export function SwitchField<Typed extends FieldValues, Values>({
  label,
  hint,
  ...field
}: FieldProps<Typed, Values> & { hint: string }) {
  const styles = useStyles();
  const { value, onChange } = useField(field);
  const isOn = Boolean(value);
  return (
    <Tappable
      role="switch"
      isOn={isOn}
      label={`${label}, ${hint}`}
      onPress={() => onChange(!isOn)}
      style={[useBoxStyles().box, styles.row]}
    >
      <Stack fill>
        <Text variant="button">{label}</Text>
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      </Stack>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.link },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}));
