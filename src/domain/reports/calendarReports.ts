import { cashSummaryOf } from '../queries/cashBook';
import { netCashOf, soldOf } from '../queries/figures';
import { trendOf } from '../queries/trend';
import { ALL_TIME } from '../time/days';
import { columnTotals, type Report, type ReportRow } from './report';

export const cashFlowReport: Report = {
  hasSrFilters: false,
  table(book, { filter }) {
    const summary = cashSummaryOf(book, filter);
    const rows: ReportRow[] = [];
    let closing = summary.closing;
    for (const day of book.activeDays(filter.range)) {
      const totals = book.totals({ ...filter, range: { from: day, to: day } });
      const {
        collected: cashIn,
        deposit: cashOut,
        bank,
        mobile,
        cash,
        transferredIn,
        transferredOut,
      } = totals;
      const moves = { cashIn, cashOut, bank, mobile, cash, transferredIn, transferredOut };
      const opening = closing - netCashOf(totals);
      if (Object.values(moves).some(Boolean))
        rows.push({ id: day, date: day, opening, closing, ...moves });
      closing = opening;
    }
    return {
      columns: [
        'date',
        'opening',
        'cashIn',
        'bank',
        'mobile',
        'cash',
        'cashOut',
        'closing',
        'transferredIn',
        'transferredOut',
      ],
      layout: {
        title: 'date',
        details: ['closing', 'transferredIn', 'transferredOut'],
        figures: ['cashIn', 'cashOut'],
      },
      rows,
      totals: [
        ['closing', summary.closing],
        ['opening', summary.opening],
        ...columnTotals(rows, ['cashIn', 'cashOut', 'transferredIn', 'transferredOut']),
      ],
    };
  },
};

const TREND_FIGURES = [
  'assigned',
  'dueCollections',
  'cashIn',
  'cashOut',
  'received',
  'returned',
  'sold',
] as const;

export const trendReport: Report = {
  hasSrFilters: true,
  breakdowns: ['day', 'month'],
  table(book, { filter, today, breakdown }) {
    const unit = breakdown === 'month' ? 'month' : 'day';
    const days = book.activeDays(filter.range);
    const from = filter.range.from === ALL_TIME.from ? days.at(-1) : filter.range.from;
    const to = [days[0] ?? '', filter.range.to < today ? filter.range.to : today].sort().at(-1);
    const points = from && to ? trendOf(book, { ...filter, range: { from, to } }, unit) : [];
    const all = points.map(({ day, totals }) => ({
      id: day,
      date: day,
      month: day,
      assigned: totals.assigned,
      dueCollections: totals.dueCollections,
      cashIn: totals.collected,
      cashOut: totals.deposit,
      received: totals.received,
      returned: totals.return,
      sold: soldOf(totals),
    }));
    // Deposits belong to no SR or team, and goods to no SR, so there they would show as false zeros.
    const figures = TREND_FIGURES.filter(
      (figure) =>
        !(figure === 'cashOut' && (filter.srId || filter.teamId)) &&
        !((figure === 'received' || figure === 'sold') && filter.srId),
    );
    const rows = all.some((row) => figures.some((figure) => row[figure] !== 0)) ? all : [];
    const title = unit === 'month' ? 'month' : 'date';
    return {
      columns: [title, ...figures],
      layout: { title, details: [], figures: ['assigned', 'dueCollections'] },
      rows,
      totals: columnTotals(rows, ['assigned', 'dueCollections']),
    };
  },
};
