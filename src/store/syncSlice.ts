import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingMark } from '../services/storage/types';
import type { Bookmark, DocumentKey } from '../services/sync/bookmark';
import type { SyncResult } from '../services/sync/SyncEngine';
import { bookOpening } from './sessionSlice';

interface SyncState {
  /** Mirrors the journal's pending marks. */
  readonly queue: readonly PendingMark[];
  readonly invalidDocuments: readonly DocumentKey[];
  /** Null until the first pull has run to its end. */
  readonly lastSyncAtMs: number | null;
  readonly pullUnfinished: boolean;
  readonly recordCount: number;
  readonly isConnected: boolean;
  readonly isRunning: boolean;
  readonly lastResult: SyncResult | null;
}

const initialState: SyncState = {
  queue: [],
  invalidDocuments: [],
  lastSyncAtMs: null,
  pullUnfinished: false,
  recordCount: 0,
  isConnected: true,
  isRunning: false,
  lastResult: null,
};

type Journal = Pick<SyncState, 'queue' | 'recordCount'> & { bookmark: Bookmark };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    journalChanged(
      sync,
      { payload: { bookmark, ...mirrored } }: PayloadAction<Journal>,
    ): SyncState {
      const { invalidDocuments, pullUnfinished } = bookmark;
      const lastSyncAtMs = sync.lastSyncAtMs ?? bookmark.lastSyncAtMs;
      return { ...sync, ...mirrored, invalidDocuments, pullUnfinished, lastSyncAtMs };
    },
    connectionChanged(sync, { payload }: PayloadAction<boolean>) {
      sync.isConnected = payload;
    },
    syncStarted(sync) {
      sync.isRunning = true;
    },
    syncEnded(sync, { payload }: PayloadAction<{ result: SyncResult; atMs: number }>) {
      sync.isRunning = false;
      sync.lastResult = payload.result;
      if (payload.result === 'synced') sync.lastSyncAtMs = payload.atMs;
    },
  },
  extraReducers: (builder) => builder.addCase(bookOpening, () => initialState),
  selectors: {
    selectMarksById: createSelector(
      (sync: SyncState) => sync.queue,
      (queue) => new Map(queue.map((mark) => [mark.id, mark])),
    ),
    selectFailedMarks: createSelector(
      (sync: SyncState) => sync.queue,
      (queue) => queue.filter(({ failure }) => failure !== null),
    ),
    /** How the phone stands with the cloud, whatever is waiting to go up. */
    selectLink({ lastResult, isConnected }) {
      if (lastResult === 'signedOut' || lastResult === 'diskFailed') return lastResult;
      return !isConnected || lastResult === 'unreachable' ? 'offline' : 'online';
    },
  },
});

export const { journalChanged, connectionChanged, syncStarted, syncEnded } = syncSlice.actions;
export const { selectMarksById, selectFailedMarks, selectLink } = syncSlice.selectors;
