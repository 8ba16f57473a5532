import { cautionIfCashStays } from './collections';
import type { Command } from './command';
import { refuse } from './Draft';
import { settleMoved } from './settleMoved';

export const deleteRecord =
  (id: string): Command =>
  (draft) => {
    const { book } = draft;
    const record = book.live(id);
    if (!record || record.type === 'settings') return refuse('gone');
    if ((record.type === 'due' || 'name' in record) && book.isInUse(record)) {
      refuse(`${record.type}InUse`);
    }
    draft.remove(record);
    const entry = book.entry(id);
    if (entry?.type === 'collection') settleMoved(draft, entry.due);
    cautionIfCashStays(draft, id);
    return id;
  };
