import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useIsFresh } from '../hooks/useIsFresh';
import { useWords } from '../hooks/useWords';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Button } from './Button';
import { Inline } from './layout';
import { Text } from './Text';

export interface Question {
  readonly title: string;
  readonly lines?: readonly string[];
  /** Without one, the dialog only tells, and has a single button. */
  readonly confirmLabel?: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type OpenQuestion = Question & { answer(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm>(async () => false);

export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise<boolean>((answer) => setOpen({ ...question, answer })).finally(() =>
        setOpen(null),
      ),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  lines = [],
  confirmLabel,
  cancelLabel,
  isDestructive,
  answer,
}: OpenQuestion) {
  const { t } = useWords();
  const styles = useStyles();
  const isFresh = useIsFresh();
  const dismissLabel = cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok');
  return (
    <Dialog title={title} onDismiss={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.lines}>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </ScrollView>
      <Inline stretch>
        <Button
          fill
          look={confirmLabel ? 'outline' : 'main'}
          label={dismissLabel}
          onPress={() => answer(false)}
        />
        {confirmLabel ? (
          <Button
            fill
            look={isDestructive ? 'destructive' : 'main'}
            label={confirmLabel}
            isInert={isFresh}
            onPress={() => answer(true)}
          />
        ) : null}
      </Inline>
    </Dialog>
  );
}

export function Dialog({
  title,
  onDismiss,
  children,
}: {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onShow={Keyboard.dismiss}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  lines: { gap: space.sm, paddingBottom: space.xs },
}));
