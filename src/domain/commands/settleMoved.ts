import type { Due } from '../records/schema';
import type { Draft } from './Draft';

/**
 * Replays the draft's edits to a due, and settles each collection whose split they move: the new
 * split is stored, a credit is cut to what was applied, and a credit cut to nothing is deleted.
 */
export function settleMoved(draft: Draft, { id: dueId, srId }: Due): void {
  const { book } = draft;
  const edits = draft.records();
  // Nothing entered before this due's first collection can move.
  const since = Math.min(...book.paymentsOn(dueId).map(({ entryStamp }) => entryStamp));
  const paymentsBefore = new Map(
    book.paymentsOf(srId, since).map((payment) => [payment.id, payment]),
  );

  for (const payment of book.trial(edits, () => book.paymentsOf(srId, since))) {
    const { record, source, shopId, date, appliedToDue, toFund } = payment;
    const before = paymentsBefore.get(payment.id) ?? payment;
    const rise = appliedToDue - before.appliedToDue;
    if (rise === 0 && toFund === before.toFund) continue;

    if (source === 'cash') draft.edit(record, { appliedToDue, toFund });
    else if (appliedToDue > 0) draft.edit(record, { appliedToDue, amount: appliedToDue });
    else draft.remove(record);

    // The edited collection's own split is on its form already.
    if (edits.includes(record)) continue;
    const kind = `${source}Pays${rise > 0 ? 'More' : 'Less'}` as const;
    draft.cautions.push({ kind, amount: Math.abs(rise), date, partyId: shopId, srId });
  }
}
