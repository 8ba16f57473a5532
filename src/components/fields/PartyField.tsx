import type { FieldValues } from 'react-hook-form';
import { partyMatcher } from '../../domain/queries/search';
import type { Party, PartyType } from '../../domain/records/schema';
import { useMarket } from '../../hooks/useMarket';
import { useWords } from '../../hooks/useWords';
import { useBook } from '../../hooks/useWorkspace';
import { dotted } from '../../i18n/formats';
import { Picker } from '../Picker';
import { ChoiceBox, FieldFrame, type FieldProps, useField } from './Field';
import { useAddParty } from './useAddParty';

interface PartyFieldProps<Typed extends FieldValues, Values> extends Omit<
  FieldProps<Typed, Values>,
  'label'
> {
  readonly type: PartyType;
  readonly label?: string;
  /** Why the choice can no longer change, if it cannot. */
  readonly fixedBecause?: string;
  readonly aside?: string;
  onPicked?(id: string): void;
}

/** Picks a market, team, SR or shop, or adds the one that is missing. */
export function PartyField<Typed extends FieldValues, Values>({
  type,
  label: ownLabel,
  fixedBecause,
  aside,
  onPicked,
  ...field
}: PartyFieldProps<Typed, Values>) {
  const { t } = useWords();
  const book = useBook();
  const { markets, marketId } = useMarket();
  const { value, onChange, error } = useField(field);
  const label = ownLabel ?? t(`kind.${type}`);
  const chosen = book.find(type, value);

  function pick(id: string) {
    onChange(id);
    onPicked?.(id);
  }
  const add = useAddParty(type, pick);

  function subtitleOf(party: Party) {
    if (party.type === 'shop') return dotted(party.owner, book.nameOf(party.marketId));
    return party.type === 'sr' ? book.nameOf(party.teamId) : undefined;
  }

  function optionsFor(search: string) {
    // A search reaches the shops of every active market; browsing stays in the current one.
    const offered = new Set(
      marketId && !search && type === 'shop' ? [marketId] : markets.map(({ id }) => id),
    );
    const isOffered = (party: Party) =>
      party.type === 'shop'
        ? offered.has(party.marketId)
        : party.type !== 'market' || offered.has(party.id);
    return book
      .parties(type)
      .filter(isOffered)
      .filter(partyMatcher(search))
      .map((party) => ({ value: party.id, title: party.name, subtitle: subtitleOf(party) }));
  }

  const renderBox = (open?: () => void) => (
    <ChoiceBox
      label={label}
      title={chosen?.name}
      subtitle={chosen?.type === 'shop' ? subtitleOf(chosen) : undefined}
      placeholder={t(`choose.${type}`)}
      aside={chosen && aside}
      isInvalid={Boolean(error)}
      onPress={open}
    />
  );

  return (
    <FieldFrame label={label} error={error} hint={fixedBecause}>
      {fixedBecause ? (
        renderBox()
      ) : (
        <Picker
          title={label}
          value={value as string}
          optionsFor={optionsFor}
          onChange={pick}
          renderTrigger={renderBox}
          searchHint={type === 'shop' || type === 'sr' ? t(`${type}.searchHint`) : undefined}
          emptyText={t(`${type}.none`)}
          add={add}
        />
      )}
    </FieldFrame>
  );
}
