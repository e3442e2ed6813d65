import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from '../stores/lock/lockStore';

/** Has a screen reader say `text` when it appears or changes. No phone does that for an `alert` or a `dialog`. */
export function useAnnouncement(text: string | undefined): void {
  const covered = useIsCovered();
  useEffect(() => {
    if (text && !covered) AccessibilityInfo.announceForAccessibility(text);
  }, [text, covered]);
}
