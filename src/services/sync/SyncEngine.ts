import { RECORD_TYPES } from '../../domain/records/schema';
import type { BookStore } from '../storage/BookStore';
import type { PendingMark } from '../storage/types';
import { takeTurns } from '../turns';
import { placeIn } from './bookmark';
import { type Cloud, CloudError, type Pulse } from './cloud';
import { pull, refetchInvalid } from './pull';
import { push } from './push';

/** An idle check runs every few seconds, and need not write its time to disk that often. */
const IDLE_WRITE_INTERVAL_MS = 10 * 60_000;

/** How a sync ended. After `signedOut` there is no use in another until the user signs in. */
export type SyncResult = 'synced' | 'unreachable' | 'signedOut' | 'diskFailed';

interface SyncRequest {
  readonly queue: readonly PendingMark[];
  /** Also retries failed records and invalid documents: for a new connection and Sync now. */
  readonly retryFailed: boolean;
}

export class SyncEngine {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly store: BookStore,
    private readonly cloud: Cloud,
    private readonly nowMs: () => number,
  ) {}

  /** Pushes, then pulls. A call made while one runs waits its turn. */
  sync({ queue, retryFailed }: SyncRequest): Promise<SyncResult> {
    const { store, cloud } = this;
    return this.inTurn(async () => {
      try {
        const due = queue.filter(({ failure }) => retryFailed || failure === null);
        const pushedAll = await push(store, cloud, due);
        if (retryFailed) await refetchInvalid(store, cloud);
        await this.finish(await pull(store, cloud), due.length > 0);
        return pushedAll ? 'synced' : 'unreachable';
      } catch (error) {
        if (!(error instanceof CloudError)) return 'diskFailed';
        return error.failure === 'signedOut' || error.failure === 'denied'
          ? 'signedOut'
          : 'unreachable';
      }
    });
  }

  private async finish({ atMs }: Pulse, hasPushed: boolean): Promise<void> {
    const { bookmark } = this.store;
    const lastSyncAtMs = this.nowMs();
    const idleMs = Math.abs(lastSyncAtMs - (bookmark.lastSyncAtMs ?? -Infinity));
    if (!hasPushed && !bookmark.pullUnfinished && idleMs < IDLE_WRITE_INTERVAL_MS) return;

    // Every type is now known up to this pulse, so the next pass over any of them starts from it.
    const places = RECORD_TYPES.map((type) => [
      type,
      { counter: placeIn(bookmark, type).counter, atMs },
    ]);
    const types = Object.fromEntries(places);
    await this.store.commit(() => ({
      bookmark: { ...bookmark, types, lastSyncAtMs, pullUnfinished: false },
    }));
  }
}
