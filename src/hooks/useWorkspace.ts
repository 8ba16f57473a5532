import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Book } from '../domain/book/Book';
import type { AppState, AppStore } from '../store/createAppStore';
import type { Workspace } from '../store/Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This component must be inside <App>');
  return workspace;
}

export const useDevice = () => useWorkspace().services.device;

export const useToday = () => useAppSelector(({ book }) => book.today);

/** The open book. It is a new object after each change, so it can be a dependency of a memo. */
export function useBook(): Book {
  const workspace = useWorkspace();
  const store = useStore();
  const screen = useContext(NavigationContext);
  // A screen out of sight catches up when it comes back, so a save redraws only the one in view.
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopOnChange = store.subscribe(() => screen?.isFocused() !== false && redraw());
      const stopOnFocus = screen?.addListener('focus', redraw);
      return () => {
        stopOnChange();
        stopOnFocus?.();
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => workspace.open.view);
}
