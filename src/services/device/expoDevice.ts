import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { v4 as newUuid } from 'uuid';
import { withDeadline } from '../deadline';
import type { DeviceServices } from './types';

const POSITION_DEADLINE_MS = 20_000;

/** The device services that are each one call to a library that runs everywhere. */
export const expoDevice = {
  nowMs: () => Date.now(),
  newId: () => newUuid(),
  appVersion: Constants.expoConfig?.version ?? '',
  locale: () => getLocales()[0],

  watchConnection(listener) {
    // Left on, NetInfo calls a Google address every minute.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },

  tick() {
    // A phone with no vibrator has saved the entry all the same.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async currentPosition() {
    try {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
      const { coords } = await withDeadline(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        POSITION_DEADLINE_MS,
        () => new Error('No position came in time'),
      );
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return 'unavailable';
    }
  },
} satisfies Partial<DeviceServices>;
