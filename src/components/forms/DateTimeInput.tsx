import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Timestamp } from '../../domain/entities';
import { useAppContext } from '../../state/appContext';
import { useFormatters } from '../../state/settings';
import { HStack } from '../../ui/Stack';

interface DateTimeInputProps {
  label: string;
  value: Timestamp;
  hasTime?: boolean;
  onChange: (value: Timestamp) => void;
}

export function DateTimeInput({ label, hasTime, ...picker }: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAppContext().nativeViews;
  const { formatDate, formatTime } = useFormatters();
  return (
    <HStack style={styles.pickers}>
      <DatePicker
        mode="date"
        accessibilityLabel={label}
        formattedValue={formatDate(picker.value)}
        {...picker}
      />
      {hasTime && (
        <DatePicker
          mode="time"
          accessibilityLabel={t('common.timeOf', { label })}
          formattedValue={formatTime(picker.value)}
          {...picker}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ pickers: { flexWrap: 'wrap', columnGap: 6 } });
