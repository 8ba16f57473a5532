import { Book } from '../../domain/book/Book';
import { sumOf } from '../../domain/lists';
import { recordsIn, tablesOf } from '../../domain/records/RecordTable';
import type { BookRecord } from '../../domain/records/schema';
import { mergeRecords } from '../../domain/records/stamps';
import type { Bookmark } from '../sync/bookmark';
import { takeTurns } from '../turns';
import type { Archive } from './Archive';
import { type ProgressListener, readStoredBook, type StoredBook } from './readStoredBook';
import {
  type Change,
  type MarkState,
  OpenError,
  type PendingMark,
  type StorageDamage,
  type StorageServices,
  type SyncNotes,
} from './types';
import type { Value } from './valueFormat';
import { Vault } from './Vault';

/** Each journal value costs a read and a decryption at launch. */
export const MAX_JOURNAL_VALUES = 48;
const MAX_JOURNAL_RECORDS = 1000;

const allPending = (records: readonly BookRecord[]): Change => ({
  records,
  marks: Object.fromEntries(records.map(({ id }) => [id, 'pending'])),
});

/** One account's book on this phone. Every change, local or pulled, goes to disk before memory. */
export class BookStore {
  readonly book = new Book();
  damage: StorageDamage | null;
  bookmark: Bookmark;
  private readonly archive: Archive;
  private readonly marks = new Map<string, PendingMark>();
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly inTurn = takeTurns();
  /** What the journal holds beyond the last checkpoint. */
  private readonly journal: Value<SyncNotes>[];
  private journalEnd: number;
  private compaction: Promise<void> | null = null;
  private isClosed = false;

  private constructor(
    private readonly vault: Vault,
    stored: StoredBook,
  ) {
    ({ archive: this.archive, damage: this.damage, journalEnd: this.journalEnd } = stored);
    for (const page of stored.archived) this.remember(page);
    for (const value of stored.recent) this.remember(this.mergedWithBook(value));
    this.journal = [...stored.recent];
    this.bookmark = stored.bookmark;
  }

  /** Rejects with an `OpenError`: a failed read is never an empty book. */
  static async open(storage: StorageServices, uid: string, onProgress?: ProgressListener) {
    try {
      const vault = await Vault.unlock(storage, uid);
      const stored = await readStoredBook(vault, onProgress);
      const store = new BookStore(vault, stored);
      if (stored.damage || stored.recovered.length > 0) await store.repair(stored.recovered);
      return store;
    } catch (error) {
      throw error instanceof OpenError ? error : new OpenError('disk', error);
    }
  }

  pendingMarks(): PendingMark[] {
    return [...this.marks.values()];
  }

  markOf(id: string): PendingMark | undefined {
    return this.marks.get(id);
  }

  /** Those of `records` that tell the book something new, each merged with the book's own. */
  newsIn(records: readonly BookRecord[]): BookRecord[] {
    return records.flatMap((theirs) => {
      const ours = this.book.stored(theirs.id, theirs);
      const merged = ours?.type === theirs.type ? mergeRecords(ours, theirs) : (ours ?? theirs);
      return merged === ours ? [] : merged;
    });
  }

  /**
   * Waits its turn, asks `plan` for the changed records, and writes them with their pending marks
   * as one value. If the write fails, this rejects and the book is as it was.
   */
  save<Plan extends Pick<Change, 'records'>>(plan: (book: Book) => Plan): Promise<Plan> {
    return this.inTurn(async () => {
      const planned = plan(this.book);
      if (planned.records.length > 0) await this.append(allPending(planned.records));
      this.compactIfDue();
      return planned;
    });
  }

