import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { FittedAmount } from '../../components/FittedAmount';
import { Inline, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { countTotal, OTHER_ROW, pieceCount } from '../../domain/money/cashCount';
import { useWords } from '../../hooks/useWords';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { CountRow } from './CountRow';
import type { CashCounter } from './useCashCount';

const SNAP_POINTS = ['82%'];

interface CountSheetProps {
  readonly counter: CashCounter;
  readonly actionLabel: string;
  onUseTotal(): void;
  onClose(): void;
  /** Stands above the total. */
  readonly children?: ReactNode;
}

// The library's own handle and background announce themselves in English, and as sliders.
const Handle = () => <View style={useStyles().handle} />;
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);
const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessibilityLabel={useWords().t('counter.dismiss')}
    accessibilityHint=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

/** The denomination counter. It is open for as long as it is mounted. */
export function CountSheet({
  counter,
  actionLabel,
  onUseTotal,
  onClose,
  children,
}: CountSheetProps) {
  const { t, money } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const total = countTotal(counter.count);
  const close = () => sheet.current?.dismiss();

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      snapPoints={SNAP_POINTS}
      topInset={top}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      keyboardBlurBehavior="restore"
      handleComponent={Handle}
      backgroundComponent={Background}
      backdropComponent={Backdrop}
      onDismiss={onClose}
    >
      <Inline gap="xs" style={styles.header}>
        <Stack fill>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
            {t('counter.title')}
          </Text>
        </Stack>
        <Button look="link" label={t('common.clear')} onPress={counter.clear} />
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </Inline>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      >
        {[...counter.noteRows, OTHER_ROW].map((row) => (
          <CountRow key={row} row={row} counter={counter} />
        ))}
      </BottomSheetScrollView>
      <Stack gap="sm" style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        {children}
        <Inline>
          <Stack fill role="status">
            <Text variant="caption" color="quiet">
              {t('count.pieces', { count: pieceCount(counter.count) })}
            </Text>
            <FittedAmount variant="heroAmount">{money(total)}</FittedAmount>
          </Stack>
          <Button
            fill
            label={actionLabel}
            disabled={total === 0 || !counter.isReadable}
            onPress={() => {
              onUseTotal();
              close();
            }}
          />
        </Inline>
      </Stack>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.heroOutline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  rows: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: {
    marginHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
