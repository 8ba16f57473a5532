import NetInfo from '@react-native-community/netinfo';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { expoDevice } from '../../src/services/device/expoDevice';
import { openDialler, openMaps } from '../../src/services/device/otherApps';
import { removeOldExports, shareFile, shareText } from '../../src/services/device/shareSheet';
import { aesCryptography } from '../../src/services/storage/aesCryptography';
import { secureKeyStore } from '../../src/services/storage/secureKeyStore';
import { Vault } from '../../src/services/storage/Vault';
import { MemoryStorage, nodeCryptography } from '../doubles/MemoryStorage';
import { files, secureStore } from '../doubles/nativeModules';

afterEach(() => jest.clearAllMocks());

test('the cipher is standard AES-GCM, carries Bangla, and is bound to its storage key', async () => {
  const key = await aesCryptography.generateKey();
  const [ours, independent] = await Promise.all(
    [aesCryptography, nodeCryptography].map((kind) => kind.cipherFor(key)),
  );
  const plain = new TextEncoder().encode('মায়ের দোয়া ৳500 😀');
  const sealed = await ours.seal(plain, 'page/1');
  for (const cipher of [ours, independent])
    expect([...(await cipher.open(sealed, 'page/1'))]).toEqual([...plain]);
  await expect(ours.open(sealed, 'page/2')).rejects.toThrow('unable to authenticate');
});

test('a book’s key is made once, for this device only, and never because the key store threw', async () => {
  const storage = {
    ...new MemoryStorage().launch(),
    keyStore: secureKeyStore,
    cryptography: aesCryptography,
  };
  expect((await Vault.unlock(storage, 'uid1')).hasNewKey).toBe(true);
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(Vault.unlock(storage, 'uid1')).rejects.toMatchObject({ failure: 'keyStore' });
  expect((await Vault.unlock(storage, 'uid1')).hasNewKey).toBe(false);
  expect(secureStore.setItemAsync.mock.calls).toEqual([
    [
      'rokor.book.uid1',
      expect.any(String),
      { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ],
  ]);
});

test('maps open by app scheme, and say so when no app takes the link', async () => {
  const pin = { lat: 23.8103, lng: -90.4125 };
  Linking.openURL.mockResolvedValue(true);
  expect([await openMaps({ pin }), await openMaps({ address: '14 A&B Road' })]).toEqual([
    true,
    true,
  ]);
  expect(Linking.openURL.mock.calls.flat()).toEqual(
    Platform.select({
      android: ['google.navigation:q=23.8103,-90.4125', 'geo:0,0?q=14%20A%26B%20Road'],
      ios: ['comgooglemaps://?daddr=23.8103,-90.4125', 'comgooglemaps://?q=14%20A%26B%20Road'],
    }),
  );
  // A browser takes any https link, so only those succeed on a phone with no maps app.
  Linking.openURL.mockImplementation(
    async (link) => link.startsWith('https') || Promise.reject(new Error('No app')),
  );
  expect(await openMaps({ pin })).toBe(false);
});

test('the dialler gets the first number, in plain digits', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openDialler('+৮৮০ ১৭০০-০০০১১১, 01700-000222');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+8801700000111');
});

test('an export is shared from the cache, can be repeated, and stays until the next launch', async () => {
  const csv = { name: 'dues.csv', mimeType: 'text/csv', encoding: 'utf8', content: '\ufeff৳' };
  await removeOldExports();
  for (const file of [
    csv,
    csv,
    { name: 'dues.png', mimeType: 'image/png', encoding: 'base64', content: 'iVBORw==' },
  ])
    await shareFile(file);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/exports/dues.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
  expect([...files.values()].map((bytes) => bytes.toString('hex'))).toEqual([
    'efbbbfe0a7b3',
    '89504e47',
  ]);
  await removeOldExports();
  expect(files.size).toBe(0);
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await shareText('Statement');
  expect(share).toHaveBeenCalledWith({ message: 'Statement' });
});

test('the connection is watched without probing any host', () => {
  const listener = jest.fn();
  expoDevice.watchConnection(listener);
  for (const isConnected of [false, null, true])
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(listener.mock.calls.flat()).toEqual([false, true, true]);
});
