import { useNavigation } from '@react-navigation/native';
import type { Book } from '../../domain/book/Book';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import { RowCard } from '../Card';
import { EntryRow } from './EntryRow';
import { Row } from './Row';

const PARTY_ROUTES = { market: 'MarketForm', team: 'Team', sr: 'Sr', shop: 'Shop' } as const;

/** The screen that shows a record of any type. */
export function routeTo(book: Book, id: string) {
  const record = book.stored(id);
  return record && 'name' in record ? PARTY_ROUTES[record.type] : 'Entry';
}

/** A card for a record of any type, even a deleted one. */
export function RecordRow({ id }: { id: string }) {
  const navigation = useNavigation();
  const { t, shortDay } = useWords();
  const book = useBook();
  const entry = book.entry(id);
  const record = book.stored(id);
  if (!record) return null;

  const kind = t(`kind.${record.type}`);
  return (
    <RowCard>
      {entry ? (
        <EntryRow entry={entry} status={{ text: shortDay(entry.date) }} />
      ) : (
        <Row
          title={'name' in record ? record.name : kind}
          subtitle={dotted(
            'name' in record && kind,
            'date' in record && shortDay(record.date),
            !book.live(id) && t('common.deleted'),
          )}
          onPress={() =>
            record.type === 'settings'
              ? navigation.navigate('Settings')
              : navigation.navigate(routeTo(book, id), { id })
          }
        />
      )}
    </RowCard>
  );
}
