import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyOf } from '../domain/money/currencies';
import { createFormats, type Formats } from '../i18n/formats';
import { languageOf } from '../i18n/languages';
import { useAppSelector, useToday, useWorkspace } from './useWorkspace';

export type Words = Formats & { readonly t: TFunction };

/** Text, amounts and dates, in the app's language and the open book's currency. */
export function useWords(): Words {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const code = useAppSelector(() => workspace.open.view.settings.currencyCode);
  const today = useToday();
  const language = languageOf(i18n.language);
  return useMemo(
    () => ({ t, ...createFormats(t, language, currencyOf(code), today) }),
    [t, language, code, today],
  );
}
