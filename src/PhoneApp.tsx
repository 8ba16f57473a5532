import type { ComponentType } from 'react';
import { App } from './App';
import { AppFrame } from './AppFrame';
import { createI18n } from './i18n/createI18n';
import { languageOf } from './i18n/languages';
import { connectPhoneFirebase, phoneServices } from './phoneServices';
import { TroubleScreen } from './screens/start/TroubleScreen';
import { expoDevice } from './services/device/expoDevice';

type FirebaseSettings = Record<
  `EXPO_PUBLIC_FIREBASE_${'API_KEY' | 'PROJECT_ID' | 'APP_ID'}`,
  string | undefined
>;

/** The app on the phone's real services, or a page that names the settings this build lacks. */
export function createPhoneApp(settings: FirebaseSettings): ComponentType {
  const missing = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  const options = {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const services = missing.length === 0 && phoneServices(connectPhoneFirebase(options));
  return function PhoneApp() {
    if (services) return <App services={services} />;
    return (
      <AppFrame i18n={createI18n(languageOf(expoDevice.locale().languageCode))}>
        <TroubleScreen trouble="settingsMissing" detail={missing.join('\n')} />
      </AppFrame>
    );
  };
}
