import type { SyncResult } from './SyncEngine';

const CHECK_INTERVAL_MS = 15_000;
const MAX_BACK_OFF_MS = 5 * 60_000;

/** Decides when to sync. Requests made during a sync are served together by the next one. */
export class SyncScheduler {
  private running: Promise<unknown> = Promise.resolve();
  private next: { result: Promise<SyncResult>; retryFailed: boolean } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failuresInARow = 0;
  private isPolling = false;

  constructor(private readonly sync: (retryFailed: boolean) => Promise<SyncResult>) {}

  request({ retryFailed = false } = {}): Promise<SyncResult> {
    if (!this.next) {
      const result = this.running.then(() => this.runNext());
      this.next = { result, retryFailed };
      this.running = result;
    }
    this.next.retryFailed ||= retryFailed;
    return this.next.result;
  }

  /** Syncs now, and then at intervals until told to stop. */
  startPolling(): void {
    this.isPolling = true;
    void this.request();
  }

  stopPolling(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
  }

  private async runNext(): Promise<SyncResult> {
    const retryFailed = this.next?.retryFailed ?? false;
    this.next = null;
    clearTimeout(this.timer);
    const result = await this.sync(retryFailed);

    this.failuresInARow = result === 'synced' ? 0 : this.failuresInARow + 1;
    if (this.isPolling && result !== 'signedOut') {
      const delayMs = Math.min(
        CHECK_INTERVAL_MS * 2 ** Math.max(0, this.failuresInARow - 1),
        MAX_BACK_OFF_MS,
      );
      this.timer = setTimeout(() => void this.request(), delayMs);
    }
    return result;
  }
}
