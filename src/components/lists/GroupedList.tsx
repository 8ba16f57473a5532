import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToSync } from '../../hooks/usePullToSync';
import { space } from '../../theme/tokens';
import { Rule, useCardStyles } from '../Card';
import { SectionHeading } from './SectionHeading';

interface ListGroup<Item> {
  readonly title?: string;
  readonly total?: string;
  readonly items: readonly Item[];
}

interface GroupedListProps<Item> {
  readonly groups: readonly ListGroup<Item>[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the list. */
  readonly header?: ReactNode;
  readonly empty: ReactElement | null;
  /** Told how many lines are shown when the reader nears the last. */
  onNearEnd?(shownCount: number): void;
}

type Line<Item> =
  | {
      readonly kind: 'heading';
      readonly key: string;
      readonly title: string;
      readonly total?: string;
    }
  | {
      readonly kind: 'item';
      readonly item: Item;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

function linesOf<Item>({ title, total, items }: ListGroup<Item>, index: number): Line<Item>[] {
  const lines = items.map((item, place): Line<Item> => ({
    kind: 'item',
    item,
    isFirst: place === 0,
    isLast: place === items.length - 1,
  }));
  if (title && items.length > 0)
    lines.unshift({ kind: 'heading', key: `heading ${index}`, title, total });
  return lines;
}

/** A virtualised list, with each group drawn as one card. Pulling it down syncs. */
export function GroupedList<Item>({
  groups,
  keyOf,
  renderItem,
  header,
  empty,
  onNearEnd,
}: GroupedListProps<Item>) {
  const card = useCardStyles();
  const lines = groups.flatMap(linesOf);

  return (
    <FlashList
      data={lines}
      getItemType={({ kind }) => kind}
      keyExtractor={(line) => (line.kind === 'heading' ? line.key : keyOf(line.item))}
      renderItem={({ item: line }) =>
        line.kind === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading title={line.title} total={line.total} />
          </View>
        ) : (
          <View
            style={[
              card.surface,
              !line.isFirst && styles.joinedAbove,
              line.isLast ? styles.last : styles.joinedBelow,
            ]}
          >
            {!line.isFirst && <Rule />}
            {renderItem(line.item)}
          </View>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={() => onNearEnd?.(lines.length)}
      onEndReachedThreshold={1}
      {...usePullToSync()}
      keyboardShouldPersistTaps="handled"
      // Holding a row in place would hide new ones above it after a sort or a save.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.xs, paddingVertical: space.xs },
  heading: { paddingBottom: space.sm },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: space.md },
});
