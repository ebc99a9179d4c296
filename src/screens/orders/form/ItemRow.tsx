import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAmountInput, useTextInput } from '../../../components/forms/useTextInput';
import { MAX_QUANTITY } from '../../../domain/fieldSchemas';
import { TextButton } from '../../../ui/Button';
import { FieldError } from '../../../ui/fields/FieldError';
import { FormattedInput } from '../../../ui/fields/FormattedInput';
import { Input } from '../../../ui/fields/Input';
import { Stepper } from '../../../ui/fields/Stepper';
import { HStack, SplitRow } from '../../../ui/Stack';
import { fontWeights, MIN_TOUCH_SIZE, spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { readQuantity, type OrderControl } from './orderFormValues';

const DIGIT_WIDTH = 12;

interface ItemRowProps {
  control: OrderControl;
  index: number;
  onRemove: () => void;
}

/** One line of the order, edited in place. Its cost and Remove appear once the line is touched. */
export function ItemRow({ control, index, onRemove }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale, hasLargeText } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = useTextInput({ control, name: `items.${index}.name` });
  const quantity = useTextInput({ control, name: `items.${index}.quantity` });
  const unitPrice = useAmountInput({ control, name: `items.${index}.unitPrice` });
  const unitCost = useAmountInput({ control, name: `items.${index}.unitCost` });

  const count = readQuantity(quantity.input.value);
  const digitCount = clamp(quantity.input.value.length, 3, 5);
  const itemName = name.input.value || t('orders.itemNumber', { number: index + 1 });
  const expand = (): void => setIsExpanded(true);
  const priceText = unitPrice.input.formattedText;
  const costText = unitCost.input.formattedText;

  const nameAndPrice = (
    <View>
      <Input
        {...name.input}
        aria-label={t('orders.itemName', { number: index + 1 })}
        placeholder={t('orders.itemNamePlaceholder')}
        onFocus={expand}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.name}
      />
      <FieldError message={name.errorMessage} />
      <FormattedInput
        {...unitPrice.input}
        aria-label={t('orders.itemPrice', { itemName })}
        placeholder={t('products.fields.unitPrice')}
        formattedText={priceText && t('orders.each', { price: priceText })}
        variant="callout"
        color="secondaryText"
        onFocus={expand}
        style={styles.price}
      />
    </View>
  );
  const stepper = (
    <Stepper
      decrement={{
        label: t('orders.decrease', { itemName }),
        // At 1 it reveals Remove instead, so that one tap too many deletes nothing.
        onPress: count > 1 ? () => quantity.input.onChangeText(String(count - 1)) : expand,
      }}
      increment={{
        label: t('orders.increase', { itemName }),
        isDisabled: count >= MAX_QUANTITY,
        onPress: () => quantity.input.onChangeText(String(count + 1)),
      }}
    >
      <Input
        {...quantity.input}
        aria-label={t('orders.itemQuantity', { itemName })}
        keyboardType="number-pad"
        selectTextOnFocus
        onFocus={expand}
        style={[styles.quantity, { width: digitCount * DIGIT_WIDTH * fontScale }]}
      />
    </Stepper>
  );

  return (
    <View style={[styles.row, hasLargeText && styles.stackedRow]}>
      <SplitRow leading={nameAndPrice} trailing={stepper} />
      <FieldError message={unitPrice.errorMessage} />
      <FieldError message={quantity.errorMessage} />
      {isExpanded && (
        <HStack gap="md" style={styles.extras}>
          <View style={styles.cost}>
            <FormattedInput
              {...unitCost.input}
              aria-label={t('orders.itemCost', { itemName })}
              placeholder={t('orders.costPlaceholder')}
              formattedText={costText && t('orders.costEach', { cost: costText })}
              variant="callout"
              color="secondaryText"
              style={styles.costInput}
            />
          </View>
          <TextButton
            label={t('common.remove')}
            accessibilityLabel={t('orders.removeItem', { itemName })}
            color="danger"
            onPress={onRemove}
          />
        </HStack>
      )}
      <FieldError message={unitCost.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: 2 },
  stackedRow: { paddingBottom: spacing.md },
  name: {
    minHeight: 36,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
    fontWeight: fontWeights.medium,
  },
  price: { minHeight: 32 },
  quantity: { minHeight: MIN_TOUCH_SIZE, textAlign: 'center', fontWeight: fontWeights.semibold },
  extras: { marginTop: -spacing.xs },
  cost: { flex: 1 },
  costInput: { minHeight: MIN_TOUCH_SIZE },
});
