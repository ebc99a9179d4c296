import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { isDiskFullError } from '../../components/errorMessages';
import { NewerDatabaseError } from '../../database/openDatabase';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';

interface FailureScreenProps {
  /** `open` is a database that could not be opened; `crash` is an error while drawing a screen. */
  stage: 'open' | 'crash';
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of the whole app. It reads nothing from the database. */
export function FailureScreen({ stage, error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const cause = error instanceof NewerDatabaseError ? 'newerVersion' : stage;
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={cause === 'newerVersion' ? Download : CircleAlert}
        title={t(`errors.${cause}.title`)}
        message={t(isDiskFullError(error) ? 'errors.storageFull' : `errors.${cause}.message`)}
      >
        {cause !== 'newerVersion' && (
          <>
            <Button label={t('common.retry')} onPress={onRetry} />
            <Text variant="footnote" color="secondaryText" isCentered selectable>
              {String(error)}
            </Text>
          </>
        )}
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
