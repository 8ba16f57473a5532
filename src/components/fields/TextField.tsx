import type { FieldValues } from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { InputBox, type InputBoxProps } from '../InputBox';
import { FieldFrame, type FieldProps, useField } from './Field';

export type TextFieldProps<Typed extends FieldValues, Values> = FieldProps<Typed, Values> &
  Partial<InputBoxProps> & { readonly hint?: string; readonly isOptional?: boolean };

export function TextField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...input
}: TextFieldProps<Typed, Values>) {
  const { t } = useWords();
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        placeholder={isOptional ? t('field.optional') : undefined}
        returnKeyType="done"
        {...input}
      />
    </FieldFrame>
  );
}
