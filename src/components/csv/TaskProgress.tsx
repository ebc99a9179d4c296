import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card, CardContent } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitRow } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

interface TaskProgressProps {
  label: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardContent style={styles.content}>
        <SplitRow
          leading={
            <Text role="status" weight="semibold">
              {label}
            </Text>
          }
          trailing={<Text color="secondaryText" isTabular>{`${Math.round(progress * 100)}%`}</Text>}
        />
        <ProgressBar fraction={progress} />
        <Button variant="plain" label={t('common.stop')} onPress={onCancel} />
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
