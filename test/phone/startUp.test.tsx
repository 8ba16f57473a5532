import './withoutWhatHermesLacks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { createPhoneApp } from '../../src/PhoneApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const PATIENCE = { timeout: 30_000 };

async function press(name) {
  const button = await screen.findByRole('button', { name }, PATIENCE);
  await act(async () => fireEvent.press(button));
}

test('a build without its Firebase settings names them', async () => {
  const PhoneApp = createPhoneApp({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: undefined,
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  render(<PhoneApp />);
  expect(
    await screen.findByText(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID EXPO_PUBLIC_FIREBASE_APP_ID',
      {},
      PATIENCE,
    ),
  ).toBeVisible();
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

test('on the phone’s own services, the app starts, saves and reopens without the globals that Hermes lacks', async () => {
  await AsyncStorage.setItem(
    'rokor/account',
    JSON.stringify({ uid: 'uid1', email: 'karim@rokor.test' }),
  );
  const PhoneApp = createPhoneApp({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-rokor',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  // With no Firebase session, nothing may be sent.
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));

  render(<PhoneApp />);
  await press('Start with a new market');
  fireEvent.changeText(screen.getByLabelText('Market name'), 'উত্তর জোন');
  await press('Open my book');
  await screen.findByRole('button', { name: '1 pending' }, PATIENCE);
  screen.unmount();

  render(<PhoneApp />);
  expect(await screen.findByRole('button', { name: 'Market: উত্তর জোন' }, PATIENCE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Assigned Due, ৳0, 0 dues' })).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
});
