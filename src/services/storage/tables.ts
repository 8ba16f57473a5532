import { groupBy, obtain } from '../../domain/lists';
import {
  type BookRecord,
  type FieldSpec,
  fieldsOf,
  NO_STAMPS,
  RECORD_TYPES,
  type RecordType,
  type Stamps,
  valuesOf,
} from '../../domain/records/schema';

/** One type's records, column by column. */
interface Table {
  /** Places in `words`. */
  readonly ids: number[];
  /** Each is the step from the row before. */
  readonly entryStamps: number[];
  /** How far each `createdAt` lies behind its entry stamp, which is mostly 0. */
  readonly clockLags: number[];
  readonly fields: Record<string, unknown[]>;
  readonly edited: [row: number, deleted: boolean, stamps: Stamps][];
}

/** Records as they are stored. Ids, days and choices stand once, in `words`. */
export interface PackedRecords {
  readonly words: unknown[];
  readonly tables: Partial<Record<RecordType, Table>>;
}

const isWord = ({ kind }: FieldSpec) => kind === 'reference' || kind === 'day' || kind === 'choice';

export function packRecords(records: readonly BookRecord[]): PackedRecords {
  const places = new Map<unknown, number>();
  const nextPlace = () => places.size;
  const placeOf = (word: unknown) => obtain(places, word, nextPlace);

  const tables: PackedRecords['tables'] = {};
  for (const [type, rows] of groupBy(records, (record) => record.type)) {
    const columns = fieldsOf(type).map(([name, spec]) => {
      const cells = rows.map((row) => valuesOf(row)[name]);
      return [name, isWord(spec) ? cells.map(placeOf) : cells];
    });
    tables[type] = {
      ids: rows.map(({ id }) => placeOf(id)),
      entryStamps: rows.map(({ entryStamp }, row) => entryStamp - (rows[row - 1]?.entryStamp ?? 0)),
      clockLags: rows.map(({ entryStamp, createdAt }) => entryStamp - createdAt),
      fields: Object.fromEntries(columns),
      edited: rows.flatMap(({ deleted, stamps }, row): Table['edited'] =>
        deleted || Object.keys(stamps).length > 0 ? [[row, deleted, stamps]] : [],
      ),
    };
  }
  return { words: [...places.keys()], tables };
}

/** Parents come before the records that name them. */
export function unpackRecords({ words, tables }: PackedRecords): BookRecord[] {
  const byType = RECORD_TYPES.map((type) =>
    tables[type] ? unpackTable(type, tables[type], words) : [],
  );
  return ([] as BookRecord[]).concat(...byType);
}

type Row = Record<string, unknown>;

// Counted loops, because this runs for every cell at every launch, with no JIT to help it.
function unpackTable(type: RecordType, table: Table, words: unknown[]): BookRecord[] {
  const { ids, entryStamps, clockLags } = table;
  const blank: Row = {
    type,
    id: null,
    createdAt: null,
    entryStamp: null,
    deleted: false,
    stamps: NO_STAMPS,
  };
  for (const [name] of fieldsOf(type)) blank[name] = null;

  let entryStamp = 0;
  const rows = ids.map((id, index) => {
    const row = { ...blank };
    const lag = clockLags[index] as number;
    entryStamp += entryStamps[index] as number;
    row.id = words[id];
    row.entryStamp = entryStamp;
    row.createdAt = lag === 0 ? entryStamp : entryStamp - lag;
    return row;
  });

  for (const [name, spec] of fieldsOf(type)) {
    const cells = table.fields[name] ?? [];
    const lookUp = isWord(spec);
    for (let index = 0; index < cells.length; index++) {
      (rows[index] as Row)[name] = lookUp ? words[cells[index] as number] : cells[index];
    }
  }
  for (const [index, deleted, stamps] of table.edited)
    Object.assign(rows[index] as Row, { deleted, stamps });
  return rows as unknown as BookRecord[];
}
