import { toByteArray } from 'base64-js';
import { TextInput } from 'react-native';
import { showToast } from '../../src/components/AppToast';
import { formatPin } from '../../src/domain/pins';
import { expoDevice } from '../../src/services/device/expoDevice';
import type { DeviceServices } from '../../src/services/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';

export const browserDevice: DeviceServices = {
  ...expoDevice,

  async shareText(text) {
    await expoDevice.copyText(text);
    showToast('Copied. On a phone, the share sheet opens.');
  },

  async shareFile({ name, mimeType, encoding, content }) {
    const blob = new Blob(
      [encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content],
      { type: mimeType },
    );
    Object.assign(document.createElement('a'), {
      download: name,
      href: URL.createObjectURL(blob),
    }).click();
  },

  // Downloads belong to the browser.
  removeOldExports: async () => undefined,

  async openMaps(destination) {
    const path =
      'pin' in destination
        ? `dir/?api=1&destination=${formatPin(destination.pin, ',')}`
        : `search/?api=1&query=${encodeURIComponent(destination.address)}`;
    return window.open(`https://www.google.com/maps/${path}`) !== null;
  },

  openDialler: async () => false,
  DatePicker: BrowserDatePicker,
  // The sheet's own input throws on blur in a browser.
  SheetTextInput: TextInput,
};
