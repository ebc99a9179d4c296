import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../state/appContext';
import { PickerRow } from '../../ui/fields/PickerRow';

const JAPANESE_HONORIFICS = ['様', '御中', '先生'];
const ENGLISH_HONORIFICS = ['Mr', 'Mrs', 'Ms', 'Mx', 'Dr'];

interface HonorificRowProps {
  /** `null` is automatic, and the empty string is none. */
  honorific: string | null;
  onSelect: (honorific: string | null) => void;
}

export function HonorificRow({ honorific, onSelect }: HonorificRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppContext().locale;
  const honorifics =
    language === 'ja'
      ? [...JAPANESE_HONORIFICS, ...ENGLISH_HONORIFICS]
      : [...ENGLISH_HONORIFICS, ...JAPANESE_HONORIFICS];
  // An imported customer can have an honorific that is not in the list.
  const values = uniq([...honorifics, honorific ?? '']).filter(Boolean);
  return (
    <PickerRow<string | null>
      title={t('customers.fields.honorific')}
      choices={[
        {
          value: null,
          label: t('customers.automaticHonorific'),
          description: t('customers.automaticHonorificHint'),
        },
        { value: '', label: t('common.none') },
        ...values.map((value) => ({ value, label: value })),
      ]}
      selectedValue={honorific}
      onSelect={onSelect}
    />
  );
}
