import { Button, IconButton } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { DebtorRow } from '../../components/lists/DebtorRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { GoneScreen, Screen } from '../../components/Screen';
import { sumOf } from '../../domain/lists';
import { debtorsIn } from '../../domain/queries/outstanding';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';

export function TeamScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Team'>) {
  const { t, money } = useWords();
  const book = useBook();
  const srs = debtorsIn(book, 'sr', null, 'amount', useToday()).filter(
    ({ party }) => party.teamId === id,
  );
  const team = book.find('team', id);
  if (!team) return <GoneScreen />;
  return (
    <Screen
      title={team.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('edit.team')}
          onPress={() => navigation.navigate('TeamForm', { id })}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('add.sr')}
          onPress={() => navigation.navigate('SrForm', { teamId: id })}
        />
      }
    >
      <GroupedList
        groups={[{ title: t('team.members'), items: srs }]}
        keyOf={({ party }) => party.id}
        renderItem={(debtor) => <DebtorRow {...debtor} />}
        header={
          <HeroCard>
            <HeroFigure
              label={t('party.outstanding')}
              amount={money(sumOf(srs, ({ amount }) => amount))}
            />
          </HeroCard>
        }
        empty={<EmptyState icon="people-outline" title={t('sr.none')} hint={t('sr.noneHint')} />}
      />
    </Screen>
  );
}
