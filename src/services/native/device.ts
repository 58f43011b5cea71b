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

/** Counts activations: a screen can gain focus before the previous one loses it. */
export function createKeepAwake(): KeepAwake {
  let activationCount = 0;
  return {
    activate() {
      activationCount += 1;
      activateKeepAwake();
    },
    deactivate() {
      activationCount = Math.max(0, activationCount - 1);
      if (activationCount === 0) {
        deactivateKeepAwake();
      }
    },
  };
}
