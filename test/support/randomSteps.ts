import { reviewItems } from '../../src/domain/queries/review';
import { shiftDay } from '../../src/domain/time/days';

/** A step that a person might take on this book. Few values, so that steps often collide. */
export function randomStep(book, random, today) {
  const live = [...book.allStored()].filter(({ id }) => book.live(id));
  const any = (...types) =>
    random.pick(live.filter(({ type }) => types.includes(type)))?.id ?? 'none';
  const amount = () => String(random.between(1, 12) * 50);
  const date = () => shiftDay(today, -random.pick([0, 0, 0, 1, 3, 20, 45, 100, 250]));
  const openDue = () => random.pick(book.openDues())?.due.id ?? 'none';
  const name = () => `Name ${random.between(1, 99)}`;
  const entry = () => ({ shop: any('shop'), sr: any('sr'), amount: amount(), date: date() });

  const weighted = [
    [6, () => ({ do: 'due', ...entry(), credit: random.chance(0.4) })],
    [8, () => ({ do: 'collect', due: openDue(), amount: amount(), date: date() })],
    [2, () => ({ do: 'credit', due: openDue() })],
    [4, () => ({ do: 'edit', id: any('due', 'collection'), amount: amount() })],
    [
      3,
      () => ({ do: 'edit', id: any('due', 'collection', 'cashReceipt', 'deposit'), date: date() }),
    ],
    [1, () => ({ do: 'edit', id: any('due', 'return'), shop: any('shop'), sr: any('sr') })],
    [1, () => ({ do: 'edit', id: any('shop', 'sr'), [random.pick(['name', 'phone'])]: name() })],
    [3, () => ({ do: 'delete', id: any('due', 'collection') })],
    [
      1,
      () => ({ do: 'delete', id: any('shop', 'sr', 'team', 'return', 'deposit', 'goodsReceipt') }),
    ],
    [1, () => ({ do: 'accept', id: random.pick(reviewItems(book, today))?.record.id ?? 'none' })],
    [1, () => ({ do: 'edit', id: any('market'), archived: random.chance(0.3) })],
    [
      1,
      () => ({
        do: random.pick(['shop', 'sr', 'team']),
        name: name(),
        market: any('market'),
        team: any('team'),
      }),
    ],
    [
      2,
      () => ({
        do: random.pick(['cash', 'deposit']),
        ...entry(),
        market: any('market'),
        method: random.pick(['bank', 'mobile', 'cash']),
      }),
    ],
    [1, () => ({ do: 'return', ...entry() })],
    [
      1,
      () => ({
        do: 'goods',
        ...entry(),
        market: any('market'),
        team: any('team'),
        allocationNo: name(),
      }),
    ],
    [1, () => ({ do: 'transfer', ...entry(), from: any('market'), to: any('market') })],
  ];
  return random.pick(weighted.flatMap(([weight, step]) => Array(weight).fill(step)))();
}
