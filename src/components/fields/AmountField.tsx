import { type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { amountOrZero } from '../../domain/money/parseAmount';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/tokens';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

const MAX_LARGE_LENGTH = 8;
const MAX_MEDIUM_LENGTH = 11;

export function AmountField<Typed extends FieldValues, Values>({
  hint,
  ...field
}: TextFieldProps<Typed, Values>) {
  const { t, money, typedMoney, currency } = useWords();
  const typed: string = useWatch({ control: field.control, name: field.name });
  const amount = amountOrZero(typed);
  const variant =
    typed.length <= MAX_LARGE_LENGTH
      ? 'heroAmount'
      : typed.length <= MAX_MEDIUM_LENGTH
        ? 'amount'
        : 'button';
  const needsEcho = amount > 0 && typed !== typedMoney(amount);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      variant={variant}
      placeholder={typedMoney(0)}
      before={
        <Text variant={variant} maxFontSizeMultiplier={1.2} aria-hidden>
          {currency.symbol}
        </Text>
      }
      boxStyle={styles.box}
      hint={needsEcho ? t('field.readAs', { amount: money(amount) }) : hint}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 66, gap: space.xs } });
