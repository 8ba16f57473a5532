import { Button } from '../../components/Button';
import { GroupedList } from '../../components/lists/GroupedList';
import { Row } from '../../components/lists/Row';
import { Screen } from '../../components/Screen';
import { groupBy } from '../../domain/lists';
import { NOTHING_OUTSTANDING, outstandingBy } from '../../domain/queries/outstanding';
import { useMarket } from '../../hooks/useMarket';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';

export function MarketsScreen({ navigation }: ScreenProps<'Markets'>) {
  const { t, money } = useWords();
  const book = useBook();
  const { markets: active } = useMarket();
  const shops = groupBy(book.parties('shop'), ({ marketId }) => marketId);
  const outstanding = outstandingBy('marketId', book.openDues(), useToday());
  return (
    <Screen
      title={t('market.title')}
      footer={
        <Button
          icon="add"
          label={t('add.market')}
          onPress={() => navigation.navigate('MarketForm')}
        />
      }
    >
      <GroupedList
        groups={[
          { title: t('market.active'), items: active },
          {
            title: t('market.archived'),
            items: book.parties('market').filter((market) => !active.includes(market)),
          },
        ]}
        keyOf={({ id }) => id}
        renderItem={({ id, name }) => {
          const { amount, dueCount } = outstanding.get(id) ?? NOTHING_OUTSTANDING;
          return (
            <Row
              recordId={id}
              title={name}
              subtitle={dotted(
                t('count.shops', { count: shops.get(id)?.length ?? 0 }),
                t('count.openDues', { count: dueCount }),
              )}
              amount={money(amount)}
              status={{ text: t('party.outstanding') }}
              onPress={() => navigation.navigate('MarketForm', { id })}
            />
          );
        }}
        // The first run makes a market, and none is ever deleted.
        empty={null}
      />
    </Screen>
  );
}
