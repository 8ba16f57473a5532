import { AppState } from 'react-native';
import { dayOf } from '../domain/time/days';
import { dayChanged } from './bookSlice';
import type { AppThunk } from './createAppStore';

const CHECK_INTERVAL_MS = 10_000;

/** Keeps today current overnight, and when the phone's clock is set. Returns how to stop. */
export const followCalendar =
  (): AppThunk<() => void> =>
  (dispatch, getState, { services }) => {
    const check = () => {
      const today = dayOf(services.device.nowMs());
      if (today !== getState().book.today) dispatch(dayChanged(today));
    };
    check();
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  };
