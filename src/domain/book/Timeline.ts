import { countBefore, obtain, removeItem } from '../lists';
import type { Day, DayRange } from '../time/days';
import type { Line } from './lines';
import { addTotals, noTotals, type Totals, type TotalsByParty, totalsByParty } from './totals';

/** All time, a year, a month or a day. Its key is the start that its days share. */
export interface Span {
  readonly key: string;
  /** The key as a number, for comparing days quickly. */
  readonly order: number;
  readonly parent: Span | null;
  /** In calendar order; a day has none. */
  readonly children: Span[];
  /** Only a day has lines, in no particular order. */
  readonly lines: Line[];
  /** By market; worked out on first use, and forgotten when a line within changes. */
  totals: TotalsByParty | null;
}

const DAY_LENGTH = 'YYYY-MM-DD'.length;

function newSpan(key: string, parent: Span | null): Span {
  return {
    key,
    order: Number(key.replace(/-/g, '')),
    parent,
    children: [],
    lines: [],
    totals: null,
  };
}

/** Moves a line to the day that it counts on, or with null out of every figure. */
export function countOn(line: Line, day: Span | null): void {
  if (line.countsOn) {
    removeItem(line.countsOn.lines, line);
    forgetTotals(line.countsOn);
  }
  line.countsOn = day;
  if (!day) return;
  day.lines.push(line);
  // A year has totals only if its months have.
  if (day.totals ?? day.parent?.totals) forgetTotals(day);
}

function forgetTotals(from: Span): void {
  for (let span: Span | null = from; span; span = span.parent) span.totals = null;
}

/** The counted lines by day, with totals that cost the same however long the book is. */
export class Timeline {
  private readonly root = newSpan('', null);
  private readonly spans = new Map([['', this.root]]);

  readonly spanOf = (key: string): Span =>
    obtain(this.spans, key, () => {
      const parent = this.spanOf(key.slice(0, Math.max(0, key.lastIndexOf('-'))));
      const span = newSpan(key, parent);
      parent.children.splice(
        countBefore(parent.children, (sibling) => sibling.key < key),
        0,
        span,
      );
      forgetTotals(parent);
      return span;
    });

  totals(marketId: string | null | undefined, range: DayRange): Totals {
    const sum = noTotals();
    const addFrom = (span: Span) => {
      for (const child of span.children) {
        const first = edgeDay(child, 0);
        const last = edgeDay(child, -1);
        if (last < range.from || first > range.to) continue;
        if (first < range.from || last > range.to) addFrom(child);
        else
          wholeTotals(child).forEach(
            (totals, { id }) => (!marketId || id === marketId) && addTotals(sum, totals),
          );
      }
    };
    addFrom(this.root);
    return sum;
  }

  /** The days that have lines, newest first and lazily, so that a list reads only what it shows. */
  *days(range: DayRange, span = this.root): Generator<Span> {
    for (const child of [...span.children].reverse()) {
      const { key } = child;
      if (key > range.to || key < range.from.slice(0, key.length)) continue;
      if (key.length < DAY_LENGTH) yield* this.days(range, child);
      else if (child.lines.length > 0) yield child;
    }
  }
}

function edgeDay(span: Span, end: 0 | -1): Day {
  const child = span.children.at(end);
  return child ? edgeDay(child, end) : span.key;
}

function wholeTotals(span: Span): TotalsByParty {
  if (span.totals) return span.totals;
  const markets = totalsByParty(span.lines, 'market');
  for (const child of span.children) {
    // Few days are ever asked for alone, so a month is added up straight from their lines.
    if (child.key.length === DAY_LENGTH) totalsByParty(child.lines, 'market', markets);
    else
      wholeTotals(child).forEach((totals, market) =>
        addTotals(obtain(markets, market, noTotals), totals),
      );
  }
  return (span.totals = markets);
}
