import { resolveDates } from '../../src/domain/time/dateChoice';
import { dayOf, daysBetween, shiftDay } from '../../src/domain/time/days';
import { rangeOf, shiftPeriod } from '../../src/domain/time/periods';

test('just after midnight in Dhaka it is already the new day, though not in UTC', () => {
  expect(dayOf(Date.parse('2026-07-14T18:30:00Z'))).toBe('2026-07-15');
});

test('periods follow the calendar', () => {
  expect(rangeOf({ unit: 'month', day: '2028-02-10' })).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(shiftPeriod({ unit: 'month', day: '2026-03-31' }, -1).day).toBe('2026-02-28');
  expect(resolveDates('lastMonth', '2027-01-07')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect([shiftDay('2026-12-31', 1), daysBetween('2026-06-15', '2026-07-15')]).toEqual([
    '2027-01-01',
    30,
  ]);
});
