import type { DeviceServices } from './device/types';
import type { CloudServices } from './firebase/types';
import type { StorageServices } from './storage/types';

/** All that the app needs from outside itself. An entry point builds these and hands them in. */
export interface Services extends CloudServices {
  readonly storage: StorageServices;
  readonly device: DeviceServices;
}
