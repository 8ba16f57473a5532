import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button, IconButton } from '../../components/Button';
import { type FieldProps, useField } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { useBoxStyles } from '../../components/InputBox';
import { Notice } from '../../components/Notice';
import { formatPin, parsePin } from '../../domain/pins';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useWords } from '../../hooks/useWords';
import { useDevice } from '../../hooks/useWorkspace';

export const typedPin = z.pipe(
  z.string(),
  z.transform((input: string, context) => {
    const pin = input.trim() === '' ? { lat: null, lng: null } : parsePin(input);
    if (typeof pin !== 'string') return pin;
    context.issues.push({ code: 'custom', input, message: pin });
    return z.NEVER;
  }),
);

export function PinField<Typed extends FieldValues, Values>(
  field: Omit<FieldProps<Typed, Values>, 'label'>,
) {
  const { t } = useWords();
  const device = useDevice();
  const { run, isBusy } = useOneAtATime();
  const { value, onChange } = useField(field);
  const [trouble, setTrouble] = useState<'denied' | 'unavailable' | null>(null);
  const pin = parsePin(value);

  async function takePosition() {
    const position = await device.currentPosition();
    setTrouble(typeof position === 'string' ? position : null);
    if (typeof position !== 'string') onChange(formatPin(position));
  }

  return (
    <>
      <TextField
        {...field}
        isOptional
        label={t('pin.label')}
        hint={typeof pin === 'string' ? t('pin.hint') : t('pin.readAs', { pin: formatPin(pin) })}
        autoCapitalize="none"
        autoCorrect={false}
        boxStyle={useBoxStyles().withButton}
        after={
          value !== '' && (
            <IconButton icon="close-circle" label={t('pin.clear')} onPress={() => onChange('')} />
          )
        }
      />
      <Button
        look="inset"
        icon="locate-outline"
        label={t('pin.useMine')}
        isBusy={isBusy}
        onPress={() => run(takePosition)}
      />
      {trouble && <Notice tone="attention" text={t(`pin.${trouble}`)} />}
    </>
  );
}
