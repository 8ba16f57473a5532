import { useMemo } from 'react';
import { reviewItems } from '../domain/queries/review';
import { useAppSelector, useBook, useToday } from './useWorkspace';

/**
 * Empty while a pull is unfinished, when half of another phone's change could look like a clash.
 */
export function useReviewItems() {
  const book = useBook();
  const today = useToday();
  const isPulling = useAppSelector(({ sync }) => sync.pullUnfinished);
  return useMemo(() => (isPulling ? [] : reviewItems(book, today)), [book, today, isPulling]);
}
