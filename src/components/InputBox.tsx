import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useWords } from '../hooks/useWords';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { BENGALI_RUN, type TextVariant, TYPE_SCALE } from '../theme/typography';
import { themedStyles, useColors } from '../theme/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly value: string;
  readonly variant?: TextVariant;
  readonly align?: 'center' | 'right';
  readonly isInvalid?: boolean;
  readonly before?: ReactNode;
  readonly after?: ReactNode;
  readonly boxStyle?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
  /** A bottom sheet needs its own kind of input. */
  readonly Input?: ComponentType<TextInputProps>;
}

export function InputBox({
  label,
  variant = 'input',
  isInvalid,
  before,
  after,
  boxStyle,
  Input = TextInput,
  align,
  onBlur,
  ...input
}: InputBoxProps) {
  const colors = useColors();
  const styles = useBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  // On Android, an input that is not aligned left keeps a drag from scrolling its list.
  const textAlign = Platform.OS === 'android' ? undefined : align;
  const face = TYPE_SCALE[variant];
  const fontFamily = BENGALI_RUN.test(input.value || (input.placeholder ?? ''))
    ? face.bengali
    : face.latin;
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, boxStyle]}>
      {before}
      <Input
        aria-label={label}
        placeholderTextColor={colors.quiet}
        {...input}
        // Left on, Android selects all again when the field next changes size, in mid-typing.
        selectTextOnFocus={input.selectTextOnFocus && !isFocused}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { fontFamily, fontSize: face.size, textAlign }]}
      />
      {after}
    </View>
  );
}

interface SearchFieldProps {
  /** Says what can be searched for. */
  readonly hint: string;
  readonly value: string;
  readonly autoFocus?: boolean;
  readonly isBusy?: boolean;
  onChange(text: string): void;
}

export function SearchField({ hint, isBusy, onChange, ...input }: SearchFieldProps) {
  const { t } = useWords();
  return (
    <InputBox
      {...input}
      label={t('common.search')}
      role="searchbox"
      placeholder={hint}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      boxStyle={useBoxStyles().withButton}
      before={<Icon name={isBusy ? 'hourglass-outline' : 'search'} size={18} />}
      after={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
  withButton: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
