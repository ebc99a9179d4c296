/** The rows of a form, each bound to one of its values. */
import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { toCalendarDate, toLocalTimestamp } from '../../domain/dates';
import type { CalendarDate } from '../../domain/entities';
import { NumberField } from '../../ui/fields/NumberField';
import { TextField, type TextFieldProps } from '../../ui/fields/TextField';
import { Row, SwitchRow } from '../../ui/Row';
import { CountryRow } from '../pickers/CountryRow';
import { DateTimeInput } from './DateTimeInput';
import { useAmountInput, useTextInput, type FieldReference } from './useTextInput';

/** Keeps a calendar date on its day even if the picker shifts it by a daylight-saving hour. */
const MIDDAY_HOUR = 12;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldReference<Values, string> & TextFieldProps): ReactElement {
  const { input, errorMessage } = useTextInput({ control, name });
  return <TextField {...props} {...input} errorMessage={errorMessage} />;
}

export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldReference<Values, string> & { label: string; placeholder?: string }): ReactElement {
  const { input, errorMessage } = useAmountInput({ control, name });
  return <NumberField {...input} {...props} errorMessage={errorMessage} />;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldReference<Values, boolean> & { label: string; description?: string }): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} isOn={field.value} onChange={field.onChange} />;
}

export function FormDateRow<Values extends FieldValues>({
  label,
  ...reference
}: FieldReference<Values, CalendarDate> & { label: string }): ReactElement {
  const { field } = useController(reference);
  return (
    <Row
      label={label}
      hasControl
      value={
        <DateTimeInput
          label={label}
          value={toLocalTimestamp(field.value, MIDDAY_HOUR)}
          onChange={(timestamp) => field.onChange(toCalendarDate(timestamp))}
        />
      }
    />
  );
}

export function FormCountryRow<Values extends FieldValues>({
  postalCodeName,
  ...reference
}: FieldReference<Values, string> & { postalCodeName: FieldPath<Values> }): ReactElement {
  // The country decides which postal codes are valid.
  const { field } = useController({ ...reference, rules: { deps: [postalCodeName] } });
  return <CountryRow countryCode={field.value} onSelect={field.onChange} />;
}
