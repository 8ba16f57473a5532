import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './AppFrame';
import { useAppDispatch, useAppSelector, useDevice, WorkspaceContext } from './hooks/useWorkspace';
import { languageOf } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';
import { followCalendar } from './store/followCalendar';
import { closeBook, startApp } from './store/sessionThunks';
import { Workspace } from './store/Workspace';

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
  const device = useDevice();
  const chosenLanguage = useAppSelector(({ preferences }) => preferences.language);

  useEffect(() => {
    const stopCalendar = dispatch(followCalendar());
    const started = dispatch(startApp());
    // Android can mount the app again in the same process, and two stores must not share a disk.
    return () => {
      stopCalendar();
      void started.then(() => dispatch(closeBook()));
    };
  }, [dispatch]);

  return (
    <AppFrame language={chosenLanguage ?? languageOf(device.locale().languageCode)}>
      <RootNavigator />
    </AppFrame>
  );
}
