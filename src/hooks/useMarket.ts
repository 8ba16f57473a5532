import { useMemo } from 'react';
import { activeMarkets } from '../domain/queries/markets';
import { useAppSelector, useBook } from './useWorkspace';

/** The market that the tabs show, or null for all; and the one that a new form starts with. */
export function useMarket() {
  const book = useBook();
  const preferredId = useAppSelector(({ preferences }) => preferences.marketId);
  return useMemo(() => {
    const markets = activeMarkets(book);
    const marketId = markets.find(({ id }) => id === preferredId)?.id ?? null;
    const onlyId = markets.length === 1 ? markets[0]?.id : undefined;
    return { markets, marketId, formMarketId: marketId ?? onlyId ?? '' };
  }, [book, preferredId]);
}
