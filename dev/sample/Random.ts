import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { v4 as newUuid } from 'uuid';

const FRACTION_STEPS = 1_000_000;

/** Seeded choices: the same seed always makes the same ones. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.jump();
  }

  between(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  chance(probability: number): boolean {
    return this.between(0, FRACTION_STEPS - 1) < probability * FRACTION_STEPS;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, Math.max(0, items.length - 1))] as Item;
  }

  uuid(): string {
    return newUuid({ random: Uint8Array.from({ length: 16 }, () => this.between(0, 255)) });
  }
}
