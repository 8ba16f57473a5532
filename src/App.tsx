import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './AppFrame';
import { obtain } from './domain/lists';
import {
  useAppDispatch,
  useAppSelector,
  useWorkspace,
  WorkspaceContext,
} from './hooks/useWorkspace';
import { languageOf } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import { takeTurns } from './services/turns';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';
import { followCalendar } from './store/followCalendar';
import { closeBook, startApp } from './store/sessionThunks';
import { Workspace } from './store/Workspace';

/** Android can mount the app again in one process, and the old book must close before it reopens. */
const launches = new Map<Services, ReturnType<typeof takeTurns>>();

export function App({ services }: { services: Services }) {
  const [workspace] = useState(() => new Workspace(services));
  const [store] = useState(() => createAppStore(workspace));
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={store}>
        <RunningApp />
      </Provider>
    </WorkspaceContext>
  );
}

function RunningApp() {
  const dispatch = useAppDispatch();
  const { services } = useWorkspace();
  const chosenLanguage = useAppSelector(({ preferences }) => preferences.language);

  useEffect(() => {
    const inTurn = obtain(launches, services, takeTurns);
    const stopCalendar = dispatch(followCalendar());
    void inTurn(() => dispatch(startApp()));
    return () => {
      stopCalendar();
      void inTurn(() => dispatch(closeBook()));
    };
  }, [dispatch, services]);

  return (
    <AppFrame language={chosenLanguage ?? languageOf(services.device.locale().languageCode)}>
      <RootNavigator />
    </AppFrame>
  );
}
