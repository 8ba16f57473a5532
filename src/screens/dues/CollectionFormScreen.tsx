import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Pill } from '../../components/Button';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { PartyField } from '../../components/fields/PartyField';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import type { Book } from '../../domain/book/Book';
import { editCollection, recordCollection } from '../../domain/commands/collections';
import { amountOrZero } from '../../domain/money/parseAmount';
import { dueBefore, planCollection } from '../../domain/queries/collectionPlan';
import { soleIdOf } from '../../domain/queries/likelyParties';
import { oldestDueFirst } from '../../domain/queries/outstanding';
import { typedFields } from '../../domain/records/validation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { CollectionPreview } from './CollectionPreview';
import { DueField } from './DueField';

const fields = typedFields('collection');
const schema = z.object({
  srId: fields.srId,
  dueId: fields.dueId,
  amount: fields.amount,
  date: fields.date,
  spreadExcess: z.boolean(),
});

/** At a shop, its oldest due; otherwise a due only if there is no other to choose. */
function likelyDue(book: Book, of: { shopId?: string; srId?: string }) {
  const dues = book.openDues(of);
  return of.shopId || dues.length === 1 ? dues.sort(oldestDueFirst)[0]?.due : undefined;
}

export function CollectionFormScreen({ route }: ScreenProps<'CollectionForm'>) {
  const { t, money, typedMoney } = useWords();
  const book = useBook();
  const { id, ...known } = route.params ?? {};
  const givenDue = id ? dueBefore(book, id) : book.balanceOf(known.dueId ?? '');
  const firstDue = givenDue?.due ?? likelyDue(book, known);
  const form = useRecordForm({
    type: 'collection',
    id,
    schema,
    initial: {
      srId: firstDue?.srId ?? known.srId ?? soleIdOf(book, 'sr'),
      dueId: firstDue?.id ?? '',
      amount: givenDue ? typedMoney(givenDue.remaining) : '',
      date: useToday(),
      spreadExcess: false,
    },
    add: recordCollection,
    edit: editCollection,
  });
  const { control } = form;
  const [srId, dueId, typed, date, spreadExcess] = useWatch({
    control,
    name: ['srId', 'dueId', 'amount', 'date', 'spreadExcess'],
  });
  const open = id ? givenDue : book.balanceOf(dueId);
  const amount = amountOrZero(typed);
  const isPaidMeanwhile = !id && !form.isSaving && open?.remaining === 0;
  const isAtShop = known.shopId && book.openDues(known).length > 0;

  function pickDue(pickedId: string) {
    form.fill('dueId', pickedId);
    form.fill('srId', book.find('due', pickedId)?.srId ?? srId);
    if (!typed) form.focus('amount');
  }
  function followSr(pickedId: string) {
    if (open?.due.srId !== pickedId)
      form.fill('dueId', likelyDue(book, { shopId: known.shopId, srId: pickedId })?.id ?? '');
  }

  return (
    <FormScreen
      form={form}
      saveLabel={amount > 0 ? t('form.saveAmount', { amount: money(amount) }) : undefined}
      onSaveAndNext={
        id ? undefined : () => form.saveAndNext({ dueId: '', amount: '', spreadExcess: false })
      }
    >
      {!id && (
        <PartyField
          control={control}
          name="srId"
          type="sr"
          aside={t('sr.fundIs', { amount: money(book.fundOf(srId)) })}
          onPicked={followSr}
        />
      )}
      <DueField
        control={control}
        name="dueId"
        of={id ? {} : isAtShop ? known : { srId }}
        chosen={open}
        isFixed={Boolean(id)}
        onPicked={pickDue}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('field.amount')}
        autoFocus={Boolean(firstDue && !givenDue)}
        after={
          open &&
          open.remaining > 0 && (
            <Pill
              label={t('collection.full')}
              onPress={() => form.fill('amount', typedMoney(open.remaining))}
            />
          )
        }
      />
      {isPaidMeanwhile && <Notice tone="attention" text={t('problem.duePaid')} />}
      {open && amount > 0 && !isPaidMeanwhile && (
        <CollectionPreview
          open={open}
          plan={planCollection(book, open, { amount, date, spreadExcess })}
          onSpread={id ? undefined : (spread) => form.fill('spreadExcess', spread)}
        />
      )}
      <DateField control={control} name="date" earliest={open?.due.date} />
    </FormScreen>
  );
}
