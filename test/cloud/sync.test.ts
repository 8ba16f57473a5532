import { editCashReceipt } from '../../src/domain/commands/cash';
import { addTeam, chooseCurrency, editTeam } from '../../src/domain/commands/parties';
import { PULL_PAGE_SIZE } from '../../src/services/sync/pull';
import { BATCH_SIZE } from '../../src/services/sync/push';
import { ONE_OF_EACH } from '../support/oneOfEach';
import { admin, newAccount } from './account';

const isCommit = ({ url }) => url.includes(':commit');
const teams = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...ONE_OF_EACH.team,
    id: `t${index}`,
    name: `Team ${index}`,
  }));

/** Lets `mishap` handle the next commit, and passes everything else on. */
function onNextCommit(phone, mishap) {
  const mishaps = [mishap];
  phone.firestoreProxy.intercept = (request, forward) =>
    isCommit(request) && mishaps.length > 0 ? mishaps.pop()(forward) : forward();
}

test('a lost acknowledgement leaves the entry pending, and then in the cloud once', async () => {
  const account = await newAccount();
  const phone = await account.addPhone();
  const id = await phone.run(addTeam({ name: 'Padma' }));
  onNextCommit(phone, (forward) => forward().then(() => null));
  expect([await phone.sync(), phone.pendingIds]).toEqual(['unreachable', [id]]);
  expect([await phone.sync(), phone.pendingIds, await account.namesIn('teams')]).toEqual([
    'synced',
    [],
    ['Padma'],
  ]);
});

test('a request that never answers ends at its deadline, and cannot undo an edit if it lands later', async () => {
  const account = await newAccount();
  const phone = await account.addPhone({ deadlineMs: 8000 });
  const id = await phone.run(addTeam({ name: 'Padma' }));
  let landLate;
  onNextCommit(phone, (forward) => new Promise(() => (landLate = forward)));
  expect([await phone.sync(), phone.pendingIds]).toEqual(['unreachable', [id]]);

  await phone.run(editTeam(id, { name: 'Meghna' }));
  await phone.sync();
  expect([(await landLate()).status, phone.pendingIds, await account.namesIn('teams')]).toEqual([
    403,
    [],
    ['Meghna'],
  ]);
});

test('an edit during a push stays pending until it has gone up too', async () => {
  const account = await newAccount();
  const phone = await account.addPhone();
  const id = await phone.run(addTeam({ name: 'Padma' }));
  onNextCommit(phone, (forward) => phone.run(editTeam(id, { name: 'Meghna' })).then(forward));
  await phone.sync();
  expect([phone.book.nameOf(id), phone.pendingIds, await account.namesIn('teams')]).toEqual([
    'Meghna',
    [id],
    ['Padma'],
  ]);
  await phone.sync();
  expect([phone.pendingIds, await account.namesIn('teams')]).toEqual([[], ['Meghna']]);
});

test('one bad record in a full batch fails alone, and is still held on the phone', async () => {
  const account = await newAccount();
  const phone = await account.addPhone();
  await phone.store.save(() => ({
    records: teams(BATCH_SIZE).map((team) =>
      team.id === 't7' ? { ...team, name: 'x'.repeat(61) } : team,
    ),
  }));
  expect(await phone.sync()).toBe('synced');
  await phone.launch();
  expect(phone.store.pendingMarks()).toMatchObject([{ id: 't7', failure: 'permission-denied' }]);
  expect(await account.namesIn('teams')).toHaveLength(BATCH_SIZE - 1);
});

