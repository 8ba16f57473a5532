import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK } from '../emulators/settings';
import { CACHE } from './paths';
import { chromiumPath } from './prerequisites';

/** By default Expo and the Firebase CLI call outside hosts. With these settings, they call none. */
export function loopbackEnvironment(): Record<string, string> {
  const configHome = path.join(CACHE, 'config');
  mkdirSync(path.join(configHome, 'configstore'), { recursive: true });
  // The CLI fetches its message of the day unless it has a fresh one.
  writeFileSync(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    XDG_CONFIG_HOME: configHome,
  };
}

/** Node's arguments for an Expo command. */
export function expoCommand(...args: string[]): string[] {
  return [
    '--require',
    path.join(__dirname, 'noLanProbe.js'),
    require.resolve('expo/bin/cli'),
    ...args,
  ];
}

export function chromiumOptions() {
  const args = [
    '--disable-background-networking',
    '--disable-quic',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
  ];
  return { executablePath: chromiumPath(), args };
}
