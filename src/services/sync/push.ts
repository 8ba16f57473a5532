import { inRuns } from '../../domain/lists';
import { type BookRecord, RECORD_TYPES } from '../../domain/records/schema';
import { byEntryOrder } from '../../domain/records/stamps';
import type { BookStore } from '../storage/BookStore';
import type { MarkState, PendingMark } from '../storage/types';
import { withOwnCommit } from './bookmark';
import { type Cloud, CloudError } from './cloud';

export const BATCH_SIZE = 50;
const COMMITS_AT_ONCE = 4;
/** A refusal and a race with another phone look the same, so each gets a few tries. */
const MERGE_ATTEMPTS = 3;

/** A record as it is sent, with the version of its mark that an acknowledgement clears. */
interface Upload {
  readonly record: BookRecord;
  readonly version: number;
  readonly isEdited: boolean;
}

/** Resolves to false if other phones' writes kept some record from going up. */
export async function push(store: BookStore, cloud: Cloud, queue: readonly PendingMark[]) {
  let isComplete = true;
  async function send(commit: readonly Upload[]) {
    if (!commit[0]?.isEdited && (await pushUnread(store, cloud, commit))) return;
    for (const upload of commit) {
      if (!(await pushMerged(store, cloud, upload))) isComplete = false;
    }
  }
  const commits = inRuns(uploadsOf(store, queue), canShareCommit);
  for (const together of inRuns(commits, canTravelTogether)) {
    const sending = together.map(send);
    // No commit may still be under way when the sync ends.
    await Promise.allSettled(sending);
    await Promise.all(sending);
  }
  return isComplete;
}

/** Parents go before the records that name them. */
function uploadsOf(store: BookStore, queue: readonly PendingMark[]): Upload[] {
  const rankOf = ({ record, isEdited }: Upload) =>
    RECORD_TYPES.indexOf(record.type) * 2 + Number(isEdited);
  return queue
    .flatMap(({ id }) => {
      const record = store.book.stored(id);
      const mark = store.markOf(id);
      if (!record || !mark) return [];
      return { record, version: mark.version, isEdited: Object.keys(record.stamps).length > 0 };
    })
    .sort((a, b) => rankOf(a) - rankOf(b) || byEntryOrder(a.record, b.record));
}

/** Records never edited share a commit; an edited one goes alone. */
function canShareCommit(commit: readonly Upload[], next: Upload): boolean {
  return commit.length < BATCH_SIZE && !commit[0]?.isEdited && !next.isEdited;
}

/** No record names another of its own type, so those may land in any order. */
function canTravelTogether(commits: readonly Upload[][], next: Upload[]): boolean {
  return (
    commits.length < COMMITS_AT_ONCE && commits[0]?.[0]?.record.type === next.at(-1)?.record.type
  );
}

/** Passes on every failure but the cloud's refusal of what was sent. */
function refusalIn(error: unknown): CloudError {
  if (error instanceof CloudError && ['denied', 'contended'].includes(error.failure)) return error;
  throw error;
}

/** A record edited since it was sent keeps the mark of that edit. */
function marksFor(store: BookStore, sent: readonly Upload[], state: MarkState) {
  const unchanged = sent.filter(
    ({ record, version }) => store.markOf(record.id)?.version === version,
  );
  return Object.fromEntries(unchanged.map(({ record }) => [record.id, state]));
}

/** Repeating this is harmless: the rules refuse a write that would drop an edit stamp. */
async function pushUnread(store: BookStore, cloud: Cloud, uploads: readonly Upload[]) {
  const records = uploads.map(({ record }) => record);
  if (await cloud.writeBatch(records).then(() => null, refusalIn)) return false;
  await store.commit(() => ({
    marks: marksFor(store, uploads, 'synced'),
    bookmark: withOwnCommit(store.bookmark, new Set(records.map(({ type }) => type))),
  }));
  return true;
}

async function pushMerged(store: BookStore, cloud: Cloud, upload: Upload): Promise<boolean> {
  const merge = () => cloud.mergeRecord(upload.record).catch(refusalIn);
  let answer = await merge();
  for (let attempt = 1; attempt < MERGE_ATTEMPTS && answer instanceof CloudError; attempt++) {
    answer = await merge();
  }

  if (answer instanceof CloudError) {
    if (answer.failure === 'contended') return false;
    const failure = answer.code;
    // If this is denied too it is the account that is refused, and the sync ends here.
    await cloud.touchPulse();
    await store.commit(() => ({ marks: marksFor(store, [upload], { failure }) }));
    return true;
  }

  const { merged, wrote } = answer;
  await store.commit(() => ({
    records: store.newsIn([merged]),
    marks: marksFor(store, [upload], 'synced'),
    bookmark: withOwnCommit(store.bookmark, wrote ? [merged.type] : []),
  }));
  return true;
}
