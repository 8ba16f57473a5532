import { randomUUID } from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { LOOPBACK, PROJECT_ID } from '../../dev/emulators/settings';
import { MAX_AMOUNT } from '../../src/domain/money/currencies';
import { fieldsOf, RECORD_TYPES } from '../../src/domain/records/schema';
import { collectionNameOf, toDocument } from '../../src/services/firebase/documents';
import { ONE_OF_EACH } from '../support/oneOfEach';
import { TEST_PORTS } from '../support/ports';

/** Each field is tried with those of its kind that the app's own schema refuses. */
const SUSPECT_VALUES = {
  text: [7, null, '', 'x'.repeat(61), 'x'.repeat(121), 'x'.repeat(501)],
  money: ['5', null, -1, 0, 1.5, MAX_AMOUNT + 1],
  day: [new Date(), '2026-13-01', '15/07/2026'],
  flag: ['true'],
  choice: ['other'],
  reference: [7, null, 'a/b'],
  degrees: ['23.8', 90.1, -180.1],
  count: ['3 x 1000'],
};

let environment;
let uid;
let owner;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK, port: TEST_PORTS.firestore },
  });
});
afterAll(() => environment.cleanup());
beforeEach(() => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
});

const outsiders = () => [
  environment.authenticatedContext('stranger').firestore(),
  environment.unauthenticatedContext().firestore(),
];
const markDeleted = () =>
  environment.withSecurityRulesDisabled((server) =>
    setDoc(doc(server.firestore(), 'deletedAccounts', uid), {}),
  );

describe.each(RECORD_TYPES)('a %s', (type) => {
  const record = ONE_OF_EACH[type];
  const all = (caller) => collection(caller, 'accounts', uid, collectionNameOf(type));
  const one = (caller) => doc(all(caller), record.id);
  const valid = () => ({
    ...toDocument(record, uid),
    createdAt: new Date(record.createdAt),
    updatedAt: serverTimestamp(),
  });

  test('is written and read by its owner alone, and deleted by no one', async () => {
    await assertSucceeds(setDoc(one(owner), valid()));
    await assertSucceeds(getDocs(all(owner)));
    await assertFails(deleteDoc(one(owner)));
    for (const outsider of outsiders()) {
      await assertFails(getDoc(one(outsider)));
      await assertFails(getDocs(all(outsider)));
      await assertFails(setDoc(one(outsider), valid()));
    }
  });

  test('is refused with a field that is wrong, unknown or missing', async () => {
    const wrong = [
      ...fieldsOf(type).flatMap(([name, { kind, stored }]) =>
        SUSPECT_VALUES[kind]
          .filter((value) => !stored.safeParse(value).success)
          .map((value) => ({ [name]: value })),
      ),
      ...[
        { role: 'admin' },
        { plan: 'paid' },
        { paid: 1 },
        { stamps: { role: [1, 1, 'A'] } },
        { stamps: [] },
      ],
      ...[
        { accountId: 'stranger' },
        { id: 'another' },
        { updatedAt: new Date(0) },
        { createdAt: 5 },
      ],
      ...[{ entryStamp: '5' }, { deleted: 'no' }, { syncState: 'pending' }],
    ].map((fields) => ({ ...valid(), ...fields }));
    const incomplete = Object.keys(valid()).map((missing) =>
      Object.fromEntries(Object.entries(valid()).filter(([name]) => name !== missing)),
    );

    for (const data of [...wrong, ...incomplete]) {
      const answer = await setDoc(one(owner), data).catch(({ code }) => code);
      expect({ data, answer }).toEqual({ data, answer: 'permission-denied' });
    }
  });

  test('can be edited, and a late repeat of its first upload cannot undo that', async () => {
    await setDoc(one(owner), valid());
    await assertSucceeds(
      setDoc(one(owner), { ...valid(), deleted: true, stamps: { deleted: [1, 1, 'A'] } }),
    );
    await assertFails(setDoc(one(owner), valid()));
  });

  test('is refused once the account is deleted', async () => {
    await markDeleted();
    await assertFails(setDoc(one(owner), valid()));
  });
});

test('no client writes the account document, a deletion marker or any other place', async () => {
  const paths = [
    `accounts/${uid}`,
    `deletedAccounts/${uid}`,
    `accounts/${uid}/roles/me`,
    `accounts/${uid}/sync/other`,
    `plans/${uid}`,
  ];
  for (const path of paths) {
    await assertFails(setDoc(doc(owner, path), { plan: 'paid' }));
    await assertFails(setDoc(doc(owner, path), { at: serverTimestamp() }));
    await assertFails(deleteDoc(doc(owner, path)));
  }
});

test('the pulse holds only counters and the server’s time, for its owner', async () => {
  const pulse = (caller) => doc(caller, `accounts/${uid}/sync/pulse`);
  const beat = {
    at: serverTimestamp(),
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, 1])),
  };
  await assertSucceeds(setDoc(pulse(owner), beat));
  for (const wrong of [{ at: new Date(0) }, { role: 1 }, { due: 'admin' }, { due: 1.5 }])
    await assertFails(setDoc(pulse(owner), { ...beat, ...wrong }));
  for (const outsider of outsiders()) {
    await assertFails(getDoc(pulse(outsider)));
    await assertFails(setDoc(pulse(outsider), beat));
  }
  await markDeleted();
  await assertFails(setDoc(pulse(owner), beat));
});
