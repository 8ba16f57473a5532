import { generateBook } from '../../dev/sample/generateBook';
import { addTeam, editMarket } from '../../src/domain/commands/parties';
import { BookStore, MAX_JOURNAL_VALUES } from '../../src/services/storage/BookStore';
import { MemoryCloud } from '../doubles/MemoryCloud';
import { nodeCryptography } from '../doubles/MemoryStorage';
import { Phone } from '../doubles/Phone';
import { TODAY } from '../support/TestBook';

const records = generateBook({ seed: 1, size: 2200, lastDay: TODAY });
const failing = () => Promise.reject(new Error('unavailable'));
let phone;
let unsyncedId;

const lastKey = (kind) =>
  [...phone.storage.values.keys()].filter((key) => key.includes(`/${kind}/`)).at(-1);

beforeEach(async () => {
  phone = await Phone.start({ cloud: new MemoryCloud().connect() });
  await phone.store.save(() => ({ records }));
  await phone.sync();
  await phone.store.settled();
  unsyncedId = await phone.run(addTeam({ name: 'Not synced' }));
});

async function syncAndRelaunch() {
  await phone.sync();
  await phone.store.settled();
  await phone.launch();
}

test.each([
  ['keyStore', 'get'],
  ['disk', 'getAllKeys'],
  ['disk', 'getItem'],
])('if %s.%s throws, opening fails and touches nothing', async (part, call) => {
  const before = structuredClone([phone.storage.values, phone.storage.keys]).map((map) => [...map]);
  const services = phone.storage.launch();
  await expect(
    BookStore.open({ ...services, [part]: { ...services[part], [call]: failing } }, phone.uid),
  ).rejects.toMatchObject({ failure: part });
  expect([[...phone.storage.values], [...phone.storage.keys]]).toEqual(before);
});

test('a book in a newer format is refused and left as it is', async () => {
  const key = lastKey('journal');
  const cipher = await nodeCryptography.cipherFor([...phone.storage.keys.values()][0]);
  phone.storage.values.set(key, await cipher.seal('{"format":2}\n', key));
  const before = [...phone.storage.values];
  await expect(phone.launch()).rejects.toMatchObject({ failure: 'newerFormat' });
  expect([...phone.storage.values]).toEqual(before);
});

test('with its key lost, the book says so, is set aside and is pulled again', async () => {
  const before = [...phone.storage.values];
  phone.storage.keys.clear();
  await phone.launch();
  expect([phone.store.damage.cause, phone.book.recordCount]).toEqual(['keyLost', 0]);
  await syncAndRelaunch();
  expect([phone.store.damage, phone.book.recordCount]).toEqual([null, records.length]);
  expect([...phone.storage.values]).toEqual(expect.arrayContaining(before));
});

test.each(['page', 'checkpoint'])(
  'with a %s altered, the rest is kept and what is missing is pulled again',
  async (kind) => {
    // Any other value will do, as each is sealed under its own storage key.
    phone.storage.values.set(lastKey(kind), phone.storage.values.get(lastKey('journal')));
    await phone.launch();
    expect(phone.store.damage).toEqual({ cause: 'valuesUnreadable', valueCount: 1 });
    expect(phone.pendingIds).toEqual([unsyncedId]);
    await syncAndRelaunch();
    expect([phone.store.damage, phone.book.recordCount]).toEqual([null, records.length + 1]);
  },
);

test('an unsynced entry that was set aside comes back once it can be read', async () => {
  const key = lastKey('journal');
  phone.storage.isUnreadable = (candidate) => candidate === key;
  await phone.launch();
  await syncAndRelaunch();
  expect(phone.book.stored(unsyncedId)).toBeUndefined();
  phone.storage.isUnreadable = () => false;
  await phone.launch();
  expect([phone.book.nameOf(unsyncedId), phone.pendingIds]).toEqual(['Not synced', [unsyncedId]]);
  expect(phone.store.damage.cause).toBe('valuesRecovered');
});

test('a read that fails once is no damage', async () => {
  const faults = [true];
  phone.storage.isUnreadable = (key) => key.includes('journal') && faults.pop();
  await phone.launch();
  expect([faults, phone.store.damage, phone.pendingIds]).toEqual([[], null, [unsyncedId]]);
});

test('an older copy, pulled while a page could not be read, does not undo the edit in that page', async () => {
  const [{ id }] = records;
  for (let count = 0; count < MAX_JOURNAL_VALUES; count++)
    await phone.run(count === 0 ? editMarket(id, { name: 'Edited' }) : addTeam({ name: 'Filler' }));
  await phone.store.settled();
  const pages = [...phone.storage.values.keys()].filter((key) => key.includes('/page/'));
  phone.storage.isUnreadable = (key) => pages.includes(key);
  await phone.launch();
  await phone.sync();
  phone.storage.isUnreadable = (key) => key.includes('checkpoint');
  await phone.launch();
  expect(phone.book.nameOf(id)).toBe('Edited');
});

test('an edit whose pending mark could not be read is marked again by the pull', async () => {
  const [{ id }] = records;
  await phone.run(editMarket(id, { name: 'Edited' }));
  const markedIn = lastKey('journal');
  await phone.store.commit(() => ({ records: [phone.book.stored(id)] }));
  phone.storage.isUnreadable = (key) => key === markedIn;
  await phone.launch();
  await phone.sync();
  expect(phone.pendingIds).toEqual([id]);
});
