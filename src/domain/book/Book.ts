import { recordsIn, type RecordTable, tablesOf } from '../records/RecordTable';
import {
  type BookRecord,
  DEFAULT_SETTINGS,
  type PartyType,
  type RecordOf,
  type RecordType,
} from '../records/schema';
import { byEntryOrder } from '../records/stamps';
import { ALL_TIME, type Day, type DayRange } from '../time/days';
import { Directory } from './Directory';
import type { DueBalance, Entry, Payment } from './entries';
import { isLive, Ledger } from './Ledger';
import { lineReader } from './lineReader';
import { collectionsOf, type LineParty, recordOf } from './lines';
import { lineTest, type Selection } from './selection';
import { Timeline } from './Timeline';
import { addTotals, noTotals, type Totals, type TotalsByParty, totalsByParty } from './totals';
import { balanceOf, entryOf, paymentOf } from './views';

/**
 * An account's records in memory, with all that follows from them. What it holds depends only on
 * the records, never on the order in which they came: that is why two phones agree.
 */
export class Book {
  settings = DEFAULT_SETTINGS;
  /** The greatest entry stamp seen. */
  lastEntryStamp = 0;
  private readonly directory = new Directory();
  private readonly timeline = new Timeline();
  private readonly ledger = new Ledger();

  /** Takes each record in place of the one with its id. */
  apply(records: readonly BookRecord[]): void {
    this.load(tablesOf(records));
  }

  /** As `apply`, for one batch of tables. */
  load(tables: readonly RecordTable[]): void {
    const seenStamp = this.lastEntryStamp;
    const { partyCount } = this.directory;
    const linesOf = lineReader(tables[0]?.words ?? [], this.directory, this.timeline);
    for (const table of tables) {
      this.lastEntryStamp = Math.max(this.lastEntryStamp, table.outline.lastStamp);
      if (table.outline.columns.date) {
        this.ledger.put(table, linesOf(table), seenStamp);
        continue;
      }
      for (const record of recordsIn([table])) {
        if (record.type === 'settings') this.settings = record;
        else if ('name' in record) this.directory.put(record);
      }
    }
    this.ledger.settle(this.directory.partyCount > partyCount);
  }

  /** Looks at the book as it would be with these edits, and leaves it as it was. */
  trial<Result>(edits: readonly BookRecord[], look: () => Result): Result {
    const originals = edits.flatMap((edit) => this.stored(edit.id, edit) ?? []);
    this.apply(edits);
    try {
      return look();
    } finally {
      this.apply(originals);
    }
  }

  /** Apart from the settings record, which is always there. */
  get recordCount(): number {
    return this.directory.partyCount + this.ledger.lineCount;
  }

  /** A record as stored, deleted or not. Whatever else is known of it speeds the search. */
  stored(
    id: string,
    known?: Partial<Pick<BookRecord, 'type' | 'entryStamp'>>,
  ): BookRecord | undefined {
    if (id === this.settings.id) return this.settings;
    const listing = this.directory.find(id);
    const line = listing ? undefined : this.ledger.index.find(id, known);
    return line ? recordOf(line) : listing?.party;
  }

  /** In entry order. */
  allStored(): BookRecord[] {
    return [
      this.settings,
      ...this.directory.all(),
      ...Array.from(this.ledger.index.all(), recordOf),
    ].sort(byEntryOrder);
  }

  /** A record that is not deleted, or that a live record still names. */
  live(id: string, type?: RecordType): BookRecord | undefined {
    const record = this.stored(id, { type });
    return record && (!record.deleted || this.isInUse(record)) ? record : undefined;
  }

  find<T extends RecordType>(type: T, id: string | null | undefined): RecordOf<T> | undefined {
    const record = id ? this.live(id, type) : undefined;
    return record?.type === type ? (record as RecordOf<T>) : undefined;
  }

  isInUse(record: BookRecord): boolean {
    if (record.type === 'due') return Boolean(this.ledger.index.find(record.id, record)?.next);
    return 'name' in record && this.directory.isInUse(record);
  }

