import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  type SetOptions,
  startAfter,
  startAt,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import type { BookRecord, RecordType } from '../../domain/records/schema';
import { mergeRecords } from '../../domain/records/stamps';
import { withDeadline } from '../deadline';
import { type Cloud, CloudError, type CloudFailure, type PullRequest } from '../sync/cloud';
import { collectionNameOf, fromDocument, toDocument } from './documents';
import { codeOf } from './errorCode';

/** Long enough for a full page on a weak signal. */
const CALL_DEADLINE_MS = 30_000;
const MICROS_PER_SECOND = 1_000_000;

function failureOf(code: string): CloudFailure {
  if (code === 'permission-denied') return 'denied';
  if (['failed-precondition', 'aborted', 'already-exists'].includes(code)) return 'contended';
  const isSessionLost = code === 'unauthenticated' || code.startsWith('auth/');
  return isSessionLost && code !== 'auth/network-request-failed' ? 'signedOut' : 'unreachable';
}

function startOf({ after, sinceMs }: PullRequest) {
  if (!after) return startAt(Timestamp.fromMillis(sinceMs));
  const micros = after.updatedAtMicros % MICROS_PER_SECOND;
  const seconds = (after.updatedAtMicros - micros) / MICROS_PER_SECOND;
  return startAfter(new Timestamp(seconds, micros * 1000), after.id);
}

const microsOf = ({ seconds, nanoseconds }: Timestamp) =>
  seconds * MICROS_PER_SECOND + nanoseconds / 1000;

interface Writer {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

export function createFirestoreCloud(
  { auth, firestore }: { auth: Auth; firestore: Firestore },
  uid: string,
  deadlineMs = CALL_DEADLINE_MS,
): Cloud {
  const pulse = doc(firestore, 'accounts', uid, 'sync', 'pulse');
  const documentsOf = (type: RecordType) =>
    collection(firestore, 'accounts', uid, collectionNameOf(type));

  function call<Result>(request: () => Promise<Result>): Promise<Result> {
    const asOwner = async () => {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) throw new CloudError('signedOut', 'no-user');
      return request().catch((error: unknown) => {
        throw new CloudError(failureOf(codeOf(error)), codeOf(error));
      });
    };
    return withDeadline(asOwner(), deadlineMs, () => new CloudError('unreachable', 'deadline'));
  }

  function write(writer: Writer, records: readonly BookRecord[]): void {
    for (const record of records) {
      const data = toDocument(record, uid);
      // A plain merge would blend two cash counts.
      writer.set(doc(documentsOf(record.type), record.id), data, {
        mergeFields: Object.keys(data),
      });
    }
    // Here `mergeFields` would clear each counter before adding to it.
    const counters = Object.fromEntries(records.map(({ type }) => [type, increment(1)]));
    writer.set(pulse, { ...counters, at: serverTimestamp() }, { merge: true });
  }

  return {
    readPulse: () =>
      call(async () => {
        const { at, ...counters } = (await getDoc(pulse)).data() ?? {};
        return { counters, atMs: at instanceof Timestamp ? Math.floor(at.toMillis()) : 0 };
      }),

    touchPulse: () => call(() => setDoc(pulse, { at: serverTimestamp() }, { merge: true })),

    writeBatch: (records) =>
      call(async () => {
        const batch = writeBatch(firestore);
        write(batch, records);
        await batch.commit();
      }),

    mergeRecord: (ours) =>
      call(() =>
        runTransaction(
          firestore,
          async (transaction) => {
            const snapshot = await transaction.get(doc(documentsOf(ours.type), ours.id));
            const theirs = fromDocument(ours.type, ours.id, snapshot.data());
            const merged = theirs ? mergeRecords(theirs, ours) : ours;
            if (merged !== theirs) write(transaction, [merged]);
            return { merged, wrote: merged !== theirs };
          },
          // The SDK's own retry hangs when a token refresh fails.
          { maxAttempts: 1 },
        ),
      ),

    readPage: (request) =>
      call(async () => {
        const order = [orderBy('updatedAt'), orderBy(documentId())];
        const { docs } = await getDocs(
          query(documentsOf(request.type), ...order, startOf(request), limit(request.limit)),
        );
        const read = docs.map((snapshot) =>
          fromDocument(request.type, snapshot.id, snapshot.data()),
        );
        const last = docs.at(-1);
        return {
          records: read.filter((record) => record !== null),
          invalidIds: docs.filter((_, index) => !read[index]).map(({ id }) => id),
          last: last ? { id: last.id, updatedAtMicros: microsOf(last.get('updatedAt')) } : null,
        };
      }),

    readRecord: (type, id) =>
      call(async () => {
        const snapshot = await getDoc(doc(documentsOf(type), id));
        return snapshot.exists()
          ? (fromDocument(type, id, snapshot.data()) ?? 'invalid')
          : 'missing';
      }),
  };
}
