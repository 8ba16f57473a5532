import { obtain } from '../lists';
import type { Party, PartyType, RecordOf } from '../records/schema';
import { compareText, foldText } from '../text';
import type { SrReplay } from './SrReplay';

/** What entries point at. It exists from the first mention of its id, pulled or not. */
export interface Listing {
  readonly id: string;
  party: Party | undefined;
  isPulled: boolean;
  /** How many live entries name it as their shop, SR or team. */
  useCount: number;
  /** An SR's collections. */
  replay: SrReplay | undefined;
}

const newListing = (id: string, isPulled = false): Listing => ({
  id,
  party: undefined,
  isPulled,
  useCount: 0,
  replay: undefined,
});

/** Markets, teams, SRs and shops. */
export class Directory {
  readonly nobody = newListing('', true);
  partyCount = 0;
  private readonly listings = new Map<string, Listing>();
  private readonly byName = new Map<PartyType, Party[]>();

  readonly listingOf = (id: string): Listing =>
    this.listings.get(id) ?? obtain(this.listings, id, () => newListing(id));

  find(id: string): Listing | undefined {
    return this.listings.get(id);
  }

  put(party: Party): void {
    const listing = this.listingOf(party.id);
    if (!listing.isPulled) this.partyCount += 1;
    listing.party = party;
    listing.isPulled = true;
    this.byName.delete(party.type);
  }

  all(): Party[] {
    return [...this.listings.values()].flatMap(({ party }) => party ?? []);
  }

  /** A market always is: it is archived, never deleted. */
  isInUse(party: Party): boolean {
    if (party.type === 'market' || this.listingOf(party.id).useCount > 0) return true;
    return party.type === 'team' && this.live('sr').some((sr) => sr.teamId === party.id);
  }

  /** In name order. One that was deleted but is still in use counts as live. */
  live<T extends PartyType>(type: T): RecordOf<T>[] {
    const all = obtain(this.byName, type, () => this.sortedByName(type));
    return all.filter((party) => !party.deleted || this.isInUse(party)) as RecordOf<T>[];
  }

  private sortedByName(type: PartyType): Party[] {
    return this.all()
      .flatMap((party) => (party.type === type ? { party, key: sortKey(party) } : []))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ party }) => party);
  }
}

/** Numbers are padded so that "Shop 2" stands before "Shop 10". */
function sortKey({ name, id }: Party): string {
  return `${foldText(name).replace(/\d+/g, (digits) => digits.padStart(9, '0'))}\0${id}`;
}
