import type { FieldValues } from 'react-hook-form';
import { ChoiceBox, FieldFrame, type FieldProps, useField } from '../../components/fields/Field';
import { Picker } from '../../components/Picker';
import { oldestDueFirst, type OpenDue } from '../../domain/queries/outstanding';
import { entryMatcher } from '../../domain/queries/search';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';

interface DueFieldProps<Typed extends FieldValues, Values> extends Omit<
  FieldProps<Typed, Values>,
  'label'
> {
  /** Whose open dues are offered; anyone's, where not given. */
  readonly of: { readonly srId?: string; readonly shopId?: string };
  readonly chosen?: OpenDue;
  readonly isFixed: boolean;
  onPicked(dueId: string): void;
}

export function DueField<Typed extends FieldValues, Values>({
  of,
  chosen,
  isFixed,
  onPicked,
  ...field
}: DueFieldProps<Typed, Values>) {
  const { t, money, shortDay } = useWords();
  const book = useBook();
  const { value, error } = useField(field);
  const label = t('kind.due');

  const optionOf = ({ due, remaining }: OpenDue) => ({
    value: due.id,
    title: book.nameOf(due.shopId),
    subtitle: dotted(book.nameOf(of.srId ? due.marketId : due.srId), shortDay(due.date), due.note),
    amount: money(remaining),
  });

  function optionsFor(search: string) {
    const matches = entryMatcher(book, search);
    return book
      .openDues(of)
      .filter(({ due, remaining }) => matches(due, remaining))
      .sort(oldestDueFirst)
      .map(optionOf);
  }

  const renderBox = (open?: () => void) => (
    <ChoiceBox
      label={label}
      {...(chosen && {
        ...optionOf(chosen),
        aside: t(isFixed ? 'collection.owedBefore' : 'collection.remaining'),
      })}
      placeholder={t('choose.due')}
      isInvalid={Boolean(error)}
      onPress={open}
    />
  );

  return (
    <FieldFrame label={label} error={error}>
      {isFixed ? (
        renderBox()
      ) : (
        <Picker
          title={t('collection.openDues')}
          value={value as string}
          optionsFor={optionsFor}
          onChange={onPicked}
          renderTrigger={renderBox}
          searchHint={t('collection.searchHint')}
          emptyText={t('collection.noOpenDues')}
        />
      )}
    </FieldFrame>
  );
}
