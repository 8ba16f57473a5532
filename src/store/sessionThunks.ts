import type { Account } from '../services/firebase/types';
import { BookStore } from '../services/storage/BookStore';
import { readNote, writeNote } from '../services/storage/phoneNotes';
import { OpenError } from '../services/storage/types';
import { Vault } from '../services/storage/Vault';
import { connectBook } from './connectBook';
import type { AppThunk } from './createAppStore';
import { preferred } from './preferencesSlice';
import { bookFailed, bookOpened, bookOpening, selectAccount, signedOut } from './sessionSlice';

type Task = AppThunk<Promise<void>>;

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

const failureOf = (error: unknown) =>
  bookFailed(error instanceof OpenError ? error.failure : 'disk');

/**
 * Opens from the account noted on the phone. Firebase Auth can take a minute, so it is not asked.
 */
export const startApp =
  (): Task =>
  async (dispatch, _, { services: { storage, device } }) => {
    dispatch(bookOpening(0));
    // The next launch tries again.
    device.removeOldExports().catch(() => undefined);
    try {
      const [preferences, account] = await Promise.all([
        readNote(storage.disk, 'preferences'),
        readNote(storage.disk, 'account'),
      ]);
      if (preferences) dispatch(preferred(preferences));
      if (account) await dispatch(openBook(account));
      else dispatch(signedOut());
    } catch (error) {
      dispatch(failureOf(error));
    }
  };

const openBook =
  (account: Account, { isNew = false } = {}): Task =>
  async (dispatch, _, workspace) => {
    const { storage, device } = workspace.services;
    const notedId = await readNote(storage.disk, 'deviceId');
    const deviceId = notedId ?? device.newId();
    if (!notedId) await writeNote(storage.disk, 'deviceId', deviceId);

    const store = await BookStore.open(storage, account.uid, (read) => dispatch(bookOpening(read)));
    // An account made just now has nothing to pull, so its first market need not wait for a sync.
    if (isNew)
      await store.commit(() => ({ bookmark: { ...store.bookmark, lastSyncAtMs: device.nowMs() } }));
    workspace.current = dispatch(connectBook(store, account.uid, deviceId));
    dispatch(bookOpened({ account, damage: store.damage }));
  };

export const closeBook = (): Task => async (dispatch, _, workspace) => {
  dispatch(bookOpening(0));
  await workspace.current?.close();
  workspace.current = null;
};

const switchTo =
  (account: Account, options?: { isNew: boolean }): Task =>
  async (dispatch, _, { services }) => {
    try {
      await dispatch(closeBook());
      await writeNote(services.storage.disk, 'account', account);
      await dispatch(openBook(account, options));
    } catch (error) {
      dispatch(failureOf(error));
    }
  };

export const signIn =
  ({ email, password }: Credentials): Task =>
  async (dispatch, getState, workspace) => {
    const account = await workspace.services.auth.signIn(email, password);
    if (account.uid !== selectAccount(getState())?.uid) await dispatch(switchTo(account));
    else void workspace.open.scheduler.request({ retryFailed: true });
  };

export const createAccount =
  ({ email, password }: Credentials): Task =>
  async (dispatch, _, { services }) =>
    dispatch(switchTo(await services.auth.createAccount(email, password), { isNew: true }));

/** The book stays on the phone, encrypted, with whatever it has not yet synced. */
export const signOut =
  (): Task =>
  async (dispatch, _, { services }) => {
    await writeNote(services.storage.disk, 'account', null);
    await dispatch(closeBook());
    dispatch(signedOut());
    // With no book open a session that lingers is of no use, and the next sign-in replaces it.
    await services.auth.signOut().catch(() => undefined);
  };

export const deleteAccount =
  (account: Account, password: string): Task =>
  async (dispatch, _, { services }) => {
    await services.auth.deleteAccount(account, password);
    await dispatch(removeFromPhone(account));
  };

export const removeFromPhone =
  (account: Account): Task =>
  async (dispatch, _, { services }) => {
    await dispatch(closeBook());
    await Vault.wipe(services.storage, account.uid).finally(() => dispatch(signOut()));
  };
