import { useState } from 'react';
import { OTHER_ROW, parsePieces } from '../../domain/money/cashCount';
import { parseAmount } from '../../domain/money/parseAmount';
import type { CashCount } from '../../domain/records/fields';
import { useWords } from '../../hooks/useWords';

/** Null if the text cannot be read. An empty row, or a typed 0, is nothing. */
export function quantityIn(row: string, typed: string): number | null {
  const pieces = parsePieces(typed);
  if (row !== OTHER_ROW || pieces === 0) return pieces;
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.amount : null;
}

/**
 * A count as it is typed. It outlives the sheet, so that closing that by accident loses nothing.
 */
export function useCashCount(saved: CashCount | null = null) {
  const { currency, number, typedMoney } = useWords();
  const [typed, setTyped] = useState<Record<string, string>>(() =>
    Object.fromEntries(
      Object.entries(saved ?? {}).map(([row, quantity]) => [
        row,
        (row === OTHER_ROW ? typedMoney : number)(quantity),
      ]),
    ),
  );

  // A saved count keeps its notes even if the account has changed currency since.
  const values = new Set([
    ...currency.denominations,
    ...Object.keys(typed).map(Number).filter(Boolean),
  ]);
  const quantities = Object.entries(typed).map(
    ([row, text]) => [row, quantityIn(row, text)] as const,
  );
  return {
    noteRows: [...values].sort((a, b) => b - a).map(String),
    typed,
    count: Object.fromEntries(quantities.filter(([, quantity]) => quantity)) as CashCount,
    isReadable: quantities.every(([, quantity]) => quantity !== null),
    type: (row: string, text: string) => setTyped((current) => ({ ...current, [row]: text })),
    clear: () => setTyped({}),
  };
}

export type CashCounter = ReturnType<typeof useCashCount>;
