import { StyleSheet } from 'react-native';
import { FittedAmount } from '../../components/FittedAmount';
import { Icon } from '../../components/Icon';
import { InputBox } from '../../components/InputBox';
import { Inline, Stack } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { DueBalance } from '../../domain/book/entries';
import { parseAmount } from '../../domain/money/parseAmount';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import { space } from '../../theme/tokens';

const MAX_NARROW_LENGTH = 8;

interface SettleRowProps {
  readonly balance: DueBalance;
  readonly typed: string;
  onChange(typed: string): void;
}

export function SettleRow({ balance: { due, remaining }, typed, onChange }: SettleRowProps) {
  const { t, money, typedMoney, shortDay } = useWords();
  const shop = useBook().nameOf(due.shopId);
  const about = dotted(shortDay(due.date), due.note);
  const isTicked = typed.trim() !== '';
  const parsed = parseAmount(typed);

  function outcome() {
    if (!parsed.ok) return t(`problem.${parsed.problem}`);
    if (remaining === 0) return t('problem.duePaid');
    const excess = parsed.amount - remaining;
    return excess === 0
      ? ''
      : t(excess > 0 ? 'entry.toFundShort' : 'settle.leaves', { amount: money(Math.abs(excess)) });
  }
  const note = isTicked ? outcome() : '';
  const isInvalid = isTicked && (!parsed.ok || remaining === 0);

  return (
    <Stack style={styles.row}>
      <Inline>
        <Tappable
          role="checkbox"
          isOn={isTicked}
          label={`${shop}, ${money(remaining)}, ${about}`}
          onPress={() => onChange(isTicked ? '' : typedMoney(remaining))}
          style={styles.tick}
        >
          <Icon
            name={isTicked ? (note ? 'create' : 'checkbox') : 'square-outline'}
            size={24}
            color={isTicked ? 'link' : 'outline'}
          />
          <Stack fill>
            <Text variant="strong" numberOfLines={2}>
              {shop}
            </Text>
            <FittedAmount variant="strong" color="link">
              {money(remaining)}
            </FittedAmount>
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {about}
            </Text>
          </Stack>
        </Tappable>
        <InputBox
          label={t('settle.amountFrom', { shop })}
          value={typed}
          onChangeText={onChange}
          placeholder={t('settle.part')}
          isInvalid={isInvalid}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          variant={typed.length > MAX_NARROW_LENGTH ? 'tag' : isTicked ? 'strong' : 'body'}
          align="right"
          boxStyle={[styles.box, typed.length > MAX_NARROW_LENGTH && styles.wide]}
        />
      </Inline>
      {note ? (
        <Text variant="caption" color={isInvalid ? 'bad' : 'attention'} align="right">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { width: 96, paddingHorizontal: space.sm },
  wide: { width: 118, paddingHorizontal: space.xs },
});
