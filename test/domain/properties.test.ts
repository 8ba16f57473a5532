import * as fc from 'fast-check';
import { generateBook, SAMPLE_BOOK } from '../../dev/sample/generateBook';
import { Book } from '../../src/domain/book/Book';
import { sumOf } from '../../src/domain/lists';
import { cashBookOf, cashSummaryOf } from '../../src/domain/queries/cashBook';
import { figuresOf } from '../../src/domain/queries/figures';
import { historyOf } from '../../src/domain/queries/history';
import { ageingOf, debtorsIn } from '../../src/domain/queries/outstanding';
import { reviewItems } from '../../src/domain/queries/review';
import { statementOf } from '../../src/domain/queries/statement';
import { RECORD_TYPES } from '../../src/domain/records/schema';
import { REPORTS } from '../../src/domain/reports/catalogue';
import { ALL_TIME, shiftDay, upTo } from '../../src/domain/time/days';
import { QUESTIONS, rangeNamed } from '../scenarios/questions';
import { assertLedger } from '../support/assertLedger';
import { randomBook, TODAY } from '../support/TestBook';

const HISTORIES =
  'received collected deposit return assigned outstanding fund sold dueCollections transferred'.split(
    ' ',
  );
const scopes = fc.record({
  marketId: fc.constantFrom(null, 'north', 'south'),
  range: fc
    .constantFrom(
      'all',
      '2025',
      '2026',
      '2026-05',
      '2026-06',
      '2026-07',
      '2026-07-12',
      '2026-07-14',
      TODAY,
    )
    .map(rangeNamed),
});

function forAnyBookAndScope(check) {
  fc.assert(
    fc.property(fc.nat(), scopes, (seed, scope) => check(randomBook(seed, 90), scope)),
    { seed: 1, numRuns: 150 },
  );
}

test('the ledger holds after every step, through backdating, edits and deletes', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      randomBook(seed, 70, (book) => {
        assertLedger(book);
        // On one phone, every change settles what it moves.
        expect(book.unconfirmedPayments()).toEqual([]);
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a book is the same in whatever order its records arrive', () => {
  const look = (book) =>
    QUESTIONS.look({ book, today: TODAY, pendingIds: [] }, { marketId: null }, (id) => id);
  fc.assert(
    fc.property(fc.nat(), fc.gen(), (seed, draw) => {
      const original = randomBook(seed, 50);
      const records = [...original.allStored()];
      const book = new Book();
      for (const record of draw(fc.shuffledSubarray, records, { minLength: records.length })) {
        book.apply([record]);
        assertLedger(book);
      }
      expect(look(book)).toEqual(look(original));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('each tile equals the sum of its history, however little of that is shown', () => {
  forAnyBookAndScope((book, scope) => {
    const figures = figuresOf(book, scope);
    for (const kind of HISTORIES) {
      const rows = historyOf(book, kind, scope).days.flatMap((day) => day.rows);
      expect([
        kind,
        sumOf(rows, ({ amount }) => amount),
        historyOf(book, kind, scope, 1).total,
      ]).toEqual([kind, figures[kind], figures[kind]]);
      const ofSr = rows.filter(({ entry }) => entry.srId === 'a');
      expect(historyOf(book, kind, { ...scope, srId: 'a' }, 1).total).toBe(
        sumOf(ofSr, ({ amount }) => amount),
      );
    }
  });
});

test('each report shows the total of its tile', () => {
  const tiles = {
    srOutstanding: 'outstanding',
    shopDue: 'outstanding',
    duesAndCollections: 'assigned',
    deposits: 'deposit',
    returns: 'return',
    srFund: 'fund',
    cashFlow: 'cashInHand',
    topAssigned: 'assigned',
    topReturners: 'return',
    trends: 'assigned',
  };
  forAnyBookAndScope((book, filter) => {
    const figures = figuresOf(book, filter);
    for (const [name, report] of Object.entries(REPORTS)) {
      const [[, total]] = report.table(book, {
        filter,
        today: TODAY,
        breakdown: report.breakdowns?.[1],
      }).totals;
      expect([name, total]).toEqual([name, figures[tiles[name]]]);
    }
  });
});

test('outstanding by shop, by SR and by age add up to the same figure', () => {
  forAnyBookAndScope((book, { marketId }) => {
    const by = (type) =>
      sumOf(debtorsIn(book, type, marketId, 'amount', TODAY), ({ amount }) => amount);
    const byAge = sumOf(ageingOf(book.openDues({ marketId }), TODAY), (amount) => amount);
    expect([by('shop'), by('sr'), byAge]).toEqual(
      Array(3).fill(figuresOf(book, { marketId, range: ALL_TIME }).outstanding),
    );
  });
});

test('in the cash book, opening plus movements is closing, and no filter changes a balance', () => {
  forAnyBookAndScope((book, scope) => {
    const rowsOf = (filter) =>
      cashBookOf(book, { ...scope, ...filter }).flatMap(({ rows }) => rows);
    const { opening, cashIn, cashOut, closing } = cashSummaryOf(book, scope);
    const before =
      scope.range === ALL_TIME ? [] : rowsOf({ range: upTo(shiftDay(scope.range.from, -1)) });
    expect([opening, opening + cashIn - cashOut]).toEqual([
      sumOf(before, ({ amount }) => amount),
      closing,
    ]);

    const all = rowsOf({});
    let balance = opening;
    for (const { amount, balanceAfter } of [...all].reverse())
      expect(balanceAfter).toBe((balance += amount));
    expect(rowsOf({ kind: 'bank' })).toEqual(all.filter(({ entry }) => entry.method === 'bank'));
    expect(rowsOf({ srId: 'a' })).toEqual(all.filter(({ entry }) => entry.srId === 'a'));
    expect(rowsOf({ text: '৩০০' })).toEqual(all.filter(({ entry }) => entry.amount === 30_000));
  });
});

test('a statement runs from its opening to what was outstanding at its end, never below zero', () => {
  forAnyBookAndScope((book, { range }) => {
    const open = historyOf(book, 'outstanding', { marketId: null, range }).days.flatMap(
      ({ rows }) => rows,
    );
    for (const party of [...book.parties('shop'), ...book.parties('sr')]) {
      const { opening, lines, closing } = statementOf(book, party, range);
      const owed = sumOf(open, ({ entry, amount }) =>
        entry[`${party.type}Id`] === party.id ? amount : 0,
      );
      expect([opening + sumOf(lines, ({ change }) => change), closing]).toEqual([owed, owed]);
      expect(lines.filter(({ balance }) => balance < 0)).toEqual([]);
    }
  });
});

test('the sample book is seeded, ends on its last day, and has every kind of entry', () => {
  const records = generateBook({ ...SAMPLE_BOOK, lastDay: TODAY });
  const book = new Book();
  book.apply(records);
  expect(records).toEqual(generateBook({ ...SAMPLE_BOOK, lastDay: TODAY }));
  expect(RECORD_TYPES.filter((type) => !records.some((record) => record.type === type))).toEqual([
    'settings',
  ]);
  expect([records.at(-1).date, reviewItems(book, TODAY)]).toEqual([TODAY, []]);
  expect(ageingOf(book.openDues(), TODAY)).not.toContain(0);
});
