import { Random } from '../../dev/sample/Random';
import { Book } from '../../src/domain/book/Book';
import { decide } from '../../src/domain/commands/command';
import { commandFor, STARTING_STEPS } from '../scenarios/commands';
import { randomStep } from './randomSteps';

export const TODAY = '2026-07-15';

/** A book that starts as a scenario's does, in which each record's id is its label. */
export class TestBook extends Book {
  private nowMs = new Date(2026, 6, 15, 10).getTime();
  private unlabelledCount = 0;

  constructor(steps = []) {
    super();
    for (const step of [...STARTING_STEPS, ...steps]) {
      const { refusal } = this.run(step);
      if (refusal) throw new Error(`${JSON.stringify(step)} was refused: ${refusal.reason}`);
    }
  }

  /** Takes a scenario step or a command. */
  preview(action) {
    const labels = [action.id, action.credit].filter((label) => typeof label === 'string');
    const newId = () => labels.shift() ?? `new-${++this.unlabelledCount}`;
    const command = typeof action === 'function' ? action : commandFor(action, (label) => label);
    return decide(command, this, { nowMs: (this.nowMs += 1000), deviceId: 'A', newId });
  }

  run(action) {
    const decision = this.preview(action);
    this.apply(decision.records);
    return decision;
  }
}

export function randomBook(seed, stepCount, afterStep = (_book) => {}) {
  const random = new Random(seed);
  const book = new TestBook();
  for (let step = 0; step < stepCount; step++) {
    book.run(randomStep(book, random, TODAY));
    afterStep(book);
  }
  return book;
}
