import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Inline, Stack } from '../../components/layout';
import { GroupedList } from '../../components/lists/GroupedList';
import { RecordRow, routeTo } from '../../components/lists/RecordRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { acceptReview } from '../../domain/commands/acceptReview';
import type { ReviewReason } from '../../domain/queries/review';
import { useAction } from '../../hooks/useCommands';
import { useIsFresh } from '../../hooks/useIsFresh';
import { useReviewItems } from '../../hooks/useReviewItems';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { t, money } = useWords();
  const book = useBook();
  const act = useAction();
  const items = useReviewItems();
  const hasJustMoved = useIsFresh(items.length);

  function explain(id: string, reason: ReviewReason): string {
    if (reason !== 'splitMoved') return t(`review.${reason}`);
    const payment = book.entry(id);
    if (payment?.type !== 'collection') return '';
    return t(`review.splitMoved.${payment.source}`, {
      before: money(payment.record.appliedToDue),
      applied: money(payment.appliedToDue),
      toFund: money(payment.toFund),
      sr: book.nameOf(payment.srId),
    });
  }

  return (
    <Screen title={t('review.title')}>
      <GroupedList
        groups={items.map((item) => ({ items: [item] }))}
        keyOf={({ record }) => record.id}
        renderItem={({ record: { id }, reasons, canAccept }) => (
          <Stack gap="md" style={styles.item}>
            <RecordRow id={id} />
            {reasons.map((reason) => (
              <Text key={reason}>{explain(id, reason)}</Text>
            ))}
            <Inline stretch>
              <Button
                fill
                look="outline"
                label={t('review.open')}
                onPress={() => navigation.navigate(routeTo(book, id), { id })}
              />
              {canAccept && (
                <Button
                  fill
                  label={t('review.accept')}
                  isInert={hasJustMoved}
                  onPress={() =>
                    act({ command: acceptReview(id), doneMessage: t('review.accepted') })
                  }
                />
              )}
            </Inline>
          </Stack>
        )}
        header={items.length > 0 && <Text color="quiet">{t('review.lead')}</Text>}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('review.none')}
            hint={t('review.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { padding: space.md } });
