import type { RecordTable } from '../records/RecordTable';
import type { RecordType } from '../records/schema';
import { idOf, type Line } from './lines';

interface Hint {
  readonly type?: RecordType;
  readonly entryStamp?: number;
}

/** Finds lines by id. A table's ids are read only once a search reaches it, newest table first. */
export class LineIndex {
  private readonly byId = new Map<string, Line>();
  private readonly unread: { table: RecordTable; lines: readonly Line[] }[] = [];

  add(table: RecordTable, lines: readonly Line[]): void {
    const { words, outline } = table;
    const ids = outline.columns.id;
    if (ids) lines.forEach((line) => this.byId.set(words[ids[line.row] as number] as string, line));
    else if (table.hasDetailsAtHand) lines.forEach(this.note);
    else this.unread.push({ table, lines });
  }

  private readonly note = (line: Line): void => {
    this.byId.set(idOf(line), line);
  };

  /** A hint spares the search the tables that cannot hold the record. */
  find(id: string, hint?: Hint): Line | undefined {
    return this.byId.get(id) ?? this.search(id, hint);
  }

  all(): Iterable<Line> {
    for (const { lines } of this.unread.splice(0)) lines.forEach(this.note);
    return this.byId.values();
  }

  private search(id: string, { type, entryStamp }: Hint = {}): Line | undefined {
    for (let index = this.unread.length - 1; index >= 0 && !this.byId.has(id); index--) {
      const { table, lines } = this.unread[index] as (typeof this.unread)[number];
      if (type && type !== table.outline.type) continue;
      if (
        entryStamp &&
        (entryStamp < table.outline.firstStamp || entryStamp > table.outline.lastStamp)
      )
        continue;
      lines.forEach(this.note);
      this.unread.splice(index, 1);
    }
    return this.byId.get(id);
  }
}
