import { recordCollection, settleWithSr } from '../../src/domain/commands/collections';
import { chooseCurrency } from '../../src/domain/commands/parties';
import { editRecord, mergeRecords } from '../../src/domain/records/stamps';
import { TestBook, TODAY } from '../support/TestBook';

const due = (id, amount, more = {}) => ({ do: 'due', id, shop: 's1', sr: 'a', amount, ...more });

const withSpentExcess = () =>
  new TestBook([
    due('d1', '300', { date: '2026-07-01' }),
    { do: 'collect', id: 'c1', due: 'd1', amount: '350', date: '2026-07-05' },
    due('d2', '120', { shop: 's2', credit: 'k1' }),
    { do: 'archive', id: 'south' },
  ]);

test.each([
  [due('x', '5', { date: '2026-07-16' }), { reason: 'dateInFuture', field: 'date' }],
  [due('x', '5', { date: '2026-02-30' }), { reason: 'dateInvalid', field: 'date' }],
  [due('x', '5', { sr: 's1' }), { reason: 'gone', field: 'srId' }],
  [due('x', '5', { shop: 's3' }), { reason: 'marketArchived' }],
  [
    { do: 'collect', due: 'd2', amount: '5', date: '2026-07-14' },
    { reason: 'collectionBeforeDue', day: TODAY },
  ],
  [
    { do: 'edit', id: 'c1', date: '2026-06-30' },
    { reason: 'collectionBeforeDue', day: '2026-07-01' },
  ],
  [
    { do: 'edit', id: 'd1', date: '2026-07-06' },
    { reason: 'dueAfterCollection', day: '2026-07-05' },
  ],
  [{ do: 'collect', due: 'd1', amount: '5' }, { reason: 'duePaid' }],
  [{ do: 'credit', due: 'd2' }, { reason: 'fundEmpty' }],
  [{ do: 'delete', id: 'd2' }, { reason: 'dueInUse' }],
  [
    { do: 'edit', id: 'd1', shop: 's2' },
    { reason: 'duePartiesFixed', field: 'shopId' },
  ],
  [{ do: 'edit', id: 'c1', due: 'd2' }, { reason: 'collectionDueFixed' }],
  [{ do: 'edit', id: 'c1', sr: 'b' }, { reason: 'collectionDueFixed' }],
  [{ do: 'edit', id: 'c1', source: 'fund' }, { reason: 'collectionDueFixed' }],
  [{ do: 'edit', id: 'k1', amount: '10' }, { reason: 'creditFixed' }],
  [{ do: 'edit', id: 's1', market: 'south' }, { reason: 'shopMarketFixed' }],
  [{ do: 'delete', id: 's1' }, { reason: 'shopInUse' }],
  [{ do: 'delete', id: 'a' }, { reason: 'srInUse' }],
  [{ do: 'delete', id: 't1' }, { reason: 'teamInUse' }],
  [{ do: 'delete', id: 'south' }, { reason: 'marketInUse' }],
  [{ do: 'archive', id: 'north' }, { reason: 'marketHasOpenDues' }],
  [{ do: 'transfer', from: 'north', to: 'north', amount: '5' }, { reason: 'sameMarket' }],
  [
    { do: 'transfer', from: 'north', to: 'south', amount: '5' },
    { reason: 'marketArchived', field: 'toMarketId' },
  ],
])('%j is refused with %j', (step, refusal) => {
  expect(withSpentExcess().preview(step)).toMatchObject({ refusal, records: [] });
});

test('deleting a collection names the credit that it takes back, and changes nothing until saved', () => {
  const book = withSpentExcess();
  expect(book.preview({ do: 'delete', id: 'c1' })).toMatchObject({
    records: [
      { id: 'c1', deleted: true },
      { id: 'k1', deleted: true },
    ],
    cautions: [{ kind: 'fundPaysLess', partyId: 's2', amount: 5000 }],
  });
  expect([book.balanceOf('d1').paid, book.balanceOf('d2').paid]).toEqual([30_000, 5000]);
});

