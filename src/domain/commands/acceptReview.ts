import { reviewItems } from '../queries/review';
import type { Command } from './command';
import { refuse } from './Draft';

/**
 * Stores what the ledger already counts. It never changes an amount or a date and never deletes,
 * since the other phone's upload may be only half done.
 */
export const acceptReview =
  (id: string): Command =>
  (draft) => {
    const item = reviewItems(draft.book, draft.today).find(({ record }) => record.id === id);
    if (!item?.canAccept) return refuse('nothingToAccept');

    const { record } = item;
    const entry = draft.book.entry(id);
    if (entry?.type === 'collection') {
      const { appliedToDue, toFund, srId, shopId } = entry;
      draft.edit(entry.record, { appliedToDue, toFund, srId, shopId });
    } else if (record.type === 'market') {
      draft.edit(record, { archived: false });
    } else {
      draft.edit(record, { deleted: false });
    }
    return id;
  };
