import type { RecordTable } from '../records/RecordTable';
import { AllocationIndex } from './AllocationIndex';
import { LineIndex } from './LineIndex';
import { collectionsOf, idOf, isDeleted, type Line, stampOf } from './lines';
import { SrReplay } from './SrReplay';
import { countOn } from './Timeline';

const A_DUE = { type: 'due' } as const;

/** Decides which entries count, and keeps dues and funds replayed. */
export class Ledger {
  readonly index = new LineIndex();
  readonly allocations = new AllocationIndex();
  lineCount = 0;
  private readonly replays: SrReplay[] = [];
  /** Live entries whose shop, SR or market has not been pulled yet. */
  private readonly awaitingParty = new Set<Line>();
  private readonly awaitingDue = new Set<Line>();
  /** A collection from another phone can bring any of these back. */
  readonly deletedDues = new Set<Line>();
  /** Brought up to date only when read, as most dues of a book being opened are long paid. */
  private readonly open = new Set<Line>();
  private readonly perhapsOpened: Line[] = [];

  /**
   * Takes a table's entries in. Only one stamped up to `seenStamp` can replace one already here.
   */
  put(table: RecordTable, read: readonly Line[], seenStamp: number): void {
    const lines =
      table.outline.firstStamp > seenStamp
        ? read
        : read.filter((line) => !this.replaceEarlier(line));
    this.index.add(table, lines);
    this.lineCount += lines.length;
    lines.forEach(table.outline.type === 'collection' ? this.enterCollection : this.enter);
  }

  /** Brings every balance up to date, after any number of tables and parties have been put. */
  settle(hasNewParties: boolean): void {
    for (const line of [...this.awaitingDue, ...(hasNewParties ? this.awaitingParty : [])])
      this.change(line);
    for (const replay of this.replays) replay.play(this.perhapsOpened);
  }

  openDues(): readonly Line[] {
    for (const due of this.perhapsOpened.splice(0)) if (isOpen(due)) this.open.add(due);
    for (const due of this.open) if (!isOpen(due)) this.open.delete(due);
    return [...this.open];
  }

  unconfirmed(): Line[] {
    return this.replays.flatMap((replay) => replay.unconfirmed());
  }

  /** The earlier line takes the new one's place, so that its collections still point at it. */
  private replaceEarlier(line: Line): boolean {
    const earlier = this.index.find(idOf(line), {
      type: line.table.outline.type,
      entryStamp: stampOf(line),
    });
    if (earlier) this.change(earlier, () => Object.assign(earlier, line, { next: earlier.next }));
    return Boolean(earlier);
  }

  /** Takes a line out of every figure, changes it, and enters it afresh. */
  private change(line: Line, alter?: () => unknown): void {
    const isCollection = line.table.outline.type === 'collection';
    if (isCollection) this.withdrawCollection(line);
    else this.withdraw(line);
    (isCollection ? this.awaitingDue : this.awaitingParty).delete(line);
    alter?.();
    (isCollection ? this.enterCollection : this.enter)(line);
  }

  private readonly enter = (line: Line): void => {
    const { kind, market, sr, other } = line;
    if (isDeleted(line)) {
      if (kind === 'due') this.deletedDues.add(line);
      if (!isLive(line)) return;
    }
    sr.useCount += 1;
    other.useCount += 1;
    if (!market.isPulled || !sr.isPulled || !(other.isPulled || kind === 'goodsReceipt')) {
      this.awaitingParty.add(line);
      return;
    }
    countOn(line, line.dated);
    if (kind === 'goodsReceipt') this.allocations.add(line);
    if (kind !== 'due') return;
    this.perhapsOpened.push(line);
    if (line.next) for (const collection of collectionsOf(line)) this.queue(collection, line);
  };

  private withdraw(line: Line): void {
    this.deletedDues.delete(line);
    if (!isLive(line)) return;
    line.sr.useCount -= 1;
    line.other.useCount -= 1;
    if (line.countsOn) collectionsOf(line).forEach(unqueue);
    countOn(line, null);
  }

  private readonly enterCollection = (line: Line): void => {
    if (isDeleted(line)) return;
    const due = this.index.find(line.table.wordAt('dueId', line.row) as string, A_DUE);
    if (due?.kind !== 'due') {
      this.awaitingDue.add(line);
    } else if (isDeleted(due)) {
      // A deleted due lives or not by its collections.
      this.change(due, () => chain(line, due));
    } else {
      chain(line, due);
      if (due.countsOn) this.queue(line, due);
    }
  };

  private withdrawCollection(line: Line): void {
    const { due } = line;
    if (due) this.change(due, () => unchain(line, due));
  }

  private queue(collection: Line, { market, sr, other }: Line): void {
    collection.market = market;
    collection.sr = sr;
    collection.other = other;
    if (!sr.replay) this.replays.push((sr.replay = new SrReplay()));
    sr.replay.insert(collection);
  }
}

/** Not deleted, or a due that still has collections. */
export function isLive(line: Line): boolean {
  return !isDeleted(line) || (line.kind === 'due' && line.next !== null);
}

const isOpen = (due: Line) => due.applied < due.amount && due.countsOn !== null;

function unqueue(collection: Line): void {
  collection.sr.replay?.remove(collection);
  countOn(collection, null);
}

function chain(collection: Line, due: Line): void {
  collection.due = due;
  collection.next = due.next;
  due.next = collection;
}

function unchain(collection: Line, due: Line): void {
  const before = [due, ...collectionsOf(due)].find(({ next }) => next === collection);
  if (before) before.next = collection.next;
  collection.due = collection.next = null;
}
