import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../assets/mark.png';
import { space } from '../theme/tokens';
import { Inline, Stack } from './layout';
import { ScrollBody } from './Screen';
import { Text } from './Text';

interface BrandPageProps {
  readonly title: string;
  readonly lead: string;
  readonly corner?: ReactNode;
  readonly children?: ReactNode;
}

/** The frame of the screens that come before a book is open. */
export function BrandPage({ title, lead, corner, children }: BrandPageProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['bottom']} style={styles.page}>
      <ScrollBody>
        <Inline spread style={styles.masthead}>
          <Inline>
            <Image source={mark} style={styles.mark} aria-hidden />
            <Text variant="title">{t('common.appName')}</Text>
          </Inline>
          {corner}
        </Inline>
        <Stack gap="xs" style={styles.intro}>
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="input" color="quiet">
            {lead}
          </Text>
        </Stack>
        {children}
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  masthead: { minHeight: 48, marginTop: space.lg },
  mark: { width: 36, height: 36 },
  intro: { marginTop: space.lg, marginBottom: space.md },
});
