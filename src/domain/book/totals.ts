import { obtain } from '../lists';
import type { Entry } from './entries';

export function noTotals() {
  return {
    received: 0,
    goodsCount: 0,
    collected: 0,
    deposit: 0,
    depositCount: 0,
    bank: 0,
    mobile: 0,
    cash: 0,
    return: 0,
    returnCount: 0,
    assigned: 0,
    dueCount: 0,
    /** What cash and credits took off dues. */
    applied: 0,
    dueCollections: 0,
    fund: 0,
    transferredIn: 0,
    transferredOut: 0,
  };
}

/** Plain sums over a set of entries. Every figure in the app is worked out from these. */
export type Totals = ReturnType<typeof noTotals>;

const TOTAL_NAMES = Object.keys(noTotals()) as (keyof Totals)[];

export function addTotals(sum: Totals, more: Readonly<Totals>): void {
  for (const name of TOTAL_NAMES) sum[name] += more[name];
}

export type TotalsByMarket = Map<string, Totals>;

/** The one place that says what each kind of entry adds to. */
export function totalsByMarket(entries: readonly Entry[]): TotalsByMarket {
  const markets: TotalsByMarket = new Map();
  entries.forEach((entry) => {
    if (entry.type === 'marketTransfer') {
      obtain(markets, entry.fromMarketId, noTotals).transferredOut += entry.value;
      obtain(markets, entry.toMarketId, noTotals).transferredIn += entry.value;
      return;
    }
    const totals = obtain(markets, entry.marketId, noTotals);
    switch (entry.type) {
      case 'collection':
        totals.applied += entry.appliedToDue;
        totals.fund += entry.fundChange;
        // For a credit these two cancel out, as no cash changes hands.
        totals.dueCollections += entry.appliedToDue + entry.fundChange;
        break;
      case 'due':
        totals.assigned += entry.amount;
        totals.dueCount += 1;
        break;
      case 'cashReceipt':
        totals.collected += entry.amount;
        break;
      case 'deposit':
        totals.deposit += entry.amount;
        totals[entry.method] += entry.amount;
        totals.depositCount += 1;
        break;
      case 'goodsReceipt':
        totals.received += entry.value;
        totals.goodsCount += 1;
        break;
      case 'return':
        totals.return += entry.value;
        totals.returnCount += 1;
    }
  });
  return markets;
}

/** Adds up one market's share of the parts, or every market's if it is null. */
export function totalsIn(parts: readonly TotalsByMarket[], marketId: string | null): Totals {
  const sum = noTotals();
  for (const markets of parts) {
    markets.forEach((totals, id) => {
      if (marketId === null || id === marketId) addTotals(sum, totals);
    });
  }
  return sum;
}

export function totalsOf(entries: readonly Entry[], marketId: string | null): Totals {
  return totalsIn([totalsByMarket(entries)], marketId);
}
