import type { Book } from '../book/Book';
import { isActiveMarket } from '../queries/markets';
import {
  type BookRecord,
  fieldsOf,
  type FieldsOf,
  NO_STAMPS,
  type RecordOf,
  type RecordType,
  valuesOf,
} from '../records/schema';
import { type Changes, editRecord } from '../records/stamps';
import { findFieldProblem } from '../records/validation';
import { type Day, dayOf } from '../time/days';
import type { Caution, CommandContext, Refusal, RefusalReason } from './command';

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}

export function refuse(reason: RefusalReason, field?: string, day?: Day): never {
  throw new Refused({ reason, field, day });
}

/** The records that one action changes, held to the rules that every record shares. */
export class Draft {
  readonly today: Day;
  readonly cautions: Caution[] = [];
  private readonly changed = new Map<string, BookRecord>();
  private entryStamp: number;

  constructor(
    readonly book: Book,
    private readonly context: CommandContext,
  ) {
    this.today = dayOf(context.nowMs);
    this.entryStamp = book.lastEntryStamp;
  }

  records(): BookRecord[] {
    return [...this.changed.values()];
  }

  require<T extends RecordType>(type: T, id: string, field?: string): RecordOf<T> {
    return this.book.find(type, id) ?? refuse('gone', field);
  }

  create<T extends RecordType>(type: T, fields: FieldsOf<T>): RecordOf<T> {
    this.check(type, fields);
    this.entryStamp = Math.max(this.context.nowMs, this.entryStamp + 1);
    const record: Record<string, unknown> = {
      type,
      id: this.context.newId(),
      createdAt: this.context.nowMs,
      entryStamp: this.entryStamp,
      deleted: false,
      stamps: NO_STAMPS,
    };
    for (const [name] of fieldsOf(type)) record[name] = valuesOf(fields)[name];
    return this.keep(record as unknown as RecordOf<T>);
  }

  edit<R extends BookRecord>(record: R, changes: Changes<R>): R {
    const current = (this.changed.get(record.id) ?? record) as R;
    const edited = editRecord(current, changes, this.context);
    if (edited === current) return current;
    this.check(edited.type, edited, current);
    return this.keep(edited);
  }

  /** Deleting a record must not take along a deleted one that it alone kept live. */
  remove(record: BookRecord): void {
    this.edit(record, { deleted: true });
    for (const [name, spec] of fieldsOf(record.type)) {
      if (spec.kind !== 'reference' || (record.type === 'collection' && spec.to !== 'due'))
        continue;
      const parent = this.book.live(valuesOf(record)[name] as string);
      if (parent?.deleted) this.edit(parent, { deleted: false });
    }
  }

  private keep<R extends BookRecord>(record: R): R {
    this.changed.set(record.id, record);
    return record;
  }

  /** An edit answers only for what it changes: another phone may have set the rest. */
  private check(type: RecordType, fields: object, before?: object): void {
    const misfit = findFieldProblem(type, fields);
    if (misfit) refuse(misfit.problem, misfit.field);

    for (const [name, spec] of fieldsOf(type)) {
      const value = valuesOf(fields)[name] as string;
      if (before && valuesOf(before)[name] === value) continue;
      if (spec.kind === 'day' && value > this.today) refuse('dateInFuture', name);
      if (spec.kind !== 'reference' || this.changed.has(value)) continue;
      const parent = this.require(spec.to, value, name);
      if (!before && parent.type === 'market' && !isActiveMarket(this.book, parent)) {
        refuse('marketArchived', name);
      }
    }
  }
}
