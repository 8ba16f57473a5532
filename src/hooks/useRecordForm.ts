import type { FieldValues } from 'react-hook-form';
import type { Command } from '../domain/commands/command';
import { type EntryType, fieldsOf, type PartyType, valuesOf } from '../domain/records/schema';
import { dotted } from '../i18n/formats';
import { type CommandFormOptions, useCommandForm } from './useCommandForm';
import { useWords } from './useWords';
import { useBook } from './useWorkspace';

interface RecordFormOptions<Typed, Values> extends Omit<
  CommandFormOptions<Typed, Values>,
  'command' | 'savedMessage'
> {
  readonly type: PartyType | EntryType;
  /** The record to edit, whose fields then take the place of `initial`. */
  readonly id: string | undefined;
  add(values: NoInfer<Values>): Command;
  edit(id: string, changes: Partial<NoInfer<Values>>): Command;
}

/** The form that adds a record of one type, or edits one. */
export function useRecordForm<Typed extends FieldValues, Values extends FieldValues>({
  type,
  id,
  add,
  edit,
  ...options
}: RecordFormOptions<Typed, Values>) {
  const { t, money, typedMoney } = useWords();
  const book = useBook();
  const record = book.find(type, id);
  const initial: FieldValues = { ...options.initial };
  for (const [name, { kind }] of fieldsOf(type)) {
    if (!record || !(name in initial)) continue;
    const value = valuesOf(record)[name];
    initial[name] =
      kind === 'money' ? typedMoney(value as number) : kind === 'text' ? (value ?? '') : value;
  }

  const form = useCommandForm<Typed, Values>({
    ...options,
    initial: initial as Typed,
    command: (values, changes) => (id ? edit(id, changes) : add(values)),
    savedMessage: ({ amount, value = amount, shopId, marketId }: FieldValues) =>
      dotted(t(`saved.${type}`), value && money(value), book.nameOf(shopId ?? marketId)),
  });
  return { ...form, title: t(id ? `edit.${type}` : `add.${type}`) };
}