test('lowering a collection cuts the credit that its excess paid for', () => {
  expect(withSpentExcess().preview({ do: 'edit', id: 'c1', amount: '320' })).toMatchObject({
    records: [
      { id: 'c1', appliedToDue: 30_000, toFund: 2000 },
      { id: 'k1', amount: 2000, appliedToDue: 2000 },
    ],
    cautions: [{ kind: 'fundPaysLess', amount: 3000 }],
  });
});

test('an excess can go to what the shop owes the same SR up to that date, oldest first', () => {
  const book = new TestBook([
    due('newer', '100', { date: '2026-07-05' }),
    due('older', '100', { date: '2026-07-01' }),
    due('chosen', '100', { date: '2026-07-08' }),
    due('later', '100'),
    due('otherSr', '100', { sr: 'b', date: '2026-06-01' }),
    due('otherShop', '100', { shop: 's2', date: '2026-06-01' }),
  ]);
  const shares = (amount) =>
    book
      .preview(
        recordCollection({ dueId: 'chosen', amount, date: '2026-07-10', spreadExcess: true }),
      )
      .records.map(({ dueId, appliedToDue, toFund }) => [dueId, appliedToDue, toFund]);
  expect(shares(15_000)).toEqual([
    ['chosen', 10_000, 0],
    ['older', 5000, 0],
  ]);
  expect(shares(34_000)).toEqual([
    ['chosen', 10_000, 4000],
    ['older', 10_000, 0],
    ['newer', 10_000, 0],
  ]);
});

test('settling is one action, with one cash receipt for each market', () => {
  const book = new TestBook([
    due('d1', '100'),
    due('d2', '200', { shop: 's2' }),
    due('d3', '300', { shop: 's3' }),
  ]);
  const settle = (amounts) =>
    book.preview(settleWithSr({ srId: 'a', date: TODAY, amounts, withCash: true }));
  expect(settle({ d1: 10_000, d2: 5000, d3: 31_000 }).records).toMatchObject([
    { dueId: 'd1', appliedToDue: 10_000 },
    { dueId: 'd2', appliedToDue: 5000 },
    { dueId: 'd3', appliedToDue: 30_000, toFund: 1000 },
    { type: 'cashReceipt', marketId: 'north', amount: 15_000 },
    { type: 'cashReceipt', marketId: 'south', amount: 31_000 },
  ]);
  expect(settle({ d1: 10_000, gone: 1 })).toMatchObject({
    refusal: { reason: 'gone' },
    records: [],
  });
  expect(settle({}).refusal.reason).toBe('nothingChosen');
});

test('an allocation number that its team already has is a caution, however it is typed', () => {
  const goods = (allocationNo, team = 't1') => ({
    do: 'goods',
    team,
    market: 'north',
    allocationNo,
    amount: '5',
  });
  const book = new TestBook([
    { do: 'team', id: 't2', name: 't2' },
    { ...goods('AL 12'), id: 'g1' },
  ]);
  expect(book.preview(goods(' al  ১২')).cautions).toEqual([
    { kind: 'duplicateAllocation', partyId: 't1', date: TODAY },
  ]);
  expect(book.preview(goods('AL 12', 't2')).cautions).toEqual([]);
  expect(book.preview({ do: 'edit', id: 'g1', allocationNo: 'al 12' }).cautions).toEqual([]);
});

test('a deposit beyond the cash in hand, now or on its own day, is a caution', () => {
  const deposit = (amount, date = TODAY) => ({
    do: 'deposit',
    id: 'p1',
    market: 'north',
    method: 'bank',
    amount,
    date,
  });
  const book = new TestBook([{ do: 'cash', sr: 'a', market: 'north', amount: '100' }]);
  expect(book.preview(deposit('150')).cautions).toMatchObject([
    { kind: 'cashBelowZero', amount: -5000 },
  ]);
  expect(book.preview(deposit('40', '2026-07-14')).cautions).toMatchObject([{ amount: -4000 }]);
  expect(book.run(deposit('100')).cautions).toEqual([]);
  expect(book.preview({ do: 'edit', id: 'p1', amount: '101' }).cautions).toMatchObject([
    { amount: -100 },
  ]);
});

