import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { ScrollBody } from '../../components/Screen';
import type { Column, ReportTable } from '../../domain/reports/report';
import { useWords } from '../../hooks/useWords';

const CHARTS: readonly Column[][] = [
  ['assigned', 'dueCollections'],
  ['cashIn', 'cashOut'],
  ['received', 'returned'],
];

export function ReportCharts({ table: { columns, rows, layout } }: { table: ReportTable }) {
  const { t } = useWords();
  return (
    <ScrollBody tabIndex={0}>
      {CHARTS.map((pair) => (
        <Card key={pair[0]}>
          <TrendChart
            days={rows.map(({ id }) => id)}
            unit={layout.title === 'month' ? 'month' : 'day'}
            height={120}
            series={pair
              .filter((column) => columns.includes(column))
              .map((column) => ({
                label: t(`column.${column}`),
                amounts: rows.map((row) => Number(row[column])),
              }))}
          />
        </Card>
      ))}
    </ScrollBody>
  );
}
