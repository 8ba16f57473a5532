import type { RecordTable } from '../records/RecordTable';
import type { Directory, Listing } from './Directory';
import type { EntryKind } from './entries';
import type { Line } from './lines';
import type { Span, Timeline } from './Timeline';

const NO_COLUMN: readonly number[] = [];

/** Makes lines, not yet counted, from the entry tables of a batch. Each word is looked up once. */
export function lineReader(
  words: readonly string[],
  { listingOf, nobody }: Directory,
  { spanOf }: Timeline,
) {
  const listings = new Array<Listing>(words.length);
  const spans = new Array<Span>(words.length);
  const fromFund = words.indexOf('fund');
  const listingAt = (place = 0) => (listings[place] ??= listingOf(words[place] as string));

  return (table: RecordTable): Line[] => {
    const { type, columns } = table.outline;
    const named = type === 'collection' ? {} : columns;
    const markets = named.marketId ?? named.fromMarketId;
    const srs = named.srId;
    const others = named.shopId ?? named.teamId ?? named.toMarketId;
    const { method: methods, source: sources } = columns;
    const days = columns.date ?? NO_COLUMN;

    return (columns.amount ?? columns.value ?? NO_COLUMN).map((amount, row): Line => {
      const day = days[row] as number;
      return {
        table,
        row,
        kind: (methods
          ? words[methods[row] as number]
          : sources?.[row] === fromFund
            ? 'credit'
            : type) as EntryKind,
        amount,
        dated: (spans[day] ??= spanOf(words[day] as string)),
        market: markets ? listingAt(markets[row]) : nobody,
        sr: srs ? listingAt(srs[row]) : nobody,
        other: others ? listingAt(others[row]) : nobody,
        countsOn: null,
        due: null,
        next: null,
        applied: 0,
      };
    });
  };
}
