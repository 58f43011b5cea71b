import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import type {DeviceSettings, Haptics, KeepAwake} from 'services/types';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const device: DeviceSettings = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  openAppSettings: () => Linking.openSettings(),
};

export const haptics: Haptics = {
  trigger: feedback => trigger(HAPTIC_TYPES[feedback]),
};

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
