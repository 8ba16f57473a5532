import { indexedDBLocalPersistence } from 'firebase/auth';
import { cloudServicesOf, connectFirebase } from '../../src/services/firebase/connectFirebase';
import type { Services } from '../../src/services/types';
import { connectEmulators } from '../emulators/connectEmulators';
import { FIREBASE_OPTIONS, portsFrom } from '../emulators/settings';
import { browserDevice } from './browserDevice';
import { browserStorage } from './browserStorage';

export function browserServices(): Services {
  const firebase = connectFirebase(FIREBASE_OPTIONS, indexedDBLocalPersistence);
  connectEmulators(firebase, location.hostname, portsFrom(Number(location.port)));
  return { ...cloudServicesOf(firebase), storage: browserStorage(), device: browserDevice };
}
