import { formatPlainDecimal } from '../money/formatAmount';
import { type Cell, type Column, COLUMN_KINDS, type ReportTable, type Term } from './report';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[=+\-@\t\r]/;

export interface CsvWords {
  column(column: Column): string;
  term(term: Term): string;
}

/** RFC 4180, with an apostrophe before whatever a spreadsheet would run as a formula. */
function textCell(text: string): string {
  const inert = FORMULA_START.test(text) ? `'${text}` : text;
  // Where Excel splits on semicolons, an unquoted one would start a new cell.
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

function cellOf(column: Column, cell: Cell, words: CsvWords): string {
  if (cell === null || cell === undefined) return '';
  switch (COLUMN_KINDS[column]) {
    case 'amount':
    case 'balance':
      return formatPlainDecimal(Number(cell));
    case 'month':
      return String(cell).slice(0, 'YYYY-MM'.length);
    case 'term':
      return textCell(words.term(cell as Term));
    default:
      return textCell(String(cell));
  }
}

export function csvOf({ columns, rows }: ReportTable, words: CsvWords): string {
  const header = columns.map((column) => textCell(words.column(column))).join(',');
  const lines = rows.map((row) =>
    columns.map((column) => cellOf(column, row[column], words)).join(','),
  );
  return `${BYTE_ORDER_MARK}${[header].concat(lines).join('\r\n')}\r\n`;
}
