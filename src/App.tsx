import { useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './AppFrame';
import { obtain } from './domain/lists';
import { currencyOf, DEFAULT_CURRENCY_CODE } from './domain/money/currencies';
import { WordsContext } from './hooks/useWords';
import {
  useAppDispatch,
  useAppSelector,
  useToday,
  useWorkspace,
  WorkspaceContext,
} from './hooks/useWorkspace';
import { createI18n } from './i18n/createI18n';
import { createFormats } from './i18n/formats';
import { languageOf } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import { takeTurns } from './services/turns';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';
import { followCalendar } from './store/followCalendar';
import { closeBook, startApp } from './store/sessionThunks';
import { Workspace } from './store/Workspace';

/**
 * Android can mount the app again in one process, and the old book must close before it reopens.
 */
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
  const workspace = useWorkspace();
  const { services } = workspace;
  const today = useToday();
  const currencyCode = useAppSelector(
    () => workspace.current?.view.settings.currencyCode ?? DEFAULT_CURRENCY_CODE,
  );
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

  const language = chosenLanguage ?? languageOf(services.device.locale().languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);
  const words = useMemo(() => {
    const t = i18n.getFixedT(language);
    return { t, ...createFormats(t, language, currencyOf(currencyCode), today) };
  }, [i18n, language, currencyCode, today]);

  return (
    <WordsContext value={words}>
      <AppFrame i18n={i18n}>
        <RootNavigator />
      </AppFrame>
    </WordsContext>
  );
}
