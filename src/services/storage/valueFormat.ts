import { type Outline, RecordTable } from '../../domain/records/RecordTable';
import { OpenError } from './types';

/** Raise it with any change to what a value holds, and keep reading the earlier ones. */
const FORMAT_VERSION = 1;
const NEWLINE = 0x0a;

interface Header {
  readonly format: number;
  readonly words: readonly string[];
  readonly outlines: readonly Outline[];
}

export type Value<Notes> = Notes & { readonly tables: readonly RecordTable[] };

const parseLine = (bytes: Uint8Array) => JSON.parse(new TextDecoder().decode(bytes));

/** Lines of JSON: a header with the notes and every table's outline, then each table's details. */
export function encodeValue({ tables, ...notes }: Value<object>): Uint8Array {
  const header: Header = {
    format: FORMAT_VERSION,
    ...notes,
    words: tables[0]?.words ?? [],
    outlines: tables.map(({ outline }) => outline),
  };
  const lines = [header, ...tables.map(({ details }) => details)];
  return new TextEncoder().encode(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
}

/** Reads only the header. A table's details stay as bytes until one of its records is asked for. */
export function decodeValue<Notes>(bytes: Uint8Array): Value<Notes> {
  let start = 0;
  const nextLine = () => bytes.subarray(start, (start = bytes.indexOf(NEWLINE, start) + 1));

  const { format, words, outlines, ...notes }: Header = parseLine(nextLine());
  if (format > FORMAT_VERSION) throw new OpenError('newerFormat');
  // Each line is copied, so that the header's bytes can be let go.
  const tables = outlines.map((outline) => tableFrom(outline, words, new Uint8Array(nextLine())));
  return { ...(notes as Notes), tables };
}

function tableFrom(outline: Outline, words: readonly string[], details: Uint8Array): RecordTable {
  return new RecordTable(outline, words, () => parseLine(details));
}
