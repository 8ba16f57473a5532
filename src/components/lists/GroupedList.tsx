import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Paging, usePaging } from '../../hooks/usePaging';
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
  /** For a screen that asks the book only for as many rows as the list shows. */
  readonly paging?: Paging;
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

function linesOf<Item>(groups: readonly ListGroup<Item>[], limit: number): Line<Item>[] {
  const lines: Line<Item>[] = [];
  groups.forEach(({ title, total, items }, index) => {
    const shown = items.slice(0, Math.max(0, limit - lines.length));
    if (title && shown.length > 0)
      lines.push({ kind: 'heading', key: `heading ${index}`, title, total });
    shown.forEach((item, place) =>
      lines.push({ kind: 'item', item, isFirst: place === 0, isLast: place === items.length - 1 }),
    );
  });
  return lines;
}

/** A virtualised list, with each group drawn as one card. Pulling it down syncs. */
export function GroupedList<Item>({
  groups,
  keyOf,
  renderItem,
  header,
  empty,
  paging,
}: GroupedListProps<Item>) {
  const card = useCardStyles();
  const navigation = useNavigation();
  const ownPaging = usePaging();
  const { rowLimit, showMore } = paging ?? ownPaging;
  const lines = linesOf(groups, rowLimit);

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
      // A list that is out of sight has no height, and so is always at its end.
      onEndReached={() => lines.length >= rowLimit && navigation.isFocused() && showMore()}
      onEndReachedThreshold={0.3}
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
