import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { type BookRecord, RECORD_TYPES } from '../../src/domain/records/schema';
import { collectionNameOf, toDocument } from '../../src/services/firebase/documents';
import { LOOPBACK, type Ports, PROJECT_ID } from './settings';

const DOCUMENTS_PER_COMMIT = 500;
const HOUR_MS = 3_600_000;

/** The emulators as the server sees them, past the rules. */
export function adminOf(ports: Ports) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/**
 * Makes an account whose cloud holds these records, as if a phone had uploaded them an hour ago.
 */
export async function createAccountWith(
  ports: Ports,
  login: { email: string; password: string },
  records: readonly BookRecord[],
) {
  const { auth, firestore } = adminOf(ports);
  const account = firestore.collection('accounts').doc();
  const uploadedAtMs = Date.now() - HOUR_MS;

  for (let start = 0; start < records.length; start += DOCUMENTS_PER_COMMIT) {
    const batch = firestore.batch();
    for (const record of records.slice(start, start + DOCUMENTS_PER_COMMIT)) {
      batch.set(account.collection(collectionNameOf(record.type)).doc(record.id), {
        ...toDocument(record, account.id),
        createdAt: Timestamp.fromMillis(record.createdAt),
        updatedAt: Timestamp.fromMillis(uploadedAtMs + start),
      });
    }
    await batch.commit();
  }
  const counters = Object.fromEntries(RECORD_TYPES.map((type) => [type, 1]));
  await account
    .collection('sync')
    .doc('pulse')
    .set({ ...counters, at: Timestamp.now() });
  // The user comes last, so that an interrupted run leaves no login with half a book.
  await auth.createUser({ uid: account.id, ...login });
  return account.id;
}
