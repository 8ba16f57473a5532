import { RECORD_TYPES, type RecordType } from '../../domain/records/schema';
import { mergeRecords } from '../../domain/records/stamps';
import type { BookStore } from '../storage/BookStore';
import { type Bookmark, placeIn, type Reading, type TypeBookmark } from './bookmark';
import type { Cloud, PulledPage, Pulse } from './cloud';

/** Even of the longest records, a page stays within what Android reads back as one value. */
export const PULL_PAGE_SIZE = 300;
/** A server timestamp is its request's time, and its commit can show up to 270 s later. */
const OVERLAP_MS = 5 * 60_000;

/**
 * Reads each type whose counter moved, parents first. Resolves to the pulse that it caught up with.
 */
export async function pull(store: BookStore, cloud: Cloud): Promise<Pulse> {
  const pulse = await cloud.readPulse();
  for (const type of RECORD_TYPES) {
    const reading = { counter: pulse.counters[type] ?? 0, atMs: pulse.atMs };
    const isBehind = ({ counter, pass }: TypeBookmark) => pass || counter !== reading.counter;
    // At most two passes: the rest of an interrupted one, then one up to this reading.
    while (isBehind(placeIn(store.bookmark, type))) await pullPage(store, cloud, type, reading);
  }
  return pulse;
}

async function pullPage(store: BookStore, cloud: Cloud, type: RecordType, reading: Reading) {
  const { pass = { ...reading, after: null }, ...lastPass } = placeIn(store.bookmark, type);
  const sinceMs = Math.max(0, lastPass.atMs - OVERLAP_MS);
  const page = await cloud.readPage({ type, sinceMs, after: pass.after, limit: PULL_PAGE_SIZE });

  const isLast = page.records.length + page.invalidIds.length < PULL_PAGE_SIZE;
  const place: TypeBookmark = isLast
    ? { counter: pass.counter, atMs: pass.atMs }
    : { ...lastPass, pass: { ...pass, after: page.last } };
  await store.commit(() => ({
    records: store.newsIn(page.records),
    marks: marksForUnsentEdits(store, page),
    bookmark: {
      ...withInvalid(store.bookmark, type, page),
      types: { ...store.bookmark.types, [type]: place },
      pullUnfinished: true,
    },
  }));
}

/** An edit can outlive its pending mark if the value that held the mark could not be read. */
function marksForUnsentEdits(store: BookStore, { records }: PulledPage) {
  const behind = records.filter((theirs) => {
    const ours = store.book.stored(theirs.id, theirs);
    return (
      ours?.type === theirs.type && !store.markOf(ours.id) && mergeRecords(theirs, ours) !== theirs
    );
  });
  return Object.fromEntries(behind.map(({ id }) => [id, 'pending' as const]));
}

function withInvalid(bookmark: Bookmark, type: RecordType, { records, invalidIds }: PulledPage) {
  const seen = new Set([...invalidIds, ...records.map(({ id }) => id)]);
  const unseen = bookmark.invalidDocuments.filter(
    (known) => known.type !== type || !seen.has(known.id),
  );
  return { ...bookmark, invalidDocuments: [...unseen, ...invalidIds.map((id) => ({ type, id }))] };
}

/** A document that failed validation may have been mended, or this release may now read it. */
export async function refetchInvalid(store: BookStore, cloud: Cloud): Promise<void> {
  for (const document of store.bookmark.invalidDocuments) {
    const found = await cloud.readRecord(document.type, document.id);
    if (found === 'invalid') continue;
    const invalidDocuments = store.bookmark.invalidDocuments.filter((other) => other !== document);
    await store.commit(() => ({
      records: found === 'missing' ? [] : store.newsIn([found]),
      bookmark: { ...store.bookmark, invalidDocuments },
    }));
  }
}
