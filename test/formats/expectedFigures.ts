import { QUESTIONS } from '../scenarios/questions';

/** What the book in `1/` says. A later release must read exactly this from those same files. */
export function expectFiguresOfFormat1(book) {
  const look = (marketId, period) =>
    QUESTIONS.look({ book, today: '2026-07-15', pendingIds: [] }, { marketId, period }, (id) => id);
  expect(look(null)).toEqual({
    received: 1_000_000,
    collected: 340_000,
    deposit: 250_000,
    return: 150_050,
    assigned: 142_000,
    outstanding: 77_000,
    fund: 0,
    sold: 849_950,
    fundHeld: 0,
    dueCollections: 65_000,
    cashInHand: 90_000,
    shops: { s1: 0, s2: 7000, s3: 70_000 },
    srs: { a: { outstanding: 7000, fund: 0 }, b: { outstanding: 70_000, fund: 0 } },
    dues: {
      d1: { paid: 50_000, status: 'paid' },
      d2: { paid: 5000, status: 'partial' },
      d3: { paid: 10_000, status: 'partial' },
    },
    ageing: [7000, 0, 0, 70_000],
    review: [],
    pending: 0,
  });
  expect(look('north', '2026-06')).toMatchObject({ assigned: 50_000, outstanding: 30_000 });
  expect(
    ['settings', 's1', 'h1', 'p1', 'g1', 'x1', 'gone'].map((id) => book.stored(id)),
  ).toMatchObject([
    { currencyCode: 'INR', currencySymbol: '₹' },
    {
      name: 'মায়ের দোয়া স্টোর',
      owner: null,
      lat: 23.8103,
      lng: 90.4125,
      stamps: { name: [expect.any(Number), expect.any(Number), 'A'] },
    },
    { denominations: { 100_000: 3, 10_000: 4 } },
    { method: 'mobile', reference: '9KD27A' },
    { allocationNo: 'AL-1', teamId: 't1' },
    { fromMarketId: 'north', toMarketId: 'south', value: 70_000 },
    { deleted: true },
  ]);
}
