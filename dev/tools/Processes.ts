import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { loopbackEnvironment } from './loopback';
import { ROOT } from './paths';
import { SetupError } from './prerequisites';

/** The emulators use this time to write their data out. */
const STOP_DEADLINE_MS = 60_000;
const KEPT_OUTPUT_LENGTH = 6000;

interface Options {
  readonly cwd?: string;
  readonly env?: Record<string, string>;
  /** Otherwise its output is shown only if it fails. */
  readonly isShown?: boolean;
}

/** The programs that a command starts, so that none outlives it. */
export class Processes {
  private readonly running = new Map<ChildProcess, Promise<unknown>>();
  private readonly environment = { ...process.env, ...loopbackEnvironment() };
  private readonly serverFailures: Promise<never>[] = [];
  private stopping: Promise<unknown> | undefined;

  /** Runs a program to its end. */
  async run(name: string, command: string, args: string[], options: Options = {}): Promise<void> {
    const { exited, failure } = this.spawn(name, command, args, options);
    if ((await exited) !== 0) throw failure();
  }

  /** Starts a server, and resolves once it prints that it is ready. */
  start(
    name: string,
    command: string,
    args: string[],
    options: Options & { readyWhen: RegExp },
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const { exited, failure } = this.spawn(
        name,
        command,
        args,
        options,
        (output) => options.readyWhen.test(output) && resolve(),
      );
      const failed = exited.then(() => Promise.reject(failure()));
      failed.catch(reject);
      this.serverFailures.push(failed);
    });
  }

  /** Rejects when any server stops. */
  keepServing(): Promise<never> {
    return Promise.race(this.serverFailures);
  }

  stopAll(): Promise<unknown> {
    return (this.stopping ??= Promise.all(
      [...this.running].map(async ([child, exited]) => {
        child.kill('SIGINT');
        await Promise.race([exited, sleep(STOP_DEADLINE_MS, null, { ref: false })]);
        killGroupOf(child);
      }),
    ));
  }

  private spawn(
    name: string,
    command: string,
    args: string[],
    { cwd = ROOT, env, isShown }: Options,
    onOutput?: (all: string) => void,
  ) {
    if (this.stopping) throw new SetupError('Stopped.');
    // In a group of its own it misses the terminal's Ctrl-C, and gets exactly one from us.
    const child = spawn(command, args, {
      cwd,
      env: { ...this.environment, ...env },
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        if (isShown) process.stdout.write(chunk);
        output = (output + chunk).slice(-KEPT_OUTPUT_LENGTH);
        onOutput?.(output);
      });
    }
    const exited = new Promise<unknown>((resolve) =>
      child.once('exit', resolve).once('error', resolve),
    ).finally(() => {
      killGroupOf(child);
      this.running.delete(child);
    });
    this.running.set(child, exited);
    return { exited, failure: () => new SetupError(`${isShown ? '' : output}\n${name} failed.`) };
  }
}

function killGroupOf({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch {
    // Nothing of the group is left.
  }
}

/** Runs a command's work, and stops all that it started however it ends. */
export async function withProcesses(work: (processes: Processes) => Promise<void>): Promise<never> {
  const processes = new Processes();
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([interrupted, work(processes).then(() => 0)]).catch(
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      return 1;
    },
  );
  await processes.stopAll();
  process.exit(exitCode);
}
