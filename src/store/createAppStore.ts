import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { writeNote } from '../services/storage/phoneNotes';
import { bookSlice } from './bookSlice';
import { preferencesSlice, preferred } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import type { Workspace } from './Workspace';

const reducer = combineSlices(sessionSlice, bookSlice, preferencesSlice, syncSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Workspace, UnknownAction>;
export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(workspace: Workspace) {
  const listeners = createListenerMiddleware<AppState>();
  listeners.startListening({
    actionCreator: preferred,
    effect: (_, { getState }) =>
      writeNote(workspace.services.storage.disk, 'preferences', getState().preferences),
  });
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: workspace } }).prepend(listeners.middleware),
  });
}
