import { RECORD_TYPES } from '../../src/domain/records/schema';
import { TestBook } from './TestBook';

const records = [
  ...new TestBook([
    { do: 'due', id: 'd1', shop: 's1', sr: 'a', amount: '500' },
    { do: 'collect', due: 'd1', amount: '200' },
    { do: 'cash', sr: 'a', market: 'north', amount: '200', denominations: { 10_000: 2 } },
    { do: 'deposit', market: 'north', method: 'bank', amount: '100' },
    { do: 'goods', team: 't1', market: 'north', allocationNo: 'A-1', amount: '900' },
    { do: 'return', shop: 's1', sr: 'a', amount: '10' },
    { do: 'transfer', from: 'north', to: 'south', amount: '70' },
  ]).allStored(),
];

/** A valid record of every type, by type. */
export const ONE_OF_EACH = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, records.find((record) => record.type === type)]),
);
