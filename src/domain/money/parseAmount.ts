import { foldText } from '../text';
import { CURRENCIES, MAX_AMOUNT, MINOR_PER_UNIT } from './currencies';

export type AmountProblem =
  | 'amountMissing'
  | 'amountNotNumber'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'amountDecimals'
  | 'amountDotAfterSign'
  | 'amountGrouping';

type ParsedAmount = { ok: true; amount: number } | { ok: false; problem: AmountProblem };

const SIGNS = [
  ...CURRENCIES.flatMap(({ code, symbol }) => [code, symbol.replace('$', '\\$')]),
  ...['taka', 'tk', 'টাকা', '₨'],
].join('|');
const LEADING_SIGN = new RegExp(`^(${SIGNS}) ?`, 'i');
const TRAILING_SIGN = new RegExp(`(?: ?(?:(?:${SIGNS})\\.?|/[-=])){1,2}$`, 'i');
/** Thousands (1,250,000) or lakhs (12,50,000), with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([, .])(?:\d{2,3}\1)*\d{3}$/;
const SPACE_BEFORE_TWO_DIGITS = / \d\d\b/;

/** Reads an amount as people type it, straight to minor units. What is ambiguous is refused. */
export function parseAmount(typed: string): ParsedAmount {
  const text = withoutSigns(foldText(typed));
  if (text === null) return refused('amountDotAfterSign');
  if (text === '') return refused('amountMissing');
  if (text.startsWith('-')) return refused('amountNotPositive');
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) return refused('amountNotNumber');

  const decimal = /(,)(\d{1,2})$/.exec(text) ?? /(\.)(\d*)$/.exec(text);
  const [, mark, fraction = ''] = decimal ?? [];
  if (fraction.length > 2) return refused('amountDecimals');

  const whole = text.slice(0, decimal?.index);
  if (/\D/.test(whole)) {
    const separator = GROUPED.exec(whole)?.[1];
    if (!separator || separator === mark || SPACE_BEFORE_TWO_DIGITS.test(whole)) {
      return refused('amountGrouping');
    }
  }

  const amount =
    Number(whole.replace(/\D/g, '')) * MINOR_PER_UNIT + Number(fraction.padEnd(2, '0'));
  if (amount === 0) return refused('amountNotPositive');
  return amount > MAX_AMOUNT ? refused('amountTooLarge') : { ok: true, amount };
}

/**
 * The dot of "Rs.50" ends an abbreviation and that of "$.50" is a decimal mark. Null if it may be
 * either.
 */
function withoutSigns(text: string): string | null {
  const [leading = '', sign = '$'] = LEADING_SIGN.exec(text) ?? [];
  const rest = text.slice(leading.length).replace(TRAILING_SIGN, '');
  if (!rest.startsWith('.') || '$€£'.includes(sign)) return rest;
  const isWord = sign.length > 1 && leading === sign;
  return !isWord && /^\.\d\d?$/.test(rest) ? null : rest.slice(1).trim();
}

function refused(problem: AmountProblem): ParsedAmount {
  return { ok: false, problem };
}

/** For a preview that follows the typing: what cannot be read yet counts as nothing. */
export function amountOrZero(typed: string): number {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.amount : 0;
}
