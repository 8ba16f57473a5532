import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../domain/time/days';

export const bookSlice = createSlice({
  name: 'book',
  initialState: { revision: 0, today: '' as Day, lastSavedId: '' },
  reducers: {
    bookChanged(book) {
      book.revision += 1;
    },
    dayChanged(book, { payload }: PayloadAction<Day>) {
      book.today = payload;
    },
    recordSaved(book, { payload }: PayloadAction<string>) {
      book.lastSavedId = payload;
    },
  },
});

export const { bookChanged, dayChanged, recordSaved } = bookSlice.actions;
