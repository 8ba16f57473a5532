import type { RecordType } from '../../domain/records/schema';
import type { PullPosition } from './cloud';

/** The pulse's counter for one type, and the pulse's time, as they were once read. */
export interface Reading {
  readonly counter: number;
  readonly atMs: number;
}

export interface TypeBookmark extends Reading {
  /** A pass under way: the reading that it began with, and the last place saved. */
  readonly pass?: Reading & { readonly after: PullPosition | null };
}

export interface DocumentKey {
  readonly type: RecordType;
  readonly id: string;
}

/** How far this phone has read the cloud. It is stored with the records that it speaks of. */
export interface Bookmark {
  readonly types: Readonly<Partial<Record<RecordType, TypeBookmark>>>;
  /** The phone's time when a sync last ran to its end; null until the first pull has. */
  readonly lastSyncAtMs: number | null;
  /** True from a pull's first saved page until all of its news is in. */
  readonly pullUnfinished: boolean;
  /** Cloud documents that failed validation. Sync now fetches them again. */
  readonly invalidDocuments: readonly DocumentKey[];
}

export const NOTHING_READ: Bookmark = {
  types: {},
  lastSyncAtMs: null,
  pullUnfinished: false,
  invalidDocuments: [],
};

export function placeIn(bookmark: Bookmark, type: RecordType): TypeBookmark {
  return bookmark.types[type] ?? { counter: 0, atMs: 0 };
}

/** Counts a commit of this phone's own, so that it does not read back what it pushed. */
export function withOwnCommit(bookmark: Bookmark, moved: Iterable<RecordType>): Bookmark {
  const types = { ...bookmark.types };
  for (const type of moved) {
    const { counter, atMs, pass } = placeIn(bookmark, type);
    types[type] = {
      counter: counter + 1,
      atMs,
      pass: pass && { ...pass, counter: pass.counter + 1 },
    };
  }
  return { ...bookmark, types };
}
