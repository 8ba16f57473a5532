import * as fc from 'fast-check';
import { CURRENCIES, MAX_AMOUNT } from '../../src/domain/money/currencies';
import { formatPlainDecimal } from '../../src/domain/money/formatAmount';
import { TEXT_LIMITS } from '../../src/domain/records/fields';
import { fieldsOf, RECORD_TYPES } from '../../src/domain/records/schema';
import { editRecord } from '../../src/domain/records/stamps';
import { dayOf } from '../../src/domain/time/days';
import { ONE_OF_EACH } from '../support/oneOfEach';
import { newAccount } from './account';

const amounts = fc.oneof(
  fc.constantFrom(0, 1, MAX_AMOUNT),
  fc.integer({ min: 1, max: MAX_AMOUNT }),
);
const atTheLimits = Object.values(TEXT_LIMITS).flatMap((limit) =>
  ['x', 'ক', '😀'].map((unit) => unit.repeat(limit / unit.length)),
);
const fullCounts = CURRENCIES.map(({ denominations }) =>
  Object.fromEntries([...denominations, 'other'].map((row) => [row, 3])),
);

const INPUTS = {
  text: () =>
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 70, size: 'max' }),
      fc.constantFrom('', ' a\n', 'a\ud83d', ...atTheLimits),
    ),
  money: () => fc.oneof(amounts, amounts.map(formatPlainDecimal)),
  day: () => fc.integer({ min: 0, max: 4e12 }).map(dayOf),
  flag: () => fc.boolean(),
  choice: ({ options }) => fc.constantFrom(...options),
  reference: () => fc.uuid(),
  degrees: () => fc.option(fc.oneof(fc.constantFrom(-180, 90), fc.double({ min: -180, max: 180 }))),
  count: () => fc.constantFrom(null, ...fullCounts),
};

/** Whatever the form's field lets through, as it then stores it. */
const acceptedBy = (spec) =>
  INPUTS[spec.kind](spec)
    .map((input) => spec.typed.safeParse(input))
    .filter(({ success }) => success)
    .map(({ data }) => data);

test.each(RECORD_TYPES)(
  'whatever the form of a %s accepts, the rules accept and a pull reads back',
  async (type) => {
    const phone = await (await newAccount()).addPhone();
    const fields = fc.record(
      Object.fromEntries(fieldsOf(type).map(([name, spec]) => [name, acceptedBy(spec)])),
    );
    let record = ONE_OF_EACH[type];
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        record = editRecord(record, values, phone);
        await phone.cloud.writeBatch([record]);
        expect(await phone.cloud.readRecord(type, record.id)).toEqual(record);
      }),
      { seed: 1, numRuns: 25, endOnFailure: true },
    );
  },
);