  /** As `save`, for sync, which sets marks and the bookmark itself. */
  commit(plan: () => Partial<Change>): Promise<void> {
    return this.inTurn(async () => {
      await this.append({ records: [], marks: {}, ...plan() });
      // A long pull would rewrite the same pages again and again, so compaction waits for its end.
      if (!this.bookmark.pullUnfinished) this.compactIfDue();
    });
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once nothing is being written. */
  async settled(): Promise<void> {
    await this.inTurn(async () => undefined);
    await this.compaction;
  }

  /** A sync still under way must not write beside the next store opened on these values. */
  async close(): Promise<void> {
    await this.inTurn(async () => (this.isClosed = true));
    await this.compaction;
  }

  private async append(change: Change): Promise<void> {
    if (this.isClosed) throw new Error('This book is closed');
    const name = `journal/${this.journalEnd + 1}` as const;
    const { records, ...notes } = change;
    const value = { ...notes, tables: tablesOf(records) };
    try {
      await this.vault.write(name, value);
    } catch (error) {
      // A write can fail and still land. If this removal fails too, the next write replaces it.
      await this.vault.remove([name]).catch(() => undefined);
      throw error;
    }
    this.journalEnd += 1;
    this.journal.push(value);
    this.remember(value);
    this.listeners.forEach((listener) => listener(change));
  }

  private remember({ tables, marks, bookmark }: Value<SyncNotes>): void {
    this.book.load(tables);
    if (bookmark) this.bookmark = bookmark;
    for (const [id, state] of Object.entries(marks)) {
      const type = this.book.stored(id)?.type;
      const failure = typeof state === 'string' ? null : state.failure;
      if (state === 'synced' || !type) this.marks.delete(id);
      else this.marks.set(id, { id, type, version: this.journalEnd, failure });
    }
  }

  /** A copy that was pulled while a page could not be read may be older than that page's. */
  private mergedWithBook(value: Value<SyncNotes>): Value<SyncNotes> {
    const isAllNew = value.tables.every(
      ({ outline }) => outline.firstStamp > this.book.lastEntryStamp,
    );
    return isAllNew ? value : { ...value, tables: tablesOf(this.newsIn(recordsIn(value.tables))) };
  }

  private compactIfDue(): void {
    if (this.compaction) return;
    const recordCount = sumOf(
      this.journal.flatMap(({ tables }) => tables),
      ({ outline }) => outline.size,
    );
    if (this.journal.length < MAX_JOURNAL_VALUES && recordCount < MAX_JOURNAL_RECORDS) return;
    // If it fails, the journal still holds everything and the next write tries again.
    this.compaction = new Promise((start) => setTimeout(start))
      .then(() => this.compact())
      .catch(() => undefined)
      .finally(() => (this.compaction = null));
  }

  private async compact(): Promise<void> {
    const valueCount = this.journal.length;
    const ids = this.journal.flatMap(({ tables, marks }) => [
      ...recordsIn(tables).map(({ id }) => id),
      ...Object.keys(marks),
    ]);
    await this.archive.compact({
      journalEnd: this.journalEnd,
      bookmark: this.bookmark,
      touched: [...new Set(ids)].flatMap((id) => this.book.stored(id) ?? []),
      current: (records) => this.currentStateOf(records),
    });
    this.journal.splice(0, valueCount);
  }

  private currentStateOf(records: readonly BookRecord[]): Value<SyncNotes> {
    const marks: Record<string, MarkState> = {};
    for (const { id } of records) {
      const failure = this.marks.get(id)?.failure;
      if (failure !== undefined) marks[id] = failure === null ? 'pending' : { failure };
    }
    return {
      tables: tablesOf(records.map((record) => this.book.stored(record.id, record) ?? record)),
      marks,
    };
  }

  /** Takes in what was recovered, then writes a checkpoint that says what is set aside. */
  private async repair(recovered: readonly Value<SyncNotes>[]): Promise<void> {
    for (const { tables } of recovered) {
      const records = this.newsIn(recordsIn(tables));
      if (records.length > 0)
        this.damage ??= { cause: 'valuesRecovered', valueCount: recovered.length };
      await this.append(allPending(records));
    }
    await this.append({ records: [], marks: {}, bookmark: this.bookmark });
    await this.compact();
  }
}
