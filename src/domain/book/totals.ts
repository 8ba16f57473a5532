import { obtain } from '../lists';
import type { Listing } from './Directory';
import type { Line, LineParty } from './lines';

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
    fundAdded: 0,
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

export type TotalsByParty = Map<Listing, Totals>;

/** The one place that says what each kind of entry adds to. */
export function totalsByParty(
  lines: readonly Line[],
  party: LineParty,
  tallied: TotalsByParty = new Map(),
): TotalsByParty {
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as Line;
    const totals = tallied.get(line[party]) ?? obtain(tallied, line[party], noTotals);
    switch (line.kind) {
      case 'collection':
        totals.applied += line.applied;
        totals.dueCollections += line.amount;
        if (line.applied === line.amount) break;
        totals.fund += line.amount - line.applied;
        totals.fundAdded += line.amount - line.applied;
        break;
      case 'due':
        totals.assigned += line.amount;
        totals.dueCount += 1;
        break;
      case 'credit':
        totals.applied += line.applied;
        totals.fund -= line.applied;
        break;
      case 'cashReceipt':
        totals.collected += line.amount;
        break;
      case 'bank':
      case 'mobile':
      case 'cash':
        totals.deposit += line.amount;
        totals[line.kind] += line.amount;
        totals.depositCount += 1;
        break;
      case 'goodsReceipt':
        totals.received += line.amount;
        totals.goodsCount += 1;
        break;
      case 'return':
        totals.return += line.amount;
        totals.returnCount += 1;
        break;
      case 'marketTransfer':
        totals.transferredOut += line.amount;
        obtain(tallied, line.other, noTotals).transferredIn += line.amount;
    }
  }
  return tallied;
}
