import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { SystemDatePicker } from './components/SystemDatePicker';
import { expoDevice } from './services/device/expoDevice';
import { openDialler, openMaps } from './services/device/otherApps';
import { removeOldExports, shareFile, shareText } from './services/device/shareSheet';
import {
  cloudServicesOf,
  connectFirebase,
  type FirebaseClients,
} from './services/firebase/connectFirebase';
import { aesCryptography } from './services/storage/aesCryptography';
import { secureKeyStore } from './services/storage/secureKeyStore';
import type { Services } from './services/types';

export function connectPhoneFirebase(options: FirebaseOptions): FirebaseClients {
  return connectFirebase(options, getReactNativePersistence(AsyncStorage));
}

export function phoneServices(firebase: FirebaseClients): Services {
  return {
    ...cloudServicesOf(firebase),
    storage: { disk: AsyncStorage, keyStore: secureKeyStore, cryptography: aesCryptography },
    device: {
      ...expoDevice,
      openDialler,
      openMaps,
      removeOldExports,
      shareFile,
      shareText,
      DatePicker: SystemDatePicker,
      SheetTextInput: BottomSheetTextInput,
    },
  };
}
