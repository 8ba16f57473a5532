import type { FilterParty } from '../../components/filters/FilterBar';
import type { HistoryKind } from '../../domain/queries/history';
import type { EntryType } from '../../domain/records/schema';

/** For each history, the filters that apply to it and the type of entry that adds to it. */
export const HISTORIES = {
  assigned: { parties: ['market', 'sr', 'team'], adds: 'due' },
  dueCollections: { parties: ['market', 'sr', 'team'], adds: 'collection' },
  outstanding: { parties: ['market', 'sr', 'team'], adds: 'collection' },
  fund: { parties: ['market', 'sr', 'team'], adds: 'collection' },
  collected: { parties: ['market', 'sr', 'team'], adds: 'cashReceipt' },
  deposit: { parties: ['market'], adds: 'deposit' },
  received: { parties: ['market', 'team'], adds: 'goodsReceipt' },
  return: { parties: ['market', 'sr', 'team'], adds: 'return' },
  sold: { parties: ['market', 'team'], adds: 'goodsReceipt' },
  transferred: { parties: ['market'], adds: 'marketTransfer' },
} satisfies Record<HistoryKind, { parties: FilterParty[]; adds: EntryType }>;
