import type { Book } from '../book/Book';
import { amountOf, type Entry } from '../book/entries';
import { MINOR_PER_UNIT } from '../money/currencies';
import { parseAmount } from '../money/parseAmount';
import { type BookRecord, type Party, valuesOf } from '../records/schema';
import { foldText } from '../text';

const SEARCHED_FIELDS = ['name', 'owner', 'phone', 'note', 'reference', 'reason', 'allocationNo'];
const PHONE_PUNCTUATION = /[\s\-+().]/g;
/** A number this long that ends what was typed is the same number with a country code. */
const MIN_WHOLE_PHONE_DIGITS = 7;

/** Records never change, so each is folded once rather than at every keystroke. */
const foldedTexts = new WeakMap<BookRecord, string>();

function searchTextOf(record: BookRecord): string {
  let folded = foldedTexts.get(record);
  if (folded === undefined) {
    const texts = SEARCHED_FIELDS.map((field) => valuesOf(record)[field]);
    folded = texts.flatMap((text) => (typeof text === 'string' ? foldText(text) : [])).join('\n');
    foldedTexts.set(record, folded);
  }
  return folded;
}

/** "city house" finds City Drug House. A number stays with the word before it. */
function hasEveryWord(text: string, wanted: string): boolean {
  return wanted.split(/ (?!\d)/).every((word) => text.includes(word));
}

/** Matches a name, an owner, or a phone number whatever its spaces and dashes. */
export function partyMatcher(typed: string): (party: Party) => boolean {
  const wanted = foldText(typed);
  const digits = wanted.replace(PHONE_PUNCTUATION, '');
  const isNumber = /^\d+$/.test(digits);
  return (party) => {
    if (
      wanted === '' ||
      searchTextOf(party)
        .split('\n')
        .some((field) => hasEveryWord(field, wanted))
    )
      return true;
    if (!isNumber || !('phone' in party) || !party.phone) return false;
    return foldText(party.phone)
      .replace(PHONE_PUNCTUATION, '')
      .split(/[,;/]/)
      .some((phone) => {
        const national = phone.replace(/^0/, '');
        return (
          phone.includes(digits) ||
          (national.length >= MIN_WHOLE_PHONE_DIGITS && digits.endsWith(national))
        );
      });
  };
}

/** Matches the names that an entry shows, its note or reference, or its amount. */
export function entryMatcher(book: Book, typed: string): (entry: Entry, shown?: number) => boolean {
  const wanted = foldText(typed);
  if (wanted === '') return () => true;

  const parties = (['market', 'team', 'sr', 'shop'] as const).flatMap((type) => book.parties(type));
  const isNamed = (party: Party) => hasEveryWord(searchTextOf(party).split('\n', 1).join(), wanted);
  const named = new Set(parties.filter(isNamed).map(({ id }) => id));
  const parsed = parseAmount(typed);
  // "15720" finds 15,720.50 too.
  const isAmount = (amount: number) =>
    parsed.ok && (amount === parsed.amount || amount - (amount % MINOR_PER_UNIT) === parsed.amount);

  return (entry, shown = 0) =>
    ('shopId' in entry && named.has(entry.shopId)) ||
    ('srId' in entry && named.has(entry.srId)) ||
    ('teamId' in entry && named.has(entry.teamId)) ||
    ('toMarketId' in entry && (named.has(entry.fromMarketId) || named.has(entry.toMarketId))) ||
    isAmount(amountOf(entry)) ||
    isAmount(Math.abs(shown)) ||
    searchTextOf(entry.type === 'collection' ? entry.due : entry).includes(wanted);
}
