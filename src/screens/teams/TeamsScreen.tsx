import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/lists/GroupedList';
import { Row } from '../../components/lists/Row';
import { Screen } from '../../components/Screen';
import { groupBy, sumOf } from '../../domain/lists';
import { debtorsIn } from '../../domain/queries/outstanding';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const { t, money } = useWords();
  const book = useBook();
  const srsByTeam = groupBy(
    debtorsIn(book, 'sr', null, 'name', useToday()),
    ({ party }) => party.teamId,
  );
  return (
    <Screen
      title={t('team.title')}
      footer={
        <Button icon="add" label={t('add.team')} onPress={() => navigation.navigate('TeamForm')} />
      }
    >
      <GroupedList
        groups={[{ title: t('team.heading'), items: book.parties('team') }]}
        keyOf={({ id }) => id}
        renderItem={({ id, name }) => (
          <Row
            recordId={id}
            title={name}
            subtitle={t('count.srs', { count: srsByTeam.get(id)?.length ?? 0 })}
            amount={money(sumOf(srsByTeam.get(id) ?? [], ({ amount }) => amount))}
            onPress={() => navigation.navigate('Team', { id })}
          />
        )}
        empty={
          <EmptyState icon="people-outline" title={t('team.none')} hint={t('team.noneHint')} />
        }
      />
    </Screen>
  );
}
