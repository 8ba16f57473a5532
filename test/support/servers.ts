import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveFiles from 'sirv';
import { LOOPBACK } from '../../dev/emulators/settings';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { expoCommand } from '../../dev/tools/loopback';
import { CACHE, ROOT } from '../../dev/tools/paths';
import { chromiumPath, requireFreePorts } from '../../dev/tools/prerequisites';
import { TEST_PORTS } from './ports';

export async function serveProductionBuild(processes) {
  const folder = path.join(CACHE, `web-${TEST_PORTS.app}`);
  await processes.run(
    'The web build',
    process.execPath,
    expoCommand('export', '--platform', 'web', '--output-dir', folder),
    { cwd: path.join(ROOT, 'dev') },
  );
  await once(
    createServer(serveFiles(folder, { dev: true })).listen(TEST_PORTS.app, LOOPBACK),
    'listening',
  );
}

/** Starts empty emulators and, if asked, a production build of the dev entry. */
export async function startServers(processes, { withApp }) {
  if (withApp) chromiumPath();
  await requireFreePorts(
    TEST_PORTS,
    'Stop what uses it, or set ROKOR_TEST_PORT to another first port.',
  );
  console.log(withApp ? 'Starting the emulators and building the app…' : 'Starting the emulators…');
  await Promise.all([
    startEmulators(processes, { ports: TEST_PORTS }),
    withApp && serveProductionBuild(processes),
  ]);
}
