import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK, type Ports } from '../emulators/settings';

/** Something that the person must mend. It is printed without a stack trace. */
export class SetupError extends Error {}

const ADVICE = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or newer.',
};

export function requirePrograms(...programs: (keyof typeof ADVICE)[]): void {
  const missing = programs.filter((program) => !which.sync(program, { nothrow: true }));
  if (missing.length > 0)
    throw new SetupError(missing.map((program) => ADVICE[program]).join('\n'));
}

export function chromiumPath(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : ['chromium', 'chromium-browser'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

export async function requireFreePorts(ports: Ports, remedy: string): Promise<void> {
  for (const [use, port] of Object.entries(ports)) {
    await new Promise((resolve, reject) => {
      const probe = createServer();
      probe.once('error', () =>
        reject(new SetupError(`Port ${port} (${use}) is in use. ${remedy}`)),
      );
      probe.listen(port, LOOPBACK, () => probe.close(resolve));
    });
  }
}
