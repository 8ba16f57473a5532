import type { Collection, Due } from '../records/schema';
import type { DueBalance, Entry, Payment } from './entries';
import { fundChangeOf, type Line, recordOf } from './lines';

export function paymentOf(line: Line): Payment {
  const appliedToDue = line.applied;
  const fundChange = fundChangeOf(line);
  const record = recordOf(line) as Collection;
  const due = recordOf(line.due as Line) as Due;
  const toFund = Math.max(0, fundChange);
  return {
    type: 'collection',
    id: record.id,
    entryStamp: record.entryStamp,
    source: record.source,
    record,
    due,
    srId: due.srId,
    shopId: due.shopId,
    marketId: due.marketId,
    date: line.countsOn?.key ?? record.date,
    amount: appliedToDue + toFund,
    appliedToDue,
    toFund,
    fundChange,
  };
}

export function entryOf(line: Line): Entry {
  return line.due ? paymentOf(line) : (recordOf(line) as Entry);
}

export function balanceOf(line: Line): DueBalance {
  const { applied: paid } = line;
  const remaining = line.amount - paid;
  const status = paid === 0 ? 'open' : remaining > 0 ? 'partial' : 'paid';
  return {
    due: recordOf(line) as Due,
    paid,
    remaining,
    status,
  };
}
