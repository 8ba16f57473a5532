import { useMarket } from '../../hooks/useMarket';
import { useWords } from '../../hooks/useWords';
import { useAppDispatch } from '../../hooks/useWorkspace';
import { preferred } from '../../store/preferencesSlice';
import { useAddParty } from '../fields/useAddParty';
import { ChoicePill } from './ChoicePill';

export function MarketSwitcher() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { markets, marketId } = useMarket();
  const choose = (id: string | null) => dispatch(preferred({ marketId: id }));
  return (
    <ChoicePill
      title={t('kind.market')}
      value={marketId}
      options={[
        { value: null, title: t('filter.all.market') },
        ...markets.map(({ id, name }) => ({ value: id, title: name })),
      ]}
      onChange={choose}
      add={useAddParty('market', choose)}
    />
  );
}
