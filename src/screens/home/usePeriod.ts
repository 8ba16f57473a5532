import { useMemo } from 'react';
import { isWithin } from '../../domain/time/days';
import { type Period, rangeOf } from '../../domain/time/periods';
import { useAppDispatch, useAppSelector, useToday } from '../../hooks/useWorkspace';
import { preferred } from '../../store/preferencesSlice';

/** Home's period. One that holds today is remembered as "today", so it moves on overnight. */
export function usePeriod() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const unit = useAppSelector(({ preferences }) => preferences.periodUnit);
  const day = useAppSelector(({ preferences }) => preferences.periodDay) ?? today;
  const period = useMemo((): Period => ({ unit, day }), [unit, day]);

  function setPeriod(next: Period) {
    const isCurrent = next.unit === unit ? isWithin(today, rangeOf(next)) : next.day === today;
    dispatch(preferred({ periodUnit: next.unit, periodDay: isCurrent ? null : next.day }));
  }
  return { period, setPeriod };
}
