import { useState } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { likelySrOf } from '../../domain/queries/likelyParties';
import { useBook } from '../../hooks/useWorkspace';
import { useField } from './Field';
import { PartyField } from './PartyField';

interface ShopAndSrFieldsProps<Typed extends { shopId: string; srId: string }, Values> {
  readonly control: Control<Typed, unknown, Values>;
  /** The SR was settled before the form opened, so no shop brings its own. */
  readonly isSrKnown: boolean;
  readonly fixedBecause?: string;
  /** Called when a pick leaves neither field empty. */
  onBothPicked(): void;
}

/** A shop brings its usual SR along, until the person picks one. */
export function ShopAndSrFields<Typed extends { shopId: string; srId: string }, Values>({
  control,
  isSrKnown,
  fixedBecause,
  onBothPicked,
}: ShopAndSrFieldsProps<Typed, Values>) {
  const book = useBook();
  const shop = { control, name: 'shopId' as FieldPath<Typed> };
  const sr = { control, name: 'srId' as FieldPath<Typed> };
  const { value: shopId } = useField(shop);
  const { value: srId, onChange: setSrId } = useField(sr);
  const [isSrChosen, setIsSrChosen] = useState(isSrKnown);

  function afterShop(pickedId: string) {
    const nextSrId = isSrChosen ? srId : likelySrOf(book, pickedId);
    if (nextSrId !== srId) setSrId(nextSrId);
    if (nextSrId) onBothPicked();
  }
  function afterSr() {
    setIsSrChosen(true);
    if (shopId) onBothPicked();
  }

  return (
    <>
      <PartyField {...shop} type="shop" fixedBecause={fixedBecause} onPicked={afterShop} />
      <PartyField {...sr} type="sr" fixedBecause={fixedBecause} onPicked={afterSr} />
    </>
  );
}
