import type { RecordType } from '../records/schema';
import type { DayRange } from '../time/days';
import type { Directory } from './Directory';
import type { Line } from './lines';

/** Which entries are meant. What is left out, or null, narrows nothing. */
export interface Selection {
  readonly range?: DayRange;
  readonly types?: readonly RecordType[];
  /** A transfer belongs to both its markets. */
  readonly marketId?: string | null;
  readonly shopId?: string | null;
  readonly srId?: string | null;
  /** An entry with an SR belongs to the team that the SR is now in. */
  readonly teamId?: string | null;
}

/** Tests all of a selection but its range. */
export function lineTest(
  { types, marketId, shopId, srId, teamId }: Selection,
  directory: Directory,
) {
  const [market, shop, sr, team] = [marketId, shopId, srId, teamId].map((id) =>
    id ? directory.listingOf(id) : null,
  );
  return (line: Line): boolean =>
    (!shop || line.other === shop) &&
    (!sr || line.sr === sr) &&
    (!market || line.market === market || line.other === market) &&
    (!types || types.includes(line.table.outline.type)) &&
    (!team ||
      line.other === team ||
      (line.sr.party?.type === 'sr' && line.sr.party.teamId === teamId));
}
