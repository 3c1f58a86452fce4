import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/i18n';
import type { ThemeName } from '../theme/theme';

export interface SettingsState {
  language: Language | 'system';
  theme: ThemeName | 'system';
}

const initialState: SettingsState = { language: 'system', theme: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
