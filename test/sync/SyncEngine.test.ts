import { generateBook } from '../../dev/sample/generateBook';
import { addTeam, editTeam } from '../../src/domain/commands/parties';
import { CloudError } from '../../src/services/sync/cloud';
import { PULL_PAGE_SIZE } from '../../src/services/sync/pull';
import { BATCH_SIZE } from '../../src/services/sync/push';
import { MemoryCloud } from '../doubles/MemoryCloud';
import { Phone } from '../doubles/Phone';
import { TODAY } from '../support/TestBook';

const records = generateBook({ seed: 1, size: 1500, lastDay: TODAY }).map((record) => ({
  ...record,
  stamps: {},
}));
let cloud;
let deliver;
let first;
let second;

beforeEach(async () => {
  cloud = new MemoryCloud();
  deliver = async (_name, serve) => serve();
  const connection = cloud.connect((name, serve) => deliver(name, serve));
  [first, second] = await Promise.all(
    ['A', 'B'].map((deviceId) => Phone.start({ cloud: connection, deviceId })),
  );
});

async function usageOf(work) {
  cloud.usage = { reads: 0, writes: 0 };
  await work();
  return cloud.usage;
}

test('an upload costs one write a record and one a commit, and is not read back', async () => {
  await first.store.save(() => ({ records }));
  expect(await usageOf(() => first.sync())).toEqual({
    reads: 1,
    writes: records.length + Math.ceil(records.length / BATCH_SIZE),
  });
});

test('an idle check costs one read, and writes nothing to the phone', async () => {
  await first.sync();
  const valueCount = first.storage.values.size;
  expect(await usageOf(() => first.sync())).toEqual({ reads: 1, writes: 0 });
  expect(first.storage.values.size).toBe(valueCount);
});

test('parents go up before the records that name them', async () => {
  await first.store.save(() => ({ records: [...records].reverse() }));
  const orphans = [];
  deliver = async (_name, serve) => {
    const answer = serve();
    const ids = new Set(cloud.records().map(({ id }) => id));
    orphans.push(
      ...cloud
        .records()
        .filter((record) =>
          Object.entries(record).some(([name, id]) => name.endsWith('Id') && !ids.has(id)),
        ),
    );
    return answer;
  };
  expect([await first.sync(), orphans]).toEqual(['synced', []]);
});

test('an interrupted first pull resumes where it stopped, also after a restart', async () => {
  await cloud.connect().writeBatch(records);
  deliver = async (_name, serve) =>
    second.book.recordCount > PULL_PAGE_SIZE
      ? Promise.reject(new CloudError('unreachable', 'unknown'))
      : serve();
  expect(await second.sync()).toBe('unreachable');
  await second.launch();
  expect(second.store.bookmark).toMatchObject({ pullUnfinished: true, lastSyncAtMs: null });

  const missingCount = records.length - second.book.recordCount;
  deliver = async (_name, serve) => serve();
  expect((await usageOf(() => second.sync())).reads).toBe(missingCount + 1);
  expect([second.book.recordCount, second.store.bookmark.pullUnfinished]).toEqual([
    records.length,
    false,
  ]);
});

test('a commit that shows after a later one is still pulled', async () => {
  let land;
  const late = cloud
    .connect((_name, serve) => new Promise((resolve) => (land = () => resolve(serve()))))
    .writeBatch([records[3]]);
  cloud.nowMs += 260_000;
  await first.run(addTeam({ name: 'Prompt' }));
  await first.sync();
  await second.sync();
  land();
  await late;
  await second.sync();
  expect(second.book.parties('team')).toHaveLength(2);
});

test('a failed record is retried only on a new connection or Sync now', async () => {
  const id = await first.run(addTeam({ name: 'Refused' }));
  cloud.refuses = () => true;
  await first.sync();
  await first.launch();
  cloud.refuses = () => false;
  await first.sync();
  expect(first.store.pendingMarks()).toMatchObject([{ id, failure: 'permission-denied' }]);
  await first.sync({ retryFailed: true });
  expect(first.pendingIds).toEqual([]);
});

test('an edit that keeps losing races stays pending, and the pull goes on', async () => {
  const id = await first.run(addTeam({ name: 'Padma' }));
  await first.run(editTeam(id, { name: 'Meghna' }));
  await cloud.connect().writeBatch([records[0]]);
  deliver = async (name, serve) =>
    name === 'mergeWrite' ? Promise.reject(new CloudError('contended', 'aborted')) : serve();
  expect(await first.sync()).toBe('unreachable');
  expect([first.store.pendingMarks(), first.book.recordCount]).toMatchObject([
    [{ id, failure: null }],
    2,
  ]);
});

test('an invalid document stops nothing, is listed, and is fetched again on Sync now', async () => {
  const [bad, good] = records;
  await cloud.connect().writeBatch([bad, good]);
  cloud.isInvalid = (id) => id === bad.id;
  await second.sync();
  expect([second.book.recordCount, second.store.bookmark.invalidDocuments]).toEqual([
    1,
    [{ type: 'market', id: bad.id }],
  ]);
  cloud.isInvalid = () => false;
  await second.sync({ retryFailed: true });
  expect([second.book.recordCount, second.store.bookmark.invalidDocuments]).toEqual([2, []]);
});
