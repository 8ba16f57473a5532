import { newLogin } from '../cloud/emulated';
import { accountAfter, blockFirebase, due, expect, test } from './support/test';

const TILES = [
  'Received',
  'Collected',
  'Deposit',
  'Return',
  'Assigned Due',
  'Outstanding Due',
  'SR Fund',
  'Sold',
];
const PARTLY_PAID = [due('d1', '500'), { do: 'collect', due: 'd1', amount: '200' }];
const FIFTY_IN_FUND = [due('d1', '300'), { do: 'collect', due: 'd1', amount: '350' }];

async function offlineAfter(phone, steps) {
  const app = await phone(await accountAfter(steps));
  await app.setOffline(true);
  return app;
}

/** Checks Home's tiles, and again after a restart with Firebase out of reach. */
async function expectLastingTiles(app, figures) {
  await app.go('Home');
  await app.expectFigures(figures);
  await blockFirebase(app);
  await app.setOffline(false);
  await app.page.reload();
  await app.expectFigures(figures);
}

test('Acceptance 1: a fresh account creates a market, and sees eight tiles at 0', async ({
  phone,
}) => {
  const app = await phone();
  await app.register(newLogin(), 'North Zone');
  await expectLastingTiles(app, Object.fromEntries(TILES.map((tile) => [tile, '৳0'])));
  await expect(app.find('Market: North Zone')).toBeVisible();
  for (const title of [...TILES, 'Add your first shop'])
    await expect(app.find(title)).toBeInViewport({ ratio: 1 });
});

test('Acceptance 2: a partial collection leaves the rest outstanding', async ({ phone }) => {
  const app = await offlineAfter(phone);
  await app.tap('Assign due');
  await app.choose('Shop', 's1');
  await app.choose('SR', 'a');
  await expect(app.field('Amount')).toBeFocused();
  await app.fill({ Amount: '500.00' });
  await app.save();
  await app.expectFigures({ Outstanding: '৳500' }, 'group');

  await app.tap('Collect');
  await app.fill({ Amount: '200' });
  await app.save();
  await expect(
    app.find('15 Jul · a, ৳200 paid of ৳500, ৳300, Partial, Sync pending'),
  ).toBeVisible();
  await expectLastingTiles(app, {
    'Outstanding Due': '৳300',
    'Assigned Due': '৳500',
    Collected: '৳0',
  });
});

test('Acceptance 3: an excess is shown first, and goes to SR Fund', async ({ phone }) => {
  const app = await offlineAfter(phone, [...PARTLY_PAID, due('d2', '90', { shop: 's2' })]);
  await app.tap('Collect');
  await app.choose('SR', 'a');
  await app.tap('Due');
  await app.search('S1');
  await expect(app.dialog.getByRole('radio')).toHaveCount(1);
  await app.answer('s1', 'radio');
  await app.fill({ Amount: '350' });
  await app.expectText('Pays this due in full৳300', 'Goes to a’s SR Fund৳50');
  await app.save();

  await app.go('SRs', 'a');
  await app.expectFigures({ 'SR Fund': '৳50' }, 'group');
  await expect(app.find('15 Jul · s1, ৳500 paid of ৳500, ৳0, Paid')).toBeVisible();
  await expectLastingTiles(app, { 'SR Fund': '+৳50', 'Outstanding Due': '৳90' });
});

test('Acceptance 4: credit is applied to a new due', async ({ phone }) => {
  const app = await offlineAfter(phone, FIFTY_IN_FUND);
  await app.go('Shops', 's1', 'Assign due');
  await app.fill({ Amount: '120' });
  await app.tap('Apply credit', 'switch');
  await app.save();
  await expectLastingTiles(app, { 'Outstanding Due': '৳70', 'SR Fund': '৳0, SRs hold ৳0' });
});

test('Acceptance 11: a due with a collection cannot be deleted', async ({ phone }) => {
  const app = await offlineAfter(phone, PARTLY_PAID);
  await app.go('Shops', 's1', '15 Jul · a', 'Delete');
  await expect(app.dialog).toContainText('This due has collections, so it cannot be deleted');
  await app.answer('OK');
  await expectLastingTiles(app, { 'Outstanding Due': '৳300' });
});

