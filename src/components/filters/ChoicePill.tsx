import { foldText } from '../../domain/text';
import { useWords } from '../../hooks/useWords';
import { Pill } from '../Button';
import { Picker, type PickerOption, type PickerProps } from '../Picker';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface ChoicePillProps<Value> extends Pick<
  PickerProps<Value>,
  'title' | 'value' | 'onChange' | 'add'
> {
  readonly options: readonly PickerOption<Value>[];
  /** What the pill shows, if not the chosen option's title. */
  readonly text?: string;
  /** Stands out, as it hides some of what the screen would show. */
  readonly isNarrowing?: boolean;
}

export function ChoicePill<Value>({
  options,
  text,
  isNarrowing,
  ...picker
}: ChoicePillProps<Value>) {
  const { t } = useWords();
  const shown = text ?? options.find(({ value }) => value === picker.value)?.title ?? picker.title;
  return (
    <Picker
      {...picker}
      searchHint={options.length > MAX_OPTIONS_WITHOUT_SEARCH ? t('field.name') : undefined}
      optionsFor={(search) =>
        options.filter(({ title }) => foldText(title).includes(foldText(search)))
      }
      renderTrigger={(open) => (
        <Pill
          opensList
          look={isNarrowing ? 'selected' : 'card'}
          label={`${picker.title}: ${shown}`}
          text={shown}
          onPress={open}
        />
      )}
    />
  );
}
