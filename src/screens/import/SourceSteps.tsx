import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_SOURCES, type ImportSource } from '../../services/import/importFields';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { LinkRow, Row } from '../../ui/Row';
import { ModalFooter, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function SourceList({
  onSelect,
}: {
  onSelect: (source: ImportSource) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Section title={t('dataImport.chooseSource')} footer={t('dataImport.sourceHint')}>
        <Card>
          {IMPORT_SOURCES.map((source) => (
            <LinkRow
              key={source}
              leading={<IconTile icon={source === 'spreadsheet' ? FileSpreadsheet : Store} />}
              label={t(`importSources.${source}.name`)}
              description={t(`importSources.${source}.contents`)}
              onPress={() => onSelect(source)}
            />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}

interface SourceInstructionsProps {
  source: ImportSource;
  onChooseFile: () => void;
}

export function SourceInstructions({
  source,
  onChooseFile,
}: SourceInstructionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <Section title={t(`importSources.${source}.name`)} footer={t('dataImport.previewFirst')}>
          <Card>
            {([1, 2, 3] as const).map((number) => (
              <Row
                key={number}
                leading={<Avatar name={String(number)} size={32} />}
                label={t(`importSources.${source}.step${number}`)}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
      <ModalFooter>
        <Button label={t('dataImport.chooseFile')} onPress={onChooseFile} />
      </ModalFooter>
    </>
  );
}
