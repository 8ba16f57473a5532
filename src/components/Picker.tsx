import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePaging } from '../hooks/usePaging';
import { useWords } from '../hooks/useWords';
import { radius, space, WIDEST_PHONE } from '../theme/tokens';
import { themedStyles, useColors } from '../theme/useTheme';
import { Button, IconButton } from './Button';
import { Rule } from './Card';
import { SearchField } from './InputBox';
import { Inline, Stack } from './layout';
import { Row } from './lists/Row';
import { Text } from './Text';

const SHEET_SHARE = 0.88;

export interface PickerOption<Value> {
  readonly value: Value;
  readonly title: string;
  readonly subtitle?: string;
  readonly amount?: string;
}

export interface PickerProps<Value> {
  readonly title: string;
  readonly value: Value;
  /** Called only while the list is open. */
  optionsFor(search: string): PickerOption<Value>[];
  onChange(value: Value): void;
  renderTrigger(open: () => void): ReactElement;
  /** Gives the list a search field. */
  readonly searchHint?: string;
  readonly emptyText?: string;
  readonly add?: { readonly label: string; onPress(search: string): void };
}

/** Any control that opens a list to choose from, drawn as a sheet within reach of a thumb. */
export function Picker<Value>({
  title,
  value,
  optionsFor,
  onChange,
  renderTrigger,
  searchHint,
  emptyText,
  add,
}: PickerProps<Value>) {
  const { t } = useWords();
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useSafeAreaFrame();
  const sheetHeight = height * SHEET_SHARE;
  const { bottom } = useSafeAreaInsets();
  const dropdown = useRef<IDropdownRef>(null as unknown as IDropdownRef);
  const [search, setSearch] = useState<string | null>(null);

  const { rowLimit, showMore } = usePaging();

  const open = () => {
    Keyboard.dismiss();
    dropdown.current.open();
  };
  const closeThen = (next?: () => void) => {
    dropdown.current.close();
    next?.();
  };

  const renderHeader = () => (
    <Stack gap="sm" style={styles.header}>
      <Inline spread style={styles.titleBar}>
        <Text variant="title" role="heading" size={20} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={closeThen} />
      </Inline>
      {searchHint ? (
        <SearchField hint={searchHint} value={search ?? ''} onChange={setSearch} />
      ) : null}
      {add && (
        <Button
          look="inset"
          icon="add"
          label={add.label}
          onPress={() => closeThen(() => add.onPress(search ?? ''))}
        />
      )}
    </Stack>
  );

  return (
    <Dropdown
      ref={dropdown}
      mode="modal"
      dropdownPosition="bottom"
      data={search === null ? [] : optionsFor(search).slice(0, rowLimit)}
      labelField="title"
      valueField="value"
      search
      autoScroll={false}
      onFocus={() => setSearch('')}
      onBlur={() => setSearch(null)}
      onChange={(option: PickerOption<Value>) => onChange(option.value)}
      backgroundColor={colors.scrim}
      activeColor={colors.page}
      // A list with a search field is tall, so that the keyboard leaves its first rows in view.
      containerStyle={[
        styles.sheet,
        {
          width,
          paddingBottom: bottom + space.sm,

          maxHeight: sheetHeight,
          height: searchHint ? sheetHeight : undefined,
        },
      ]}
      placeholder=""
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      renderLeftIcon={() => <Stack style={styles.trigger}>{renderTrigger(open)}</Stack>}
      renderRightIcon={() => null}
      renderInputSearch={renderHeader}
      renderItem={(option: PickerOption<Value>) => (
        <Row
          title={option.title}
          subtitle={option.subtitle}
          amount={option.amount}
          isChosen={option.value === value}
          onPress={() => closeThen(() => onChange(option.value))}
        />
      )}
      style={styles.dropdown}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: title,
        contentContainerStyle: styles.list,
        ItemSeparatorComponent: Rule,
        windowSize: 2,
        keyboardDismissMode: 'on-drag',
        onEndReachedThreshold: 0.3,
        onEndReached: showMore,
        ListEmptyComponent: (
          <Text color="quiet" align="center" style={styles.empty}>
            {search || !emptyText ? t('common.noMatches') : emptyText}
          </Text>
        ),
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  dropdown: { flexShrink: 1 },
  trigger: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  sheet: {
    // Whatever its mode, the library hangs the list under the trigger on a low-density screen.
    position: 'absolute',
    bottom: 0,
    left: undefined,
    alignSelf: 'center',
    maxWidth: WIDEST_PHONE,
    borderWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  titleBar: { marginRight: -space.md },
  title: { flex: 1 },
  list: { paddingHorizontal: space.xs },
  empty: { padding: space.xl },
}));
