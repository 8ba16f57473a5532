import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { WIDEST_PHONE } from '../../src/theme/tokens';

/**
 * A browser wants every modal named. A phone does not, so the dropdown library offers no way to.
 */
function nameDialogByItsHeading({ target }: FocusEvent) {
  const dialog = (target as Element).closest('[aria-modal]:not([aria-label])');
  dialog?.setAttribute('aria-label', dialog.querySelector('[role=heading]')?.textContent ?? '');
}

/** Shows the app at a phone's width, in one tab at a time, as a phone runs one copy of it. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const [isOnlyTab, setIsOnlyTab] = useState(true);

  useEffect(() => {
    const tabs = new BroadcastChannel('rokor-tabs');
    tabs.postMessage('opened');
    tabs.onmessage = () => setIsOnlyTab(false);
    return () => tabs.close();
  }, []);

  useEffect(() => {
    document.addEventListener('focusin', nameDialogByItsHeading);
    return () => document.removeEventListener('focusin', nameDialogByItsHeading);
  }, []);

  return (
    <View style={styles.desk}>
      {isOnlyTab ? (
        <View style={styles.phone}>{children}</View>
      ) : (
        <Text style={styles.note}>
          Rokor is now open in another tab. For a second phone, use a private window.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#cfc9bc' },
  phone: { flex: 1, width: '100%', maxWidth: WIDEST_PHONE, overflow: 'hidden' },
  note: { padding: 24, fontSize: 16, textAlign: 'center' },
});
