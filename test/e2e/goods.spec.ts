import { accountAfter, due, expect, test } from './support/test';

test('Acceptance 5: Sold is goods received less returns', async ({ phone }) => {
  const app = await phone(await accountAfter());
  await app.choose('Market', 'north');
  await app.tap('Goods received');
  await app.fill({ 'Allocation number': 'A-1', Value: '10,000' });
  await app.save();
  await app.tap(/^Return$/);
  await app.expectText('A return lowers Sold, and leaves dues as they are');
  await app.choose('Shop', 's1');
  await app.choose('SR', 'a');
  await app.fill({ Value: '1,500', Reason: 'Expired' });
  await app.save();
  await app.expectFigures({ Received: '৳10,000', Return: '৳1,500', Sold: '৳8,500' });

  await app.go('Home', 'Sold');
  await app.expectFigures({ Total: '৳8,500' }, 'group');
  await app.go('More', 'Returns', 'Summary');
  await app.expectText('1. s1');
  await app.choose('Group', 'By SR');
  await app.expectText('1. a');
});

test('a duplicate allocation number is saved once confirmed', async ({ phone }) => {
  const app = await phone(
    await accountAfter([
      { do: 'goods', team: 't1', market: 'north', allocationNo: 'A-1', amount: '5' },
    ]),
  );
  await app.go('More', 'Goods received', 'Goods received');
  await app.fill({ 'Allocation number': 'a-১', Value: '7' });
  await app.choose('Market', 'south');
  await app.save('t1 already has goods under this allocation number');
  await app.expectFigures({ Total: '৳12' }, 'group');
});

test('a transfer needs two markets, and can be edited and deleted', async ({ phone }) => {
  const app = await phone(await accountAfter());
  await app.go('More', 'Market transfers', 'Market transfer');
  await app.choose('From market', 'north');
  await app.choose('To market', 'north');
  await app.fill({ Value: '700' });
  await app.tap('Save');
  await app.expectText('A transfer needs two different markets');
  await app.choose('To market', 'south');
  await app.save();

  await app.tap('north → south');
  await app.tap('Edit');
  await app.pickDate('2026-07-10');
  await app.save();
  await app.expectFigures({ Value: '৳700', Date: '10 Jul 2026' }, 'group');
  await app.tap('Delete');
  await app.answer('Delete');
  await app.expectFigures({ Total: '৳0' }, 'group');
});

test('a market is renamed, archived unless it has open dues, and restored', async ({ phone }) => {
  const app = await phone(await accountAfter([due('d1', '5')]));
  await app.go('More', 'Markets', 'north', 'Archive market');
  await expect(app.dialog).toContainText('This market has open dues');
  await app.answer('OK');
  await app.fill({ 'Market name': 'North Zone' });
  await app.save();

  for (const [action, offered] of [
    ['Archive market', ['All markets', 'North Zone']],
    ['Restore market', ['All markets', 'North Zone', 'south']],
  ]) {
    await app.go('More', 'Markets', 'south', action);
    await app.find('Add market').waitFor();
    await app.go('Home', 'Market');
    await expect(app.dialog.getByRole('radio')).toHaveText(offered.map((name) => new RegExp(name)));
    await app.answer('Close');
  }
});
