import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, without moving its focus. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);
