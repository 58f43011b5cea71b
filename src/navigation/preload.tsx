import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState, type ReactElement} from 'react';

/** Mounts `children` in a low-priority render, or at once on focus. They then stay mounted. */
function PreloadedScene({
  children,
}: {
  children: ReactElement;
}): ReactElement | null {
  const isPreloaded = useDeferredValue(true, false);
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  return isPreloaded || wasFocused ? children : null;
}

/** Makes a tab navigator mount its other tabs in the background, so that a tap only shows one. */
export const PRELOADING_NAVIGATOR_PROPS = {
  screenOptions: {headerShown: false, lazy: false},
  screenLayout: ({children}: {children: ReactElement}) => (
    <PreloadedScene>{children}</PreloadedScene>
  ),
};
