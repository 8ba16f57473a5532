import type { Book } from '../book/Book';
import { newestFirst } from '../book/entries';
import { sumOf } from '../lists';
import { type CashReceipt, type Deposit, DEPOSIT_METHODS } from '../records/schema';
import { figuresOf, netCashOf, type Scope } from './figures';
import type { HistoryDay, HistoryRow } from './history';
import { entryMatcher } from './search';

export const CASH_KINDS = ['cashReceipt', 'deposit', ...DEPOSIT_METHODS] as const;
type CashKind = (typeof CASH_KINDS)[number];

interface CashFilter extends Scope {
  readonly kind?: CashKind | null;
  readonly text?: string;
}

interface CashRow extends HistoryRow {
  readonly balanceAfter: number;
}

export function cashSummaryOf(book: Book, scope: Scope) {
  const figures = figuresOf(book, scope);
  const { collected: cashIn, deposit: cashOut, cashInHand: closing, bank, mobile, cash } = figures;
  return {
    opening: closing - netCashOf(figures),
    cashIn,
    cashOut,
    closing,
    byMethod: { bank, mobile, cash },
  };
}

const isOfKind = (entry: CashReceipt | Deposit, kind: CashKind) =>
  entry.type === kind || (entry.type === 'deposit' && entry.method === kind);

/** Balances run over every receipt and deposit; a filter only hides rows, so they stay true. */
export function cashBookOf(book: Book, filter: CashFilter, rowLimit = Infinity) {
  const { marketId, range, srId, kind, text = '' } = filter;
  const matches = entryMatcher(book, text);
  const days: HistoryDay<CashRow>[] = [];
  let balanceAfter = cashSummaryOf(book, { marketId, range }).closing;
  let rowCount = 0;

  for (const { day, entries } of book.days({
    marketId,
    range,
    types: ['cashReceipt', 'deposit'],
  })) {
    if (rowCount >= rowLimit) break;
    const rows: CashRow[] = [];
    for (const entry of entries.sort(newestFirst) as (CashReceipt | Deposit)[]) {
      const isOfSr = !srId || (entry.type === 'cashReceipt' && entry.srId === srId);
      const amount = entry.type === 'deposit' ? -entry.amount : entry.amount;
      if ((!kind || isOfKind(entry, kind)) && isOfSr && matches(entry)) {
        rows.push({ entry, amount, balanceAfter });
      }
      balanceAfter -= amount;
    }
    if (rows.length > 0) days.push({ day, rows, total: sumOf(rows, ({ amount }) => amount) });
    rowCount += rows.length;
  }
  return days;
}
