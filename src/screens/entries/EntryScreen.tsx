import { Button, Pill } from '../../components/Button';
import { HeroCard, HeroFigure, RowCard } from '../../components/Card';
import { Inline } from '../../components/layout';
import { dueStatusOf } from '../../components/lists/entryWords';
import { type Fact, FactRow } from '../../components/lists/FactRow';
import { StatusTag } from '../../components/lists/Row';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { GoneScreen, Screen, ScrollBody } from '../../components/Screen';
import { useSyncMark } from '../../components/sync/useSyncMark';
import { Text } from '../../components/Text';
import { amountOf, kindOf } from '../../domain/book/entries';
import { useDelete } from '../../hooks/useCommands';
import { useShareText } from '../../hooks/useShareText';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { FORM_ROUTES, type ScreenProps } from '../../navigation/routes';
import { DuePayments, OpenDueActions } from './DuePayments';
import { countFacts, entryFacts } from './entryFacts';
import { receiptText } from './receiptText';

const renderFacts = (facts: Fact[]) => (
  <RowCard>
    {facts.map((fact) => (
      <FactRow key={fact.label} {...fact} />
    ))}
  </RowCard>
);

export function EntryScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Entry'>) {
  const words = useWords();
  const { t, money } = words;
  const book = useBook();
  const today = useToday();
  const share = useShareText();
  const askToDelete = useDelete();
  const mark = useSyncMark(id);
  const entry = book.entry(id);
  if (!entry) return <GoneScreen />;

  const kind = kindOf(entry);
  const balance = book.balanceOf(id);
  const deleteQuestion = {
    title: t('entry.deleteQuestion', { amount: money(amountOf(entry)) }),
    lines:
      entry.type === 'collection' && entry.toFund > 0
        ? [t('entry.fundLoses', { amount: money(entry.toFund) })]
        : [],
  };
  const footer =
    entry.type === 'collection' ? (
      <Button
        icon="share-social-outline"
        label={t('receipt.share')}
        onPress={() => share(receiptText(entry, book, today, words))}
      />
    ) : (
      balance && balance.remaining > 0 && <OpenDueActions balance={balance} />
    );

  return (
    <Screen title={t(`kind.${kind}`)} footer={footer}>
      <ScrollBody>
        <HeroCard>
          <HeroFigure
            label={t(
              balance ? 'due.leftToCollect' : 'value' in entry ? 'field.value' : 'field.amount',
            )}
            amount={money(balance?.remaining ?? amountOf(entry))}
          />
          {balance && (
            <Text color="onHeroQuiet">
              {t('due.paidOf', { paid: money(balance.paid), amount: money(balance.due.amount) })}
            </Text>
          )}
          {(balance ?? mark) && (
            <Inline>
              {balance && (
                <StatusTag
                  text={t(`due.${balance.status}`)}
                  tone={dueStatusOf(balance.status, words).tone ?? 'quiet'}
                />
              )}
              {mark && <StatusTag {...mark} />}
            </Inline>
          )}
        </HeroCard>
        <Inline>
          {kind !== 'credit' && (
            <Pill
              fill
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate(FORM_ROUTES[entry.type], { id })}
            />
          )}
          <Pill
            fill
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => askToDelete(id, deleteQuestion)}
          />
        </Inline>
        {renderFacts(
          entryFacts(entry, book, words, (screen, target) =>
            navigation.push(screen, { id: target }),
          ),
        )}
        {'denominations' in entry && entry.denominations && (
          <>
            <SectionHeading title={t('counter.saved')} />
            {renderFacts(countFacts(entry.denominations, words))}
          </>
        )}
        {balance && <DuePayments dueId={id} />}
      </ScrollBody>
    </Screen>
  );
}
