import type { Payment, Split } from '../book/entries';
import type { Draft } from './Draft';

const splitOf = ({ appliedToDue, toFund }: Payment): Split => ({ appliedToDue, toFund });

/**
 * Replays an SR with the draft's edits, and settles each collection whose split they move: its new
 * split is stored, a credit is cut to what was applied, and a credit cut to nothing is deleted.
 */
export function settleMoved(draft: Draft, srId: string): void {
  const { book } = draft;
  const edits = draft.records();
  const splitsBefore = new Map(
    book.paymentsOf(srId).map((payment) => [payment.id, splitOf(payment)]),
  );
  const moves = book.trial(edits, () =>
    book.paymentsOf(srId).flatMap((payment) => {
      const before = splitsBefore.get(payment.id);
      if (!before) return [];
      if (before.appliedToDue === payment.appliedToDue && before.toFund === payment.toFund)
        return [];
      const { record, shopId, date } = payment;
      return [{ record, shopId, date, before, after: splitOf(payment) }];
    }),
  );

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
