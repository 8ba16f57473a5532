import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../services/storage/phoneNotes';

const initialState: Preferences = {
  language: null,
  marketId: null,
  periodUnit: 'day',
  periodDay: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { preferred } = preferencesSlice.actions;
