import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { FittedAmount } from '../../components/FittedAmount';
import { InputBox } from '../../components/InputBox';
import { Inline, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { MAX_PIECES, OTHER_ROW, rowAmount } from '../../domain/money/cashCount';
import { useWords } from '../../hooks/useWords';
import { useDevice } from '../../hooks/useWorkspace';
import { type CashCounter, quantityIn } from './useCashCount';

/** A longer subtotal would not fit beside the buttons on a small phone. */
const MAX_INLINE_LENGTH = 9;

export function CountRow({ row, counter }: { row: string; counter: CashCounter }) {
  const { t, money, number } = useWords();
  const typed = counter.typed[row] ?? '';
  // The sheet hands new props in a render late, and till then the input would undo each keystroke.
  const [echo, setEcho] = useState({ of: typed, text: typed });
  if (echo.of !== typed) setEcho({ of: typed, text: typed });
  const quantity = quantityIn(row, typed);
  const isOther = row === OTHER_ROW;
  const name = isOther ? t('counter.other') : money(Number(row));
  const subtotal = money(rowAmount(row, quantity ?? 0));
  const step = (by: number) =>
    counter.type(row, number(Math.min(MAX_PIECES, Math.max(0, (quantity ?? 0) + by))));

  const input = (
    <InputBox
      Input={useDevice().SheetTextInput}
      label={isOther ? name : t('counter.howMany', { value: name })}
      value={echo.text}
      onChangeText={(text) => {
        setEcho({ of: typed, text });
        counter.type(row, text);
      }}
      placeholder={number(0)}
      isInvalid={quantity === null}
      inputMode={isOther ? 'decimal' : 'numeric'}
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      variant="button"
      align={isOther ? 'right' : 'center'}
      boxStyle={isOther ? styles.amountBox : styles.piecesBox}
    />
  );

  return (
    <Stack>
      <Inline style={styles.row}>
        <Stack fill>
          {isOther ? (
            <Text variant="button">{name}</Text>
          ) : (
            <FittedAmount variant="button">{name}</FittedAmount>
          )}
        </Stack>
        {isOther ? (
          input
        ) : (
          <>
            <IconButton
              look="inset"
              icon="remove"
              label={t('counter.oneLess', { value: name })}
              onPress={() => step(-1)}
            />
            {input}
            <IconButton
              look="inset"
              icon="add"
              label={t('counter.oneMore', { value: name })}
              onPress={() => step(1)}
            />
            <Stack style={styles.subtotal}>
              {subtotal.length <= MAX_INLINE_LENGTH && (
                <FittedAmount
                  variant={quantity ? 'strong' : 'body'}
                  color={quantity ? 'text' : 'quiet'}
                  align="right"
                >
                  {subtotal}
                </FittedAmount>
              )}
            </Stack>
          </>
        )}
      </Inline>
      {!isOther && subtotal.length > MAX_INLINE_LENGTH && (
        <Text variant="strong" align="right" isFigure>
          {subtotal}
        </Text>
      )}
      {quantity === null && (
        <Text variant="small" color="bad" role="alert" align="right">
          {t(isOther ? 'problem.amountNotNumber' : 'counter.notWhole')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  piecesBox: { width: 60, marginHorizontal: 2, paddingHorizontal: 6 },
  amountBox: { width: 160 },
  subtotal: { flex: 1.15 },
});
