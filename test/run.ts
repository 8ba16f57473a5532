import { expoCommand } from '../dev/tools/loopback';
import { SetupError } from '../dev/tools/prerequisites';
import { withProcesses } from '../dev/tools/Processes';
import { PHONE_BUNDLES } from './build/bundles';
import { startServers } from './support/servers';

const SUITES = ['unit', 'cloud', 'browser', 'build'];

void withProcesses(async (processes) => {
  const [chosen, ...filters] = process.argv.slice(2);
  if (chosen && !SUITES.includes(chosen))
    throw new SetupError(`There is no suite "${chosen}". The suites are: ${SUITES.join(', ')}.`);
  const wants = (suite) => !chosen || suite === chosen;
  const run = (name, args) => processes.run(name, process.execPath, args, { isShown: true });
  const jest = (...projects) =>
    run('Jest', [require.resolve('jest/bin/jest'), ...filters, '--selectProjects', ...projects]);

  if (wants('unit')) await jest('node', 'android', 'ios');
  if (wants('cloud') || wants('browser'))
    await startServers(processes, { withApp: wants('browser') });
  if (wants('cloud')) await jest('cloud');
  if (wants('browser'))
    await run('Playwright', [require.resolve('@playwright/test/cli'), 'test', ...filters]);
  if (wants('build')) {
    console.log('Exporting the Android and iOS bundles…');
    const platforms = ['--platform', 'android', '--platform', 'ios'];
    // The Hermes compiler does not run on every processor, and the test reads the source maps.
    const args = expoCommand(
      'export',
      ...platforms,
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      PHONE_BUNDLES,
    );
    await processes.run('The export of the phone bundles', process.execPath, args);
    await jest('build');
  }
});
