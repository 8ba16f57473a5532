import { adminOf, createAccountWith } from '../../dev/emulators/admin';
import { TEST_PORTS } from '../support/ports';
import { emulatedPhone, newLogin } from './emulated';

export const admin = adminOf(TEST_PORTS);

const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.hangUp())));
afterAll(() => admin.firestore.terminate());

/** A new account in the emulators. Its phones are hung up after the test. */
export async function newAccount(records = []) {
  const login = newLogin();
  const uid = await createAccountWith(TEST_PORTS, login, records);
  const root = admin.firestore.doc(`accounts/${uid}`);
  return {
    ...login,
    uid,
    root,
    namesIn: async (collection) =>
      (await root.collection(collection).get()).docs.map((document) => document.get('name')).sort(),
    async addPhone(settings) {
      phones.push(await emulatedPhone(login, { deviceId: `phone-${phones.length}`, ...settings }));
      return phones.at(-1);
    },
  };
}
