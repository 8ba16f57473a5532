import { accountAfter, expect, test } from './support/test';

const CASH = [
  { do: 'cash', sr: 'a', market: 'north', amount: '1000', date: '2026-07-14' },
  { do: 'cash', sr: 'b', market: 'north', amount: '4000' },
  { do: 'deposit', market: 'north', method: 'mobile', amount: '600', reference: 'Ref 9KD' },
  { do: 'cash', sr: 'a', market: 'south', amount: '100' },
];

test('Acceptance 6: the counter fills in a deposit’s amount', async ({ phone }) => {
  const app = await phone(await accountAfter(CASH));
  await app.go('Cash', 'Deposit', 'Count');
  await app.fill({ 'Number of ৳1,000': '3', 'Number of ৳100': '৩' });
  await app.tap('One more ৳100');
  await app.tap('Use total');
  await expect(app.field('Amount')).toHaveValue('3,400');

  await test.step('the count is stored, restored on edit, and dropped by another amount', async () => {
    await app.choose('Market', 'north');
    await app.save();
    await app.tap('Bank deposit');
    await app.expectFigures({ '3 × ৳1,000': '৳3,000', '4 × ৳100': '৳400' }, 'group');
    await app.tap('Edit');
    await app.tap('Count');
    await expect(app.field('Number of ৳100')).toHaveValue('4');
    await app.tap('Use total');
    await app.fill({ Amount: '3300' });
    await app.save();
    await app.expectFigures({ Amount: '৳3,300' }, 'group');
    await expect(app.text('Notes and coins counted')).toBeHidden();
  });
});

test('the cash book’s balances stay true under a filter or a search', async ({ phone }) => {
  const app = await phone(await accountAfter(CASH));
  const rows = app.page.getByRole('button', { name: 'In hand' });
  await app.go('Cash');
  await app.expectText('Opening ৳1,000 + in ৳4,100 − out ৳600', 'Wednesday 15 July+৳3,500');
  await expect(rows).toHaveText([
    /\+৳100In hand ৳4,500/,
    /−৳600In hand ৳4,400/,
    /\+৳4,000In hand ৳5,000/,
  ]);
  await app.tap('Mobile, ৳600');
  await expect(rows).toHaveText([/In hand ৳4,400/]);
  await app.choose('Show', 'From b');
  await expect(rows).toHaveText([/In hand ৳5,000/]);
  await app.choose('Show', 'All entries');
  await app.tap('Search');
  await app.search('9kd');
  await expect(rows).toHaveText([/In hand ৳4,400/]);
});

test('Count compares the bag with the cash in hand of all markets', async ({ phone }) => {
  const app = await phone(await accountAfter(CASH));
  await app.go('Cash');
  await app.choose('Market', 'south');
  await app.tap('Count');
  for (const [notes, verdict] of [
    ['8', 'Short by৳500'],
    ['10', 'Over by৳500'],
    ['9', 'Exact'],
  ]) {
    await app.fill({ 'Number of ৳500': notes });
    await app.expectText(verdict);
  }
  await app.tap('Deposit this');
  await expect(app.field('Amount')).toHaveValue('4,500');
});

test('a deposit offers the cash in hand, and more than that is confirmed', async ({ phone }) => {
  const app = await phone(await accountAfter(CASH));
  await app.go('Cash', 'Deposit', 'Save');
  await app.expectText('Choose one from the list');
  await app.choose('Market', 'north');
  await app.tap('In hand in north: ৳4,400');
  await expect(app.field('Amount')).toHaveValue('4,400');
  await app.fill({ Amount: '5000' });
  await app.save('This takes the cash in hand of north to −৳600');
  await app.expectFigures({ 'Cash in hand': '−৳500' }, 'group');
});
