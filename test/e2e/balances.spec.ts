import { accountAfter, due, expect, test } from './support/test';

const OWING = [
  { do: 'edit', id: 's2', owner: 'Salma', phone: '01700-000222' },
  due('d1', '500', { date: '2026-04-01', note: 'Bill 1' }),
  due('d2', '100', { sr: 'b', date: '2026-07-02' }),
  due('d3', '900', { shop: 's2' }),
  { do: 'collect', due: 'd1', amount: '200', date: '2026-07-10' },
];

test('shops sort and search, and a shop shows its ages and its split by SR', async ({ phone }) => {
  const app = await phone(await accountAfter(OWING));
  const shops = app.page.getByRole('button', { name: /^s\d, / });
  await app.go('Shops');
  await app.expectText('2 of 3 owe৳1,300');
  await expect(shops).toHaveText([/^s2/, /^s1.*2 open dues৳400105 days/, /^s3/]);
  await app.search('০১৭০০ ০০০');
  await expect(shops).toHaveText([/^s2/]);
  await app.tap('Clear search');
  await app.tap('Oldest', 'radio');
  await expect
    .poll(
      async () => (await app.find('s1').boundingBox()).y < (await app.find('s2').boundingBox()).y,
    )
    .toBe(true);

  await app.tap('s1');
  await app.expectFigures({ Outstanding: '৳400', '0–30 days': '৳100', 'Over 90': '৳300' }, 'group');
  await app.tap('By SR');
  await app.expectFigures({ a: '৳300', b: '৳100' });
  await app.tap('a');
  await app.tap('By market');
  await app.expectFigures({ Outstanding: '৳1,200', north: '৳1,200' }, 'group');
});

test('a statement and a receipt go out as text', async ({ phone }) => {
  const app = await phone(await accountAfter(OWING));
  await app.go('Shops', 's1', 'Statement', 'Share statement');
  await expect
    .poll(() => app.clipboard())
    .toBe(
      [
        's1\nStatement · July 2026',
        'Opening balance: ৳500',
        '2 Jul 2026 · b\nDue +৳100 → ৳600',
        '10 Jul 2026 · a · Bill 1\nCollection −৳200 → ৳400',
        'Closing balance: ৳400',
      ].join('\n\n'),
    );
  await app.tap('10 Jul · a');
  await app.tap('Share receipt');
  await expect
    .poll(() => app.clipboard())
    .toBe(
      's1\nReceipt · 10 Jul 2026 · a\n\nReceived: ৳200\nDue · 1 Apr 2026 · Bill 1: ৳200\n\nTotal outstanding on 15 Jul 2026: ৳400',
    );
});

test('ten dues are settled in full, with their cash, in at most 14 taps', async ({ phone }) => {
  const amounts = Array.from({ length: 10 }, (_, index) => 101 + index);
  const app = await phone(
    await accountAfter(
      amounts.map((amount) =>
        due(`d${amount}`, String(amount), { shop: amount > 108 ? 's3' : 's1' }),
      ),
    ),
  );
  await app.go('SRs', 'a');
  app.tapCount = 0;
  await app.tap('Settle');
  await app.tap('Cash handed over', 'switch');
  for (const amount of amounts) await app.tap(new RegExp(`৳${amount},`), 'checkbox');
  await app.expectText('10 of 10 dues৳1,055');
  await app.save();
  expect(app.tapCount).toBeLessThanOrEqual(14);
  await app.expectFigures({ Outstanding: '৳0' }, 'group');

  await app.go('Home');
  await app.expectFigures({ Collected: '৳1,055' });
  await app.choose('Market', 'south');
  await app.expectFigures({ Collected: '৳219' });
});

test('settling takes a typed part, and saves nothing while an amount is unreadable', async ({
  phone,
}) => {
  const app = await phone(await accountAfter(OWING));
  await app.go('SRs', 'a', 'Settle', 'Tick all');
  await app.fill({ 'Amount from s2': '12 50' });
  await app.tap(/^Save/);
  await app.expectText('The commas or spaces make this unclear', 'Not saved');
  await app.fill({ 'Amount from s2': '250' });
  await app.expectText('৳650 left to collect');
  await app.save();
  await app.expectFigures({ Outstanding: '৳650' }, 'group');
});

test('shops, SRs and teams are edited, and deleted only once nothing names them', async ({
  phone,
}) => {
  const app = await phone(await accountAfter([due('d1', '5')]));
  await app.go('SRs', 'b', 'Edit SR');
  await app.fill({ Name: 'Sumon' });
  await app.save();
  for (const path of [
    ['SRs', 'Sumon', 'Edit SR'],
    ['Shops', 's2', 'Edit shop'],
  ]) {
    await app.go(...path, 'Delete');
    await app.answer('Delete');
    await expect(app.page.getByRole('tablist')).toBeVisible();
    await expect(app.find(path[1])).toBeHidden();
  }
  await app.go('More', 'Teams', 't1', 'Edit team', 'Delete');
  await expect(app.dialog).toContainText('This team has SRs or goods');
});

test('a long list, and a long picker, scroll to their last rows', async ({ phone }) => {
  const shops = Array.from({ length: 90 }, (_, index) => ({
    do: 'shop',
    name: `Shop ${index + 1}`,
    market: 'north',
  }));
  const app = await phone(await accountAfter(shops));
  async function scrollTo(row) {
    await app.page.mouse.move(180, 500);
    await expect
      .poll(() => app.page.mouse.wheel(0, 500).then(() => row.isVisible()), { intervals: [100] })
      .toBe(true);
  }
  // Leaving and coming back must not stop the list from growing.
  await app.go('Shops', 's1');
  await app.back();
  await scrollTo(app.find('Shop 90'));
  await app.go('Home', 'Assign due', 'Shop');
  await scrollTo(app.find('Shop 90', 'radio'));
});
