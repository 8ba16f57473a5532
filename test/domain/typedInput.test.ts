import { formatPin, parsePin } from '../../src/domain/pins';
import { partyMatcher } from '../../src/domain/queries/search';
import { typedFields } from '../../src/domain/records/validation';
import { TestBook } from '../support/TestBook';

test.each([
  ['23.8103, 90.4125', '23.8103, 90.4125'],
  [' (23.8103 90.4125) ', '23.8103, 90.4125'],
  ['২৩.৮১০৩,৯০.৪১২৫', '23.8103, 90.4125'],
  ['23,8103, 90,4125', '23.8103, 90.4125'],
  ['1.2921° S, 36.8219° E', '-1.2921, 36.8219'],
  [`23°48'36.0"N 90°24'45.0"W`, '23.81, -90.4125'],
  ['https://www.google.com/maps/@23.8103,90.4125,15z', '23.8103, 90.4125'],
  [
    'https://www.google.com/maps/place/Shop/@23.7,90.3,17z/data=!3m1!4b1!8m2!3d23.8103!4d90.4125',
    '23.8103, 90.4125',
  ],
  ['https://www.google.com/maps/search/?api=1&query=-1.2921%2C36.8219', '-1.2921, 36.8219'],
  ['My shop: https://maps.google.com/?q=23.8103,+90.4125', '23.8103, 90.4125'],
  ['geo:0,0?q=23.8103,90.4125(Shop)', '23.8103, 90.4125'],
])('%s is a pin at %s', (typed, pin) => {
  expect(formatPin(parsePin(typed))).toBe(pin);
});

test.each([
  ['https://maps.app.goo.gl/AbCdEf123', 'pinLinkEmpty'],
  ['91, 10', 'pinInvalid'],
  ['23,81', 'pinInvalid'],
  ['23.8103', 'pinInvalid'],
  ['14 Station Road', 'pinInvalid'],
])('%s is no pin: %s', (typed, problem) => {
  expect(parsePin(typed)).toBe(problem);
});

test('text is trimmed, what is blank is stored as null, and limits are named', () => {
  const { name, owner, address } = typedFields('shop');
  const problemIn = (field, typed) => field.safeParse(typed).error?.issues[0].message;
  expect([name.parse('  Karim \ud83d'), owner.parse(' \u200b ')]).toEqual(['Karim', null]);
  expect([
    problemIn(name, ' '),
    problemIn(name, 'x'.repeat(60)),
    problemIn(name, 'x'.repeat(61)),
  ]).toEqual(['required', undefined, 'nameTooLong']);
  expect([problemIn(owner, 'x'.repeat(121)), problemIn(address, 'x'.repeat(501))]).toEqual([
    'lineTooLong',
    'noteTooLong',
  ]);
});

test.each([
  ["karim's  PHARMACY", true],
  ['01700\u2011000', true],
  ['+880 1700-000111', true],
  ['(01700) 000', true],
  ['01700-000222', false],
  ['pharmacy karim', true],
  ['Station', false],
])('a search for %j finds the shop: %s', (typed, isFound) => {
  const book = new TestBook([
    {
      do: 'shop',
      id: 'k',
      market: 'north',
      name: 'Karim’s Pharmacy',
      phone: '০১৭০০ ০০০১১১, 01800-000999',
      address: 'Station Road',
    },
  ]);
  expect(partyMatcher(typed)(book.find('shop', 'k'))).toBe(isFound);
});

test('names sort whatever their case, with numbers in order', () => {
  const book = new TestBook(['Zone 10', 'zone 2', 'Alpha'].map((name) => ({ do: 'market', name })));
  expect(book.parties('market').map(({ name }) => name)).toEqual([
    'Alpha',
    'north',
    'south',
    'zone 2',
    'Zone 10',
  ]);
});
