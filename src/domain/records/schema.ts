import type * as z from 'zod/mini';
import { CURRENCY_CODES, currencyOf, DEFAULT_CURRENCY_CODE } from '../money/currencies';
import {
  amount,
  cashCount,
  choice,
  day,
  degrees,
  flag,
  optionalText,
  portion,
  reference,
  text,
} from './fields';

export const DEPOSIT_METHODS = ['bank', 'mobile', 'cash'] as const;
export type DepositMethod = (typeof DEPOSIT_METHODS)[number];

/**
 * Every record type, described once: its TypeScript type, validation, form, stored columns and
 * cloud document follow from here. Parents stand before the types that name them.
 */
export const SCHEMA = {
  settings: { currencyCode: choice(CURRENCY_CODES), currencySymbol: text('name') },
  market: { name: text('name'), archived: flag },
  team: { name: text('name') },
  sr: { name: text('name'), phone: optionalText('line'), teamId: reference('team') },
  shop: {
    marketId: reference('market'),
    name: text('name'),
    owner: optionalText('line'),
    phone: optionalText('line'),
    address: optionalText('note'),
    lat: degrees(90),
    lng: degrees(180),
  },
  due: {
    shopId: reference('shop'),
    srId: reference('sr'),
    marketId: reference('market'),
    amount,
    date: day,
    note: optionalText('note'),
  },
  collection: {
    dueId: reference('due'),
    srId: reference('sr'),
    shopId: reference('shop'),
    amount,
    appliedToDue: portion,
    toFund: portion,
    source: choice(['cash', 'fund']),
    date: day,
  },
  cashReceipt: {
    srId: reference('sr'),
    marketId: reference('market'),
    amount,
    date: day,
    note: optionalText('note'),
    denominations: cashCount,
  },
  deposit: {
    marketId: reference('market'),
    method: choice(DEPOSIT_METHODS),
    amount,
    reference: optionalText('line'),
    date: day,
    note: optionalText('note'),
    denominations: cashCount,
  },
  goodsReceipt: {
    allocationNo: text('line'),
    teamId: reference('team'),
    marketId: reference('market'),
    value: amount,
    date: day,
  },
  return: {
    shopId: reference('shop'),
    srId: reference('sr'),
    marketId: reference('market'),
    value: amount,
    reason: optionalText('note'),
    date: day,
  },
  marketTransfer: {
    fromMarketId: reference('market'),
    toMarketId: reference('market'),
    value: amount,
    date: day,
    note: optionalText('note'),
  },
};

export type Schema = typeof SCHEMA;
export type RecordType = keyof Schema;
export const RECORD_TYPES = Object.keys(SCHEMA) as RecordType[];

export type FieldSpec = { [T in RecordType]: Schema[T][keyof Schema[T]] }[RecordType];

export function fieldsOf(type: RecordType): [name: string, spec: FieldSpec][] {
  return Object.entries(SCHEMA[type]);
}

/** Orders the edits of one field. The counter outranks the time, which outranks the device. */
export type EditStamp = readonly [counter: number, atMs: number, deviceId: string];
export type Stamps = Readonly<Record<string, EditStamp>>;
/** Shared by every record never edited, which is nearly all of them. */
export const NO_STAMPS: Stamps = Object.freeze({});

export type FieldsOf<T extends RecordType> = {
  readonly [Name in keyof Schema[T]]: Schema[T][Name] extends { stored: infer Stored }
    ? z.output<Stored>
    : never;
};

interface CommonFields<T extends RecordType> {
  readonly type: T;
  readonly id: string;
  /** The phone's time, in milliseconds. */
  readonly createdAt: number;
  /** Orders the replay, and never changes. */
  readonly entryStamp: number;
  readonly deleted: boolean;
  readonly stamps: Stamps;
}

export type RecordOf<T extends RecordType> = {
  [Type in RecordType]: CommonFields<Type> & FieldsOf<Type>;
}[T];
export type BookRecord = RecordOf<RecordType>;

export type Settings = RecordOf<'settings'>;
export type Market = RecordOf<'market'>;
export type Team = RecordOf<'team'>;
export type Sr = RecordOf<'sr'>;
export type Shop = RecordOf<'shop'>;
export type Due = RecordOf<'due'>;
export type Collection = RecordOf<'collection'>;
export type CashReceipt = RecordOf<'cashReceipt'>;
export type Deposit = RecordOf<'deposit'>;
export type GoodsReceipt = RecordOf<'goodsReceipt'>;
export type MarketTransfer = RecordOf<'marketTransfer'>;

/** The named things that entries refer to. */
export type PartyType = 'market' | 'team' | 'sr' | 'shop';
export type Party = RecordOf<PartyType>;

/** The dated records that carry money. */
export type EntryType = Exclude<RecordType, PartyType | 'settings'>;
export type EntryRecord = RecordOf<EntryType>;

/** Every phone starts from this same record and only edits it, so no two can create their own. */
export const DEFAULT_SETTINGS: Settings = {
  type: 'settings',
  id: 'settings',
  createdAt: 0,
  entryStamp: 0,
  deleted: false,
  stamps: NO_STAMPS,
  currencyCode: DEFAULT_CURRENCY_CODE,
  currencySymbol: currencyOf(DEFAULT_CURRENCY_CODE).symbol,
};

/** A record's fields by name, for code that walks the schema. */
export function valuesOf(record: object): Readonly<Record<string, unknown>> {
  return record as Record<string, unknown>;
}
