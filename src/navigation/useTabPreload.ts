import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import type {TabParams} from './routes';

const PRELOADED_TABS: (keyof TabParams)[] = [
  'Solve',
  'Practice',
  'Progress',
  'History',
];

/** Mounts one tab in each idle period after the launch, so that a tap only shows it. */
export function useTabPreload(
  navigation: BottomTabBarProps['navigation'],
): void {
  const [preloadedCount, setPreloadedCount] = useState(0);
  useEffect(() => {
    if (preloadedCount === PRELOADED_TABS.length) {
      return;
    }
    const callbackId = requestIdleCallback(() => {
      navigation.preload(PRELOADED_TABS[preloadedCount]);
      setPreloadedCount(preloadedCount + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, preloadedCount]);
}
