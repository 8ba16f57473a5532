import { figuresOf } from '../../src/domain/queries/figures';
import { ageingOf, debtorsIn } from '../../src/domain/queries/outstanding';
import { reviewItems } from '../../src/domain/queries/review';
import { partyMatcher } from '../../src/domain/queries/search';
import { ALL_TIME } from '../../src/domain/time/days';
import { rangeOf } from '../../src/domain/time/periods';

const FIGURES =
  'received collected deposit return assigned outstanding fund sold fundHeld dueCollections cashInHand'.split(
    ' ',
  );

export function rangeNamed(period) {
  if (!period || period === 'all') return ALL_TIME;
  return rangeOf({
    unit: ['year', 'month', 'day'][String(period).split('-').length - 1],
    day: `${period}-01-01`.slice(0, 10),
  });
}

/** The steps that only read. Each takes the step with its labels turned to ids. */
export const QUESTIONS = {
  look({ book, today, pendingIds }, { marketId, period }, labelOf) {
    const figures = figuresOf(book, { marketId, range: rangeNamed(period) });
    const byLabel = (pairs) => Object.fromEntries(pairs.map(([id, value]) => [labelOf(id), value]));
    const debtors = (type) => debtorsIn(book, type, null, 'name', today);
    const balances = book.entries({ types: ['due'] }).flatMap(({ id }) => book.balanceOf(id) ?? []);
    return {
      ...Object.fromEntries(FIGURES.map((name) => [name, figures[name]])),
      shops: byLabel(debtors('shop').map(({ party, amount }) => [party.id, amount])),
      srs: byLabel(
        debtors('sr').map(({ party, amount }) => [
          party.id,
          { outstanding: amount, fund: book.fundOf(party.id) },
        ]),
      ),
      dues: byLabel(balances.map(({ due, paid, status }) => [due.id, { paid, status }])),
      ageing: ageingOf(book.openDues(), today),
      review: reviewItems(book, today)
        .map(({ record }) => labelOf(record.id))
        .sort(),
      pending: pendingIds.length,
    };
  },

  search({ book, today }, { marketId, text = '' }, labelOf) {
    const shops = debtorsIn(book, 'shop', marketId, 'name', today).map(({ party }) => party);
    return shops
      .filter(partyMatcher(text))
      .map(({ id }) => labelOf(id))
      .sort();
  },

  read({ book }, { id }) {
    const shop = book.find('shop', id);
    return shop
      ? { name: shop.name, owner: shop.owner, phone: shop.phone, address: shop.address }
      : 'refused';
  },
};
