import type { BookRecord, RecordType } from '../../domain/records/schema';

/** One small document that tells, in a single read, which record types have changed. */
export interface Pulse {
  readonly counters: Readonly<Partial<Record<RecordType, number>>>;
  /** The server's time at the last commit; 0 for an account that has made none. */
  readonly atMs: number;
}

/** A place in one type's documents, which are ordered by `updatedAt` and then id. */
export interface PullPosition {
  readonly updatedAtMicros: number;
  readonly id: string;
}

export interface PullRequest {
  readonly type: RecordType;
  /** Only documents updated at or after this server time. */
  readonly sinceMs: number;
  readonly after: PullPosition | null;
  readonly limit: number;
}

export interface PulledPage {
  readonly records: readonly BookRecord[];
  /** Documents that failed validation. They count towards the page's limit. */
  readonly invalidIds: readonly string[];
  /** The last document's place; null on an empty page. */
  readonly last: PullPosition | null;
}

/** One account's documents. Every call has a deadline, and rejects only with a `CloudError`. */
export interface Cloud {
  readPulse(): Promise<Pulse>;
  /** One commit, unread, that also adds one to the pulse's counter for each type in it. */
  writeBatch(records: readonly BookRecord[]): Promise<void>;
  /**
   * One transaction, one attempt: read, merge, and write (moving the pulse) if anything differs.
   */
  mergeRecord(record: BookRecord): Promise<{ merged: BookRecord; wrote: boolean }>;
  /** Writes only the pulse's time, which tells a refused record from a refused account. */
  touchPulse(): Promise<void>;
  readPage(request: PullRequest): Promise<PulledPage>;
  readRecord(type: RecordType, id: string): Promise<BookRecord | 'invalid' | 'missing'>;
}

/**
 * - `unreachable`: no answer, a spent quota or no network; the write may still have landed.
 * - `signedOut`: no user, another user, or a refused token.
 * - `denied`: the rules refused it.
 * - `contended`: another write got in the way of a transaction.
 */
export type CloudFailure = 'unreachable' | 'signedOut' | 'denied' | 'contended';

export class CloudError extends Error {
  constructor(
    readonly failure: CloudFailure,
    /** The service's own code, such as `permission-denied`. */
    readonly code: string,
  ) {
    super(`Cloud call failed: ${code}`);
  }
}
