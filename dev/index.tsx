import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { connectPhoneFirebase, phoneServices } from '../src/phoneServices';
import { browserServices } from './browser/browserServices';
import { PhoneFrame } from './browser/PhoneFrame';
import { connectEmulators } from './emulators/connectEmulators';
import { FIREBASE_OPTIONS, portsFrom } from './emulators/settings';

function servicesInExpoGo() {
  const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return phoneServices(
    connectEmulators(connectPhoneFirebase(FIREBASE_OPTIONS), hostname, portsFrom(Number(port))),
  );
}

const isBrowser = Platform.OS === 'web';
const app = <App services={isBrowser ? browserServices() : servicesInExpoGo()} />;

registerRootComponent(() => (isBrowser ? <PhoneFrame>{app}</PhoneFrame> : app));
