import { Linking, Platform } from 'react-native';
import { formatPin } from '../../domain/pins';
import { asciiDigits } from '../../domain/text';
import type { Destination } from './types';

/**
 * App schemes only: an https link always opens something, so it cannot tell that no maps app did.
 */
function mapsLinksTo(destination: Destination): string[] {
  if ('address' in destination) {
    const query = encodeURIComponent(destination.address);
    return [Platform.OS === 'ios' ? `comgooglemaps://?q=${query}` : `geo:0,0?q=${query}`];
  }
  const place = formatPin(destination.pin, ',');
  return Platform.OS === 'ios'
    ? [`comgooglemaps://?daddr=${place}`]
    : [`google.navigation:q=${place}`, `geo:0,0?q=${place}`];
}

/** `canOpenURL` would need each scheme declared in the app's manifest; `openURL` just rejects. */
function tryToOpen(link: string): Promise<boolean> {
  return Linking.openURL(link).then(
    () => true,
    () => false,
  );
}

export async function openMaps(destination: Destination): Promise<boolean> {
  for (const link of mapsLinksTo(destination)) if (await tryToOpen(link)) return true;
  return false;
}

/** A phone field may hold several numbers, of which the first is dialled. */
export function openDialler(phone: string): Promise<boolean> {
  const [first = ''] = asciiDigits(phone).split(/[,;/]/);
  return tryToOpen(`tel:${first.replace(/[^\d+]/g, '')}`);
}
