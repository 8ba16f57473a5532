import { rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { adminOf, createAccountWith } from './emulators/admin';
import { LOOPBACK, portsFrom } from './emulators/settings';
import { startEmulators } from './emulators/startEmulators';
import { generateBook, SAMPLE_BOOK, SAMPLE_LOGIN } from './sample/generateBook';
import { expoCommand } from './tools/loopback';
import { CACHE } from './tools/paths';
import { requireFreePorts, requirePrograms, SetupError } from './tools/prerequisites';
import { type Processes, withProcesses } from './tools/Processes';

const DATA_FOLDER = path.join(CACHE, 'dev-data');

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  if (!found) throw new SetupError('This computer is on no network that a phone could join.');
  return found.address;
}

async function startApp(processes: Processes, port: number, lanHost: string | undefined) {
  await processes.start(
    'Expo',
    process.execPath,
    expoCommand('start', 'dev', lanHost ? '--lan' : '--localhost', '--port', String(port)),
    {
      env: {
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      readyWhen: /Waiting on/,
      isShown: true,
    },
  );
  // Bundling now means that the address works as soon as it is printed.
  const origin = `http://${LOOPBACK}:${port}`;
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text()) ?? [];
  await (await fetch(origin + bundle.replaceAll('&amp;', '&'))).arrayBuffer();
}

void withProcesses(async (processes) => {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      reset: { type: 'boolean' },
      port: { type: 'string', default: '8081' },
    },
  });
  if (!/^\d{4,5}$/.test(options.port))
    throw new SetupError(`--port takes a number such as 9100, not "${options.port}".`);
  const ports = portsFrom(Number(options.port));
  const lanHost = options.lan ? lanAddress() : undefined;
  requirePrograms('firebase', 'java');
  await requireFreePorts(
    ports,
    'Stop what uses it, or move all nine ports with: npm run dev -- --port 9100',
  );
  if (options.reset) rmSync(DATA_FOLDER, { recursive: true, force: true });

  async function startCloud() {
    await startEmulators(processes, { ports, host: lanHost && '0.0.0.0', dataFolder: DATA_FOLDER });
    const { users } = await adminOf(ports).auth.getUsers([{ email: SAMPLE_LOGIN.email }]);
    if (users.length === 0) await createAccountWith(ports, SAMPLE_LOGIN, generateBook(SAMPLE_BOOK));
  }

  console.log('Starting the Firebase emulators and the app. The first start takes about a minute.');
  await Promise.all([startCloud(), startApp(processes, ports.app, lanHost)]);

  console.log(`\nRokor is running at http://${LOOPBACK}:${ports.app}`);
  if (lanHost)
    console.log(
      `On a phone: http://${lanHost}:${ports.app}, or exp://${lanHost}:${ports.app} in Expo Go`,
    );
  console.log(`Sample login: ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password}`);
  console.log('Ctrl-C stops everything and keeps the data.\n');
  await processes.keepServing();
});
