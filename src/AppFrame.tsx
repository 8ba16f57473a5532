import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { AppToast } from './components/AppToast';
import { ConfirmProvider } from './components/ConfirmDialog';
import { ICON_FONT } from './components/Icon';
import { ErrorBoundary } from './screens/start/ErrorBoundary';
import { FONT_FILES } from './theme/typography';
import { themedStyles } from './theme/useTheme';

/** What every screen stands on, with or without a book: fonts, words, insets and overlays. */
export function AppFrame({ i18n, children }: { i18n: I18n; children: ReactNode }) {
  const styles = useStyles();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ConfirmProvider>
            <BottomSheetModalProvider>
              <ClearOfSystemBars>
                <ErrorBoundary>{children}</ErrorBoundary>
                <AppToast />
              </ClearOfSystemBars>
            </BottomSheetModalProvider>
          </ConfirmProvider>
          <StatusBar style="auto" />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Edge to edge, Android no longer shrinks the window for the keyboard, so this makes room for it.
 */
function ClearOfSystemBars({ children }: { children: ReactNode }) {
  const styles = useStyles();
  // Each screen keeps clear of the home bar itself, and the keyboard covers that gap.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
