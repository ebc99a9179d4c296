import { pick } from 'es-toolkit/object/pick';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCountryRow, FormTextField } from '../../components/forms/FormFields';
import { FormPostalCodeField } from '../../components/forms/FormPostalCodeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useEditForm } from '../../components/forms/useEditForm';
import { letterheadInputSchema } from '../../domain/inputs';
import { saveSender } from '../../services/settings/settings';
import { useAppContext } from '../../state/appContext';
import { useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';

export function SenderFormScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const settings = useSettings();
  const [initialInput] = useState(() => pick(settings, letterheadInputSchema.keyof().options));
  const { form, submit } = useEditForm({
    schema: letterheadInputSchema,
    initialValues: initialInput,
    save: (input) => saveSender(context, { input, initialInput }),
  });
  const { control } = form;
  const countryCode = useWatch({ control, name: 'senderCountryCode' });

  return (
    <FormScreen title={t('settings.sender.title')} onSubmit={submit}>
      <Section footer={t('settings.sender.hint')}>
        <Card>
          <FormTextField
            control={control}
            name="senderName"
            label={t('settings.sender.name')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormCountryRow
            control={control}
            name="senderCountryCode"
            postalCodeName="senderPostalCode"
          />
          <FormPostalCodeField
            control={control}
            name="senderPostalCode"
            countryCode={countryCode}
          />
          <FormTextField
            control={control}
            name="senderAddress"
            label={t('customers.address')}
            autoCapitalize="words"
            multiline
          />
        </Card>
      </Section>
      <Section footer={t('settings.sender.footerHint')}>
        <Card>
          <FormTextField
            control={control}
            name="documentFooter"
            label={t('settings.sender.footer')}
            multiline
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
