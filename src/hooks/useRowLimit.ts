import { useState } from 'react';

const FIRST_ROW_LIMIT = 40;

/** How many rows a long list asks the book for. It doubles as the reader scrolls on. */
export function useRowLimit() {
  const [rowLimit, setRowLimit] = useState(FIRST_ROW_LIMIT);
  return {
    rowLimit,
    showMore: (shownCount: number) => setRowLimit(Math.max(FIRST_ROW_LIMIT, shownCount * 2)),
  };
}
