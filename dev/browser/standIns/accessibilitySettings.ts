import { AccessibilityInfo, Dimensions } from 'react-native';

import type { Scenario } from '../scenario';

/** Imitates a phone without a screen reader, and with the scenario's text size. */
export function applyAccessibilitySettings({ textScale }: Scenario): void {
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  if (textScale === 1) return;

  // Chromium applies `text-size-adjust` only while it emulates a phone.
  document.documentElement.style.setProperty('text-size-adjust', `${textScale * 100}%`);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: textScale });
}
