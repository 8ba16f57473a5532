import { countBefore, groupBy } from '../../domain/lists';
import { recordsIn, type RecordTable } from '../../domain/records/RecordTable';
import type { BookRecord } from '../../domain/records/schema';
import { byEntryOrder } from '../../domain/records/stamps';
import type { Bookmark } from '../sync/bookmark';
import type { SyncNotes } from './types';
import type { Value } from './valueFormat';
import { numbersOf, type ValueName, type Vault } from './Vault';

/** Android cannot read back a value over about 2 MB, and a small page is quick to rewrite. */
export const MAX_PAGE_BYTES = 256 * 1024;
const PAGE_RECORDS = 1400;
/** A page may grow this far before it is cut, so that a late record makes no page of its own. */
const MAX_PAGE_RECORDS = 1600;

/**
 * A run of records in entry order. Only their ids and order matter here, and those never change.
 */
export interface Page {
  readonly name: ValueName;
  readonly tables: readonly RecordTable[];
}

export interface SetAside {
  /** Tried again at each launch, as the fault may pass. */
  readonly unreadable: readonly ValueName[];
  readonly underLostKey: readonly ValueName[];
}

/** Checkpoint N names the pages that hold all that the journal said up to its value N. */
export interface Checkpoint extends SetAside {
  readonly pages: readonly ValueName[];
  readonly bookmark: Bookmark;
}

interface Compaction {
  readonly journalEnd: number;
  readonly bookmark: Bookmark;
  readonly touched: readonly BookRecord[];
  /** These records as they now stand, with their marks. */
  current(records: readonly BookRecord[]): Value<SyncNotes>;
}

/** The compacted part of a book. No value is ever overwritten, so a kill at any point is safe. */
export class Archive {
  constructor(
    private readonly vault: Vault,
    private pages: readonly Page[],
    private lastPageNumber: number,
    private readonly setAside: SetAside,
  ) {}

  async compact(compaction: Compaction): Promise<void> {
    const { journalEnd } = compaction;
    const lastInUse = this.lastPageNumber;
    const checkpoint = await this.switchPages(compaction).catch(async (error: unknown) => {
      // On a nearly full phone, what a failed try wrote would take the room that saves need.
      await this.vault.remove([`checkpoint/${journalEnd}`]);
      const written = numbersOf(await this.vault.names(), 'page').filter(
        (number) => number > lastInUse,
      );
      await this.vault.remove(written.map((number): ValueName => `page/${number}`));
      throw error;
    });
    // The switch is made either way, and the next compaction removes whatever is left.
    await this.removeSuperseded(checkpoint, journalEnd).catch(() => undefined);
  }

  /** Rewrites the pages that hold touched records, then switches to them with a checkpoint. */
  private async switchPages({ journalEnd, bookmark, touched, current }: Compaction) {
    const touchedByPage = groupBy(touched, (record) => this.pageIndexOf(record));
    const runs = this.pages.map((page) => [page]);
    for (const [index, additions] of touchedByPage) {
      const all = [...recordsIn(this.pages[index]?.tables ?? []), ...additions];
      const distinct = [...new Map(all.map((record) => [record.id, record])).values()];
      runs[index] = await this.writePages(distinct.sort(byEntryOrder), current);
    }

    const pages = runs.flat();
    const checkpoint: Checkpoint = {
      ...this.setAside,
      pages: pages.map(({ name }) => name),
      bookmark,
    };
    await this.vault.write(`checkpoint/${journalEnd}`, { ...checkpoint, tables: [] });
    this.pages = pages;
    return checkpoint;
  }

  private pageIndexOf(record: BookRecord): number {
    const startsByThen = ({ tables }: Page) =>
      tables.some(
        (table) =>
          (table.outline.firstStamp - record.entryStamp ||
            byEntryOrder(table.recordAt(0), record)) <= 0,
      );
    return Math.max(0, countBefore(this.pages, startsByThen) - 1);
  }

  private async writePages(records: BookRecord[], current: Compaction['current']) {
    const pages: Page[] = [];
    for (let start = 0; start < records.length;) {
      const name: ValueName = `page/${++this.lastPageNumber}`;
      const left = records.length - start;
      for (
        let count = left > MAX_PAGE_RECORDS ? PAGE_RECORDS : left;
        ;
        count = Math.ceil(count / 2)
      ) {
        const page = current(records.slice(start, start + count));
        if (!(await this.vault.write(name, page, count > 1 ? MAX_PAGE_BYTES : Infinity))) continue;
        pages.push({ name, tables: page.tables });
        start += count;
        break;
      }
    }
    return pages;
  }

  private async removeSuperseded(checkpoint: Checkpoint, journalEnd: number): Promise<void> {
    const names = await this.vault.names();
    const laterJournal = numbersOf(names, 'journal').filter((number) => number > journalEnd);
    const kept = new Set([
      `checkpoint/${journalEnd}`,
      ...laterJournal.map((number) => `journal/${number}`),
      ...checkpoint.pages,
      ...checkpoint.unreadable,
      ...checkpoint.underLostKey,
    ]);
    await this.vault.remove(names.filter((name) => !kept.has(name)));
  }
}
