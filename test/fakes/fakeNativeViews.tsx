import { Text, TextInput } from 'react-native';

import type { NativeViews } from '../../src/platform/nativeViews';
import { applyPickerText, formatPickerText } from './datePickerText';

/** A date picker is a text input, and a web view shows its HTML as text. */
export const fakeNativeViews: NativeViews = {
  DatePicker: (props) => (
    <TextInput
      aria-label={props.accessibilityLabel}
      value={formatPickerText(props)}
      onChangeText={(text) => applyPickerText(props, text)}
    />
  ),
  HtmlView: ({ html, accessibilityLabel }) => <Text aria-label={accessibilityLabel}>{html}</Text>,
};
