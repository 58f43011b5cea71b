import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

// These replace `aria-live`, which iOS lacks and Android ignores on text.

/** Announces `message` to screen readers when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Like `useAnnouncement`, but skips the first render and an unfocused screen. */
export function useChangeAnnouncement(message: string): void {
  const navigation = useNavigation();
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message, navigation]);
}
