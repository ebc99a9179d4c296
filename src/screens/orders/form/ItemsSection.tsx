import CirclePlus from 'lucide-react-native/icons/circle-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValidationMessage } from '../../../components/forms/useTextInput';
import { RecordSheet } from '../../../components/pickers/RecordSheet';
import { ProductRow } from '../../../components/ProductRow';
import { listProducts } from '../../../database/queries/products';
import type { Product } from '../../../domain/entities';
import { MAX_ITEM_COUNT } from '../../../domain/fieldSchemas';
import type { OrderInput } from '../../../domain/inputs';
import { useAppContext } from '../../../state/appContext';
import { useAmountNotation } from '../../../state/settings';
import { Card } from '../../../ui/Card';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { ActionRow } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { ItemRow } from './ItemRow';
import { toItemValues, type OrderValues } from './orderFormValues';

export function ItemsSection({
  form,
}: {
  form: UseFormReturn<OrderValues, unknown, OrderInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useAppContext();
  const notation = useAmountNotation();
  const { openSheet } = useSheets();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'items',
    keyName: 'key',
  });
  const isFull = fields.length >= MAX_ITEM_COUNT;
  const limitMessage = useValidationMessage(isFull ? { message: 'tooManyItems' } : undefined);

  function addProduct({ id: productId, name, unitPrice, unitCost }: Product): void {
    const item = { id: generateId(), productId, name, quantity: 1, unitPrice, unitCost };
    append(toItemValues(item, notation), { shouldFocus: false });
    if (form.getValues('title') === '') form.setValue('title', name, { shouldValidate: true });
  }

  function addFreeText(name: string): void {
    const item = {
      id: generateId(),
      productId: null,
      name,
      quantity: 1,
      unitPrice: 0,
      unitCost: null,
    };
    const focusName = `items.${fields.length}.${name === '' ? 'name' : 'unitPrice'}`;
    append(toItemValues(item, notation), { focusName });
  }

  const sheet = (
    <RecordSheet
      title={t('orders.addItem')}
      searchLabel={t('products.search')}
      queryName="activeProducts"
      loadPage={(database, searchText, range) =>
        listProducts(database, { searchText, includesInactive: false }, range)
      }
      renderItem={(product, onPress) => <ProductRow product={product} onPress={onPress} />}
      onSelect={addProduct}
      getActions={(name) => [
        {
          icon: PenLine,
          label: name === '' ? t('orders.customItem') : t('orders.customItemNamed', { name }),
          onPress: () => addFreeText(name),
        },
      ]}
    />
  );

  return (
    <Section title={t('orders.items')} footer={limitMessage}>
      <Card>
        {fields.map(({ key }, index) => (
          <ItemRow key={key} control={form.control} index={index} onRemove={() => remove(index)} />
        ))}
        <ActionRow
          icon={CirclePlus}
          label={t('orders.addItem')}
          isDisabled={isFull}
          onPress={() => openSheet(sheet)}
        />
      </Card>
    </Section>
  );
}
