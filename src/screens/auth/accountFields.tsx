import { useState } from 'react';
import { Button, type ButtonLook, IconButton } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { useBoxStyles } from '../../components/InputBox';
import { Notice } from '../../components/Notice';
import { useWords } from '../../hooks/useWords';
import type { AccountForm } from './useAccountForm';

export function EmailField({ form }: { form: AccountForm }) {
  const { t } = useWords();
  return (
    <TextField
      control={form.control}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField({ form, isNew }: { form: AccountForm; isNew?: boolean }) {
  const { t } = useWords();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      control={form.control}
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      boxStyle={useBoxStyles().withButton}
      after={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function SubmitButton({
  form,
  ...button
}: {
  form: AccountForm;
  label: string;
  look?: ButtonLook;
}) {
  return (
    <>
      {form.failure ? <Notice tone="bad" text={form.failure} /> : null}
      <Button {...button} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
