import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '../../../components/forms/DateTimeInput';
import { createDefaultDeadline } from '../../../domain/deadlines';
import { useAppContext } from '../../../state/appContext';
import { SwitchRow } from '../../../ui/Row';
import { spacing } from '../../../ui/theme/tokens';
import type { OrderControl } from './orderFormValues';

export function DeadlineField({ control }: { control: OrderControl }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { field, formState } = useController({ control, name: 'deadline' });
  const label = t('orders.fields.deadline');

  function toggleDeadline(hasDeadline: boolean): void {
    const deadline = formState.defaultValues?.deadline ?? createDefaultDeadline(clock.now());
    field.onChange(hasDeadline ? deadline : null);
  }

  return (
    <>
      <SwitchRow label={label} isOn={field.value !== null} onChange={toggleDeadline} />
      {field.value !== null && (
        <View style={styles.pickers}>
          <DateTimeInput
            label={t('orders.fields.deadlineDate')}
            hasTime
            value={field.value}
            onChange={field.onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: {
    alignItems: 'flex-end',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
