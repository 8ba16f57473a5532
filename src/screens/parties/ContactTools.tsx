import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/AppToast';
import { Pill } from '../../components/Button';
import type { Shop, Sr } from '../../domain/records/schema';
import { useWords } from '../../hooks/useWords';
import { useDevice } from '../../hooks/useWorkspace';

/** Call and Statement, which a shop and an SR share. */
export function ContactTools({ party: { id, phone } }: { party: Shop | Sr }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const device = useDevice();

  async function call(number: string) {
    if (await device.openDialler(number)) return;
    await device.copyText(number);
    showToast(t('party.numberCopied'));
  }

  return (
    <>
      {phone ? (
        <Pill fill icon="call-outline" label={t('party.call')} onPress={() => call(phone)} />
      ) : null}
      <Pill
        fill
        icon="share-social-outline"
        label={t('statement.title')}
        onPress={() => navigation.navigate('Statement', { id })}
      />
    </>
  );
}
