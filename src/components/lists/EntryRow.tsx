import { useNavigation } from '@react-navigation/native';
import { amountOf, type Entry, kindOf } from '../../domain/book/entries';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { describeEntry, ENTRY_ICONS } from './entryWords';
import { Row, type RowProps } from './Row';

/** Any entry in any list. It opens the entry; a list overrides what it would word differently. */
export function EntryRow({ entry, ...overrides }: { entry: Entry } & Partial<RowProps>) {
  const navigation = useNavigation();
  const words = useWords();
  return (
    <Row
      {...describeEntry(entry, useBook(), words)}
      icon={ENTRY_ICONS[kindOf(entry)]}
      amount={words.money(amountOf(entry))}
      recordId={entry.id}
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
      {...overrides}
    />
  );
}
