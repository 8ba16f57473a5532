import { useDeferredValue, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard, HeroFigure } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ChoicePill } from '../../components/filters/ChoicePill';
import { FilterBar } from '../../components/filters/FilterBar';
import { Inline, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Scope } from '../../domain/queries/figures';
import { REPORTS } from '../../domain/reports/catalogue';
import type { ReportTable } from '../../domain/reports/report';
import { useFilter } from '../../hooks/useFilter';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { themedStyles, useColors } from '../../theme/useTheme';
import { ReportCharts } from './ReportCharts';
import { ReportRows } from './ReportRows';
import { useReportExport } from './useReportExport';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { name } = route.params;
  const report = REPORTS[name];
  const { t } = useWords();
  const styles = useStyles();
  const colors = useColors();
  const book = useBook();
  const today = useToday();
  const { choice, choose, filter } = useFilter(route.params.filter);
  const [breakdown, setBreakdown] = useState(report.breakdowns?.[0]);
  const { pictured, exportAs, exporting } = useReportExport(name, filter.range);

  // A report over years takes a moment, so a new filter first shows a spinner.
  const request = useMemo(() => ({ filter, today, breakdown }), [filter, today, breakdown]);
  const answered = useDeferredValue(request);
  const table = useMemo(() => report.table(book, answered), [report, book, answered]);
  const isWorking = answered !== request;

  const footer = (
    <Inline stretch>
      {(['png', 'csv'] as const).map((format) => (
        <Button
          key={format}
          fill
          look={format === 'png' ? 'outline' : 'main'}
          label={t(`reports.export.${format}`)}
          isBusy={exporting === format}
          disabled={isWorking || table.rows.length === 0 || Boolean(exporting)}
          onPress={() => exportAs(table, format)}
        />
      ))}
    </Inline>
  );

  return (
    <Screen
      title={t('reports.one')}
      footer={footer}
      actions={
        isWorking && <ActivityIndicator color={colors.link} aria-label={t('common.working')} />
      }
    >
      <Stack style={styles.filters}>
        <FilterBar
          choice={choice}
          parties={report.hasSrFilters ? ['market', 'sr', 'team'] : ['market']}
          onChange={choose}
        >
          {report.breakdowns && (
            <ChoicePill
              title={t('breakdown.label')}
              value={breakdown}
              options={report.breakdowns.map((value) => ({
                value,
                title: t(`breakdown.${value}`),
              }))}
              onChange={setBreakdown}
            />
          )}
        </FilterBar>
      </Stack>
      {/* Android would flatten this view away, and a picture of it needs an opaque ground. */}
      <View ref={pictured} collapsable={false} style={[styles.picture, isWorking && styles.stale]}>
        <ReportHeading
          title={t(`report.${name}.title`)}
          filter={answered.filter}
          totals={table.totals}
        />
        {table.rows.length === 0 ? (
          <EmptyState
            icon="funnel-outline"
            title={t('filter.noRecords')}
            hint={t('filter.widenHint')}
          />
        ) : name === 'trends' ? (
          <ReportCharts table={table} />
        ) : (
          <ReportRows table={table} />
        )}
      </View>
    </Screen>
  );
}

/** Stays above the rows, so that every exported picture says what it shows. */
function ReportHeading({
  title,
  filter,
  totals: [main, ...others],
}: {
  title: string;
  filter: Scope;
  totals: ReportTable['totals'];
}) {
  const { t, money, range, fullDay } = useWords();
  const today = useToday();
  const book = useBook();
  const { marketId, srId, teamId } = filter;
  return (
    <Stack style={useStyles().heading}>
      <HeroCard>
        <Stack>
          <Text variant="heading" color="onHero" role="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text variant="caption" color="onHeroQuiet" maxFontSizeMultiplier={1.2}>
            {dotted(
              range(filter.range),
              filter.range.to > today && t('caption.asOf', { date: fullDay(today) }),
              marketId ? book.nameOf(marketId) : t('filter.all.market'),
              srId && book.nameOf(srId),
              teamId && book.nameOf(teamId),
            )}
          </Text>
        </Stack>
        {main && <HeroFigure isSmall label={t(`column.${main[0]}`)} amount={money(main[1])} />}
        {others.length > 0 && (
          <Inline wrap gap="md">
            {others.map(([column, amount]) => (
              <Text
                key={column}
                variant="caption"
                color="onHeroQuiet"
                maxFontSizeMultiplier={1.2}
              >{`${t(`column.${column}`)} ${money(amount)}`}</Text>
            ))}
          </Inline>
        )}
      </HeroCard>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  filters: { paddingHorizontal: space.lg },
  picture: { flex: 1, backgroundColor: colors.page },
  stale: { opacity: 0.4 },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
