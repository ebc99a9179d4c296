import { pick } from 'es-toolkit/object/pick';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormSwitchRow, FormTextField } from '../../components/forms/FormFields';
import { FormLoader, FormScreen } from '../../components/forms/FormScreen';
import {
  createAmountTextSchema,
  createOptionalAmountTextSchema,
  toAmountText,
  toOptionalAmountText,
} from '../../components/forms/numberSchemas';
import { useEditForm } from '../../components/forms/useEditForm';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { CurrencyRow } from '../../components/pickers/CurrencyRow';
import { findLiveRow } from '../../database/bulkSql';
import { hasStoredAmounts } from '../../database/queries/settings';
import { productInputSchema, type ProductInput } from '../../domain/inputs';
import type { ScreenProps } from '../../navigation/routes';
import { saveProduct } from '../../services/products/saveProduct';
import type { ServiceContext } from '../../services/serviceContext';
import { useAppContext } from '../../state/appContext';
import { useAmountNotation, useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { usePendingPhotos } from './usePendingPhotos';

const EMPTY_PRODUCT: ProductInput = {
  name: '',
  unitPrice: 0,
  unitCost: null,
  sku: '',
  category: '',
  stockNote: '',
  active: true,
};

interface ProductFormData {
  id: string;
  /** Absent for a new product. */
  initialInput?: ProductInput;
  hasAmounts: boolean;
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadProductForm(context, route.params.id)}>
      {(data) => <ProductForm {...data} />}
    </FormLoader>
  );
}

async function loadProductForm(
  context: ServiceContext,
  id: string | undefined,
): Promise<ProductFormData | null> {
  const hasAmounts = await hasStoredAmounts(context.database);
  if (id === undefined) return { id: context.generateId(), hasAmounts };
  const product = await findLiveRow(context.database, 'products', id);
  return (
    product && { id, hasAmounts, initialInput: pick(product, productInputSchema.keyof().options) }
  );
}

function ProductForm({ id, initialInput, hasAmounts }: ProductFormData): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { currency } = useSettings();
  const notation = useAmountNotation();
  const { photos, hasPhotos, addPhotos, openPhotoMenu, waitForPhotos } = usePendingPhotos();
  const product = initialInput ?? EMPTY_PRODUCT;
  const { form, submit } = useEditForm({
    schema: useMemo(
      () =>
        productInputSchema.extend({
          unitPrice: createAmountTextSchema(notation),
          unitCost: createOptionalAmountTextSchema(notation),
        }),
      [notation],
    ),
    initialValues: {
      ...product,
      unitPrice: toAmountText(product.unitPrice, notation),
      unitCost: toOptionalAmountText(product.unitCost, notation),
    },
    save: async (input) =>
      saveProduct(context, {
        id,
        input,
        initialInput,
        currency,
        pendingPhotos: await waitForPhotos(),
      }),
    hasOtherChanges: hasPhotos,
  });
  const { control } = form;

  return (
    <FormScreen title={t(initialInput ? 'products.edit' : 'products.new')} onSubmit={submit}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('products.fields.name')}
          autoFocus={!initialInput}
        />
        <FormAmountField
          control={control}
          name="unitPrice"
          label={t('products.fields.unitPrice')}
        />
        <FormAmountField
          control={control}
          name="unitCost"
          label={t('products.fields.unitCost')}
          placeholder={t('common.optional')}
        />
        {!hasAmounts && <CurrencyRow />}
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="category"
          label={t('products.fields.category')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="sku"
          label={t('products.fields.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="stockNote"
          label={t('products.fields.stockNote')}
          multiline
        />
      </Card>
      <Card>
        <FormSwitchRow
          control={control}
          name="active"
          label={t('products.fields.active')}
          description={t('products.activeHint')}
        />
      </Card>
      {!initialInput && (
        <PhotoGrid photos={photos} onPressPhoto={openPhotoMenu} addPhotos={addPhotos} />
      )}
    </FormScreen>
  );
}
