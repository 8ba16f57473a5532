import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansBengali_700Bold,
  PlayfairDisplay_700Bold,
};

type Face = Record<'latin' | 'bengali', keyof typeof FONT_FILES>;

// One family for each weight, as `fontWeight` on a bundled font can fall back on Android.
const regular: Face = { latin: 'Inter_400Regular', bengali: 'NotoSansBengali_400Regular' };
const semibold: Face = { latin: 'Inter_600SemiBold', bengali: 'NotoSansBengali_600SemiBold' };
const bold: Face = { latin: 'Inter_700Bold', bengali: 'NotoSansBengali_700Bold' };
const display: Face = { latin: 'PlayfairDisplay_700Bold', bengali: 'NotoSansBengali_700Bold' };

export const MIN_FONT_SIZE = 12;

export const TYPE_SCALE = {
  display: { ...display, size: 34 },
  title: { ...display, size: 24 },
  heroAmount: { ...bold, size: 30 },
  amount: { ...bold, size: 20 },
  heading: { ...semibold, size: 17 },
  input: { ...regular, size: 16 },
  button: { ...semibold, size: 15 },
  strong: { ...semibold, size: 14 },
  body: { ...regular, size: 14 },
  small: { ...semibold, size: 13 },
  tag: { ...semibold, size: MIN_FONT_SIZE },
  overline: { ...semibold, size: MIN_FONT_SIZE },
  caption: { ...regular, size: MIN_FONT_SIZE },
};

export type TextVariant = keyof typeof TYPE_SCALE;

/** Inter has no Bengali and no taka sign, so these runs are set in Noto Sans Bengali. */
export const BENGALI_RUN = /([\u0964\u0980-\u09ff](?:[\u0964\u0980-\u09ff]|\u200c|\u200d)*)/;

/** Bengali letters are taller than Latin ones, and a phone clips what overflows its line. */
export function hasBengaliLetters(text: string): boolean {
  return /[\u0985-\u09df]/.test(text);
}
