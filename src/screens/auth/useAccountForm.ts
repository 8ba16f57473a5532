import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { foldText } from '../../domain/text';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useWords } from '../../hooks/useWords';
import { AuthError } from '../../services/firebase/types';
import type { Credentials } from '../../store/sessionThunks';

const MIN_NEW_PASSWORD_LENGTH = 8;

const email = z.pipe(
  z.pipe(z.string(), z.transform(foldText)),
  z.string().check(z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'emailInvalid')),
);

const PASSWORDS = {
  none: z.string(),
  current: z.string().check(z.minLength(1, 'passwordMissing')),
  new: z.string().check(z.minLength(MIN_NEW_PASSWORD_LENGTH, 'passwordWeak')),
};

interface AccountFormOptions {
  readonly email?: string;
  readonly password: keyof typeof PASSWORDS;
  send(credentials: Credentials): Promise<void>;
}

export function useAccountForm(options: AccountFormOptions) {
  const { t } = useWords();
  const { run, isBusy } = useOneAtATime();
  const form = useForm({
    resolver: zodResolver(z.object({ email, password: PASSWORDS[options.password] })),
    defaultValues: { email: options.email ?? '', password: '' },
  });

  const send = (credentials: Credentials) =>
    options.send(credentials).catch((error: unknown) => {
      const message =
        error instanceof AuthError
          ? t(`problem.${error.failure}`, { code: error.code })
          : t('problem.writeFailed');
      form.setError('root', { message });
    });

  return {
    control: form.control,
    typedEmail: () => form.getValues('email'),
    failure: form.formState.errors.root?.message,
    isBusy,
    submit: () => run(form.handleSubmit(send)),
  };
}

export type AccountForm = ReturnType<typeof useAccountForm>;
