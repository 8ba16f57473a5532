import { readFileSync } from 'node:fs';
import path from 'node:path';
import { playScenario } from './playScenario';

async function playFiles(files) {
  if (files.length === 0) throw new Error('Usage: npm run -s scenario -- FILE...');
  for (const file of files) {
    try {
      const text = new TextDecoder().decode(
        readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file)),
      );
      console.log(JSON.stringify(await playScenario(JSON.parse(text))));
    } catch (error) {
      console.log('null');
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

playFiles(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
