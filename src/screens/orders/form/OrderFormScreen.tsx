import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormDateRow, FormTextField } from '../../../components/forms/FormFields';
import { FormLoader, FormScreen } from '../../../components/forms/FormScreen';
import { useEditForm } from '../../../components/forms/useEditForm';
import { CurrencyRow } from '../../../components/pickers/CurrencyRow';
import { usePermissionPrompt } from '../../../components/reminders/usePermissionPrompt';
import type { OrderInput } from '../../../domain/inputs';
import {
  buildOrderDetailParams,
  useAppNavigation,
  type ScreenProps,
} from '../../../navigation/routes';
import { saveOrder } from '../../../services/orders/saveOrder';
import { useAppContext } from '../../../state/appContext';
import { useAmountNotation, useSettings } from '../../../state/settings';
import { Card } from '../../../ui/Card';
import { useToast } from '../../../ui/overlay/toasts';
import { OrderTotalRow } from '../OrderTotalRow';
import { CustomerField } from './CustomerField';
import { DeadlineField } from './DeadlineField';
import { ItemsSection } from './ItemsSection';
import { loadOrderForm, type OrderFormData } from './loadOrderForm';
import {
  calculateTypedTotal,
  createOrderFormSchema,
  listOrderFieldNames,
  toOrderValues,
  type OrderControl,
} from './orderFormValues';
import { StatusFields } from './StatusFields';

export function OrderFormScreen({ route: { params } }: ScreenProps<'OrderForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadOrderForm(context, params)}>
      {(data) => <OrderForm data={data} createdCustomerId={params.createdCustomerId} />}
    </FormLoader>
  );
}

interface OrderFormProps {
  data: OrderFormData;
  createdCustomerId: string | undefined;
}

function OrderForm({ data, createdCustomerId }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const notation = useAmountNotation();
  const { form, submit } = useEditForm({
    schema: useMemo(() => createOrderFormSchema(notation), [notation]),
    initialValues: toOrderValues(data.input, notation),
    save: useOrderSaving(data),
    listFieldNames: listOrderFieldNames,
  });
  const { control, setValue } = form;

  useEffect(() => {
    if (createdCustomerId) setValue('customerId', createdCustomerId, { shouldDirty: true });
  }, [createdCustomerId, setValue]);

  return (
    <FormScreen
      title={t(data.isNew ? 'orders.new' : 'orders.edit')}
      onSubmit={submit}
      footer={<TypedTotal control={control} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('orders.fields.title')}
          placeholder={t('orders.titlePlaceholder')}
          autoFocus={data.input.title === ''}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={undefined}
        />
        <CustomerField control={control} />
        <StatusFields control={control} />
        <FormDateRow control={control} name="orderDate" label={t('orders.fields.orderDate')} />
        <DeadlineField control={control} />
      </Card>
      <ItemsSection form={form} />
      <Card>
        <FormAmountField
          control={control}
          name="shippingFee"
          label={t('orders.fields.shippingFee')}
        />
        <FormAmountField control={control} name="discount" label={t('orders.fields.discount')} />
        {!data.hasStoredAmounts && <CurrencyRow />}
      </Card>
      <Card>
        <FormTextField control={control} name="notes" label={t('common.notes')} multiline />
        {!data.isNew && (
          <FormTextField
            control={control}
            name="trackingNumber"
            label={t('orders.fields.trackingNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
          />
        )}
      </Card>
    </FormScreen>
  );
}

function useOrderSaving({
  id,
  isNew,
  input: loadedInput,
}: OrderFormData): (input: OrderInput) => Promise<void> {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const promptForPermission = usePermissionPrompt();
  const { currency } = useSettings();

  return async (input) => {
    const initialInput = isNew ? undefined : loadedInput;
    const { reminderOutcome } = await saveOrder(context, { id, currency, input, initialInput });
    if (reminderOutcome === 'scheduled') promptForPermission();
    const viewAction = {
      label: t('common.view'),
      onPress: () => navigation.navigate('Tabs', buildOrderDetailParams(id), { pop: true }),
    };
    if (reminderOutcome === 'timePassed') showToast({ message: t('orders.savedWithoutReminder') });
    else if (reminderOutcome === 'partlyCancelled')
      showToast({ message: t('orders.savedWithCancelledReminder') });
    else if (isNew) showToast({ message: t('orders.added'), action: viewAction });
  };
}

function TypedTotal({ control }: { control: OrderControl }): ReactElement {
  const [items, shippingFee, discount] = useWatch({
    control,
    name: ['items', 'shippingFee', 'discount'],
  });
  const total = calculateTypedTotal({ items, shippingFee, discount }, useAmountNotation());
  return <OrderTotalRow total={total} />;
}
