import { pick } from 'es-toolkit/object/pick';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCountryRow, FormTextField } from '../../components/forms/FormFields';
import { FormPostalCodeField } from '../../components/forms/FormPostalCodeField';
import { FormLoader, FormScreen } from '../../components/forms/FormScreen';
import { useEditForm } from '../../components/forms/useEditForm';
import { HonorificRow } from '../../components/pickers/HonorificRow';
import { findLiveRow } from '../../database/bulkSql';
import { customerInputSchema, EMPTY_CUSTOMER_INPUT, type CustomerInput } from '../../domain/inputs';
import { useAppNavigation, type RootRoutes, type ScreenProps } from '../../navigation/routes';
import { saveCustomer } from '../../services/customers/saveCustomer';
import type { ServiceContext } from '../../services/serviceContext';
import { useAppContext } from '../../state/appContext';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';

type Params = RootRoutes['CustomerForm'];

interface CustomerFormData {
  id: string;
  input: CustomerInput;
}

const CODE_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;

export function CustomerFormScreen({
  route: { params },
}: ScreenProps<'CustomerForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadCustomerForm(context, params)}>
      {(data) => <CustomerForm data={data} params={params} />}
    </FormLoader>
  );
}

async function loadCustomerForm(
  context: ServiceContext,
  { id, name = '' }: Params,
): Promise<CustomerFormData | null> {
  if (id !== undefined) {
    const customer = await findLiveRow(context.database, 'customers', id);
    return customer && { id, input: pick(customer, customerInputSchema.keyof().options) };
  }
  const input = { ...EMPTY_CUSTOMER_INPUT, name, countryCode: context.locale.regionCode };
  return { id: context.generateId(), input };
}

function CustomerForm({ data, params }: { data: CustomerFormData; params: Params }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { id } = data;
  const isNew = params.id === undefined;
  const { form, submit } = useEditForm({
    schema: customerInputSchema,
    initialValues: data.input,
    save: (input) =>
      saveCustomer(context, { id, input, initialInput: isNew ? undefined : data.input }),
    leave: params.returnsToOrderForm
      ? () => navigation.popTo('OrderForm', { createdCustomerId: id }, { merge: true })
      : undefined,
  });
  const { control } = form;
  const honorific = useWatch({ control, name: 'honorific' });

  return (
    <FormScreen title={t(isNew ? 'customers.new' : 'customers.edit')} onSubmit={submit}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('customers.fields.name')}
          autoFocus={data.input.name === ''}
          {...NAME_INPUT}
        />
        <FormTextField
          control={control}
          name="reading"
          label={t('customers.fields.reading')}
          {...NAME_INPUT}
        />
      </Card>
      <Section title={t('customers.contact')}>
        <Card>
          <FormTextField
            control={control}
            name="phone"
            label={t('customers.fields.phone')}
            keyboardType="phone-pad"
          />
          <FormTextField
            control={control}
            name="email"
            label={t('customers.fields.email')}
            keyboardType="email-address"
            {...CODE_INPUT}
          />
          <FormTextField
            control={control}
            name="snsHandle"
            label={t('customers.fields.snsHandle')}
            keyboardType="twitter"
            {...CODE_INPUT}
          />
        </Card>
      </Section>
      <Section title={t('customers.address')}>
        <AddressCard control={control} />
      </Section>
      <Card>
        <HonorificRow
          honorific={honorific}
          onSelect={(value) => form.setValue('honorific', value, { shouldDirty: true })}
        />
      </Card>
      <Card>
        <FormTextField control={control} name="notes" label={t('common.notes')} multiline />
      </Card>
    </FormScreen>
  );
}

/** The fields follow the order in which the country writes an address. */
function AddressCard({
  control,
}: {
  control: Control<CustomerInput, unknown, CustomerInput>;
}): ReactElement {
  const { t } = useTranslation();
  const countryCode = useWatch({ control, name: 'countryCode' });
  const fieldNames =
    countryCode === 'JP'
      ? (['postalCode', 'region', 'city', 'address1', 'address2'] as const)
      : (['address1', 'address2', 'city', 'region', 'postalCode'] as const);
  return (
    <Card>
      <FormCountryRow control={control} name="countryCode" postalCodeName="postalCode" />
      {fieldNames.map((name) =>
        name === 'postalCode' ? (
          <FormPostalCodeField key={name} control={control} name={name} countryCode={countryCode} />
        ) : (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`customers.fields.${name}`)}
            {...NAME_INPUT}
          />
        ),
      )}
    </Card>
  );
}
