import { countBefore, obtain, removeItem } from '../lists';
import type { Day, DayRange } from '../time/days';
import type { Entry } from './entries';
import {
  addTotals,
  noTotals,
  type Totals,
  type TotalsByMarket,
  totalsByMarket,
  totalsIn,
} from './totals';

/** All time, a year, a month or a day. Its key is the start that its days share. */
interface Span {
  readonly key: string;
  readonly parent: Span | null;
  /** In calendar order; a day has none. */
  readonly children: Span[];
  /** Only a day has any. */
  readonly entries: Entry[];
  /** Worked out on first use and forgotten when an entry within changes. */
  totals: TotalsByMarket | null;
}

export interface DayEntries {
  readonly day: Day;
  /** In no particular order. */
  readonly entries: readonly Entry[];
}

const DAY_LENGTH = 'YYYY-MM-DD'.length;

/** The counted entries by day, with totals that cost the same however long the book is. */
export class Timeline {
  private readonly root: Span = { key: '', parent: null, children: [], entries: [], totals: null };
  private readonly spans = new Map([['', this.root]]);

  add(entry: Entry): void {
    this.changing(entry.date).push(entry);
  }

  remove(entry: Entry): void {
    removeItem(this.changing(entry.date), entry);
  }

  totals(marketId: string | null, range: DayRange): Totals {
    const parts: TotalsByMarket[] = [];
    const addFrom = (span: Span) => {
      for (const child of span.children) {
        const first = edgeDay(child, 0);
        const last = edgeDay(child, -1);
        if (first >= range.from && last <= range.to) parts.push(wholeTotals(child));
        else if (last >= range.from && first <= range.to) addFrom(child);
      }
    };
    addFrom(this.root);
    return totalsIn(parts, marketId);
  }

  /** Newest day first, and lazily, so that a list reads only as far as it shows. */
  *days(range: DayRange, span = this.root): Generator<DayEntries> {
    for (const child of [...span.children].reverse()) {
      const { key, entries } = child;
      if (key > range.to || key < range.from.slice(0, key.length)) continue;
      if (key.length < DAY_LENGTH) yield* this.days(range, child);
      else if (entries.length > 0) yield { day: key, entries };
    }
  }

  private changing(day: Day): Entry[] {
    const daySpan = this.spans.get(day) ?? this.createSpan(day);
    // A span has totals only if all within it have, so the first without any ends the climb.
    for (let span: Span | null = daySpan; span?.totals; span = span.parent) span.totals = null;
    return daySpan.entries;
  }

  private createSpan(key: string): Span {
    const parentKey = key.slice(0, Math.max(0, key.lastIndexOf('-')));
    const parent = this.spans.get(parentKey) ?? this.createSpan(parentKey);
    const span: Span = { key, parent, children: [], entries: [], totals: new Map() };
    const position = countBefore(parent.children, (sibling) => sibling.key < key);
    parent.children.splice(position, 0, span);
    this.spans.set(key, span);
    return span;
  }
}

function edgeDay(span: Span, end: 0 | -1): Day {
  const child = span.children.at(end);
  return child ? edgeDay(child, end) : span.key;
}

function wholeTotals(span: Span): TotalsByMarket {
  if (span.totals) return span.totals;
  const markets = totalsByMarket(span.entries);
  for (const child of span.children) {
    wholeTotals(child).forEach((totals, id) => addTotals(obtain(markets, id, noTotals), totals));
  }
  return (span.totals = markets);
}
