import { useMemo, useState } from 'react';
import type { Scope } from '../domain/queries/figures';
import { type DateChoice, resolveDates } from '../domain/time/dateChoice';
import { useMarket } from './useMarket';
import { useToday } from './useWorkspace';

/** Null stands for all. */
export interface FilterChoice {
  readonly dates: DateChoice;
  readonly marketId: string | null;
  readonly srId: string | null;
  readonly teamId: string | null;
}

/** The filters of one list or report. They start from the tabs' market and do not change it. */
export function useFilter(initial?: Partial<FilterChoice>) {
  const { marketId } = useMarket();
  const today = useToday();
  const [choice, setChoice] = useState<FilterChoice>({
    dates: 'thisMonth',
    marketId,
    srId: null,
    teamId: null,
    ...initial,
  });
  const filter = useMemo(
    (): Scope => ({ ...choice, range: resolveDates(choice.dates, today) }),
    [choice, today],
  );
  const choose = (changes: Partial<FilterChoice>) =>
    setChoice((current) => ({ ...current, ...changes }));
  return { choice, choose, filter };
}
