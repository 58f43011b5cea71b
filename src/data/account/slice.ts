import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface User {
  id: string;
  email: string;
}

/** What happens to this device's records when they belong to another account. */
export type LocalRecordPolicy = 'merge' | 'replace';

interface AccountState {
  /** The account that the records and `cursor` belong to. Sign-out keeps it. */
  user: User | null;
  session: 'signedIn' | 'signedOut' | 'expired';
  /** The server's opaque position of the last pulled change. */
  cursor: string | null;
  isRestoreOfferDismissed: boolean;
}

const initialState: AccountState = {
  user: null,
  session: 'signedOut',
  cursor: null,
  isRestoreOfferDismissed: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, {payload: user}: PayloadAction<User>) {
      state.user = user;
      state.session = 'signedIn';
    },
    signedOut(state) {
      state.session = 'signedOut';
    },
    sessionExpired(state) {
      state.session = 'expired';
    },
    accountDeleted(state) {
      state.user = null;
      state.session = 'signedOut';
    },
    cursorChanged(state, {payload: cursor}: PayloadAction<string | null>) {
      state.cursor = cursor;
    },
    dismissRestoreOffer(state) {
      state.isRestoreOfferDismissed = true;
    },
  },
  selectors: {selectAccount: state => state},
});

export const {
  accountDeleted,
  cursorChanged,
  dismissRestoreOffer,
  sessionExpired,
  signedIn,
  signedOut,
} = accountSlice.actions;
export const {selectAccount} = accountSlice.selectors;
