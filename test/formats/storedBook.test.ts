import { MemoryStorage } from '../doubles/MemoryStorage';
import { Phone } from '../doubles/Phone';
import { keys, uid, values } from './1/phone.json';
import { expectFiguresOfFormat1 } from './expectedFigures';

test('a book stored in format 1 opens whole, with its pending marks and its place in the cloud', async () => {
  const storage = Object.assign(new MemoryStorage(), {
    values: new Map(Object.entries(values)),
    keys: new Map(Object.entries(keys)),
  });
  const phone = await Phone.start({ storage, uid });
  expectFiguresOfFormat1(phone.book);
  expect([phone.store.damage, phone.pendingIds.sort()]).toEqual([null, ['c3', 'p1', 't1']]);
  expect(phone.store.bookmark).toMatchObject({
    pullUnfinished: false,
    types: { market: { counter: 2 } },
  });
});