test('a full batch that is refused whole is a denial, and pauses sync with nothing failed', async () => {
  const account = await newAccount();
  const phone = await account.addPhone();
  await admin.firestore.doc(`deletedAccounts/${account.uid}`).set({});
  await expect(phone.cloud.writeBatch(teams(BATCH_SIZE))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await phone.store.save(() => ({ records: teams(BATCH_SIZE) }));
  expect(await phone.sync()).toBe('signedOut');
  expect(phone.store.pendingMarks().map(({ failure }) => failure)).toEqual(
    Array(BATCH_SIZE).fill(null),
  );
});

test('more documents with one timestamp than a page holds are all pulled', async () => {
  const account = await newAccount(teams(PULL_PAGE_SIZE + 20));
  const { docs } = await account.root.collection('teams').get();
  expect(new Set(docs.map((document) => document.get('updatedAt').toMillis())).size).toBe(1);
  const phone = await account.addPhone();
  expect([await phone.sync(), phone.book.recordCount]).toEqual(['synced', PULL_PAGE_SIZE + 20]);
});

test('a disabled user pauses sync, which resumes after a new sign-in', async () => {
  const account = await newAccount();
  const phone = await account.addPhone();
  // Tokens that expire at once are refreshed at every call, as they otherwise are each hour.
  phone.authProxy.intercept = async (_request, forward) => {
    const answer = await forward();
    return { ...answer, text: answer.text.replace('"3600"', '"1"') };
  };
  await phone.auth.signOut();
  await phone.auth.signIn(account.email, account.password);

  const id = await phone.run(addTeam({ name: 'Padma' }));
  await admin.auth.updateUser(account.uid, { disabled: true });
  expect([await phone.sync(), phone.pendingIds, await account.namesIn('teams')]).toEqual([
    'signedOut',
    [id],
    [],
  ]);
  await admin.auth.updateUser(account.uid, { disabled: false });
  await phone.auth.signIn(account.email, account.password);
  expect([await phone.sync(), await account.namesIn('teams')]).toEqual(['synced', ['Padma']]);
});

test('an upload costs one write a record plus one a commit, and an idle check one read', async () => {
  const phone = await (await newAccount()).addPhone();
  await phone.sync();
  const calls = [];
  phone.firestoreProxy.intercept = (request, forward) => {
    const { writes, documents } = JSON.parse(request.body);
    calls.push(writes ? `${writes.length} writes` : `${documents?.length} read`);
    return forward();
  };
  await phone.store.save(() => ({ records: teams(BATCH_SIZE + 10) }));
  await phone.sync();
  expect(calls.splice(0).sort()).toEqual(['1 read', '11 writes', `${BATCH_SIZE + 1} writes`]);
  await phone.sync();
  expect(calls).toEqual(['1 read']);
});

test('two phones’ edits merge by field, a count is replaced whole, and settings are created by an edit', async () => {
  const account = await newAccount(
    Object.values(ONE_OF_EACH).filter(({ type }) => type !== 'settings'),
  );
  const [first, second] = [await account.addPhone(), await account.addPhone()];
  const { id } = ONE_OF_EACH.cashReceipt;
  for (const phone of [first, second]) await phone.sync();
  await first.run(editCashReceipt(id, { denominations: { 20_000: 1 } }));
  await second.run(editCashReceipt(id, { note: 'Evening' }));
  await second.run(chooseCurrency('INR'));
  for (const phone of [first, second, first]) await phone.sync();

  const { note, denominations } = (
    await account.root.collection('cashReceipts').doc(id).get()
  ).data();
  expect([note, denominations, first.book.settings.currencySymbol]).toEqual([
    'Evening',
    { 20_000: 1 },
    '₹',
  ]);
  expect(first.book.stored(id)).toEqual(second.book.stored(id));
});

test('a pull ignores unknown fields, and lists a document that it cannot read', async () => {
  const account = await newAccount(teams(2));
  await account.root
    .collection('teams')
    .doc('t0')
    .update({ colour: 'blue', 'stamps.colour': [1, 1, 'A'] });
  await account.root.collection('teams').doc('t1').update({ name: 7 });
  const phone = await account.addPhone();
  await phone.sync();
  expect([phone.book.parties('team'), phone.store.bookmark.invalidDocuments]).toEqual([
    teams(1),
    [{ type: 'team', id: 't1' }],
  ]);
});
