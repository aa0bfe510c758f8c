import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver cuts off what it is saying, such as the message before this one.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader say `message` each time it changes. Null says nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
