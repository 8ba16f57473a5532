import type { Payment, Split } from '../book/entries';
import type { Due } from '../records/schema';
import type { Draft } from './Draft';

const splitOf = ({ appliedToDue, toFund }: Payment): Split => ({ appliedToDue, toFund });

/**
 * Replays the draft's edits to a due, and settles each collection whose split they move: its new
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
  const moves = book
    .trial(edits, () => book.paymentsOf(srId, since))
    .flatMap((payment) => {
      const { record, shopId, date } = payment;
      const [before, after] = [
        splitOf(paymentsBefore.get(payment.id) ?? payment),
        splitOf(payment),
      ];
      const isSame = before.appliedToDue === after.appliedToDue && before.toFund === after.toFund;
      return isSame ? [] : { record, shopId, date, before, after };
    });

  for (const { record, ...move } of moves) {
    const { source } = record;
    const { appliedToDue } = move.after;
    if (source === 'cash') draft.edit(record, move.after);
    else if (appliedToDue > 0) draft.edit(record, { ...move.after, amount: appliedToDue });
    else draft.remove(record);
    // The edited collection's own split is on its form already.
    if (!edits.includes(record))
      draft.cautions.push({ kind: 'paymentMoves', source, srId, ...move });
  }
}
