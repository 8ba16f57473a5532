// Hermes has no Intl.PluralRules, which i18next needs for any language but English.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { bn } from './bn';
import { en } from './en';
import { type Language, languageOf, LANGUAGES } from './languages';

type KeysOf<Texts> = {
  [Name in keyof Texts & string]: Texts[Name] extends string
    ? Name extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Name
    : `${Name}.${KeysOf<Texts[Name]>}`;
}[keyof Texts & string];

// Flat keys are checked just as strictly as nested ones, and far faster.
declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    nsSeparator: false;
    resources: { translation: Record<KeysOf<typeof en>, string> };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, bn: { translation: bn } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  // Intl's own number formats differ from phone to phone.
  i18n.services.formatter?.add('digits', (value, code) =>
    LANGUAGES[languageOf(code)].digits(String(value)),
  );
  return i18n;
}
