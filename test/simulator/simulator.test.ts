import { simulateSeeds } from './simulate';

test.each([1, 51, 101, 151])(
  'three phones lose nothing and agree, on 50 seeds from %i',
  async (firstSeed) => {
    // Far fewer saves would mean that the faults had crowded out the entries.
    expect(await simulateSeeds(firstSeed, 50)).toBeGreaterThan(1500);
  },
);
