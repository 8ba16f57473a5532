import { parse } from 'csv-parse/sync';
import { REPORT_NAMES, REPORTS } from '../../src/domain/reports/catalogue';
import { csvOf } from '../../src/domain/reports/csv';
import { createI18n } from '../../src/i18n/createI18n';
import { rangeNamed } from '../scenarios/questions';
import { TestBook, TODAY } from '../support/TestBook';

const { t } = createI18n('en');
const july = (day) => `2026-07-0${day}`;

const trade = new TestBook([
  { do: 'team', id: 't2', name: 't2' },
  { do: 'edit', id: 'b', team: 't2' },
  { do: 'due', id: 'd1', shop: 's1', sr: 'a', amount: '500', date: '2026-06-20' },
  { do: 'cash', sr: 'a', market: 'north', amount: '1000', date: '2026-06-20' },
  { do: 'goods', team: 't1', market: 'north', allocationNo: 'A-1', amount: '100', date: july(1) },
  { do: 'due', id: 'd2', shop: 's2', sr: 'a', amount: '300', date: july(1), note: 'Bill 7' },
  { do: 'collect', due: 'd2', amount: '350', date: july(1) },
  { do: 'cash', sr: 'a', market: 'north', amount: '350', date: july(1) },
  { do: 'due', shop: 's1', sr: 'a', amount: '20', date: july(3), credit: true },
  { do: 'due', shop: 's3', sr: 'b', amount: '300', date: july(3) },
  { do: 'collect', due: 'd1', amount: '100.50', date: july(3) },
  { do: 'return', shop: 's1', sr: 'a', amount: '40', date: july(3), reason: 'Expired' },
  { do: 'return', shop: 's3', sr: 'a', amount: '90', date: july(3) },
  {
    do: 'deposit',
    market: 'north',
    method: 'bank',
    amount: '800',
    date: july(3),
    reference: 'Slip 9',
  },
  { do: 'deposit', market: 'south', method: 'mobile', amount: '50', date: july(3) },
  { do: 'transfer', from: 'north', to: 'south', amount: '70', date: july(3) },
]);

function csvFor(
  name,
  { book = trade, period = '2026-07', today = TODAY, breakdown, ...filter } = {},
) {
  const table = REPORTS[name].table(book, {
    filter: { marketId: null, range: rangeNamed(period), ...filter },
    today,
    breakdown,
  });
  return csvOf(table, {
    column: (column) => t(`column.${column}`),
    term: (term) => t(`kind.${term}`),
  });
}

const rowsOf = (name, request) =>
  parse(csvFor(name, request), { bom: true }).map((cells) => cells.join('|'));

