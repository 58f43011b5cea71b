import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from 'services/ServicesContext';

let activeScreenCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      activeScreenCount += 1;
      keepAwake.activate();
      return () => {
        // The next screen can gain focus before this one loses it.
        activeScreenCount -= 1;
        if (activeScreenCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [keepAwake]),
  );
}
