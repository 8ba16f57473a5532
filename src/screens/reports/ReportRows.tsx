import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../../components/layout';
import { GroupedList } from '../../components/lists/GroupedList';
import { Text } from '../../components/Text';
import {
  type Cell,
  type Column,
  COLUMN_KINDS,
  type ReportRow,
  type ReportTable,
  type Term,
} from '../../domain/reports/report';
import { useWords, type Words } from '../../hooks/useWords';
import { dotted } from '../../i18n/formats';
import { space } from '../../theme/tokens';

function cellText(column: Column, cell: Cell, words: Words): string {
  if (cell === null || cell === undefined) return '';
  const kind = COLUMN_KINDS[column];
  if (typeof cell === 'number') return kind === 'count' ? words.number(cell) : words.money(cell);
  if (kind === 'term') return words.t(`kind.${cell as Term}`);
  return kind === 'day' ? words.fullDay(cell) : cell;
}

/** Words speak for themselves; a number needs its column's name, and a sum of 0 is left out. */
function detailText(column: Column, cell: Cell, words: Words): string {
  const text = cell || COLUMN_KINDS[column] === 'balance' ? cellText(column, cell, words) : '';
  return text && typeof cell === 'number' ? `${words.t(`column.${column}`)}: ${text}` : text;
}

function ReportLine({
  row,
  layout: { title, details, figures },
}: {
  row: ReportRow;
  layout: ReportTable['layout'];
}) {
  const words = useWords();
  const name = cellText(title, row[title], words);
  const detail = dotted(...details.map((column) => detailText(column, row[column], words)));
  return (
    <Stack accessible role="group" tabIndex={0} style={styles.line}>
      <Inline wrap>
        <Text variant="strong" numberOfLines={3} style={styles.words}>
          {row.rank ? `${cellText('rank', row.rank, words)}. ${name}` : name}
        </Text>
        <Inline wrap style={styles.figures}>
          {figures.map((column) => (
            <Text key={column} variant="small" align="right" isFigure style={styles.figure}>
              {cellText(column, row[column], words)}
            </Text>
          ))}
        </Inline>
      </Inline>
      <Text variant="caption" color="quiet">
        {detail}
      </Text>
    </Stack>
  );
}

export function ReportRows({ table: { rows, layout } }: { table: ReportTable }) {
  const { t } = useWords();
  return (
    <>
      <Inline style={styles.columns}>
        {[layout.title, ...layout.figures].map((column, index) => (
          <Text
            key={column}
            variant="tag"
            color="quiet"
            align={index > 0 ? 'right' : undefined}
            maxFontSizeMultiplier={1.2}
            style={index > 0 ? styles.figure : styles.words}
          >
            {t(`column.${column}`)}
          </Text>
        ))}
      </Inline>
      <GroupedList
        groups={[{ items: rows }]}
        keyOf={({ id }) => id}
        renderItem={(row) => <ReportLine row={row} layout={layout} />}
        empty={null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: space.lg + space.md, paddingBottom: space.xs },
  line: { paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  figures: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
  figure: { minWidth: 72 },
});
