import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import deployed from '../../firebase.json';
import { requirePrograms } from '../tools/prerequisites';
import { CACHE, ROOT } from '../tools/paths';
import { type Processes } from '../tools/Processes';
import { LOOPBACK, type Ports, PROJECT_ID } from './settings';

interface EmulatorOptions {
  readonly ports: Ports;
  readonly host?: string;
  /** Where the data is kept between runs. Without it, every run starts empty. */
  readonly dataFolder?: string;
}

function configFor(ports: Ports, host: string) {
  const local = (port: number) => ({ host: LOOPBACK, port });
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
    functions: { host, port: ports.functions },
    hub: local(ports.hub),
    logging: local(ports.logging),
    eventarc: local(ports.eventarc),
    tasks: local(ports.tasks),
    ui: { enabled: false },
  };
  return { ...deployed, emulators };
}

export async function startEmulators(
  processes: Processes,
  { ports, host = LOOPBACK, dataFolder }: EmulatorOptions,
) {
  requirePrograms('firebase', 'java');
  await processes.run('The build of the function', 'npm', [
    'run',
    'build',
    '--workspace',
    'functions',
  ]);

  const cwd = path.join(CACHE, `emulators-${ports.app}`);
  mkdirSync(cwd, { recursive: true });
  // The CLI reads rules and functions only from beside its config.
  const config = path.join(ROOT, `.emulators-${ports.app}.json`);
  writeFileSync(config, JSON.stringify(configFor(ports, host)));
  process.once('exit', () => rmSync(config, { force: true }));

  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    config,
  ];
  if (dataFolder) args.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) args.push('--import', dataFolder);
  // With a shared temporary folder, one run's hub would take another's for its own.
  await processes.start('The Firebase emulators', 'firebase', args, {
    cwd,
    env: { TMPDIR: cwd },
    readyWhen: /All emulators ready/,
  });

  // Real projects do not tell which addresses have accounts.
  await fetch(`http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}
