import { useState } from 'react';
import { Pill } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { countTotal } from '../../domain/money/cashCount';
import { cashInHand } from '../../domain/queries/figures';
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
  const [isCounting, setIsCounting] = useState(false);
  const expected = cashInHand(useBook(), null, ALL_TIME.to);
  const counted = countTotal(counter.count);
  const verdict = counted === expected ? 'exact' : counted < expected ? 'short' : 'over';
  const hasVerdict = counted > 0 && counter.isReadable;

  return (
    <>
      <Pill
        look="heroOutline"
        icon="calculator-outline"
        label={t('counter.open')}
        onPress={() => setIsCounting(true)}
      />
      {isCounting && (
        <CountSheet counter={counter} onClose={() => setIsCounting(false)}>
          <Notice
            tone={hasVerdict ? VERDICT_TONES[verdict] : 'quiet'}
            figures={[
              [t('counter.expected'), money(expected)],
              hasVerdict && [t(`counter.${verdict}`), money(Math.abs(counted - expected))],
            ]}
          />
        </CountSheet>
      )}
    </>
  );
}
