const FOREIGN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;
const ZERO_OF_EACH_SCRIPT = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];
/** Joiners and direction marks, which keyboards and chat apps slip into text. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Reads Bengali, Devanagari, Arabic and full-width digits as 0 to 9. */
export function asciiDigits(text: string): string {
  return text.replace(FOREIGN_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZERO_OF_EACH_SCRIPT.find((zero) => zero <= code) ?? code));
  });
}

/** Typed text as it is stored. Half an emoji cannot be written as UTF-8, so it is dropped. */
export function tidyText(text: string): string {
  const tidy = text.replace(SURROGATE, (units) => (units.length === 2 ? units : '')).trim();
  return tidy.replace(INVISIBLE, '').trim() === '' ? '' : tidy;
}

/** The form in which texts are compared: however a keyboard writes a letter, digit or mark. */
export function foldText(text: string): string {
  return asciiDigits(text.replace(INVISIBLE, '').toLowerCase().normalize('NFC'))
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Code-unit order. `localeCompare` can stall for seconds on Android. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
