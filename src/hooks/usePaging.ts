import { useState } from 'react';

/** A little over one screenful. */
const FIRST_ROW_LIMIT = 16;

/** How many rows of a long list are wanted so far. It doubles as the reader scrolls on. */
export function usePaging() {
  const [rowLimit, setRowLimit] = useState(FIRST_ROW_LIMIT);
  return { rowLimit, showMore: () => setRowLimit(rowLimit * 2) };
}

export type Paging = ReturnType<typeof usePaging>;
