import { generateBook } from '../../dev/sample/generateBook';
import { Random } from '../../dev/sample/Random';
import { Book } from '../../src/domain/book/Book';
import { decide } from '../../src/domain/commands/command';
import { addMarket, addTeam, editMarket } from '../../src/domain/commands/parties';
import { MAX_PAGE_BYTES } from '../../src/services/storage/Archive';
import { BookStore, MAX_JOURNAL_VALUES } from '../../src/services/storage/BookStore';
import { Vault } from '../../src/services/storage/Vault';
import { MemoryStorage } from '../doubles/MemoryStorage';
import { Phone } from '../doubles/Phone';
import { commandFor } from '../scenarios/commands';
import { QUESTIONS } from '../scenarios/questions';
import { randomStep } from '../support/randomSteps';
import { TestBook, TODAY } from '../support/TestBook';

const records = generateBook({ seed: 1, size: 3600, lastDay: TODAY });
const keysOf = (phone, kind) =>
  [...phone.storage.values.keys()].filter((key) => key.includes(`/${kind}/`));
const contentsOf = ({ book }) =>
  new Map([...book.allStored()].map((record) => [record.id, record]));

async function phoneWith(some) {
  const phone = await Phone.start();
  await phone.store.save(() => ({ records: some }));
  await phone.store.settled();
  return phone;
}

async function fillJournal(phone) {
  for (let count = 0; count < MAX_JOURNAL_VALUES; count++)
    await phone.run(addTeam({ name: `Team ${count}` }));
  await phone.store.settled();
}

test('a compacted book opens as it was, with its pending marks', async () => {
  const phone = await phoneWith(records);
  const before = contentsOf(phone);
  await phone.launch();
  expect(keysOf(phone, 'journal')).toEqual([]);
  expect(keysOf(phone, 'page').length).toBeGreaterThan(2);
  expect(contentsOf(phone)).toEqual(before);
  expect(phone.pendingIds).toHaveLength(records.length);
});

test('neither the journal nor the pages hold a name or an amount in the clear', async () => {
  const book = new TestBook([
    { do: 'shop', id: 'k', name: 'Karim Pharmacy', market: 'north' },
    { do: 'due', shop: 'k', sr: 'a', amount: '7654321.09' },
  ]);
  const phone = await phoneWith([...book.allStored()]);
  const onDisk = () =>
    [...phone.storage.values]
      .flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64')])
      .join();
  expect(onDisk()).not.toMatch(/Karim|7654321/);
  await fillJournal(phone);
  expect(keysOf(phone, 'page')).toHaveLength(1);
  expect(onDisk()).not.toMatch(/Karim|7654321/);
});

test('a kill between any two writes loses no saved entry', async () => {
  let killCount = 0;
  for (let wasKilled = true; wasKilled; killCount++) {
    const phone = await Phone.start();
    let writeCount = 0;
    phone.storage.faultOnWrite = () => (writeCount++ === killCount ? 'kill' : undefined);
    // Twice, so that the second compaction replaces the pages of the first.
    await fillJournal(phone)
      .then(() => fillJournal(phone))
      .catch(() => undefined);
    wasKilled = writeCount > killCount;

    const saved = { contents: contentsOf(phone), pending: phone.pendingIds.sort(), damage: null };
    await phone.launch();
    expect({
      contents: contentsOf(phone),
      pending: phone.pendingIds.sort(),
      damage: phone.store.damage,
    }).toEqual(saved);
  }
  expect(killCount).toBeGreaterThan(4 * MAX_JOURNAL_VALUES);
});

test.each(['fail', 'landThenFail'])(
  'a write that does %s changes nothing, so trying again makes one record',
  async (fault) => {
    const phone = await Phone.start();
    const faults = [fault];
    phone.storage.faultOnWrite = () => faults.pop();
    await expect(phone.run(addTeam({ name: 'Padma' }))).rejects.toThrow('full');
    expect(phone.book.recordCount).toBe(0);
    await phone.run(addTeam({ name: 'Padma' }));
    await phone.launch();
    expect(phone.book.parties('team')).toHaveLength(1);
  },
);

