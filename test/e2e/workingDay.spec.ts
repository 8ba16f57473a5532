import { parse } from 'csv-parse/sync';
import { newLogin } from '../cloud/emulated';
import { expect, test } from './support/test';

/** Adds what a picker lacks, under the name that was searched for. */
async function addFromPicker(app, kind, name) {
  await app.tap(new RegExp(`^${kind}: `, 'i'));
  await app.search(name);
  await app.answer(`Add ${kind}`);
}

test('a working day offline, then the month’s end on a second phone', async ({ phone }) => {
  const login = newLogin();
  const app = await phone();
  await app.register(login, 'North Zone');

  await test.step('take goods, adding the team on the way', async () => {
    await app.tap('Goods received');
    await app.fill({ 'Allocation number': 'AL-1', Value: '20,000' });
    await app.tap('Team');
    await app.answer('Add team');
    await app.fill({ Name: 'Padma' });
    await app.save();
    await app.save();
  });

  await test.step('assign dues in two markets', async () => {
    await app.tap('Assign due');
    await addFromPicker(app, 'shop', 'Karim Pharmacy');
    await app.save();
    await addFromPicker(app, 'SR', 'Rafiq');
    await app.save();
    await app.fill({ Amount: '50000' });
    await app.tap('Save and next');
    await expect(app.field('Amount')).toHaveValue('');

    await addFromPicker(app, 'shop', 'জনতা স্টোর');
    await app.tap('Market');
    await app.answer('Add market');
    await app.fill({ 'Market name': 'South Zone' });
    await app.save();
    await app.save();
    await app.fill({ Amount: '৩০০০' });
    await app.save();
  });

  await test.step('mend a due typed with a zero too many', async () => {
    await app.go('Shops', 'Karim Pharmacy', '15 Jul · Rafiq', 'Edit');
    await app.fill({ Amount: '5000' });
    await app.save();
  });

  await test.step('take a return, settle and deposit', async () => {
    await app.back();
    await app.tap('Returns', 'radio');
    await app.tap('Record return');
    await app.fill({ Value: '400' });
    await app.save();

    await app.go('SRs', 'Rafiq', 'Settle');
    await app.tap('Karim Pharmacy', 'checkbox');
    await app.fill({ 'Amount from জনতা স্টোর': '1000' });
    await app.tap('Cash handed over', 'switch');
    await app.save();

    await app.go('Cash', 'Deposit', 'In hand in North Zone: ৳5,000');
    await app.save();
  });

  await app.go('Home');
  await app.expectText('15 pending');
  await app.setOffline(false);
  await app.synced();

  const accountant = await phone(login);
  await accountant.tap('Month', 'radio');
  await accountant.expectFigures({
    Collected: '৳6,000',
    Deposit: '৳5,000',
    'Assigned Due': '৳8,000',
    'Outstanding Due': '৳2,000',
    Sold: '৳19,600',
  });
  await accountant.go('More', 'Reports', 'Cash flow summary');
  const { bytes } = await accountant.download('Export CSV');
  expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
    { Date: '2026-07-15', Bank: '5000.00', Closing: '1000.00' },
  ]);
});
