import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ChoicePill } from '../../components/filters/ChoicePill';
import { FilterBar } from '../../components/filters/FilterBar';
import { MarketSwitcher } from '../../components/filters/MarketSwitcher';
import { SearchField } from '../../components/InputBox';
import { Inline, Stack } from '../../components/layout';
import { EntryRow } from '../../components/lists/EntryRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TileRow } from '../../components/Tile';
import { CASH_KINDS, cashBookOf, cashSummaryOf } from '../../domain/queries/cashBook';
import { DEPOSIT_METHODS } from '../../domain/records/schema';
import { useFilter } from '../../hooks/useFilter';
import { useMarket } from '../../hooks/useMarket';
import { usePaging } from '../../hooks/usePaging';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { CountBag } from './CountBag';

export function CashScreen() {
  const navigation = useNavigation();
  const { t, money, signedMoney, dayHeading, shortDay } = useWords();
  const book = useBook();
  const today = useToday();
  const { marketId } = useMarket();
  const {
    choice,
    choose,
    filter: { range },
  } = useFilter({ dates: 'today' });
  const paging = usePaging();
  /** A kind of entry, or the id of the SR whose cash is shown. */
  const [shown, setShown] = useState<string | null>(null);
  const [text, setText] = useState<string>();

  const summary = cashSummaryOf(book, { marketId, range });
  const days = useMemo(() => {
    const kind = CASH_KINDS.find((option) => option === shown);
    return cashBookOf(
      book,
      { marketId, range, kind, srId: kind ? null : shown, text },
      paging.rowLimit,
    );
  }, [book, marketId, range, shown, text, paging.rowLimit]);

  const header = (
    <>
      <HeroCard>
        <Inline>
          <HeroFigure
            fill
            label={
              range.to < today
                ? t('cash.inHandOn', { date: shortDay(range.to) })
                : t('figure.cashInHand')
            }
            amount={money(summary.closing)}
          />
          <Stack>
            <CountBag />
          </Stack>
        </Inline>
        <Text variant="caption" color="onHeroQuiet">
          {t('cash.sum', {
            opening: money(summary.opening),
            in: money(summary.cashIn),
            out: money(summary.cashOut),
          })}
        </Text>
        <Inline stretch>
          <Button
            fill
            look="heroOutline"
            label={t('kind.cashReceipt')}
            onPress={() => navigation.navigate('CashReceiptForm')}
          />
          <Button
            fill
            look="heroMain"
            label={t('kind.deposit')}
            onPress={() => navigation.navigate('DepositForm')}
          />
        </Inline>
      </HeroCard>
      <FilterBar choice={choice} parties={[]} onChange={choose}>
        <ChoicePill
          title={t('cash.show')}
          value={shown}
          isNarrowing={shown !== null}
          onChange={setShown}
          options={[
            { value: null, title: t('cash.allEntries') },
            ...CASH_KINDS.map((value) => ({ value, title: t(`cash.kinds.${value}`) })),
            ...book
              .parties('sr')
              .map(({ id, name }) => ({ value: id, title: t('cash.fromSr', { sr: name }) })),
          ]}
        />
        <Stack fill />
        <IconButton
          look={text === undefined ? 'card' : 'selected'}
          icon="search"
          label={t('common.search')}
          isExpanded={text !== undefined}
          onPress={() => setText(text === undefined ? '' : undefined)}
        />
      </FilterBar>
      {text !== undefined && (
        <SearchField autoFocus hint={t('history.searchHint')} value={text} onChange={setText} />
      )}
      <TileRow
        tiles={DEPOSIT_METHODS.map((method) => ({
          title: t(`method.${method}`),
          amount: money(summary.byMethod[method]),
          isChosen: shown === method,
          onPress: () => setShown(shown === method ? null : method),
        }))}
      />
    </>
  );

  return (
    <Screen kind="tab" title={t('cash.title')} actions={<MarketSwitcher />}>
      <GroupedList
        groups={days.map(({ day, total, rows }) => ({
          title: dayHeading(day),
          total: signedMoney(total),
          items: rows,
        }))}
        keyOf={({ entry }) => entry.id}
        renderItem={({ entry, amount, balanceAfter }) => (
          <EntryRow
            entry={entry}
            amount={signedMoney(amount)}
            amountColor={amount > 0 ? 'good' : 'text'}
            status={{ text: t('cash.balanceAfter', { amount: money(balanceAfter) }) }}
          />
        )}
        paging={paging}
        header={header}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('cash.none')}
            hint={t(shown || text ? 'filter.widenHint' : 'cash.noneHint')}
          />
        }
      />
    </Screen>
  );
}
