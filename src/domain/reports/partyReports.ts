import type { Book } from '../book/Book';
import { noTotals } from '../book/totals';
import { type Scope, unpaidOf } from '../queries/figures';
import { openDuesAtEnd, outstandingBy, rankDebtors } from '../queries/outstanding';
import type { Shop, Sr } from '../records/schema';
import { after } from '../time/days';
import { columnTotals, type Report } from './report';

type PartyKind = 'shop' | 'sr';

const GROUP_COLUMN = { shop: 'market', sr: 'team' } as const;

function partyCells(book: Book, party: Shop | Sr) {
  const groupId = party.type === 'shop' ? party.marketId : party.teamId;
  return {
    id: party.id,
    [party.type]: party.name,
    [GROUP_COLUMN[party.type]]: book.nameOf(groupId),
  };
}

function totalsByParty(book: Book, filter: Scope, kind: PartyKind) {
  const totals = book.totalsBy(kind, filter);
  return ({ id }: Shop | Sr) => totals.get(id) ?? noTotals();
}

/** What each shop or SR owed before the dates, what moved within them, and what was left. */
export const balancesReport = (kind: PartyKind): Report => ({
  hasSrFilters: true,
  table(book, { filter, today }) {
    const { to } = filter.range;
    const open = openDuesAtEnd(book, filter);
    const outstanding = outstandingBy(`${kind}Id`, open, to < today ? to : today);
    const totalsOf = totalsByParty(book, filter, kind);

    const rows = rankDebtors(book.parties(kind), outstanding, 'amount').flatMap(
      ({ party, amount, dueCount, oldestDays }) => {
        const totals = totalsOf(party);
        if (amount === 0 && totals.assigned === 0 && totals.applied === 0) return [];
        return {
          ...partyCells(book, party),
          owedBefore: amount - unpaidOf(totals),
          assigned: totals.assigned,
          paid: totals.applied,
          outstanding: amount,
          openDues: dueCount,
          oldestDays,
        };
      },
    );
    return {
      columns: [
        kind,
        GROUP_COLUMN[kind],
        'owedBefore',
        'assigned',
        'paid',
        'outstanding',
        'openDues',
        'oldestDays',
      ],
      layout: { title: kind, details: [GROUP_COLUMN[kind], 'openDues'], figures: ['outstanding'] },
      rows,
      totals: columnTotals(rows, ['outstanding', 'owedBefore', 'assigned', 'paid']),
    };
  },
});

const RANKED = {
  assigned: { total: 'assigned', count: 'dueCount' },
  returned: { total: 'return', count: 'returnCount' },
} as const;

export const rankingReport = (column: keyof typeof RANKED): Report => ({
  hasSrFilters: true,
  breakdowns: ['shop', 'sr'],
  table(book, { filter, breakdown }) {
    const kind = breakdown === 'sr' ? 'sr' : 'shop';
    const { total, count } = RANKED[column];
    const totalsOf = totalsByParty(book, filter, kind);
    const ranked = book
      .parties(kind)
      .map((party) => ({ party, totals: totalsOf(party) }))
      .filter(({ totals }) => totals[count] > 0)
      .sort((a, b) => b.totals[total] - a.totals[total]);

    let rank = 0;
    const rows = ranked.map(({ party, totals }, index) => {
      // Equal amounts share a rank.
      if (totals[total] !== ranked[index - 1]?.totals[total]) rank = index + 1;
      return { ...partyCells(book, party), rank, entries: totals[count], [column]: totals[total] };
    });
    return {
      columns: ['rank', kind, GROUP_COLUMN[kind], 'entries', column],
      layout: { title: kind, details: [GROUP_COLUMN[kind], 'entries'], figures: [column] },
      rows,
      totals: columnTotals(rows, [column]),
    };
  },
});

export const fundReport: Report = {
  hasSrFilters: true,
  table(book, { filter }) {
    const { range, srId, teamId } = filter;
    const totalsOf = totalsByParty(book, filter, 'sr');
    const laterTotalsOf = totalsByParty(book, { range: after(range.to) }, 'sr');
    const rows = book.parties('sr').flatMap((sr) => {
      const { fundAdded, fund: fundChange } = totalsOf(sr);
      const fundHeld = book.fundOf(sr.id) - laterTotalsOf(sr).fund;
      // What a fund holds belongs to no market.
      const isAskedFor = (!srId || sr.id === srId) && (!teamId || sr.teamId === teamId);
      if (fundAdded === 0 && fundChange === 0 && !(isAskedFor && fundHeld > 0)) return [];
      return {
        ...partyCells(book, sr),
        fundAdded,
        fundUsed: fundAdded - fundChange,
        fundChange,
        fundHeld,
      };
    });
    return {
      columns: ['sr', 'team', 'fundAdded', 'fundUsed', 'fundChange', 'fundHeld'],
      layout: {
        title: 'sr',
        details: ['fundAdded', 'fundUsed'],
        figures: ['fundChange', 'fundHeld'],
      },
      rows,
      totals: columnTotals(rows, ['fundChange', 'fundAdded', 'fundUsed', 'fundHeld']),
    };
  },
};
