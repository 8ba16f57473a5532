import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { Formats } from '../i18n/formats';

export type Words = Formats & { readonly t: TFunction };

export const WordsContext = createContext<Words | null>(null);

/** Text, amounts and dates, in the app's language and the open book's currency. */
export function useWords(): Words {
  const words = useContext(WordsContext);
  if (!words) throw new Error('This component must be inside <App>');
  return words;
}