test.each(
  Object.entries({
    srOutstanding: [
      'SR|Team|Owed before|Assigned|Paid|Outstanding|Open dues|Oldest (days)',
      'a|t1|500.00|320.00|420.50|399.50|1|25',
      'b|t2|0.00|300.00|0.00|300.00|1|12',
    ],
    shopDue: [
      'Shop|Market|Owed before|Assigned|Paid|Outstanding|Open dues|Oldest (days)',
      's1|north|500.00|20.00|120.50|399.50|1|25',
      's3|south|0.00|300.00|0.00|300.00|1|12',
      's2|north|0.00|300.00|300.00|0.00|0|',
    ],
    duesAndCollections: [
      'Date|Entry|Shop|SR|Market|Assigned|Due collections|Paid|Fund change|Note',
      '2026-07-03|Collection|s1|a|north||100.50|100.50|0.00|',
      '2026-07-03|Due|s3|b|south|300.00||||',
      '2026-07-03|Credit applied|s1|a|north|||20.00|-20.00|',
      '2026-07-03|Due|s1|a|north|20.00||||',
      '2026-07-01|Collection|s2|a|north||350.00|300.00|50.00|Bill 7',
      '2026-07-01|Due|s2|a|north|300.00||||Bill 7',
    ],
    deposits: [
      'Date|Market|Method|Reference|Amount|Note',
      '2026-07-03|south|Mobile deposit||50.00|',
      '2026-07-03|north|Bank deposit|Slip 9|800.00|',
    ],
    returns: [
      'Date|Shop|SR|Market|Returned|Reason',
      '2026-07-03|s3|a|south|90.00|',
      '2026-07-03|s1|a|north|40.00|Expired',
    ],
    srFund: ['SR|Team|Added|Used|Fund change|Held', 'a|t1|50.00|20.00|30.00|30.00'],
    cashFlow: [
      'Date|Opening|Cash in|Bank|Mobile|Cash|Deposited|Closing|Transfers in|Transfers out',
      '2026-07-03|1350.00|0.00|800.00|50.00|0.00|850.00|500.00|70.00|70.00',
      '2026-07-01|1000.00|350.00|0.00|0.00|0.00|0.00|1350.00|0.00|0.00',
    ],
    topAssigned: [
      'Rank|Shop|Market|Entries|Assigned',
      '1|s2|north|1|300.00',
      '1|s3|south|1|300.00',
      '3|s1|north|1|20.00',
    ],
    topReturners: ['Rank|Shop|Market|Entries|Returned', '1|s3|south|1|90.00', '2|s1|north|1|40.00'],
    trends: [
      'Date|Assigned|Due collections|Cash in|Deposited|Received|Returned|Sold',
      '2026-07-01|300.00|350.00|350.00|0.00|100.00|0.00|100.00',
      '2026-07-02|0.00|0.00|0.00|0.00|0.00|0.00|0.00',
      '2026-07-03|320.00|100.50|0.00|850.00|0.00|130.00|-130.00',
    ],
  }),
)('the rows of %s', (name, rows) => {
  expect(rowsOf(name, name === 'trends' ? { today: july(3) } : {})).toEqual(rows);
});

test.each([
  ['srOutstanding', { period: '2026-06' }, ['a|t1|0.00|500.00|0.00|500.00|1|10']],
  ['shopDue', { teamId: 't2' }, ['s3|south|0.00|300.00|0.00|300.00|1|12']],
  ['duesAndCollections', { srId: 'b' }, ['2026-07-03|Due|s3|b|south|300.00||||']],
  [
    'cashFlow',
    { marketId: 'south' },
    ['2026-07-03|0.00|0.00|0.00|50.00|0.00|50.00|-50.00|70.00|0.00'],
  ],
  ['srFund', { period: july(2) }, ['a|t1|0.00|0.00|0.00|50.00']],
  ['srFund', { marketId: 'south' }, ['a|t1|0.00|0.00|0.00|30.00']],
  ['topReturners', { breakdown: 'sr' }, ['1|a|t1|2|130.00']],
  [
    'trends',
    { period: 'all', breakdown: 'month', srId: 'a' },
    ['2026-06|500.00|0.00|1000.00|0.00', '2026-07|320.00|450.50|350.00|130.00'],
  ],
])('%s follows %j', (name, request, rows) => {
  expect(rowsOf(name, request).slice(1)).toEqual(rows);
});

test.each(REPORT_NAMES)('%s has no rows before the book begins', (name) => {
  expect(rowsOf(name, { period: '2025' })).toHaveLength(1);
});

test.each([
  ['মায়ের দোয়া স্টোর', 'মায়ের দোয়া স্টোর'],
  ['"Best", and\r\ncheapest', '"Best", and\r\ncheapest'],
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+880 Store', "'+880 Store"],
  ['-5', "'-5"],
  ['@home', "'@home"],
  ['\t=1', "'\t=1"],
  ['\r=1', "'\r=1"],
])('in a CSV, the name %j reads back as %j', (name, cell) => {
  const book = new TestBook([{ do: 'return', shop: 's1', sr: 'a', amount: '1' }]);
  book.apply([{ ...book.find('shop', 's1'), name }]);
  const csv = csvFor('returns', { book });
  expect([...Buffer.from(csv).subarray(0, 3), csv.slice(-2)]).toEqual([0xef, 0xbb, 0xbf, '\r\n']);
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Shop: cell, Returned: '1.00' },
  ]);
});
