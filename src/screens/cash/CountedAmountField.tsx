import { useState } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import { Pill } from '../../components/Button';
import { AmountField } from '../../components/fields/AmountField';
import { countTotal, pieceCount } from '../../domain/money/cashCount';
import { amountOrZero } from '../../domain/money/parseAmount';
import type { CashCount } from '../../domain/records/fields';
import { useWords } from '../../hooks/useWords';
import { CountSheet } from './CountSheet';
import { useCashCount } from './useCashCount';

interface Counted {
  amount: string;
  denominations: CashCount | null;
}

interface CountedAmountFieldProps<Typed extends Counted, Values> {
  readonly form: {
    readonly control: Control<Typed, unknown, Values>;
    fill(name: 'amount', typed: string): void;
    fill(name: 'denominations', count: CashCount): void;
  };
  readonly autoFocus: boolean;
}

/** An amount that can be typed or counted. The count stands only while the two agree. */
export function CountedAmountField<Typed extends Counted, Values>({
  form: { control, fill },
  autoFocus,
}: CountedAmountFieldProps<Typed, Values>) {
  const { t, typedMoney } = useWords();
  const { amount, denominations } = useWatch({ control }) as Counted;
  const counter = useCashCount(denominations);
  const [isCounting, setIsCounting] = useState(false);
  const isCounted = denominations && countTotal(denominations) === amountOrZero(amount);

  function takeTotal() {
    fill('denominations', counter.count);
    fill('amount', typedMoney(countTotal(counter.count)));
  }

  function stopCounting() {
    setIsCounting(false);
    // A count not used yet is input too, and the form asks before dropping it.
    if (!isCounted && countTotal(counter.count) > 0) fill('denominations', counter.count);
  }

  return (
    <>
      <AmountField
        control={control}
        name={'amount' as FieldPath<Typed>}
        label={t('field.amount')}
        autoFocus={autoFocus}
        hint={
          isCounted
            ? t('counter.counted', {
                pieces: t('count.pieces', { count: pieceCount(denominations) }),
              })
            : undefined
        }
        after={
          <Pill
            icon="calculator-outline"
            label={t('counter.open')}
            onPress={() => setIsCounting(true)}
          />
        }
      />
      {isCounting && (
        <CountSheet
          counter={counter}
          actionLabel={t('counter.useTotal')}
          onUseTotal={takeTotal}
          onClose={stopCounting}
        />
      )}
    </>
  );
}
