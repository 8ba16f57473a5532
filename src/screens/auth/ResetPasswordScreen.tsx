import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { EmailField, SubmitButton } from './accountFields';
import { useAccountForm } from './useAccountForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useWords();
  const { auth } = useWorkspace().services;
  const [sentTo, setSentTo] = useState('');
  const form = useAccountForm({
    email: route.params.email,
    password: 'none',
    async send({ email }) {
      setSentTo('');
      await auth.sendPasswordReset(email);
      setSentTo(email);
    },
  });
  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={<SubmitButton form={form} label={t('auth.sendLink')} />}
    >
      <ScrollBody>
        <Text color="quiet">{t('auth.resetLead')}</Text>
        <EmailField form={form} />
        {sentTo ? <Notice tone="good" text={t('auth.linkSent', { email: sentTo })} /> : null}
      </ScrollBody>
    </Screen>
  );
}
