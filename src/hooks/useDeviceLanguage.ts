import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {findSupportedLanguage, type Language} from 'i18n/languages';
import {useServices} from 'services/ServicesContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the first supported device language. On Android it can change while the app is in the background. */
export function useDeviceLanguage(): Language {
  const {device} = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    findSupportedLanguage(device.getLanguageCodes()),
  );
}
