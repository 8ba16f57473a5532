import * as z from 'zod/mini';
import { MAX_AMOUNT } from '../money/currencies';
import { type AmountProblem, parseAmount } from '../money/parseAmount';
import type { PinProblem } from '../pins';
import { tidyText } from '../text';

/** Why a value does not fit its field. These are the messages of the schemas below. */
export type FieldProblem =
  | AmountProblem
  | 'required'
  | 'notChosen'
  | 'nameTooLong'
  | 'lineTooLong'
  | 'noteTooLong'
  | 'dateInvalid'
  | PinProblem
  | 'countInvalid';

export const TEXT_LIMITS = { name: 60, line: 120, note: 500 } as const;
const MAX_COUNT_ROWS = 24;

/**
 * Counted cash. A key is a note's or coin's value in minor units and holds how many there were;
 * `other` holds an amount in minor units.
 */
export type CashCount = Readonly<Record<string, number>>;

const because = (problem: FieldProblem) => ({ error: problem });

export const recordId = z
  .string(because('notChosen'))
  .check(z.regex(/^[A-Za-z0-9-]{1,64}$/, because('notChosen')));

/** `stored` checks a value as records hold it; `typed` reads one from what a form holds. */
function field<const Kind extends string, Stored extends z.ZodMiniType>(
  kind: Kind,
  stored: Stored,
) {
  return { kind, stored, typed: stored };
}

function boundedText(size: keyof typeof TEXT_LIMITS) {
  return z.string(because('required')).check(
    z.minLength(1, because('required')),
    z.refine((value) => value.length <= TEXT_LIMITS[size], because(`${size}TooLong`)),
  );
}

export function text(size: keyof typeof TEXT_LIMITS) {
  const stored = boundedText(size);
  const tidied = z.pipe(z.string(because('required')), z.transform(tidyText));
  return { ...field('text', stored), typed: z.pipe(tidied, stored) };
}

export function optionalText(size: keyof typeof TEXT_LIMITS) {
  const stored = z.nullable(boundedText(size));
  const tidied = z.pipe(
    z.string(),
    z.transform((value) => tidyText(value) || null),
  );
  return { ...field('text', stored), typed: z.pipe(tidied, stored) };
}

export const amount = {
  ...field(
    'money',
    z
      .int(because('amountNotNumber'))
      .check(z.gte(1, because('amountNotPositive')), z.lte(MAX_AMOUNT, because('amountTooLarge'))),
  ),
  typed: z.pipe(
    z.string(because('amountMissing')),
    z.transform((input: string, context) => {
      const parsed = parseAmount(input);
      if (parsed.ok) return parsed.amount;
      context.issues.push({ code: 'custom', input, message: parsed.problem });
      return z.NEVER;
    }),
  ),
};

/** A part of an amount, which may be nothing. */
export const portion = field('money', z.int().check(z.gte(0), z.lte(MAX_AMOUNT)));

export const day = field('day', z.iso.date(because('dateInvalid')));

export const flag = field('flag', z.boolean());

export const cashCount = field(
  'count',
  z.nullable(
    z
      .record(
        z.string().check(z.regex(/^([1-9]\d{0,8}|other)$/)),
        z
          .int(because('countInvalid'))
          .check(z.gte(1, because('countInvalid')), z.lte(MAX_AMOUNT, because('countInvalid'))),
        because('countInvalid'),
      )
      .check(
        z.refine((rows) => Object.keys(rows).length <= MAX_COUNT_ROWS, because('countInvalid')),
      ),
  ),
);

export function degrees(limit: number) {
  const problem = because('pinInvalid');
  const bounded = z.number(problem).check(z.gte(-limit, problem), z.lte(limit, problem));
  return field('degrees', z.nullable(bounded));
}

export function choice<const Option extends string>(options: readonly Option[]) {
  return { ...field('choice', z.enum(options, because('notChosen'))), options };
}

export function reference<const Target extends string>(to: Target) {
  return { ...field('reference', recordId), to };
}
