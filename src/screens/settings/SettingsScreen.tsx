import { showToast } from '../../components/AppToast';
import { RowCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { FieldFrame } from '../../components/fields/Field';
import { Row } from '../../components/lists/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { chooseCurrency } from '../../domain/commands/parties';
import { useAction } from '../../hooks/useCommands';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch, useAppSelector, useDevice } from '../../hooks/useWorkspace';
import { LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { preferred } from '../../store/preferencesSlice';
import { selectAccount } from '../../store/sessionSlice';
import { signOut } from '../../store/sessionThunks';
import { CurrencyPicker } from './CurrencyPicker';
import { SyncSection } from './SyncSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t, currency } = useWords();
  const { appVersion } = useDevice();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const act = useAction();
  const account = useAppSelector(selectAccount);
  const language = useAppSelector(({ preferences }) => preferences.language);
  const pendingCount = useAppSelector(({ sync }) => sync.queue.length);

  async function askToSignOut() {
    const line =
      pendingCount > 0
        ? t('settings.signOutPending', { count: pendingCount })
        : t('settings.signOutBody');
    if (
      !(await confirm({
        title: t('settings.signOutQuestion'),
        lines: [line],
        confirmLabel: t('settings.signOut'),
      }))
    )
      return;
    await dispatch(signOut()).catch(() => showToast(t('problem.writeFailed'), 'bad'));
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SyncSection />
        <CurrencyPicker
          value={currency.code}
          hint={t('settings.currencyHint')}
          onChange={(code) =>
            act({ command: chooseCurrency(code), doneMessage: t('settings.currencyChanged') })
          }
        />
        <FieldFrame label={t('settings.language')}>
          <Segmented
            label={t('settings.language')}
            options={['phone', 'en', 'bn'] as const}
            value={language ?? 'phone'}
            labelOf={(option) =>
              option === 'phone' ? t('settings.phoneLanguage') : LANGUAGES[option].ownName
            }
            onChange={(option) =>
              dispatch(preferred({ language: option === 'phone' ? null : option }))
            }
          />
        </FieldFrame>
        <FieldFrame label={t('settings.account')}>
          <RowCard>
            <Row
              icon="log-out-outline"
              title={t('settings.signOut')}
              subtitle={account?.email}
              onPress={askToSignOut}
            />
            <Row
              icon="trash-outline"
              color="bad"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowCard>
        </FieldFrame>
        <Text variant="caption" color="quiet" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
