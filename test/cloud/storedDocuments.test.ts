import documents from '../formats/1/cloud.json';
import { expectFiguresOfFormat1 } from '../formats/expectedFigures';
import { newAccount } from './account';

const withTimestamps = (data) =>
  JSON.parse(JSON.stringify(data), (key, value) =>
    /^(at|createdAt|updatedAt)$/.test(key) ? new Date(value) : value,
  );

test('cloud documents in format 1 are pulled whole, and the rules still accept them', async () => {
  const account = await newAccount();
  for (const [path, data] of Object.entries(documents))
    await account.root.firestore.doc(`${account.root.path}/${path}`).set(withTimestamps(data));
  const phone = await account.addPhone();
  await phone.sync();
  expectFiguresOfFormat1(phone.book);
  await expect(phone.cloud.writeBatch([...phone.book.allStored()])).resolves.toBeUndefined();
});
