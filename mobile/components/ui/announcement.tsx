import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

import { InertContext } from './inert';

export type AnnouncementProps = Pick<ViewProps, 'role'> & { message: string };

/**
 * Reads a live region aloud on a phone, where React Native has none for iOS, or for Android's text.
 * A status or an alert is read when it appears; any other region only when its message changes.
 */
export function Announcement({ message, role }: AnnouncementProps): ReactNode {
  const isFocused = useIsFocused();
  const isHidden = use(InertContext);
  const previous = useRef(role === 'status' || role === 'alert' ? '' : message);

  useEffect(() => {
    if (message && message !== previous.current && isFocused && !isHidden) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
    previous.current = message;
  }, [message, isFocused, isHidden]);

  return null;
}
