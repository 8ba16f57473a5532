import * as z from 'zod/mini';
import type { FieldProblem } from './fields';
import { fieldsOf, type RecordType, type Schema, valuesOf } from './schema';

type TypedShape<T extends RecordType> = {
  [Name in keyof Schema[T]]: Schema[T][Name] extends { typed: infer Typed extends z.ZodMiniType }
    ? Typed
    : never;
};

/** The first of a type's own fields whose value does not fit, if any. */
export function findFieldProblem(
  type: RecordType,
  values: object,
): { field: string; problem: FieldProblem } | undefined {
  for (const [field, { stored }] of fieldsOf(type)) {
    const issue = z.safeParse(stored, valuesOf(values)[field]).error?.issues[0];
    if (issue) return { field, problem: issue.message as FieldProblem };
  }
  return undefined;
}

/** For each field of a type, the schema that reads it from a form. */
export function typedFields<T extends RecordType>(type: T): TypedShape<T> {
  const shape = fieldsOf(type).map(([field, { typed }]) => [field, typed]);
  return Object.fromEntries(shape) as TypedShape<T>;
}
