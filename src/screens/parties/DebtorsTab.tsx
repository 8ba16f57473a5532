import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button, IconButton, Pill } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MarketSwitcher } from '../../components/filters/MarketSwitcher';
import { SearchField } from '../../components/InputBox';
import { Inline } from '../../components/layout';
import { DebtorRow } from '../../components/lists/DebtorRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { Screen } from '../../components/Screen';
import { groupBy, sumOf } from '../../domain/lists';
import {
  DEBTOR_ORDERS,
  type DebtorOrder,
  debtorsIn,
  type Outstanding,
} from '../../domain/queries/outstanding';
import { partyMatcher } from '../../domain/queries/search';
import { useMarket } from '../../hooks/useMarket';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { FORM_ROUTES } from '../../navigation/routes';

export const ShopsScreen = () => <DebtorsTab type="shop" />;
export const SrsScreen = () => <DebtorsTab type="sr" />;

/** Who owes what and since when. SRs are grouped by team. */
function DebtorsTab({ type }: { type: 'shop' | 'sr' }) {
  const navigation = useNavigation();
  const { t, money } = useWords();
  const book = useBook();
  const today = useToday();
  const { marketId } = useMarket();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<DebtorOrder>('amount');

  const all = useMemo(
    () => debtorsIn(book, type, marketId, order, today),
    [book, type, marketId, order, today],
  );
  const matches = partyMatcher(search);
  const found = all.filter(({ party }) => matches(party));
  const totalOf = (debtors: Outstanding[]) => money(sumOf(debtors, ({ amount }) => amount));
  const groups = [...groupBy(found, ({ party }) => (party.type === 'sr' ? party.teamId : ''))].map(
    ([teamId, items]) => ({
      title: book.nameOf(teamId),
      total: totalOf(items),
      items,
    }),
  );
  const add = () =>
    navigation.navigate(FORM_ROUTES[type], { name: found.length === 0 ? search : '' });

  return (
    <Screen
      kind="tab"
      title={t(`${type}.title`)}
      actions={
        <>
          <MarketSwitcher />
          <IconButton look="selected" icon="add" label={t(`add.${type}`)} onPress={add} />
        </>
      }
    >
      <GroupedList
        groups={groups}
        keyOf={({ party }) => party.id}
        renderItem={(debtor) => <DebtorRow {...debtor} />}
        header={
          all.length > 0 && (
            <>
              <SearchField hint={t(`${type}.searchHint`)} value={search} onChange={setSearch} />
              <Inline wrap role="radiogroup" aria-label={t('order.label')}>
                {DEBTOR_ORDERS.map((option) => (
                  <Pill
                    key={option}
                    role="radio"
                    isOn={option === order}
                    look={option === order ? 'selected' : 'card'}
                    label={t(`order.${option}`)}
                    onPress={() => setOrder(option)}
                  />
                ))}
              </Inline>
              <SectionHeading
                title={t('party.owing', {
                  count: found.filter(({ amount }) => amount > 0).length,
                  total: found.length,
                })}
                total={totalOf(found)}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon={type === 'shop' ? 'storefront-outline' : 'people-outline'}
            title={t(all.length > 0 ? 'common.noMatches' : `${type}.none`)}
            hint={t(all.length > 0 ? 'common.noMatchesHint' : `${type}.noneHint`)}
          >
            <Button icon="add" label={t(`add.${type}`)} onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
