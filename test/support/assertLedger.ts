import assert from 'node:assert/strict';
import { figuresOf } from '../../src/domain/queries/figures';

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const latest = (days) => [...days].sort().at(-1);

/** The ledger's rules at their plainest, from nothing but the records, to hold the book against. */
function replayPlainly(records) {
  const ids = new Set(records.map(({ id }) => id));
  const collections = records
    .filter(({ type, deleted }) => type === 'collection' && !deleted)
    .sort((a, b) => a.entryStamp - b.entryStamp || (a.id < b.id ? -1 : 1));
  const dues = records
    .filter(
      ({ type, id, deleted }) =>
        type === 'due' && (!deleted || collections.some(({ dueId }) => dueId === id)),
    )
    .filter(({ shopId, srId, marketId }) => [shopId, srId, marketId].every((id) => ids.has(id)));

  const payments = [];
  for (const { id, dueId, amount, source, date } of collections) {
    const due = dues.find((candidate) => candidate.id === dueId);
    if (!due) continue;
    const earlier = payments.filter((payment) => payment.due.srId === due.srId);
    const remainder =
      due.amount - sum(earlier, (payment) => (payment.due === due ? payment.applied : 0));
    const isCash = source === 'cash';
    const applied = Math.min(
      amount,
      remainder,
      isCash ? Infinity : sum(earlier, ({ fund }) => fund),
    );
    const additionDays = isCash ? [] : earlier.filter(({ fund }) => fund > 0).map(({ day }) => day);
    const cash = isCash ? amount : 0;
    payments.push({
      id,
      due,
      cash,
      applied,
      fund: cash - applied,
      day: latest([date, due.date, ...additionDays]),
    });
  }
  return { dues, payments };
}

/** Checks a book against the plain replay, and the ledger's three invariants on every day. */
export function assertLedger(book) {
  const { dues, payments } = replayPlainly([...book.allStored()]);
  const paidBy = (due, day) =>
    sum(payments, (payment) => (payment.due === due && payment.day <= day ? payment.applied : 0));

  for (const { id, applied, fund, day } of payments) {
    const { appliedToDue, fundChange, date } = book.entry(id);
    assert.deepEqual([appliedToDue, fundChange, date], [applied, fund, day], `the split of ${id}`);
  }
  for (const due of dues) {
    const { paid } = book.balanceOf(due.id);
    assert.equal(paid, paidBy(due, '9999'), `what is paid on ${due.id}`);
    assert.ok(paid >= 0 && paid <= due.amount, `0 ≤ paid ≤ amount on ${due.id}`);
  }
  assert.deepEqual(
    book
      .openDues()
      .map(({ due }) => due.id)
      .sort(),
    dues
      .filter((due) => paidBy(due, '9999') < due.amount)
      .map(({ id }) => id)
      .sort(),
  );

  for (const { id: srId } of book.parties('sr')) {
    const own = book.paymentsOf(srId);
    assert.equal(
      book.fundOf(srId),
      sum(own, ({ fundChange }) => fundChange),
    );
    for (const { date } of own) {
      const counted = own.filter((payment) => payment.date <= date);
      const fund = sum(counted, ({ fundChange }) => fundChange);
      const cash = sum(counted, ({ record }) => (record.source === 'cash' ? record.amount : 0));
      assert.ok(fund >= 0, `the fund of ${srId} is not negative on ${date}`);
      assert.equal(
        cash,
        sum(counted, ({ appliedToDue }) => appliedToDue) + fund,
        `cash = paid + fund for ${srId} on ${date}`,
      );
    }
  }
  for (const day of new Set([
    ...dues.map(({ date }) => date),
    ...payments.map((payment) => payment.day),
  ])) {
    const expected = sum(dues, (due) => (due.date <= day ? due.amount - paidBy(due, day) : 0));
    assert.equal(
      figuresOf(book, { marketId: null, range: { from: day, to: day } }).outstanding,
      expected,
      `Outstanding on ${day}`,
    );
  }
}