test('a count stays through other edits, and goes when the amount changes', () => {
  const denominations = { 10_000: 3 };
  const book = new TestBook([
    { do: 'cash', id: 'h1', sr: 'a', market: 'north', amount: '300', denominations },
  ]);
  expect(book.preview({ do: 'edit', id: 'h1', note: 'Evening' }).records).toMatchObject([
    { denominations },
  ]);
  expect(book.preview({ do: 'edit', id: 'h1', amount: '301' }).records).toMatchObject([
    { denominations: null },
  ]);
});

test('an edit stamps only what changed, and one that changes nothing saves nothing', () => {
  const book = new TestBook();
  expect(
    Object.keys(
      book.preview({ do: 'edit', id: 's1', name: 's1', owner: 'Salma' }).records[0].stamps,
    ),
  ).toEqual(['owner']);
  expect(book.preview({ do: 'edit', id: 's1', name: ' s1 ' }).records).toEqual([]);
});

test('fields that belong together merge as one', () => {
  const shop = { ...new TestBook().find('shop', 's1'), lat: 1, lng: 1 };
  const earlier = editRecord(shop, { lat: 2, name: 'Kept' }, { nowMs: 1, deviceId: 'A' });
  const later = editRecord(shop, { lng: 3 }, { nowMs: 2, deviceId: 'B' });
  expect(mergeRecords(earlier, later)).toMatchObject({ lat: 1, lng: 3, name: 'Kept' });
  expect(mergeRecords(later, earlier)).toEqual(mergeRecords(earlier, later));
});

test('the currency is an edit of the one settings record', () => {
  expect(new TestBook().preview(chooseCurrency('NPR')).records).toMatchObject([
    { id: 'settings', createdAt: 0, entryStamp: 0, currencyCode: 'NPR', currencySymbol: 'Rs' },
  ]);
});

test('a backdated deposit that overdraws only a day in between is a caution too', () => {
  const on = (day, kind) => ({
    do: kind,
    sr: 'a',
    market: 'north',
    method: 'bank',
    amount: '100',
    date: `2026-07-0${day}`,
  });
  const book = new TestBook([on(1, 'cash'), on(3, 'deposit'), on(5, 'cash')]);
  expect(book.preview(on(2, 'deposit')).cautions).toMatchObject([{ amount: -10_000 }]);
});

test.each([
  [{ do: 'shop', name: ' S1', market: 'north' }, [{ kind: 'duplicateName', partyId: 's1' }]],
  [{ do: 'shop', name: 's1', market: 'south' }, []],
  [{ do: 'edit', id: 'b', name: 'A' }, [{ kind: 'duplicateName' }]],
  [{ do: 'edit', id: 'b', name: 'B' }, []],
  [{ do: 'collect', due: 'd1', amount: '1000' }, [{ kind: 'largeExcess', amount: 94_000 }]],
  [{ do: 'archive', id: 'south' }, [{ kind: 'marketHoldsCash', amount: 700 }]],
  [
    { do: 'deposit', market: 'north', method: 'bank', amount: '47' },
    [{ kind: 'cashBelowZero' }, { kind: 'cashElsewhere', amount: 700 }],
  ],
  [{ do: 'delete', id: 'new-1' }, [{ kind: 'cashStays', amount: 4000 }]],
  [{ do: 'edit', id: 'new-1', amount: '30' }, [{ kind: 'cashStays' }]],
])('%j has the cautions %j', (step, cautions) => {
  const book = new TestBook([
    due('d1', '100'),
    settleWithSr({ srId: 'a', date: TODAY, amounts: { d1: 4000 }, withCash: true }),
    { do: 'cash', sr: 'b', market: 'south', amount: '7' },
  ]);
  expect(book.preview(step).cautions).toMatchObject(cautions);
});
