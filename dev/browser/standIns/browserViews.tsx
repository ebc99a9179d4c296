import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  DatePickerProps,
  HtmlViewProps,
  NativeViews,
} from '../../../src/platform/nativeViews';
import { ValuePill } from '../../../src/ui/fields/ValuePill';
import { applyPickerText, formatPickerText } from '../../../test/fakes/datePickerText';

/** The browser's own picker, invisible on top of the pill that a phone shows. */
function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <View>
      <ValuePill text={props.formattedValue} />
      <input
        type={props.mode}
        aria-label={props.accessibilityLabel}
        value={formatPickerText(props)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => applyPickerText(props, event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}

function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  return (
    <iframe title={accessibilityLabel} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />
  );
}

export const browserViews: NativeViews = { DatePicker, HtmlView };
