export const MINOR_PER_UNIT = 100;
/** 999,999,999.99 in minor units. */
export const MAX_AMOUNT = 99_999_999_999;

export interface Currency {
  readonly code: CurrencyCode;
  readonly symbol: string;
  readonly grouping: 'lakh' | 'thousand';
  /** Notes and coins in minor units, largest first. */
  readonly denominations: readonly number[];
  readonly regions: readonly string[];
}

// prettier-ignore
const TABLE = {
  BDT: ['৳', 'lakh', [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1], 'BD'],
  INR: ['₹', 'lakh', [2000, 500, 200, 100, 50, 20, 10, 5, 2, 1], 'IN'],
  PKR: ['Rs', 'thousand', [5000, 1000, 500, 100, 75, 50, 20, 10, 5, 2, 1], 'PK'],
  NPR: ['Rs', 'lakh', [1000, 500, 100, 50, 20, 10, 5, 2, 1], 'NP'],
  LKR: ['Rs', 'thousand', [5000, 2000, 1000, 500, 100, 50, 20, 10, 5, 2, 1], 'LK'],
  USD: ['$', 'thousand', [100, 50, 20, 10, 5, 2, 1, 0.5, 0.25, 0.1, 0.05, 0.01], 'US'],
  EUR: ['€', 'thousand', [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
    'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'],
  GBP: ['£', 'thousand', [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01], 'GB'],
  NGN: ['₦', 'thousand', [1000, 500, 200, 100, 50, 20, 10, 5], 'NG'],
  KES: ['KSh', 'thousand', [1000, 500, 200, 100, 50, 40, 20, 10, 5, 1], 'KE'],
  PHP: ['₱', 'thousand', [1000, 500, 200, 100, 50, 20, 10, 5, 1, 0.25, 0.05, 0.01], 'PH'],
} as const;

export type CurrencyCode = keyof typeof TABLE;
export const CURRENCY_CODES = Object.keys(TABLE) as CurrencyCode[];
export const DEFAULT_CURRENCY_CODE: CurrencyCode = 'BDT';

export function currencyOf(code: CurrencyCode): Currency {
  const [symbol, grouping, values, regions] = TABLE[code];
  const denominations = values.map((value) => Math.round(value * MINOR_PER_UNIT));
  return { code, symbol, grouping, denominations, regions: regions.split(' ') };
}

export const CURRENCIES: readonly Currency[] = CURRENCY_CODES.map(currencyOf);

export function suggestCurrency(regionCode: string | null): CurrencyCode {
  const local = CURRENCIES.find(({ regions }) => regions.includes(regionCode ?? ''));
  return local?.code ?? DEFAULT_CURRENCY_CODE;
}
