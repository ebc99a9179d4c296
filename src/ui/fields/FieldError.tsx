import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <HStack gap="xs" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={14} />
      <Text role="alert" variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.sm },
  message: { flex: 1 },
});
