import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import * as z from 'zod/mini';
import { BrandPage } from '../../components/BrandPage';
import { Button, Pill } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { addMarket, startBook } from '../../domain/commands/parties';
import { suggestCurrency } from '../../domain/money/currencies';
import { typedFields } from '../../domain/records/validation';
import { useAction } from '../../hooks/useCommands';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch, useAppSelector, useDevice, useWorkspace } from '../../hooks/useWorkspace';
import { preferred } from '../../store/preferencesSlice';
import { signOut } from '../../store/sessionThunks';
import { selectLink } from '../../store/syncSlice';
import { useColors } from '../../theme/useTheme';
import { CurrencyPicker } from '../settings/CurrencyPicker';

const schema = z.object({ name: typedFields('market').name });

/**
 * For a book with no market: waits for the first pull, and asks for one only if that brings none.
 */
export function WelcomeScreen() {
  const hasPulled = useAppSelector(({ sync }) => sync.lastSyncAtMs !== null);
  const [isWaiting, setIsWaiting] = useState(true);
  return hasPulled || !isWaiting ? (
    <FirstMarket asksCurrency={hasPulled} />
  ) : (
    <Joining onSkip={() => setIsWaiting(false)} />
  );
}

function SignOutPill() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  return <Pill label={t('settings.signOut')} onPress={() => dispatch(signOut())} />;
}

function Joining({ onSkip }: { onSkip(): void }) {
  const { t } = useWords();
  const colors = useColors();
  const workspace = useWorkspace();
  const isCutOff = useAppSelector((state) => selectLink(state) !== 'online');
  return (
    <BrandPage
      title={t('start.joiningTitle')}
      lead={t('start.joiningLead')}
      corner={<SignOutPill />}
    >
      {isCutOff ? (
        <>
          <Notice tone="attention" text={t('start.joiningOffline')} />
          <Button label={t('common.retry')} onPress={() => workspace.open.scheduler.request()} />
          <Button look="outline" label={t('start.startAnyway')} onPress={onSkip} />
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.link} aria-label={t('sync.syncing')} />
      )}
    </BrandPage>
  );
}

/** A phone that has not pulled yet must not overrule a currency that the account may have. */
function FirstMarket({ asksCurrency }: { asksCurrency: boolean }) {
  const { t } = useWords();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const act = useAction();
  const [currencyCode, setCurrencyCode] = useState(() =>
    suggestCurrency(device.locale().regionCode),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });

  const start = handleSubmit(({ name }) =>
    act({
      command: asksCurrency ? startBook({ name, currencyCode }) : addMarket({ name }),
      doneMessage: t('saved.market'),
      onDone: (marketId) => dispatch(preferred({ marketId, periodUnit: 'day', periodDay: null })),
    }),
  );

  return (
    <BrandPage title={t('start.marketTitle')} lead={t('start.marketLead')} corner={<SignOutPill />}>
      <TextField
        control={control}
        name="name"
        label={t('market.name')}
        placeholder={t('market.example')}
        autoCapitalize="words"
        autoFocus
      />
      {asksCurrency && (
        <CurrencyPicker
          value={currencyCode}
          onChange={setCurrencyCode}
          hint={t('start.currencyHint')}
        />
      )}
      <Button label={t('start.openBook')} onPress={start} />
      <Text variant="caption" color="quiet" align="center">
        {t('start.worksOffline')}
      </Text>
    </BrandPage>
  );
}
