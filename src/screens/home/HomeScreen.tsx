import { useNavigation } from '@react-navigation/native';
import { RefreshControl } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard, HeroFigure, RowCard } from '../../components/Card';
import { MarketSwitcher } from '../../components/filters/MarketSwitcher';
import { Inline, Stack } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { Screen, ScrollBody } from '../../components/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { figuresOf } from '../../domain/queries/figures';
import { rangeOf } from '../../domain/time/periods';
import { useMarket } from '../../hooks/useMarket';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useReviewItems } from '../../hooks/useReviewItems';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { EntryActions } from './EntryActions';
import { IndicatorTiles } from './IndicatorTiles';
import { NextStep } from './NextStep';
import { PeriodBar } from './PeriodBar';
import { RecentActivity } from './RecentActivity';
import { usePeriod } from './usePeriod';

export function HomeScreen() {
  const navigation = useNavigation();
  const { t, money } = useWords();
  const today = useToday();
  const { marketId } = useMarket();
  const { period } = usePeriod();
  const range = rangeOf(period);
  const figures = figuresOf(useBook(), { marketId, range });

  return (
    <Screen
      kind="tab"
      actions={
        <>
          <MarketSwitcher />
          <SyncBadge />
        </>
      }
    >
      <ScrollBody refreshControl={<RefreshControl {...usePullToSync()} />}>
        <Stack gap="sm">
          <PeriodBar />
          <IndicatorTiles
            figures={figures}
            asOf={range.to < today ? range.to : today}
            onOpen={(kind) =>
              navigation.navigate('History', { kind, filter: { marketId, dates: range } })
            }
          />
          <ReviewLink />
          <NextStep />
          <HeroCard>
            <Inline>
              <HeroFigure
                fill
                isSmall
                label={t('figure.cashInHand')}
                amount={money(figures.cashInHand)}
              />
              <HeroFigure
                fill
                isSmall
                label={t('figure.dueCollections')}
                amount={money(figures.dueCollections)}
              />
            </Inline>
            <Inline stretch>
              <Button
                fill
                look="heroOutline"
                label={t('add.due')}
                onPress={() => navigation.navigate('DueForm')}
              />
              <Button
                fill
                look="heroMain"
                label={t('due.collect')}
                onPress={() => navigation.navigate('CollectionForm')}
              />
            </Inline>
          </HeroCard>
          <SectionHeading title={t('home.record')} />
          <EntryActions />
          <RecentActivity marketId={marketId} period={period} />
        </Stack>
      </ScrollBody>
    </Screen>
  );
}

function ReviewLink() {
  const navigation = useNavigation();
  const { t } = useWords();
  const { length } = useReviewItems();
  if (length === 0) return null;
  return (
    <RowCard>
      <Row
        icon="git-compare-outline"
        color="attention"
        title={t('review.title')}
        subtitle={t('count.records', { count: length })}
        onPress={() => navigation.navigate('Review')}
      />
    </RowCard>
  );
}
