import { accountAfter, due, expect, test } from './support/test';

const TWO_DAYS = [
  due('d1', '500', { date: '2026-07-01', note: 'Bill 4471' }),
  due('d2', '70'),
  due('d3', '9', { shop: 's3', sr: 'b' }),
  { do: 'collect', due: 'd1', amount: '200' },
];

test('Acceptance 8: a day shows only its own totals', async ({ phone }) => {
  const app = await phone(await accountAfter(TWO_DAYS));
  await app.tap('Month', 'radio');
  await app.expectFigures({ 'Assigned Due': '৳579', 'Outstanding Due': '৳379' });
  await app.tap('Day', 'radio');
  await app.expectFigures({ 'Assigned Due': '৳79' });
  await expect(app.find('Next')).toBeDisabled();
  await app.pickDate('2026-07-01');
  await app.expectFigures({ 'Assigned Due': '৳500', 'Outstanding Due': '৳500, As of 1 Jul' });
  await app.tap('Next');
  await app.expectFigures({ 'Assigned Due': '৳0' });
});

test('the market and period are remembered, and a tile opens its history with both', async ({
  phone,
}) => {
  const app = await phone(await accountAfter(TWO_DAYS));
  await app.tap('Month', 'radio');
  await app.choose('Market', 'north');
  await app.expectFigures({ 'Assigned Due': '৳570' });
  await app.page.reload();
  await app.tap('Assigned Due');
  await app.expectFigures({ Total: '৳570' }, 'group');
  await app.expectText('Wednesday 15 July৳70', 'Wednesday 1 July৳500');

  await app.choose('Market', 'All markets');
  for (const [text, Total] of [
    ['bill ৪৪৭১', '৳500'],
    ['70', '৳70'],
    ['S3', '৳9'],
    ['', '৳579'],
  ]) {
    await app.search(text);
    await app.expectFigures({ Total }, 'group');
  }
  await app.choose('SR', 'a');
  await app.choose('Dates', 'Choose dates');
  await app.pickDate('2026-07-02', 'From');
  await app.expectFigures({ Total: '৳70' }, 'group');
});

test('left open overnight, Home and a form move to the new day', async ({ phone }) => {
  const app = await phone(await accountAfter(TWO_DAYS));
  await app.go('Shops', 's1', 'Assign due');
  await app.page.clock.fastForward('07:00:00');
  await app.fill({ Amount: '1' });
  await app.save();
  await app.go('Home');
  await app.expectText('Today, 16 July');
  await app.expectFigures({ 'Assigned Due': '৳1', 'Outstanding Due': '৳380' });
});

test('Acceptance 12: every amount shows the chosen currency symbol', async ({ phone }) => {
  const app = await phone(await accountAfter(TWO_DAYS));
  for (const [currency, symbol, former] of [
    ['US dollar', '$', '৳'],
    ['Bangladeshi taka', '৳', '$'],
  ]) {
    await app.go('More', 'Settings');
    await app.expectText('Amounts are not converted');
    await app.choose('Currency', currency);
    for (const path of [
      ['Home'],
      ['Shops'],
      ['SRs', 'a'],
      ['Cash'],
      ['More', 'Reports', 'Shop-wise due'],
    ]) {
      await app.go(...path);
      await app.expectText(symbol);
      await expect(
        app.page
          .getByRole('button', { name: former })
          .or(app.page.getByRole('group', { name: former })),
      ).toHaveCount(0);
    }
  }
});

test('the language follows the phone until one is chosen', async ({ phone }) => {
  const app = await phone(await accountAfter(TWO_DAYS), { language: 'bn' });
  await app.expectFigures({ [app.t('figure.assigned')]: '৳৭৯, ২টি বাকি' });
  await app.go(app.t('more.title'), app.t('settings.title'));
  await app.tap('English', 'radio');
  await app.expectText('Sync now');
  await app.page.reload();
  await app.expectFigures({ 'Assigned Due': '৳79, 2 dues' });
});

test('on a low-density screen, a picker still fills the width at the bottom', async ({ phone }) => {
  const app = await phone(await accountAfter(), {
    width: 384,
    height: 853,
    deviceScaleFactor: 1.875,
  });
  await app.go('Shops', 'Market');
  await expect(app.find('south', 'radio')).toBeInViewport({ ratio: 1 });
  expect((await app.find('south', 'radio').boundingBox()).y).toBeGreaterThan(760);
});
