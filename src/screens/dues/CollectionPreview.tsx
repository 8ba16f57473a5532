import { Notice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { CollectionPlan } from '../../domain/queries/collectionPlan';
import type { OpenDue } from '../../domain/queries/outstanding';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';

interface CollectionPreviewProps {
  readonly open: OpenDue;
  readonly plan: CollectionPlan;
  /** Without it, the excess can only go to the fund. */
  onSpread?(spreadExcess: boolean): void;
}

/** Where the cash will go, before it is saved. */
export function CollectionPreview({
  open: { due, remaining },
  plan,
  onSpread,
}: CollectionPreviewProps) {
  const { t, money } = useWords();
  const sr = useBook().nameOf(due.srId);
  const { appliedToDue, toFund, toOtherDues, owedElsewhere } = plan;
  const left = remaining - appliedToDue;
  const isSpread = toOtherDues > 0;
  const offer = isSpread
    ? t('collection.toFundInstead')
    : t('collection.spread', { amount: money(Math.min(toFund, owedElsewhere)) });

  return (
    <>
      <Notice
        tone="good"
        figures={[
          [t(left > 0 ? 'collection.paysPart' : 'collection.paysInFull'), money(appliedToDue)],
          left > 0 && [t('due.leftToCollect'), money(left)],
          isSpread && [t('collection.toOtherDues'), money(toOtherDues)],
          toFund > 0 && [t('collection.toFund', { sr }), money(toFund)],
        ]}
      />
      {onSpread && owedElsewhere > 0 && (isSpread || toFund > 0) && (
        <Tappable label={offer} onPress={() => onSpread(!isSpread)}>
          <Text color="quiet">
            {t('collection.owesMore', { sr, amount: money(owedElsewhere) })}
          </Text>
          <Text variant="strong" color="link">
            {offer}
          </Text>
        </Tappable>
      )}
    </>
  );
}
