import { ChoiceBox, FieldFrame } from '../../components/fields/Field';
import { Picker } from '../../components/Picker';
import { CURRENCY_CODES, type CurrencyCode, currencyOf } from '../../domain/money/currencies';
import { useWords } from '../../hooks/useWords';

interface CurrencyPickerProps {
  readonly value: CurrencyCode;
  readonly hint: string;
  onChange(code: CurrencyCode): void;
}

export function CurrencyPicker({ hint, ...choice }: CurrencyPickerProps) {
  const { t } = useWords();
  const label = t('settings.currency');
  const optionOf = (code: CurrencyCode) => ({
    value: code,
    title: t(`currency.${code}`),
    amount: currencyOf(code).symbol,
  });
  return (
    <FieldFrame label={label} hint={hint}>
      <Picker
        {...choice}
        title={label}
        optionsFor={() => CURRENCY_CODES.map(optionOf)}
        renderTrigger={(open) => (
          <ChoiceBox label={label} {...optionOf(choice.value)} onPress={open} />
        )}
      />
    </FieldFrame>
  );
}
