import { showToast } from '../../components/AppToast';
import { Pill } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { GoneScreen } from '../../components/Screen';
import { formatPin, pinOf } from '../../domain/pins';
import type { Shop } from '../../domain/records/schema';
import { useWords } from '../../hooks/useWords';
import { useBook, useDevice } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { ContactTools } from '../parties/ContactTools';
import { PartyAccount } from '../parties/PartyAccount';

export function ShopScreen({ route, navigation }: ScreenProps<'Shop'>) {
  const { t } = useWords();
  const book = useBook();
  const device = useDevice();
  const confirm = useConfirm();
  const shop = book.find('shop', route.params.id);
  if (!shop) return <GoneScreen />;

  async function navigateTo({ id, address, ...place }: Shop) {
    const pin = pinOf(place);
    const inWords = address ?? (pin && formatPin(pin));
    if (!inWords) {
      const question = {
        title: t('shop.noPlace'),
        lines: [t('shop.noPlaceHint')],
        confirmLabel: t('edit.shop'),
      };
      if (await confirm(question)) navigation.navigate('ShopForm', { id });
    } else if (!(await device.openMaps(pin ? { pin } : { address: inWords }))) {
      await device.copyText(inWords);
      showToast(t(address ? 'shop.addressCopied' : 'shop.pinCopied'));
    }
  }

  return (
    <PartyAccount
      party={shop}
      about={dotted(shop.owner, shop.address, book.nameOf(shop.marketId))}
      tools={
        <>
          <Pill
            fill
            icon="navigate-outline"
            label={t('shop.navigate')}
            onPress={() => navigateTo(shop)}
          />
          <ContactTools party={shop} />
        </>
      }
    />
  );
}