  /** The live markets, teams, SRs or shops, in name order. */
  parties<T extends PartyType>(type: T): RecordOf<T>[] {
    return this.directory.live(type);
  }

  /** Empty for a party that has not been pulled yet. */
  nameOf(partyId: string): string {
    return this.directory.find(partyId)?.party?.name ?? '';
  }

  /** An entry as it counts; undefined if it is deleted or still waits for a pull. */
  entry(id: string): Entry | undefined {
    const line = this.directory.find(id) ? undefined : this.ledger.index.find(id);
    return line?.countsOn ? entryOf(line) : undefined;
  }

  balanceOf(dueId: string): DueBalance | undefined {
    const line = this.ledger.index.find(dueId, { type: 'due' });
    return line?.kind === 'due' && line.countsOn ? balanceOf(line) : undefined;
  }

  /** In no particular order. */
  paymentsOn(dueId: string): Payment[] {
    const line = this.ledger.index.find(dueId, { type: 'due' });
    return line?.kind === 'due' && line.countsOn ? collectionsOf(line).map(paymentOf) : [];
  }

  /** Open and partial dues, whatever their dates, in no particular order. */
  openDues(of: Omit<Selection, 'range' | 'types'> = {}): DueBalance[] {
    return this.ledger.openDues().filter(lineTest(of, this.directory)).map(balanceOf);
  }

  goodsNumbered(allocationNo: string): RecordOf<'goodsReceipt'>[] {
    return this.ledger.allocations.find(allocationNo);
  }

  fundOf(srId: string): number {
    return this.directory.find(srId)?.replay?.fund ?? 0;
  }

  /** An SR's payments in entry order, from the first with at least this entry stamp. */
  paymentsOf(srId: string, sinceStamp = 0): Payment[] {
    return (this.directory.find(srId)?.replay?.since(sinceStamp) ?? []).map(paymentOf);
  }

  /** Payments whose split, SR or shop is not what a person last confirmed. */
  unconfirmedPayments(): Payment[] {
    return this.ledger.unconfirmed().map(paymentOf);
  }

  /** Dues, shops, SRs and teams that one phone deleted while another used them. */
  revived(): BookRecord[] {
    const parties = this.directory.all().filter((party) => party.deleted && this.isInUse(party));
    return [...parties, ...[...this.ledger.deletedDues].filter(isLive).map(recordOf)];
  }

  totals(selection: Omit<Selection, 'types'>): Totals {
    const { marketId, range = ALL_TIME, shopId, srId, teamId } = selection;
    if (!shopId && !srId && !teamId) return this.timeline.totals(marketId, range);
    const sum = noTotals();
    this.tally(selection, 'market').forEach((totals) => addTotals(sum, totals));
    return sum;
  }

  /** Totals by the id of each shop or SR with an entry. */
  totalsBy(party: 'shop' | 'sr', selection: Selection): Map<string, Totals> {
    const tallied = this.tally(selection, party === 'shop' ? 'other' : 'sr');
    return new Map([...tallied].map(([{ id }, totals]) => [id, totals]));
  }

  /** The days that have any entry, newest first. */
  activeDays(range: DayRange): Day[] {
    return Array.from(this.timeline.days(range), ({ key }) => key);
  }

  /**
   * Newest day first, and unordered within a day. Read it at once: it walks the book as it goes.
   */
  *days(selection: Selection): Generator<{ day: Day; entries: Entry[] }> {
    const isMeant = lineTest(selection, this.directory);
    for (const { key, lines } of this.timeline.days(selection.range ?? ALL_TIME)) {
      const meant = lines.filter(isMeant);
      if (meant.length > 0) yield { day: key, entries: meant.map(entryOf) };
    }
  }

  entries(selection: Selection): Entry[] {
    return [...this.days(selection)].flatMap(({ entries }) => entries);
  }

  private tally(selection: Selection, party: LineParty): TotalsByParty {
    const isMeant = lineTest(selection, this.directory);
    const tallied: TotalsByParty = new Map();
    for (const { lines } of this.timeline.days(selection.range ?? ALL_TIME))
      totalsByParty(lines.filter(isMeant), party, tallied);
    return tallied;
  }
}
