import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Pill } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { countTotal } from '../../domain/money/cashCount';
import { cashInHand } from '../../domain/queries/figures';
import type { CashCount } from '../../domain/records/fields';
import { ALL_TIME } from '../../domain/time/days';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { CountSheet } from './CountSheet';
import { useCashCount } from './useCashCount';

const VERDICT_TONES = { short: 'bad', over: 'attention', exact: 'good' } as const;

/** Compares the notes in the bag with the cash in hand of all markets, as there is one bag. */
export function CountBag() {
  const { t, money } = useWords();
  const counter = useCashCount();
  const navigation = useNavigation();
  const [isCounting, setIsCounting] = useState(false);
  const toDeposit = useRef<CashCount | null>(null);
  const expected = cashInHand(useBook(), null, ALL_TIME.to);
  const counted = countTotal(counter.count);
  const verdict = counted === expected ? 'exact' : counted < expected ? 'short' : 'over';
  const hasVerdict = counted > 0 && counter.isReadable;

  // The form opens only once the sheet is gone, as this screen freezes behind it.
  function stopCounting() {
    setIsCounting(false);
    if (!toDeposit.current) return;
    navigation.navigate('DepositForm', { denominations: toDeposit.current });
    toDeposit.current = null;
  }

  return (
    <>
      <Pill
        look="heroOutline"
        icon="calculator-outline"
        label={t('counter.open')}
        onPress={() => setIsCounting(true)}
      />
      {isCounting && (
        <CountSheet
          counter={counter}
          actionLabel={t('counter.deposit')}
          onUseTotal={() => (toDeposit.current = counter.count)}
          onClose={stopCounting}
        >
          <Notice
            tone={hasVerdict ? VERDICT_TONES[verdict] : 'quiet'}
            figures={[
              [t('counter.expected'), money(expected)],
              hasVerdict && [
                t(`counter.${verdict}`),
                money(Math.abs(counted - expected) || counted),
              ],
            ]}
          />
        </CountSheet>
      )}
    </>
  );
}
