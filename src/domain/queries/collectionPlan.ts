import type { Book } from '../book/Book';
import type { Split } from '../book/entries';
import { sumOf } from '../lists';
import { byEntryOrder } from '../records/stamps';
import type { Day } from '../time/days';
import { oldestDueFirst, type OpenDue } from './outstanding';

export function splitAmount(amount: number, remaining: number): Split {
  const appliedToDue = Math.min(amount, remaining);
  return { appliedToDue, toFund: amount - appliedToDue };
}

export function creditFor(book: Book, srId: string, remaining: number): number {
  return Math.min(book.fundOf(srId), remaining);
}

/** A collection's due as it stood when that was entered, which is what an edit of it meets. */
export function dueBefore(book: Book, collectionId: string): OpenDue | undefined {
  const collection = book.find('collection', collectionId);
  const balance = collection && book.balanceOf(collection.dueId);
  if (!collection || !balance) return undefined;
  const { due } = balance;
  const earlier = book
    .paymentsOn(due.id)
    .filter((payment) => byEntryOrder(payment, collection) < 0);
  return { due, remaining: due.amount - sumOf(earlier, ({ appliedToDue }) => appliedToDue) };
}

export interface CollectionPlan extends Split {
  /**
   * One collection to make for each; the chosen due's is first, and holds what goes to the fund.
   */
  readonly shares: readonly { readonly balance: OpenDue; readonly amount: number }[];
  readonly toOtherDues: number;
  /** What the shop owes the same SR on other dues, dated up to the collection; 0 with no excess. */
  readonly owedElsewhere: number;
}

/** Where cash taken on a due goes. The form shows this, and the command saves it. */
export function planCollection(
  book: Book,
  balance: OpenDue,
  { amount, date, spreadExcess }: { amount: number; date: Day; spreadExcess: boolean },
): CollectionPlan {
  const { id, shopId, srId } = balance.due;
  const otherDues = (amount > balance.remaining ? book.openDues({ shopId, srId }) : [])
    .filter(({ due }) => due.id !== id && due.date <= date)
    .sort(oldestDueFirst);

  const { appliedToDue, toFund: excess } = splitAmount(amount, balance.remaining);
  let toFund = excess;
  const otherShares = [];
  for (const other of spreadExcess ? otherDues : []) {
    const share = Math.min(toFund, other.remaining);
    if (share > 0) otherShares.push({ balance: other, amount: share });
    toFund -= share;
  }
  return {
    shares: [{ balance, amount: appliedToDue + toFund }, ...otherShares],
    appliedToDue,
    toFund,
    toOtherDues: excess - toFund,
    owedElsewhere: sumOf(otherDues, ({ remaining }) => remaining),
  };
}
