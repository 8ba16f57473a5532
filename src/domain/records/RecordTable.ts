import { groupBy, obtain } from '../lists';
import {
  type BookRecord,
  type FieldSpec,
  fieldsOf,
  NO_STAMPS,
  RECORD_TYPES,
  type RecordType,
  type Stamps,
  valuesOf,
} from './schema';
import { byEntryOrder } from './stamps';

/** What the ledger needs of a table's records: nothing but numbers, which are quick to read. */
export interface Outline {
  readonly type: RecordType;
  readonly size: number;
  readonly firstStamp: number;
  readonly lastStamp: number;
  readonly deletedRows: readonly number[];
  /** By field: amounts as they are, and days, choices and ids as places in the table's words. */
  readonly columns: Readonly<Record<string, readonly number[]>>;
}

/** The rest of those records, which is read only when one of them is asked for. */
interface Details {
  /** Each entry stamp, as the step from the row before. */
  readonly stampSteps: readonly number[];
  /** How far each `createdAt` lies behind its entry stamp, which is mostly 0. */
  readonly clockLags: readonly number[];
  readonly stampsByRow: Readonly<Record<number, Stamps>>;
  readonly columns: Readonly<Record<string, readonly unknown[]>>;
}

type Storage = 'word' | 'number' | 'detail';

const STORAGE_BY_KIND: Partial<Record<FieldSpec['kind'], Storage>> = {
  reference: 'word',
  day: 'word',
  choice: 'word',
  money: 'number',
};

const LAYOUTS = new Map(
  RECORD_TYPES.map((type): [RecordType, { name: string; storage: Storage }[]] => [
    type,
    [
      // Collections name their dues, so the ledger needs those ids from the start.
      { name: 'id', storage: type === 'due' ? 'word' : 'detail' },
      ...fieldsOf(type).map(([name, { kind }]) => ({
        name,
        storage: STORAGE_BY_KIND[kind] ?? 'detail',
      })),
    ],
  ]),
);

/** Records of one type in entry order, by column. Each becomes an object only when asked for. */
export class RecordTable {
  private summedStamps: number[] | undefined;
  private loadedDetails: Details | undefined;

  constructor(
    readonly outline: Outline,
    /** Shared by the tables of one batch. */
    readonly words: readonly string[],
    private readonly loadDetails: () => Details,
    private readonly built: BookRecord[] = [],
  ) {}

  get entryStamps(): readonly number[] {
    let stamp = 0;
    return (this.summedStamps ??= this.details.stampSteps.map((step) => (stamp += step)));
  }

  get hasDetailsAtHand(): boolean {
    return this.built.length > 0;
  }

  get details(): Details {
    return (this.loadedDetails ??= this.loadDetails());
  }

  wordAt(field: string, row: number): string | undefined {
    return this.words[this.outline.columns[field]?.[row] ?? -1];
  }

  idAt(row: number): string {
    return (
      this.built[row]?.id ?? this.wordAt('id', row) ?? (this.details.columns.id?.[row] as string)
    );
  }

  recordAt(row: number): BookRecord {
    return (this.built[row] ??= this.build(row));
  }

  private build(row: number): BookRecord {
    const { outline, details } = this;
    const entryStamp = this.entryStamps[row] ?? 0;
    const record: Record<string, unknown> = {
      type: outline.type,
      createdAt: entryStamp - (details.clockLags[row] ?? 0),
      entryStamp,
      deleted: outline.deletedRows.includes(row),
      stamps: details.stampsByRow[row] ?? NO_STAMPS,
    };
    for (const { name, storage } of LAYOUTS.get(outline.type) ?? []) {
      record[name] =
        storage === 'word'
          ? this.wordAt(name, row)
          : (storage === 'number' ? outline : details).columns[name]?.[row];
    }
    return record as unknown as BookRecord;
  }
}

/** A table for each type among the records, parents before the types that name them. */
export function tablesOf(records: readonly BookRecord[]): RecordTable[] {
  const words: string[] = [];
  const places = new Map<unknown, number>();
  const placeOf = (word: unknown) => obtain(places, word, () => words.push(word as string) - 1);
  const byType = groupBy(records, ({ type }) => type);

  return RECORD_TYPES.flatMap((type) => {
    const rows = byType.get(type)?.sort(byEntryOrder);
    if (!rows) return [];
    const numbers: Record<string, number[]> = {};
    const rest: Record<string, unknown[]> = {};
    for (const { name, storage } of LAYOUTS.get(type) ?? []) {
      const cells = rows.map((record) => valuesOf(record)[name]);
      if (storage === 'detail') rest[name] = cells;
      else numbers[name] = storage === 'word' ? cells.map(placeOf) : (cells as number[]);
    }
    const outline: Outline = {
      type,
      size: rows.length,
      firstStamp: rows[0]?.entryStamp ?? 0,
      lastStamp: rows.at(-1)?.entryStamp ?? 0,
      deletedRows: rows.flatMap(({ deleted }, row) => (deleted ? row : [])),
      columns: numbers,
    };
    const details = (): Details => ({
      stampSteps: rows.map(({ entryStamp }, row) => entryStamp - (rows[row - 1]?.entryStamp ?? 0)),
      clockLags: rows.map(({ entryStamp, createdAt }) => entryStamp - createdAt),
      stampsByRow: Object.fromEntries(
        rows.flatMap(({ stamps }, row) => (Object.keys(stamps).length > 0 ? [[row, stamps]] : [])),
      ),
      columns: rest,
    });
    return new RecordTable(outline, words, details, rows);
  });
}

export function recordsIn(tables: readonly RecordTable[]): BookRecord[] {
  return tables.flatMap((table) =>
    Array.from({ length: table.outline.size }, (_, row) => table.recordAt(row)),
  );
}
