import { useTranslation } from 'react-i18next';
import { BrandPage } from '../../components/BrandPage';
import { Button, Pill } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useWorkspace';
import { LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { preferred } from '../../store/preferencesSlice';
import { signIn } from '../../store/sessionThunks';
import { EmailField, PasswordField, SubmitButton } from './accountFields';
import { useAccountForm } from './useAccountForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useAccountForm({
    password: 'current',
    send: (credentials) => dispatch(signIn(credentials)),
  });
  const language = i18n.language === 'bn' ? 'en' : 'bn';
  return (
    <BrandPage
      title={t('auth.welcome')}
      lead={t('auth.tagline')}
      corner={
        <Pill
          icon="language-outline"
          label={LANGUAGES[language].ownName}
          onPress={() => dispatch(preferred({ language }))}
        />
      }
    >
      <EmailField form={form} />
      <PasswordField form={form} />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Button
        look="outline"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Button
        look="link"
        label={t('auth.forgot')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.typedEmail() })}
      />
    </BrandPage>
  );
}
