import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { FieldProblem } from '../../domain/records/fields';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { useBoxStyles } from '../InputBox';
import { Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface FieldProps<Typed extends FieldValues, Values> {
  readonly control: Control<Typed, unknown, Values>;
  readonly name: FieldPath<Typed>;
  readonly label: string;
}

/**
 * A form's field with its error in words: a refusal comes worded, a schema gives a problem's name.
 */
export function useField<Typed extends FieldValues, Values>({
  control,
  name,
}: Omit<FieldProps<Typed, Values>, 'label'>) {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name });
  const { type, message } = fieldState.error ?? {};
  return {
    ...field,
    error: message && (type === 'refused' ? message : t(`problem.${message as FieldProblem}`)),
  };
}

interface FieldFrameProps {
  readonly label: string;
  readonly error?: string;
  readonly hint?: string;
  readonly children: ReactNode;
}

export function FieldFrame({ label, error, hint, children }: FieldFrameProps) {
  const note = error ?? hint;
  return (
    <Stack style={styles.frame}>
      <Text variant="overline" color="quiet" aria-hidden>
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          variant={error ? 'small' : 'caption'}
          color={error ? 'bad' : 'quiet'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

interface ChoiceBoxProps {
  readonly label: string;
  /** What is chosen; without it, the placeholder shows. */
  readonly title?: string;
  readonly placeholder?: string;
  readonly subtitle?: string;
  readonly amount?: string;
  readonly aside?: string;
  readonly icon?: IconName;
  readonly isInvalid?: boolean;
  /** Without it the box only shows a choice that cannot change. */
  readonly onPress?: () => void;
}

/** The face of a field that is picked rather than typed. */
export function ChoiceBox({
  label,
  title,
  placeholder = '',
  subtitle,
  amount,
  aside,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: ChoiceBoxProps) {
  const { box, invalid } = useBoxStyles();
  const style = [box, styles.choice, isInvalid && invalid];
  const face = (
    <>
      <Stack fill>
        <Text
          variant={title ? 'button' : 'input'}
          color={title ? 'text' : 'quiet'}
          numberOfLines={2}
        >
          {title || placeholder}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Stack style={styles.aside}>
        {amount ? (
          <Text variant="strong" align="right" isFigure>
            {amount}
          </Text>
        ) : null}
        {aside ? (
          <Text variant="caption" color="quiet" align="right">
            {aside}
          </Text>
        ) : null}
      </Stack>
      {onPress && <Icon name={icon} size={18} />}
    </>
  );
  if (!onPress) return <Stack style={style}>{face}</Stack>;
  return (
    <Tappable
      label={`${label}: ${[title || placeholder, amount, aside].filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={style}
    >
      {face}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  choice: { minHeight: 50, paddingVertical: space.sm },
  aside: { maxWidth: '55%' },
});
