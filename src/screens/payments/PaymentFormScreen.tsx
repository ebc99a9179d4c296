import { pick } from 'es-toolkit/object/pick';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormDateRow } from '../../components/forms/FormFields';
import { FormLoader, FormScreen } from '../../components/forms/FormScreen';
import { createAmountTextSchema, toAmountText } from '../../components/forms/numberSchemas';
import { useEditForm } from '../../components/forms/useEditForm';
import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import { findLiveRow } from '../../database/bulkSql';
import { findOrderDetail, type OrderDetail } from '../../database/queries/orders';
import { PAYMENT_METHODS } from '../../domain/entities';
import { paymentInputSchema, type PaymentInput } from '../../domain/payments';
import type { RootRoutes, ScreenProps } from '../../navigation/routes';
import { deletePayment, undoPaymentDeletion } from '../../services/payments/deletePayment';
import { getDefaultPaymentInput, savePayment } from '../../services/payments/savePayment';
import type { ServiceContext } from '../../services/serviceContext';
import { useAppContext } from '../../state/appContext';
import { useAmountNotation, useFormatters, useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { PickerRow } from '../../ui/fields/PickerRow';
import { ActionRow, Row } from '../../ui/Row';

interface PaymentFormData {
  id: string;
  isNew: boolean;
  input: PaymentInput;
  detail: OrderDetail;
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadPaymentForm(context, route.params)}>
      {(data) => <PaymentForm {...data} />}
    </FormLoader>
  );
}

async function loadPaymentForm(
  context: ServiceContext,
  { id, orderId }: RootRoutes['PaymentForm'],
): Promise<PaymentFormData | null> {
  const detail = await findOrderDetail(context.database, orderId);
  if (!detail) return null;
  if (id === undefined) {
    return {
      id: context.generateId(),
      isNew: true,
      detail,
      input: await getDefaultPaymentInput(context, detail),
    };
  }
  const payment = await findLiveRow(context.database, 'payments', id);
  return (
    payment && {
      id,
      isNew: false,
      detail,
      input: pick(payment, paymentInputSchema.keyof().options),
    }
  );
}

function PaymentForm({ id, isNew, input: loadedInput, detail }: PaymentFormData): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { currency } = useSettings();
  const notation = useAmountNotation();
  const { formatMoney } = useFormatters();
  const showUndoToast = useUndoToast();
  const { runAction } = useAction();
  const { form, submit, finish } = useEditForm({
    schema: paymentInputSchema.extend({
      amount: createAmountTextSchema(notation).pipe(paymentInputSchema.shape.amount),
    }),
    initialValues: { ...loadedInput, amount: toAmountText(loadedInput.amount, notation) },
    save: (input) =>
      savePayment(context, {
        id,
        orderId: detail.order.id,
        currency,
        input,
        initialInput: isNew ? undefined : loadedInput,
      }),
  });
  const { control } = form;
  const paymentMethod = useWatch({ control, name: 'paymentMethod' });

  async function remove(): Promise<void> {
    await deletePayment(context, id);
    finish();
    showUndoToast(t('payments.removed'), () => undoPaymentDeletion(context, id));
  }

  return (
    <FormScreen title={t(isNew ? 'payments.record' : 'payments.edit')} onSubmit={submit}>
      <Card>
        <Row
          label={detail.order.title}
          description={t('payments.paidOfTotal', {
            paid: formatMoney(detail.paidAmount),
            total: formatMoney(detail.total),
          })}
        />
      </Card>
      <Card>
        <FormAmountField control={control} name="amount" label={t('payments.amount')} />
        <FormDateRow control={control} name="paymentDate" label={t('payments.date')} />
        <PickerRow
          title={t('payments.method')}
          choices={PAYMENT_METHODS.map((value) => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          selectedValue={paymentMethod}
          onSelect={(value) => form.setValue('paymentMethod', value, { shouldDirty: true })}
        />
      </Card>
      {!isNew && (
        <Card>
          <ActionRow
            icon={Trash}
            label={t('payments.remove')}
            labelColor="danger"
            onPress={() => runAction(remove)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
