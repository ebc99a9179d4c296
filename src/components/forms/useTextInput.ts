/** Connects a form's text values to inputs. */
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_ITEM_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_TEXT_LENGTH,
  toValidationCode,
} from '../../domain/fieldSchemas';
import { MAX_AMOUNT, parseAmount } from '../../domain/money';
import { useAmountNotation, useFormatters } from '../../state/settings';
import type { FormattedInputProps } from '../../ui/fields/FormattedInput';
import type { InputProps } from '../../ui/fields/Input';

/** Names a field of the form whose value has the type `Value`. */
export interface FieldReference<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
}

interface ConnectedInput<Props> {
  input: Props & { value: string; onChangeText: (text: string) => void };
  errorMessage: string | undefined;
}

/** Returns the maker's wording for the `ValidationCode` in a field's error. */
export function useValidationMessage(error: { message?: string } | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  if (!error) return undefined;
  return t(`errors.validation.${toValidationCode(error.message)}`, {
    maxNameLength: formatNumber(MAX_NAME_LENGTH),
    maxTextLength: formatNumber(MAX_TEXT_LENGTH),
    maxNotesLength: formatNumber(MAX_NOTES_LENGTH),
    maxItemCount: formatNumber(MAX_ITEM_COUNT),
    maxQuantity: formatNumber(MAX_QUANTITY),
    maxAmount: formatMoney(MAX_AMOUNT),
    exampleAmount: formatMoney(1250).replace(/^\D+|\D+$/g, ''),
  });
}

export function useTextInput<Values extends FieldValues>(
  reference: FieldReference<Values, string>,
): ConnectedInput<InputProps> {
  const { field, fieldState } = useController(reference);
  return {
    input: {
      ref: field.ref,
      value: field.value,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
    errorMessage: useValidationMessage(fieldState.error),
  };
}

export function useAmountInput<Values extends FieldValues>(
  reference: FieldReference<Values, string>,
): ConnectedInput<FormattedInputProps> {
  const { input, errorMessage } = useTextInput(reference);
  const notation = useAmountNotation();
  const { formatMoney } = useFormatters();
  const amount = parseAmount(input.value, notation);
  return {
    input: {
      ...input,
      keyboardType: notation.decimalCount > 0 ? 'decimal-pad' : 'number-pad',
      placeholder: formatMoney(0),
      formattedText: amount === null || amount > MAX_AMOUNT ? null : formatMoney(amount),
    },
    errorMessage,
  };
}
