import { accountAfter, admin, blockFirebase, due, expect, test } from './support/test';

async function takeCash(app, amount) {
  await app.go('Home', 'Cash from SR');
  await app.choose('SR', 'a');
  await app.choose('Market', 'north');
  await app.fill({ Amount: amount });
  await app.save();
}

const storedKeys = (app, database) =>
  app.page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return resultOf(
      (await resultOf(indexedDB.open(name)))
        .transaction('values')
        .objectStore('values')
        .getAllKeys(),
    );
  }, database);

test('Acceptance 7: cash saved offline is pending, then syncs to a second phone', async ({
  phone,
}) => {
  const account = await accountAfter();
  const [first, second] = [await phone(account), await phone(account)];
  await first.setOffline(true);
  await takeCash(first, '1,000');
  await first.expectText('1 pending', 'Offline. Entries are saved on this phone.');

  await first.setOffline(false);
  await first.expectText('Everything is synced.');
  await first.synced();
  await expect(second.find('Collected, ৳1,000')).toBeVisible({ timeout: 45_000 });
});

test('two offline collections on one due lose no money, and are listed for review', async ({
  phone,
}) => {
  const account = await accountAfter([due('d1', '500')]);
  const phones = [await phone(account), await phone(account)];
  for (const app of phones) {
    await app.setOffline(true);
    await app.tap('Collect');
    await app.fill({ Amount: '300' });
    await app.save();
  }
  for (const app of phones) {
    await app.setOffline(false);
    await app.synced();
  }
  const [, last] = phones;
  await last.expectFigures({ 'Outstanding Due': '৳0', 'SR Fund': '+৳100' });
  await last.tap('Needs review');
  await last.expectText('Now ৳200 pays the due and ৳100 goes to a’s SR Fund');
  await last.tap('Accept');
  await last.expectText('Nothing to review');
});

test('a refused record is marked and explained, and Sync now sends it again', async ({ phone }) => {
  const app = await phone(await accountAfter());
  await blockFirebase(app, (route) =>
    route.continue({ postData: route.request().postData()?.replace('"77700"', '"0"') }),
  );
  await takeCash(app, '777');
  await expect(app.find('a, Cash from SR, ৳777, 15 Jul, Sync failed')).toBeVisible();
  await app.tap('1 failed');
  await app.expectText('The server refused this record (permission-denied)');

  await app.page.context().unrouteAll({ behavior: 'wait' });
  await app.tap('Sync now');
  await app.expectText(/^Synced$/, 'Last sync 15 Jul 2026');
});

test('with the session lost, entry goes on, and signing in resumes sync', async ({ phone }) => {
  const account = await accountAfter();
  const app = await phone(account);
  await admin().auth.updateUser(account.uid, { disabled: true });
  await app.page.reload();
  await app.expectText('Sync is paused until you sign in again');
  await takeCash(app, '50');
  await app.expectText('1 pending');

  await admin().auth.updateUser(account.uid, { disabled: false });
  await app.tap('Sign in');
  await app.fill({ Password: account.password });
  await app.tap('Sign in and sync');
  await app.synced();
});

test('signing out keeps pending records for that account, and another sees none of them', async ({
  phone,
}) => {
  const [account, other] = [await accountAfter(), await accountAfter()];
  const app = await phone(account);
  await app.setOffline(true);
  await takeCash(app, '50');
  for (const [warning, next, collected] of [
    ['1 record has not synced', other, '৳0'],
    ['need a connection', account, '৳50'],
  ]) {
    await app.go('More', 'Settings', 'Sign out');
    await expect(app.dialog).toContainText(warning);
    await app.answer('Sign out');
    await app.expectText('Welcome');
    await app.setOffline(false);
    await app.signIn(next);
    await app.synced();
    await app.expectFigures({ Collected: collected });
  }
});

test('deleting the account asks for the password, and wipes the phone’s book and key', async ({
  phone,
}) => {
  const account = await accountAfter([due('d1', '500')]);
  const app = await phone(account);
  await app.go('More', 'Settings', 'Delete account');
  for (const [Password, outcome] of [
    ['wrong', 'the password is wrong'],
    [account.password, 'Welcome'],
  ]) {
    await app.fill({ Password });
    await app.tap('Delete account and book');
    await app.answer('Delete');
    await expect(app.text(outcome)).toBeVisible({ timeout: 60_000 });
  }
  expect(
    [await storedKeys(app, 'rokor-keychain'), await storedKeys(app, 'rokor-disk')].join(),
  ).not.toContain(account.uid);
  expect(await admin().firestore.doc(`accounts/${account.uid}`).listCollections()).toEqual([]);
});

test('sign-in names what is wrong, a reset is offered, and an address may be typed loosely', async ({
  phone,
}) => {
  const account = await accountAfter();
  const app = await phone();
  await app.signIn({ email: 'karim', password: '' });
  await app.expectText('Enter an e-mail address', 'Enter the password');
  await app.signIn({ ...account, password: 'wrong' });
  await app.expectText('The e-mail or the password is wrong');
  await app.tap('Forgot password?');
  await app.tap('Send link');
  await app.expectText(`If ${account.email} has an account`);
  await app.back();
  await app.signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });
  await app.synced();
});
