import type { Book } from '../book/Book';
import { type Entry, newestFirst } from '../book/entries';
import type { Selection } from '../book/selection';
import { columnTotals, type Report, type ReportRow } from './report';

/** A row for each entry that `cellsOf` has cells for, newest first. */
function entryRows(
  book: Book,
  selection: Selection,
  cellsOf: (entry: Entry) => Omit<ReportRow, 'id'> | false,
): ReportRow[] {
  const rows: ReportRow[] = [];
  for (const entry of [...book.days(selection)].flatMap(({ entries }) =>
    entries.sort(newestFirst),
  )) {
    const cells = cellsOf(entry);
    if (!cells || entry.type === 'marketTransfer') continue;
    rows.push({
      id: entry.id,
      date: entry.date,
      market: book.nameOf(entry.marketId),
      shop: 'shopId' in entry ? book.nameOf(entry.shopId) : null,
      sr: 'srId' in entry ? book.nameOf(entry.srId) : null,
      ...cells,
    });
  }
  return rows;
}

export const duesAndCollectionsReport: Report = {
  hasSrFilters: true,
  table(book, { filter }) {
    const rows = entryRows(book, { ...filter, types: ['due', 'collection'] }, (entry) => {
      if (entry.type === 'due')
        return { entryKind: 'due', assigned: entry.amount, note: entry.note };
      if (entry.type !== 'collection') return false;
      const { source, amount, appliedToDue: paid, fundChange, due } = entry;
      return source === 'cash'
        ? { entryKind: 'collection', dueCollections: amount, paid, fundChange, note: due.note }
        : { entryKind: 'credit', paid, fundChange, note: due.note };
    });
    return {
      columns: [
        'date',
        'entryKind',
        'shop',
        'sr',
        'market',
        'assigned',
        'dueCollections',
        'paid',
        'fundChange',
        'note',
      ],
      layout: {
        title: 'shop',
        details: ['date', 'sr', 'fundChange'],
        figures: ['assigned', 'paid'],
      },
      rows,
      totals: columnTotals(rows, ['assigned', 'dueCollections', 'paid', 'fundChange']),
    };
  },
};

export const depositsReport: Report = {
  hasSrFilters: false,
  table(book, { filter }) {
    const rows = entryRows(book, { ...filter, types: ['deposit'] }, (entry) => {
      if (entry.type !== 'deposit') return false;
      const { method, amount, reference, note } = entry;
      return { method, amount, reference, note, [method]: amount };
    });
    return {
      columns: ['date', 'market', 'method', 'reference', 'amount', 'note'],
      layout: { title: 'date', details: ['method', 'market', 'reference'], figures: ['amount'] },
      rows,
      totals: columnTotals(rows, ['amount', 'bank', 'mobile', 'cash']),
    };
  },
};

export const returnsReport: Report = {
  hasSrFilters: true,
  table(book, { filter }) {
    const rows = entryRows(
      book,
      { ...filter, types: ['return'] },
      (entry) => entry.type === 'return' && { returned: entry.value, reason: entry.reason },
    );
    return {
      columns: ['date', 'shop', 'sr', 'market', 'returned', 'reason'],
      layout: { title: 'shop', details: ['date', 'sr', 'reason'], figures: ['returned'] },
      rows,
      totals: columnTotals(rows, ['returned']),
    };
  },
};
