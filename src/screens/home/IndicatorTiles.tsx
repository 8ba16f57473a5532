import { Stack } from '../../components/layout';
import { TileRow } from '../../components/Tile';
import { inRuns } from '../../domain/lists';
import { type Figures, INDICATORS } from '../../domain/queries/figures';
import type { HistoryKind } from '../../domain/queries/history';
import type { Day } from '../../domain/time/days';
import { useWords } from '../../hooks/useWords';

const TILE_ROWS = inRuns(INDICATORS, (row) => row.length < 2);

interface IndicatorTilesProps {
  readonly figures: Figures;
  readonly asOf: Day;
  onOpen(kind: HistoryKind): void;
}

export function IndicatorTiles({ figures, asOf, onOpen }: IndicatorTilesProps) {
  const { t, money, signedMoney, shortDay } = useWords();
  const captions = {
    received: t('count.allocations', { count: figures.goodsCount }),
    collected: t('caption.collected'),
    deposit: t('count.deposits', { count: figures.depositCount }),
    return: t('count.returns', { count: figures.returnCount }),
    assigned: t('count.dues', { count: figures.dueCount }),
    outstanding: t('caption.asOf', { date: shortDay(asOf) }),
    fund: t('caption.fundHeld', { amount: money(figures.fundHeld) }),
    sold: t('caption.sold'),
  };
  return (
    <Stack gap="sm">
      {TILE_ROWS.map((row) => (
        <TileRow
          key={row[0]}
          tiles={row.map((kind) => ({
            title: t(`figure.${kind}`),
            amount: (kind === 'fund' ? signedMoney : money)(figures[kind]),
            caption: captions[kind],
            onPress: () => onOpen(kind),
          }))}
        />
      ))}
    </Stack>
  );
}
