import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { Inline } from '../../components/layout';
import { EntryRow } from '../../components/lists/EntryRow';
import { counterpartOf, remarkOf } from '../../components/lists/entryWords';
import { GroupedList } from '../../components/lists/GroupedList';
import { GoneScreen, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { kindOf } from '../../domain/book/entries';
import { statementOf } from '../../domain/queries/statement';
import { useFilter } from '../../hooks/useFilter';
import { useShareText } from '../../hooks/useShareText';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { statementText } from './statementText';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const words = useWords();
  const { t, money, signedMoney, shortDay } = words;
  const book = useBook();
  const share = useShareText();
  const {
    choice,
    choose,
    filter: { range },
  } = useFilter();
  const party = book.find('shop', route.params.id) ?? book.find('sr', route.params.id);
  const statement = useMemo(() => party && statementOf(book, party, range), [book, party, range]);
  if (!party || !statement) return <GoneScreen />;

  return (
    <Screen
      title={t('statement.title')}
      footer={
        <Button
          icon="share-social-outline"
          label={t('statement.share')}
          onPress={() => share(statementText(book, party, range, statement, words))}
        />
      }
    >
      <GroupedList
        groups={[{ title: t('statement.lines'), items: statement.lines }]}
        keyOf={({ entry }) => entry.id}
        renderItem={({ entry, change, balance }) => (
          <EntryRow
            entry={entry}
            icon={undefined}
            title={dotted(shortDay(entry.date), counterpartOf(book, entry, party.type))}
            subtitle={dotted(t(`kind.${kindOf(entry)}`), remarkOf(entry, words))}
            amount={signedMoney(change)}
            amountColor={change < 0 ? 'good' : 'text'}
            status={{ text: money(balance) }}
          />
        )}
        header={
          <>
            <Text variant="heading">{party.name}</Text>
            <FilterBar choice={choice} parties={[]} onChange={choose} />
            <HeroCard>
              <Inline>
                <HeroFigure
                  fill
                  isSmall
                  label={t('column.opening')}
                  amount={money(statement.opening)}
                />
                <HeroFigure
                  fill
                  isSmall
                  label={t('column.closing')}
                  amount={money(statement.closing)}
                />
              </Inline>
            </HeroCard>
          </>
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('statement.none')}
            hint={t('statement.noneHint')}
          />
        }
      />
    </Screen>
  );
}
