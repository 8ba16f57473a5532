import { showToast } from '../../components/AppToast';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch, useAppSelector } from '../../hooks/useWorkspace';
import { selectAccount } from '../../store/sessionSlice';
import { deleteAccount, removeFromPhone } from '../../store/sessionThunks';
import { selectLink } from '../../store/syncSlice';
import { PasswordField, SubmitButton } from '../auth/accountFields';
import { useAccountForm } from '../auth/useAccountForm';

export function DeleteAccountScreen() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const account = useAppSelector(selectAccount);
  const form = useAccountForm({
    email: account?.email,
    password: 'current',
    async send({ password }) {
      const question = {
        title: t('deletion.question'),
        lines: [t('deletion.final')],
        confirmLabel: t('common.delete'),
        isDestructive: true,
      };
      if (!account || !(await confirm(question))) return;
      await dispatch(deleteAccount(account, password));
      showToast(t('deletion.done'));
    },
  });
  const isCutOff = useAppSelector(selectLink) === 'signedOut';

  // For when the account is already gone, and so no password can open it.
  async function removeCopy() {
    const question = {
      title: t('deletion.removeCopy'),
      lines: [t('deletion.removeCopyWarning')],
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (account && (await confirm(question))) await dispatch(removeFromPhone(account));
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={<SubmitButton form={form} look="destructive" label={t('deletion.submit')} />}
    >
      <ScrollBody>
        <Notice tone="attention" text={t('deletion.warning', { email: account?.email })} />
        <Text color="quiet">{t('deletion.advice')}</Text>
        <PasswordField form={form} />
        {(isCutOff || Boolean(form.failure)) && (
          <Button look="bad" label={t('deletion.removeCopy')} onPress={removeCopy} />
        )}
      </ScrollBody>
    </Screen>
  );
}