test('from a shop, any due is collected in full with 3 taps', async ({ phone }) => {
  const app = await offlineAfter(phone, [
    due('d1', '500', { date: '2026-07-01' }),
    due('d2', '70'),
  ]);
  await app.go('Shops', 's1');
  for (const [taps, left] of [
    [['15 Jul · a', 'Collect'], '৳500'],
    [['Collect', 'Full'], '৳0'],
  ]) {
    app.tapCount = 0;
    for (const title of taps) await app.tap(title);
    await app.save();
    await app.expectFigures({ Outstanding: left }, 'group');
    expect(app.tapCount).toBe(3);
  }
});

test('a double press on Save, or on Save and next, makes one record', async ({ phone }) => {
  const app = await offlineAfter(phone, PARTLY_PAID);
  await app.go('Shops', 's1', 'Assign due');
  const pressTwice = (title) =>
    app.find(title).evaluate((button) => [button.click(), button.click()]);
  await app.fill({ Amount: '১০' });
  await pressTwice('Save and next');
  await expect(app.field('Amount')).toHaveValue('');
  await app.choose('Shop', 's1');
  await app.fill({ Amount: '1/-' });
  await pressTwice('Save');
  await app.expectFigures({ Outstanding: '৳311' }, 'group');
  await expectLastingTiles(app, { 'Assigned Due': '৳511, 3 dues' });
});

test('bad input and a failed write are explained, and the form keeps what was typed', async ({
  phone,
}) => {
  const app = await offlineAfter(phone, PARTLY_PAID);
  await app.go('Shops', 's1', 'Assign due');
  await app.fill({ Amount: '1.250', Note: 'Bill 9' });
  await app.tap('Save');
  await app.expectText('Only two digits can follow the point');
  await app.back();
  await app.answer('Keep editing');

  await app.fill({ Amount: '1 250' });
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).includes('journal')) return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await app.tap('Save');
  await app.expectText('the phone could not write to its storage', 'Reads as ৳1,250');
  await app.save();
  await expect(app.find('15 Jul · a, Bill 9, ৳1,250')).toBeVisible();
  await app.expectFigures({ Outstanding: '৳1,550' }, 'group');
});

test('an excess can go to the shop’s other dues instead', async ({ phone }) => {
  const app = await offlineAfter(phone, [
    due('d1', '100', { date: '2026-07-01' }),
    due('d2', '400'),
  ]);
  await app.go('Shops', 's1', 'Collect');
  await app.fill({ Amount: '250' });
  await app.tap('Put ৳150 on that instead');
  await app.save();
  await expectLastingTiles(app, { 'Outstanding Due': '৳250', 'SR Fund': '৳0' });
});

test('credit is applied later, and an edit or a delete says what it takes back', async ({
  phone,
}) => {
  const app = await offlineAfter(phone, [...FIFTY_IN_FUND, due('d2', '120', { shop: 's2' })]);
  await app.go('Shops', 's2', '15 Jul · a', 'Apply credit');
  await app.answer('Apply credit');
  await app.expectFigures({ 'Left to collect': '৳70' }, 'group');

  await app.go('More', 'Collections', 's1', 'Edit');
  await app.fill({ Amount: '320' });
  await app.save('This takes back ৳30 of credit used on s2’s due');
  await app.tap('Delete');
  await expect(app.dialog).toContainText('This takes back ৳20 of credit');
  await app.answer('Delete');
  await app.expectText('No records for these filters');
  await expectLastingTiles(app, { 'Outstanding Due': '৳420', 'SR Fund': '৳0' });
});

test('the app opens while Firebase takes requests and never answers', async ({ phone }) => {
  const app = await phone(await accountAfter(PARTLY_PAID));
  await blockFirebase(app, () => undefined);
  await app.page.reload();
  await app.expectFigures({ 'Outstanding Due': '৳300' });
});

test('a double tap on Collect does not reach the Save button that opens under it', async ({
  phone,
}) => {
  const app = await offlineAfter(phone, PARTLY_PAID);
  await app.go('Shops', 's1', '15 Jul · a');
  const { x, y, width } = await app.find('Collect').boundingBox();
  await app.page.clock.pauseAt(new Date(await app.page.evaluate(() => Date.now() + 5000)));
  for (let tap = 0; tap < 2; tap++) {
    await app.page.mouse.click(x + width - 30, y + 20);
    await app.page.clock.runFor(200);
    await expect(app.find('Save ৳300')).toBeVisible();
  }
  await app.page.clock.resume();
  await expectLastingTiles(app, { 'Outstanding Due': '৳300' });
});
