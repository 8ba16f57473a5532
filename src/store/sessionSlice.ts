import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../services/firebase/types';
import type { OpenFailure, StorageDamage } from '../services/storage/types';

type Session =
  | { stage: 'opening'; fractionRead: number }
  | { stage: 'failed'; failure: OpenFailure }
  | { stage: 'signedOut' }
  | { stage: 'open'; account: Account; damage: StorageDamage | null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { stage: 'opening', fractionRead: 0 } as Session,
  reducers: {
    bookOpening: (_, { payload }: PayloadAction<number>) => ({
      stage: 'opening',
      fractionRead: payload,
    }),
    bookFailed: (_, { payload }: PayloadAction<OpenFailure>) => ({
      stage: 'failed',
      failure: payload,
    }),
    bookOpened: (
      _,
      { payload }: PayloadAction<{ account: Account; damage: StorageDamage | null }>,
    ) => ({
      stage: 'open',
      ...payload,
    }),
    signedOut: () => ({ stage: 'signedOut' }) as const,
    damageNoted(session) {
      if (session.stage === 'open') session.damage = null;
    },
  },
  selectors: {
    selectAccount: (session) => (session.stage === 'open' ? session.account : null),
  },
});

export const { bookOpening, bookFailed, bookOpened, signedOut, damageNoted } = sessionSlice.actions;
export const { selectAccount } = sessionSlice.selectors;
