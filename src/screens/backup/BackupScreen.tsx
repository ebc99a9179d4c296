import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskProgress } from '../../components/csv/TaskProgress';
import { useLongTask } from '../../components/csv/useLongTask';
import { usePopoverAnchor } from '../../components/usePopoverAnchor';
import { useAppNavigation } from '../../navigation/routes';
import { exportBackup } from '../../services/backup/exportBackup';
import type { ProgressOptions } from '../../services/csv/progress';
import { useAppContext } from '../../state/appContext';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { LinkRow } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { progress, runTask, cancelTask } = useLongTask();
  const { anchorProps, getAnchor } = usePopoverAnchor();

  // The share sheet does not say whether the file was saved, so no success is announced.
  async function shareBackup(options: ProgressOptions): Promise<void> {
    const { fileName, bytes } = await exportBackup(context, options);
    const uri = await context.fileStorage.writeTemporaryFile(fileName, bytes);
    await context.sharing.shareFile({ uri, mimeType: 'application/zip' }, getAnchor());
  }

  return (
    <ScrollContent>
      <Section footer={t('backup.exportHint')}>
        <View {...anchorProps}>
          {progress === null ? (
            <Card>
              <LinkRow
                leading={<IconTile icon={Share} />}
                label={t('backup.export')}
                description={t('backup.exportDescription')}
                onPress={() => runTask(shareBackup)}
              />
            </Card>
          ) : (
            <TaskProgress label={t('backup.exporting')} progress={progress} onCancel={cancelTask} />
          )}
        </View>
      </Section>
      <Card>
        <LinkRow
          leading={<IconTile icon={ArchiveRestore} />}
          label={t('backup.restore')}
          description={t('backup.restoreDescription')}
          isDisabled={progress !== null}
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
    </ScrollContent>
  );
}
