import { sumOf } from '../lists';
import type { CashCount } from '../records/fields';
import { asciiDigits } from '../text';

/** The row of a count that holds a loose amount instead of a number of notes. */
export const OTHER_ROW = 'other';
export const MAX_PIECES = 99_999;

export function rowAmount(row: string, quantity: number): number {
  return row === OTHER_ROW ? quantity : Number(row) * quantity;
}

export function countTotal(count: CashCount): number {
  return sumOf(Object.entries(count), ([row, quantity]) => rowAmount(row, quantity));
}

export function pieceCount(count: CashCount): number {
  return sumOf(Object.entries(count), ([row, quantity]) => (row === OTHER_ROW ? 0 : quantity));
}

/** Reads how many notes were typed: nothing is 0, and null is no whole number within the limit. */
export function parsePieces(typed: string): number | null {
  const digits = asciiDigits(typed.trim()).replace(/(\d)[, ](?=\d{3}$)/, '$1');
  return /^\d*$/.test(digits) && Number(digits) <= MAX_PIECES ? Number(digits) : null;
}
