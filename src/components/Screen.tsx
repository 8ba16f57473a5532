import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../hooks/useWords';
import { space } from '../theme/tokens';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { Inline, Stack } from './layout';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 18;
const LONG_BESIDE_ACTIONS = 15;

interface ScreenProps {
  readonly title?: string;
  /** A tab has no way back, and leaves the bottom edge to the tab bar. */
  readonly kind?: 'page' | 'form' | 'tab';
  readonly actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function Screen({ title, kind = 'page', actions, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const isTab = kind === 'tab';
  return (
    <Stack fill style={!isTab && { paddingBottom: bottom }}>
      <Inline gap="xs" spread style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon={kind === 'form' ? 'close' : 'arrow-back'}
            label={t(kind === 'form' ? 'common.close' : 'common.back')}
            onPress={navigation.goBack}
          />
        )}
        {title ? (
          <Text
            variant="title"
            role="heading"
            size={
              title.length > (actions ? LONG_BESIDE_ACTIONS : LONG_TITLE_LENGTH) ? 19 : undefined
            }
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={isTab ? styles.tabTitle : styles.title}
          >
            {title}
          </Text>
        ) : null}
        {actions}
      </Inline>
      <Stack fill>{children}</Stack>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Stack>
  );
}

export function ScrollBody(props: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    />
  );
}

/** Stands in for a screen whose record was deleted, perhaps on another phone. */
export function GoneScreen() {
  const { t } = useWords();
  return (
    <Screen>
      <EmptyState icon="trash-outline" title={t('common.goneTitle')} hint={t('common.goneHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingTop: 6,
    paddingBottom: 2,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  tabHeader: { paddingLeft: space.lg, paddingRight: space.lg },
  title: { flex: 1 },
  tabTitle: { flexGrow: 1, marginRight: space.sm },
  body: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
