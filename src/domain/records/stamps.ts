import { compareText } from '../text';
import {
  type BookRecord,
  type EditStamp,
  type RecordType,
  SCHEMA,
  type Stamps,
  valuesOf,
} from './schema';

/** Fields that make sense only together share the stamp of the one named here. */
const STAMPED_WITH: Readonly<Record<string, string>> = {
  lng: 'lat',
  denominations: 'amount',
  toFund: 'appliedToDue',
  marketId: 'shopId',
  toMarketId: 'fromMarketId',
  currencySymbol: 'currencyCode',
};

export interface Editor {
  readonly nowMs: number;
  readonly deviceId: string;
}

export type Changes<R extends BookRecord> = Partial<
  Omit<R, 'type' | 'id' | 'createdAt' | 'entryStamp' | 'stamps'>
>;

function editableFields(type: RecordType): string[] {
  return ['deleted', ...Object.keys(SCHEMA[type])];
}

function stampKeyOf(type: RecordType, field: string): string {
  const partner = STAMPED_WITH[field];
  return partner && partner in SCHEMA[type] ? partner : field;
}

/** The keys that `stamps` may hold on a record of this type. */
export function stampKeysOf(type: RecordType): string[] {
  return editableFields(type).filter((field) => stampKeyOf(type, field) === field);
}

/** Field values are plain, but for a cash count, which is a flat map. */
function sameValue(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => valuesOf(a)[key] === valuesOf(b)[key]);
}

/** Stamps the fields that really change. Gives the same record back when none does. */
export function editRecord<R extends BookRecord>(
  record: R,
  changes: Changes<R>,
  { nowMs, deviceId }: Editor,
): R {
  const changed: Record<string, unknown> = {};
  const stamps: Record<string, EditStamp> = { ...record.stamps };
  for (const field of editableFields(record.type)) {
    const value = valuesOf(changes)[field];
    if (value === undefined || sameValue(value, valuesOf(record)[field])) continue;
    const key = stampKeyOf(record.type, field);
    changed[field] = value;
    stamps[key] = [Math.max(nowMs, (record.stamps[key]?.[0] ?? 0) + 1), nowMs, deviceId];
  }
  return Object.keys(changed).length === 0 ? record : { ...record, ...changed, stamps };
}

function outranks(stamp: EditStamp, rival: EditStamp | undefined): boolean {
  if (!rival) return true;
  return (stamp[0] - rival[0] || stamp[1] - rival[1] || compareText(stamp[2], rival[2])) > 0;
}

/** Last writer wins, field by field. Gives `ours` itself back when `theirs` adds nothing. */
export function mergeRecords<R extends BookRecord>(ours: R, theirs: R): R {
  const won: Stamps = Object.fromEntries(
    Object.entries(theirs.stamps).filter(([key, stamp]) => outranks(stamp, ours.stamps[key])),
  );
  const taken = editableFields(ours.type)
    .filter((field) => stampKeyOf(ours.type, field) in won)
    .map((field) => [field, valuesOf(theirs)[field]]);
  if (taken.length === 0) return ours;
  return { ...ours, ...Object.fromEntries(taken), stamps: { ...ours.stamps, ...won } };
}

interface Entered {
  readonly entryStamp: number;
  readonly id: string;
}

/** The order in which records were entered, the same on every phone. */
export function byEntryOrder(a: Entered, b: Entered): number {
  return a.entryStamp - b.entryStamp || compareText(a.id, b.id);
}
