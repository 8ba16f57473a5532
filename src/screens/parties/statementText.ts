import { counterpartOf, remarkOf } from '../../components/lists/entryWords';
import { kindOf } from '../../domain/book/entries';
import type { Book } from '../../domain/book/Book';
import type { Statement } from '../../domain/queries/statement';
import type { Shop, Sr } from '../../domain/records/schema';
import type { DayRange } from '../../domain/time/days';
import type { Words } from '../../hooks/useWords';
import { dotted } from '../../i18n/formats';

/** Short lines and no columns, as a chat has a narrow bubble and no fixed-width font. */
export function statementText(
  book: Book,
  party: Shop | Sr,
  range: DayRange,
  statement: Statement,
  words: Words,
): string {
  const { t, money, signedMoney, fullDay } = words;
  const lines = statement.lines.map(({ entry, change, balance }) => [
    dotted(fullDay(entry.date), counterpartOf(book, entry, party.type), remarkOf(entry, words)),
    `${t(`kind.${kindOf(entry)}`)} ${signedMoney(change)} → ${money(balance)}`,
  ]);
  const paragraphs = [
    [party.name, dotted(t('statement.title'), words.range(range))],
    [`${t('statement.opening')}: ${money(statement.opening)}`],
    ...lines,
    [`${t('statement.closing')}: ${money(statement.closing)}`],
  ];
  return paragraphs.map((paragraph) => paragraph.join('\n')).join('\n\n');
}
