import { Card, RowCard } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { EntryRow } from '../../components/lists/EntryRow';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { latestEntries } from '../../domain/queries/history';
import { recentTrendOf } from '../../domain/queries/trend';
import type { Period } from '../../domain/time/periods';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';

const LATEST_COUNT = 5;

export function RecentActivity({ marketId, period }: { marketId: string | null; period: Period }) {
  const { t, shortDay, range: describeRange } = useWords();
  const book = useBook();
  const today = useToday();
  const latest = latestEntries(book, { marketId }, LATEST_COUNT);
  if (latest.length === 0) return null;

  const { unit, range, points } = recentTrendOf(book, marketId, period, today);
  const series = (['assigned', 'dueCollections'] as const).map((figure) => ({
    label: t(`figure.${figure}`),
    amounts: points.map(({ totals }) => totals[figure]),
  }));
  return (
    <>
      <SectionHeading title={describeRange(range)} />
      <Card>
        <TrendChart days={points.map(({ day }) => day)} unit={unit} series={series} height={104} />
      </Card>
      <SectionHeading title={t('home.latest')} />
      <RowCard>
        {latest.map((entry) => (
          <EntryRow key={entry.id} entry={entry} status={{ text: shortDay(entry.date) }} />
        ))}
      </RowCard>
    </>
  );
}
