import { bn as bnDates } from 'date-fns/locale/bn';
import { enUS as enDates } from 'date-fns/locale/en-US';

const BENGALI_ZERO = 0x09e6;

export const LANGUAGES = {
  en: { ownName: 'English', dates: enDates, digits: (text: string) => text },
  bn: {
    ownName: 'বাংলা',
    dates: bnDates,
    digits: (text: string) =>
      text.replace(/\d/g, (digit) => String.fromCharCode(BENGALI_ZERO + Number(digit))),
  },
};

export type Language = keyof typeof LANGUAGES;

export function languageOf(code: string | null | undefined): Language {
  return code === 'bn' ? 'bn' : 'en';
}
