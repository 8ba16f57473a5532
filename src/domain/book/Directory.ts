import { obtain, removeItem } from '../lists';
import type { Collection, EntryRecord, Party, PartyType, RecordOf } from '../records/schema';
import { compareText, foldText } from '../text';

/** A collection counts under its due's parties, so it is not linked to any of its own. */
export type LinkedRecord = Exclude<EntryRecord, Collection>;

interface Listing {
  /** Undefined until it is pulled. */
  party: Party | undefined;
  /** The live entries that name it. Markets are never deleted, so theirs are not kept. */
  readonly entries: LinkedRecord[];
}

const newListing = (): Listing => ({ party: undefined, entries: [] });

/** Markets, teams, SRs and shops, and which live entries name each. */
export class Directory {
  private readonly listings = new Map<string, Listing>();
  private readonly byName = new Map<PartyType, Party[]>();

  put(party: Party): void {
    obtain(this.listings, party.id, newListing).party = party;
    this.byName.delete(party.type);
  }

  /** Returns whether the entry's shop, SR and markets have all been pulled. */
  link(entry: LinkedRecord): boolean {
    switch (entry.type) {
      case 'due':
      case 'return': {
        const hasShop = this.listUnder(entry.shopId, entry);
        return this.listUnder(entry.srId, entry) && hasShop && this.has(entry.marketId);
      }
      case 'cashReceipt':
        return this.listUnder(entry.srId, entry) && this.has(entry.marketId);
      case 'goodsReceipt':
        this.listUnder(entry.teamId, entry);
        return this.has(entry.marketId);
      case 'deposit':
        return this.has(entry.marketId);
      case 'marketTransfer':
        return this.has(entry.fromMarketId) && this.has(entry.toMarketId);
    }
  }

  unlink(entry: LinkedRecord): void {
    if ('shopId' in entry) removeItem(this.entriesOf(entry.shopId), entry);
    if ('srId' in entry) removeItem(this.entriesOf(entry.srId), entry);
    if ('teamId' in entry) removeItem(this.entriesOf(entry.teamId), entry);
  }

  entriesOf(partyId: string): LinkedRecord[] {
    return this.listings.get(partyId)?.entries ?? [];
  }

  isInUse(party: Party): boolean {
    if (party.type === 'market' || this.entriesOf(party.id).length > 0) return true;
    return party.type === 'team' && this.live('sr').some((sr) => sr.teamId === party.id);
  }

  /** In name order. One that was deleted but is still in use counts as live. */
  live<T extends PartyType>(type: T): RecordOf<T>[] {
    const all = obtain(this.byName, type, () => this.sortedByName(type));
    return all.filter((party) => !party.deleted || this.isInUse(party)) as RecordOf<T>[];
  }

  private sortedByName(type: PartyType): Party[] {
    return [...this.listings.values()]
      .flatMap(({ party }) => (party?.type === type ? [{ party, key: sortKey(party) }] : []))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ party }) => party);
  }

  private has(partyId: string): boolean {
    return this.listings.get(partyId)?.party !== undefined;
  }

  private listUnder(partyId: string, entry: LinkedRecord): boolean {
    const listing = obtain(this.listings, partyId, newListing);
    listing.entries.push(entry);
    return listing.party !== undefined;
  }
}

/** Numbers are padded so that "Shop 2" stands before "Shop 10". */
function sortKey({ name, id }: Party): string {
  return `${foldText(name).replace(/\d+/g, (digits) => digits.padStart(9, '0'))}\0${id}`;
}
