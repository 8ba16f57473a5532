import {
  type BookRecord,
  type Collection,
  DEFAULT_SETTINGS,
  type Due,
  type EntryRecord,
  type PartyType,
  type RecordOf,
  type RecordType,
  type Settings,
} from '../records/schema';
import type { DayRange } from '../time/days';
import { Directory, type LinkedRecord } from './Directory';
import { DueLedger } from './DueLedger';
import type { DueBalance, Entry, Payment } from './entries';
import { type DayEntries, Timeline } from './Timeline';
import type { Totals } from './totals';

/**
 * An account's records in memory, with all that follows from them. What it holds depends only on
 * the records, never on the order in which they came: that is why two phones agree.
 */
export class Book {
  /** The greatest entry stamp seen. */
  lastEntryStamp = 0;
  private readonly records = new Map<string, BookRecord>([[DEFAULT_SETTINGS.id, DEFAULT_SETTINGS]]);
  private readonly directory = new Directory();
  private readonly timeline = new Timeline();
  private readonly ledger = new DueLedger(this.timeline);
  /** Live entries whose shop, SR or market has not been pulled yet. */
  private readonly waiting = new Set<LinkedRecord>();
  /** A collection from another phone can bring any of these back. */
  private readonly deletedDues = new Map<string, Due>();

  /** Takes each record in place of the one with its id. */
  apply(records: readonly BookRecord[]): void {
    records.forEach(this.put);
    this.ledger.replay();
  }

  /** Looks at the book as it would be with these edits, and leaves it as it was. */
  trial<Result>(edits: readonly BookRecord[], look: () => Result): Result {
    const originals = edits.flatMap(({ id }) => this.records.get(id) ?? []);
    this.apply(edits);
    try {
      return look();
    } finally {
      this.apply(originals);
    }
  }

  /** A record as stored, deleted or not. */
  stored(id: string): BookRecord | undefined {
    return this.records.get(id);
  }

  /** The settings record is always there, and is not counted. */
  get recordCount(): number {
    return this.records.size - 1;
  }

  allStored(): Iterable<BookRecord> {
    return this.records.values();
  }

  /** A record that is not deleted, or that a live record still names. */
  live(id: string): BookRecord | undefined {
    const record = this.records.get(id);
    return record && (!record.deleted || this.isInUse(record)) ? record : undefined;
  }

  find<T extends RecordType>(type: T, id: string | null | undefined): RecordOf<T> | undefined {
    const record = id ? this.live(id) : undefined;
    return record?.type === type ? (record as RecordOf<T>) : undefined;
  }

  isInUse(record: BookRecord): boolean {
    if (record.type === 'due') return this.ledger.collectionCount(record.id) > 0;
    return 'name' in record && this.directory.isInUse(record);
  }

  get settings(): Settings {
    return this.find('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
  }

  /** The live markets, teams, SRs or shops, in name order. */
  parties<T extends PartyType>(type: T): RecordOf<T>[] {
    return this.directory.live(type);
  }

  /** Empty for a party that has not been pulled yet. */
  nameOf(partyId: string): string {
    const record = this.records.get(partyId);
    return record && 'name' in record ? record.name : '';
  }

  /** An entry as it counts; undefined if it is deleted or still waits for a pull. */
  entry(id: string): Entry | undefined {
    const record = this.live(id);
    if (!record || !('date' in record)) return undefined;
    if (record.type !== 'collection') return this.waiting.has(record) ? undefined : record;
    return this.balanceOf(record.dueId)?.payments.find((payment) => payment.id === id);
  }

  /** The counted entries that name a shop, SR or team. Payments are reached through their dues. */
  entriesOf(partyId: string): readonly LinkedRecord[] {
    const entries = this.directory.entriesOf(partyId);
    return this.waiting.size === 0 ? entries : entries.filter((entry) => !this.waiting.has(entry));
  }

  balanceOf(dueId: string): DueBalance | undefined {
    return this.ledger.balanceOf(dueId);
  }

  /** Open and partial dues, in no particular order. */
  openDues(): DueBalance[] {
    return [...this.ledger.open];
  }

  fundOf(srId: string): number {
    return this.ledger.fundOf(srId);
  }

  /** In entry order. */
  paymentsOf(srId: string): readonly Payment[] {
    return this.ledger.paymentsOf(srId);
  }

  /** Payments whose split, SR or shop is not what a person last confirmed. */
  unconfirmedPayments(): Payment[] {
    return [...this.ledger.unconfirmed];
  }

  /** Dues that one phone deleted while another collected on them. */
  revivedDues(): Due[] {
    return [...this.deletedDues.values()].filter((due) => this.isInUse(due));
  }

  totals(marketId: string | null, range: DayRange): Totals {
    return this.timeline.totals(marketId, range);
  }

  /** Newest day first. Read it at once: it walks the book as it goes. */
  days(range: DayRange): Iterable<DayEntries> {
    return this.timeline.days(range);
  }

  private readonly put = (record: BookRecord): void => {
    const before = this.records.get(record.id);
    this.records.set(record.id, record);
    if (record.entryStamp > this.lastEntryStamp) this.lastEntryStamp = record.entryStamp;

    if (before && 'date' in before) this.withdraw(before);
    if ('date' in record) {
      this.enter(record);
    } else if (record.type !== 'settings') {
      this.directory.put(record);
      if (!before) this.admitWaiting(record.id);
    }
  };

  private enter(record: EntryRecord): void {
    if (record.deleted) {
      if (record.type === 'due') this.deletedDues.set(record.id, record);
      if (!this.isInUse(record)) return;
    }
    if (record.type === 'collection') {
      this.changeCollections(record, 'addCollection');
    } else if (this.directory.link(record)) {
      this.timeline.add(record);
      if (record.type === 'due') this.ledger.addDue(record);
    } else {
      this.waiting.add(record);
    }
  }

  private withdraw(record: EntryRecord): void {
    if (record.deleted) {
      this.deletedDues.delete(record.id);
      if (!this.isInUse(record)) return;
    }
    if (record.type === 'collection') return this.changeCollections(record, 'removeCollection');
    this.directory.unlink(record);
    if (this.waiting.delete(record)) return;
    this.timeline.remove(record);
    if (record.type === 'due') this.ledger.removeDue(record);
  }

  /** A deleted due lives or not by its collections, so it is entered afresh around the change. */
  private changeCollections(record: Collection, change: 'addCollection' | 'removeCollection') {
    const deletedDue = this.deletedDues.get(record.dueId);
    if (deletedDue) this.withdraw(deletedDue);
    this.ledger[change](record);
    if (deletedDue) this.enter(deletedDue);
  }

  private admitWaiting(partyId: string): void {
    for (const record of [...this.waiting]) {
      if (!Object.values(record).includes(partyId)) continue;
      this.withdraw(record);
      this.enter(record);
    }
  }
}
