import { countBefore } from '../lists';
import { fundChangeOf, isEnteredBefore, type Line, stampOf } from './lines';
import { countOn, type Span } from './Timeline';

/**
 * One SR's collections, played in entry order. A change rewinds only as far as the first
 * collection it can affect, so a new entry costs one step however long the book is.
 */
export class SrReplay {
  fund = 0;
  private readonly collections: Line[] = [];
  private playedCount = 0;
  /** Where the fund first grew on a later day than before, and on which. */
  private readonly growth: { place: number; day: Span }[] = [];
  private comparedCount = 0;
  private unconfirmedPlaces: number[] = [];

  insert(line: Line): void {
    const { collections } = this;
    const last = collections[collections.length - 1];
    if (!last || isEnteredBefore(last, line)) collections.push(line);
    else collections.splice(this.rewindTo(line), 0, line);
  }

  remove(line: Line): void {
    this.collections.splice(this.rewindTo(line), 1);
  }

  since(stamp: number): Line[] {
    return this.collections.slice(countBefore(this.collections, (line) => stampOf(line) < stamp));
  }

  /** Plays what is not played yet. A due that a rewind left open again is added to `reopened`. */
  play(reopened: Line[]): void {
    const { collections, growth } = this;
    let { fund } = this;
    let fundGrewOn = growth.at(-1)?.day;
    for (let place = this.playedCount; place < collections.length; place++) {
      const line = collections[place] as Line;
      const due = line.due as Line;
      const isCredit = line.kind === 'credit';
      const offered = isCredit && fund < line.amount ? fund : line.amount;
      const remainder = due.amount - due.applied;
      const applied = offered < remainder ? offered : remainder;
      const fundChange = (isCredit ? 0 : offered) - applied;

      let day = line.dated.order > due.dated.order ? line.dated : due.dated;
      if (isCredit && fundGrewOn && fundGrewOn.order > day.order) day = fundGrewOn;
      if (fundChange > 0 && (!fundGrewOn || day.order > fundGrewOn.order))
        growth.push({ place, day: (fundGrewOn = day) });

      fund += fundChange;
      due.applied += applied;
      // Most of a replay comes out as before, and then that day's totals stay worked out.
      if (line.countsOn === day && line.applied === applied) continue;
      if (applied < line.applied) reopened.push(due);
      line.applied = applied;
      countOn(line, day);
    }
    this.fund = fund;
    this.playedCount = collections.length;
  }

  /** Collections whose split, SR or shop is not what a person last confirmed. */
  unconfirmed(): Line[] {
    for (; this.comparedCount < this.collections.length; this.comparedCount++) {
      if (!isAsConfirmed(this.collections[this.comparedCount] as Line))
        this.unconfirmedPlaces.push(this.comparedCount);
    }
    return this.unconfirmedPlaces.map((place) => this.collections[place] as Line);
  }

  /** Undoes every collection from this one's place on, and returns that place. */
  private rewindTo(line: Line): number {
    const place = countBefore(this.collections, (other) => isEnteredBefore(other, line));
    for (; this.playedCount > place; this.playedCount--) {
      const undone = this.collections[this.playedCount - 1] as Line;
      (undone.due as Line).applied -= undone.applied;
      this.fund -= fundChangeOf(undone);
    }
    this.growth.length = countBefore(this.growth, (grew) => grew.place < place);
    this.comparedCount = Math.min(this.comparedCount, place);
    this.unconfirmedPlaces = this.unconfirmedPlaces.filter((earlier) => earlier < place);
    return place;
  }
}

function isAsConfirmed(line: Line): boolean {
  const { table, row, applied, sr, other } = line;
  const { appliedToDue, toFund } = table.outline.columns;
  return (
    appliedToDue?.[row] === applied &&
    toFund?.[row] === Math.max(0, fundChangeOf(line)) &&
    table.wordAt('srId', row) === sr.id &&
    table.wordAt('shopId', row) === other.id
  );
}
