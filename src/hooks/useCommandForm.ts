import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
} from 'react-hook-form';
import { Platform } from 'react-native';
import type * as z from 'zod/mini';
import { showToast } from '../components/AppToast';
import type { Command } from '../domain/commands/command';
import { useSave } from './useCommands';
import { useIsFresh } from './useIsFresh';
import { useLeaveGuard } from './useLeaveGuard';
import { useOneAtATime } from './useOneAtATime';

/** Android shows no keyboard for a field focused while a picker's window is still closing. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 200 : 0;

export interface CommandFormOptions<Typed, Values> {
  readonly schema: z.ZodMiniType<Values, Typed>;
  readonly initial: NoInfer<Typed>;
  /** `changes` holds only what the person changed, so that an edit leaves another phone's alone. */
  command(values: Values, changes: Partial<Values>): Command;
  savedMessage(values: Values): string;
  /** Goes back unless given. */
  onSaved?(values: Values): void;
}

/** A form that saves one command: once, with errors beside their fields, and nothing lost. */
export function useCommandForm<Typed extends FieldValues, Values extends FieldValues>({
  schema,
  initial,
  command,
  savedMessage,
  onSaved,
}: CommandFormOptions<Typed, Values>) {
  const navigation = useNavigation();
  const saveCommand = useSave();
  const { run, isBusy } = useOneAtATime();
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const { dirtyFields, isDirty, isSubmitted, errors } = form.formState;
  const [savedCount, setSavedCount] = useState(0);
  const isInert = useIsFresh(savedCount) && !isDirty;
  const guard = useLeaveGuard(isDirty);

  // A form left open overnight moves to the new day, unless another date was picked.
  const offeredDate = useRef(initial.date);
  useEffect(() => {
    const date = 'date' as Path<Typed>;
    if (initial.date !== offeredDate.current && form.getValues(date) === offeredDate.current)
      form.resetField(date, { defaultValue: initial.date });
    offeredDate.current = initial.date;
  }, [form, initial.date]);

  function submit(afterSave: (values: Values) => void) {
    const saveValues = async (values: Values) => {
      // The screen still takes presses while it slides away.
      if (guard.isReleased()) return;
      const changed = Object.entries(values).filter(([name]) => (dirtyFields as FieldValues)[name]);
      const result = await saveCommand(
        command(values, Object.fromEntries(changed) as Partial<Values>),
      );
      if (result.status === 'failed') {
        const { field, message } = result;
        form.setError(field && field in values ? (field as Path<Typed>) : 'root', {
          type: 'refused',
          message,
        });
      } else if (result.status === 'saved') {
        showToast(savedMessage(values));
        return true;
      }
      return false;
    };
    return run(async () => {
      let saved: Values | undefined;
      await form.handleSubmit(async (values) => {
        if (await saveValues(values)) saved = values;
      })();
      // Only now, as a reset from within the submit would leave the next entry marked as submitted.
      if (saved) afterSave(saved);
    });
  }

  return {
    control: form.control,
    failure: errors.root?.message,
    hasFieldErrors: Object.keys(errors).some((name) => name !== 'root'),
    isInert,
    /** From the press on Save until the form is cleared or gone. */
    isSaving: isBusy || guard.isReleased(),
    allowLeaving: guard.release,
    /** Fills a field in as if the person had. */
    fill: <Name extends Path<Typed>>(name: Name, value: PathValue<Typed, Name>) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    focus: (name: Path<Typed>) => void setTimeout(() => form.setFocus(name), FOCUS_DELAY_MS),
    save: () =>
      submit((values) => {
        guard.release();
        if (onSaved) onSaved(values);
        else navigation.goBack();
      }),
    /** Saves, and stays on the form with these fields set afresh. */
    saveAndNext: (cleared: Partial<Typed>) =>
      submit(() => {
        form.reset({ ...form.getValues(), ...cleared });
        setSavedCount(savedCount + 1);
      }),
  };
}
