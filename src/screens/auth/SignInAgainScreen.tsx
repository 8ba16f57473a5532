import { Button } from '../../components/Button';
import { ChoiceBox, FieldFrame } from '../../components/fields/Field';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch, useAppSelector } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { selectAccount } from '../../store/sessionSlice';
import { signIn } from '../../store/sessionThunks';
import { PasswordField, SubmitButton } from './accountFields';
import { useAccountForm } from './useAccountForm';

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const form = useAccountForm({
    email: useAppSelector(selectAccount)?.email,
    password: 'current',
    async send(credentials) {
      await dispatch(signIn(credentials));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('auth.againTitle')}
      footer={<SubmitButton form={form} label={t('auth.resumeSync')} />}
    >
      <ScrollBody>
        <Text color="quiet">{t('auth.againLead')}</Text>
        <FieldFrame label={t('auth.email')}>
          <ChoiceBox label={t('auth.email')} title={form.typedEmail()} />
        </FieldFrame>
        <PasswordField form={form} />
        <Button
          look="link"
          label={t('auth.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.typedEmail() })}
        />
      </ScrollBody>
    </Screen>
  );
}
