import { AppState } from 'react-native';
import type { Book } from '../domain/book/Book';
import type { BookStore } from '../services/storage/BookStore';
import { SyncEngine } from '../services/sync/SyncEngine';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import { bookChanged } from './bookSlice';
import type { AppThunk } from './createAppStore';
import { connectionChanged, journalChanged, syncEnded, syncStarted } from './syncSlice';
import type { OpenBook } from './Workspace';

/** Mirrors an opened store in Redux, and keeps it syncing until it is closed. */
export const connectBook =
  (store: BookStore, uid: string, deviceId: string): AppThunk<OpenBook> =>
  (dispatch, getState, { services: { auth, cloudFor, device } }) => {
    let isClosed = false;
    const engine = new SyncEngine(store, cloudFor(uid), device.nowMs);
    const scheduler = new SyncScheduler(async (retryFailed) => {
      if (isClosed) return 'signedOut';
      dispatch(syncStarted());
      const result = await engine.sync({ queue: getState().sync.queue, retryFailed });
      if (!isClosed) dispatch(syncEnded({ result, atMs: device.nowMs() }));
      return result;
    });

    const mirrorJournal = () => {
      const { bookmark, book } = store;
      dispatch(
        journalChanged({ queue: store.pendingMarks(), bookmark, recordCount: book.recordCount }),
      );
    };
    const stopMirroring = store.subscribe(({ records }) => {
      if (records.length > 0) {
        openBook.view = Object.create(store.book) as Book;
        dispatch(bookChanged());
      }
      mirrorJournal();
    });
    const stopWatchingConnection = device.watchConnection((isConnected) => {
      dispatch(connectionChanged(isConnected));
      if (isConnected) void scheduler.request({ retryFailed: true });
    });
    const stopWatchingSession = auth.watchSession(() => void scheduler.request());
    const foreground = AppState.addEventListener('change', (state) =>
      state === 'active' ? scheduler.startPolling() : scheduler.stopPolling(),
    );

    const openBook: OpenBook = {
      store,
      scheduler,
      deviceId,
      view: store.book,
      close() {
        isClosed = true;
        stopMirroring();
        stopWatchingConnection();
        stopWatchingSession();
        foreground.remove();
        scheduler.stopPolling();
        return store.close();
      },
    };
    mirrorJournal();
    scheduler.startPolling();
    return openBook;
  };
