import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ReminderSettings {
  isEnabled: boolean;
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: number[];
  hour: number;
  minute: number;
}

/** Preferences of this device. They are not synced. */
export interface Settings {
  /** Null follows the device's language. */
  language: 'en' | 'tr' | 'ko' | 'vi' | null;
  /** Null follows the language's convention. */
  notation: 'diamonds' | 'tens' | null;
  /** Multiplies every font size, in addition to the system setting. */
  textScale: number;
  isHighContrast: boolean;
  isPathSpoken: boolean;
  reminder: ReminderSettings;
}

const initialState: Settings = {
  language: null,
  notation: null,
  textScale: 1,
  isHighContrast: false,
  isPathSpoken: false,
  reminder: {
    isEnabled: false,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    hour: 19,
    minute: 0,
  },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {selectSettings: state => state},
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
