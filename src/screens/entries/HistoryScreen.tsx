import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { SearchField } from '../../components/InputBox';
import { Inline } from '../../components/layout';
import { EntryRow } from '../../components/lists/EntryRow';
import { ageStatusOf, dueStatusOf, ENTRY_ICONS } from '../../components/lists/entryWords';
import { GroupedList } from '../../components/lists/GroupedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Entry } from '../../domain/book/entries';
import { historyOf } from '../../domain/queries/history';
import { ageOf } from '../../domain/queries/outstanding';
import { useFilter } from '../../hooks/useFilter';
import { usePaging } from '../../hooks/usePaging';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { FORM_ROUTES, type ScreenProps } from '../../navigation/routes';
import { HISTORIES } from './histories';

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>) {
  const { kind } = route.params;
  const { parties, adds } = HISTORIES[kind];
  const words = useWords();
  const { t } = words;
  const book = useBook();
  const today = useToday();
  const { choice, choose, filter } = useFilter(route.params.filter);
  const paging = usePaging();
  const [search, setSearch] = useState('');
  // A search over years reads every entry, and must not hold up the typing.
  const text = useDeferredValue(search);
  const history = useMemo(
    () => historyOf(book, kind, { ...filter, text }, paging.rowLimit),
    [book, kind, filter, text, paging.rowLimit],
  );
  const money = kind === 'fund' ? words.signedMoney : words.money;
  const asOf = filter.range.to < today ? filter.range.to : today;

  function statusOf(entry: Entry) {
    if (kind === 'outstanding') return ageStatusOf(ageOf(entry.date, asOf), words);
    const balance = book.balanceOf(entry.id);
    return balance && dueStatusOf(balance.status, words);
  }

  const footer = (
    <Inline stretch>
      {kind === 'return' && (
        <Button
          fill
          look="outline"
          label={t('history.summary')}
          onPress={() => navigation.navigate('Report', { name: 'topReturners', filter: choice })}
        />
      )}
      <Button
        fill
        icon="add"
        label={t(`add.${adds}`)}
        onPress={() => navigation.navigate(FORM_ROUTES[adds])}
      />
    </Inline>
  );

  return (
    <Screen title={t(`figure.${kind}`)} footer={footer}>
      <GroupedList
        groups={history.days.map(({ day, total, rows }) => ({
          title: words.dayHeading(day),
          total: money(total),
          items: rows,
        }))}
        keyOf={({ entry }) => entry.id}
        renderItem={({ entry, amount }) => (
          <EntryRow entry={entry} amount={money(amount)} status={statusOf(entry)} />
        )}
        paging={paging}
        header={
          <>
            <HeroCard>
              <HeroFigure label={t('history.total')} amount={money(history.total)} />
              <Text variant="caption" color="onHeroQuiet">
                {t(`history.about.${kind}`, { date: words.fullDay(asOf) })}
              </Text>
            </HeroCard>
            <FilterBar choice={choice} parties={parties} onChange={choose} />
            <SearchField
              hint={t('history.searchHint')}
              value={search}
              isBusy={search !== text}
              onChange={setSearch}
            />
          </>
        }
        empty={
          <EmptyState
            icon={ENTRY_ICONS[adds]}
            title={t('filter.noRecords')}
            hint={t('history.noneHint')}
          />
        }
      />
    </Screen>
  );
}
