import { simulateSeeds } from './simulate';

async function run([count = 1000, firstSeed = 1]) {
  if (!(count > 0) || !Number.isInteger(count + firstSeed))
    throw new Error('Usage: npm run simulate -- COUNT [FIRST_SEED]');
  const savedCount = await simulateSeeds(firstSeed, count);
  console.log(`${count} seeds passed. None of ${savedCount} saved changes was lost.`);
}

run(process.argv.slice(2).map((typed) => Number(typed.replace(/[,_]/g, '')))).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
