import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows a toast and announces it to screen readers. */
export function showMessage(message: string, type: 'success' | 'error' = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function reportRejection(operation: Promise<unknown>, message: string) {
  operation.catch(() => showMessage(message, 'error'));
}

/** Announces `message` whenever it changes. iOS has no live regions, so this serves both platforms. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
