import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch } from '../../hooks/useWorkspace';
import { createAccount } from '../../store/sessionThunks';
import { EmailField, PasswordField, SubmitButton } from './accountFields';
import { useAccountForm } from './useAccountForm';

export function CreateAccountScreen() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const form = useAccountForm({
    password: 'new',
    send: (credentials) => dispatch(createAccount(credentials)),
  });
  return (
    <Screen
      title={t('auth.createAccount')}
      footer={<SubmitButton form={form} label={t('auth.createAccount')} />}
    >
      <ScrollBody>
        <Text color="quiet">{t('auth.createLead')}</Text>
        <EmailField form={form} />
        <PasswordField form={form} isNew />
      </ScrollBody>
    </Screen>
  );
}