test('compaction rewrites only the pages that changed, and holds up no save', async () => {
  const phone = await phoneWith(records);
  const [first, middle] = keysOf(phone, 'page');
  const services = phone.storage.launch();
  let releasePages;
  const pagesReleased = new Promise((resolve) => (releasePages = resolve));
  const setItem = async (key, value) => {
    if (key.includes('/page/')) await pagesReleased;
    await services.disk.setItem(key, value);
  };
  phone.store = await BookStore.open(
    { ...services, disk: { ...services.disk, setItem } },
    phone.uid,
  );

  for (let count = 0; count < 2 * MAX_JOURNAL_VALUES; count++) {
    await phone.run(editMarket(records[0].id, { name: `Market ${count}` }));
    await new Promise((resume) => setTimeout(resume));
  }
  releasePages();
  await phone.store.settled();
  await phone.launch();
  expect([first, middle].map((key) => phone.storage.values.has(key))).toEqual([false, true]);
  expect(phone.book.nameOf(records[0].id)).toBe(`Market ${2 * MAX_JOURNAL_VALUES - 1}`);
});

test('a page stays within its limit however long its notes are', async () => {
  const phone = await phoneWith(
    records.map((record) => ('note' in record ? { ...record, note: 'ক'.repeat(500) } : record)),
  );
  expect(
    Math.max(...[...phone.storage.values.values()].map(({ length }) => length)),
  ).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  await phone.launch();
  expect(phone.book.recordCount).toBe(records.length);
});

test('each account has its own book and key, and a wipe takes only that', async () => {
  const storage = new MemoryStorage();
  for (const uid of ['one', 'one2'])
    await (await Phone.start({ storage, uid })).run(addMarket({ name: uid }));
  await Vault.wipe(storage.launch(), 'one');
  expect([...storage.keys.keys(), ...storage.values.keys()]).toEqual([
    'rokor.book.one2',
    'rokor/book/one2/journal/1',
  ]);
  expect((await Phone.start({ storage, uid: 'one2' })).book.parties('market')).toMatchObject([
    { name: 'one2' },
  ]);
});

test('a closed store writes nothing more', async () => {
  const phone = await Phone.start();
  await phone.store.close();
  await expect(phone.run(addTeam({ name: 'Late' }))).rejects.toThrow('closed');
});

test('a compaction that fails leaves no pages behind', async () => {
  const phone = await Phone.start();
  phone.storage.faultOnWrite = (key) =>
    key.includes('checkpoint') && !phone.storage.values.has(key) ? 'landThenFail' : undefined;
  await fillJournal(phone);
  expect([...keysOf(phone, 'page'), ...keysOf(phone, 'checkpoint')]).toEqual([]);
  await phone.launch();
  expect(phone.book.recordCount).toBe(MAX_JOURNAL_VALUES);
});

test('edits to records on pages not yet read give the same book as edits in memory', async () => {
  const random = new Random(2);
  const phone = Object.assign(await Phone.start(), { newId: () => random.uuid() });
  await phone.store.commit(() => ({ records }));
  const inMemory = new Book();
  inMemory.apply(records);
  const look = (book) =>
    QUESTIONS.look({ book, today: TODAY, pendingIds: [] }, { marketId: null }, (id) => id);

  for (let step = 0; step < 200; step++) {
    if (step % 5 === 0) await phone.store.close().then(() => phone.launch());
    const command = commandFor(randomStep(inMemory, random, TODAY), (id) => id);
    const expected = decide(command, inMemory, phone);
    const { refusal, records: saved } = await phone.attempt(command);
    expect([refusal, saved.length]).toEqual([expected.refusal, expected.records.length]);
    inMemory.apply(saved);
  }
  expect([look(phone.book), phone.book.allStored()]).toEqual([
    look(inMemory),
    inMemory.allStored(),
  ]);
});
