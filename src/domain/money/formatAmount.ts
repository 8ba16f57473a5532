import { type Currency, MINOR_PER_UNIT } from './currencies';

const GROUP_BREAK = { lakh: /\B(?=(\d\d)*\d{3}$)/g, thousand: /\B(?=(\d{3})+$)/g };
const MINUS = '−';

function partsOf(amount: number): [whole: string, fraction: string] {
  const size = Math.abs(amount);
  const fraction = size % MINOR_PER_UNIT;
  return [String((size - fraction) / MINOR_PER_UNIT), String(fraction).padStart(2, '0')];
}

/** The digits alone, as an amount field shows them: `1,25,000` or `80.60`. */
export function formatDigits(amount: number, { grouping }: Currency): string {
  const [whole, fraction] = partsOf(amount);
  return whole.replace(GROUP_BREAK[grouping], ',') + (fraction === '00' ? '' : `.${fraction}`);
}

/** `৳1,25,000`, `−৳80.60` or `Rs 500`. */
export function formatAmount(amount: number, currency: Currency): string {
  const gap = /[a-z]$/i.test(currency.symbol) ? '\u00a0' : '';
  return `${amount < 0 ? MINUS : ''}${currency.symbol}${gap}${formatDigits(amount, currency)}`;
}

/** As `formatAmount`, with a plus sign on what is above zero. */
export function formatSignedAmount(amount: number, currency: Currency): string {
  return (amount > 0 ? '+' : '') + formatAmount(amount, currency);
}

/** What a spreadsheet reads as a number: `-125000.00`. */
export function formatPlainDecimal(amount: number): string {
  return (amount < 0 ? '-' : '') + partsOf(amount).join('.');
}
