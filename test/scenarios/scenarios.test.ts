import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { playScenario } from './playScenario';

const FOLDER = path.join(__dirname, 'files');

test.each(readdirSync(FOLDER))('%s', async (file) => {
  const scenario = JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
  expect(await playScenario(scenario)).toMatchObject(
    scenario.steps.map((step) => step.expect ?? 'ok'),
  );
});
