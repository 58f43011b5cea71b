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

/** Like `useAnnouncement`, but skips the message of the first render. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
