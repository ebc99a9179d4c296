import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { allowsPostalCodeLetters } from '../../domain/postalCodes';
import { FormTextField } from './FormFields';
import type { FieldReference } from './useTextInput';

/** The narrowest keyboard that has both digits and a hyphen. */
const DIGITS_AND_HYPHEN_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function FormPostalCodeField<Values extends FieldValues>({
  countryCode,
  ...reference
}: FieldReference<Values, string> & { countryCode: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...reference}
      label={t('customers.fields.postalCode')}
      keyboardType={allowsPostalCodeLetters(countryCode) ? 'default' : DIGITS_AND_HYPHEN_KEYBOARD}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
