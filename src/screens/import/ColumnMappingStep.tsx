import { omit } from 'es-toolkit/object/omit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAPPABLE_FIELDS,
  type MappableField,
  type RecordType,
  type SpreadsheetMapping,
} from '../../services/import/importFields';
import type { SpreadsheetColumns } from '../../services/import/inspectSpreadsheet';
import { findMissingFields } from '../../services/import/spreadsheetColumns';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PickerRow } from '../../ui/fields/PickerRow';
import { ModalFooter, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const RECORD_TYPES: readonly RecordType[] = ['orders', 'customers', 'products'];
const MAX_EXAMPLE_LENGTH = 80;

export interface MappingDraft {
  columns: SpreadsheetColumns['columns'];
  recordType: RecordType;
  mappings: Record<RecordType, SpreadsheetMapping>;
}

interface ColumnMappingStepProps {
  draft: MappingDraft;
  onChange: (draft: MappingDraft) => void;
  onContinue: () => void;
}

export function ColumnMappingStep({
  draft,
  onChange,
  onContinue,
}: ColumnMappingStepProps): ReactElement {
  const { t } = useTranslation();
  const { columns, recordType, mappings } = draft;
  const mapping = mappings[recordType];
  const missingFields = findMissingFields(recordType, mapping);
  const choices = [
    { value: undefined, label: t('common.none') },
    ...columns.map(({ header, example }, index) => ({
      value: index,
      label: header || t('dataImport.columnNumber', { number: index + 1 }),
      description: example.slice(0, MAX_EXAMPLE_LENGTH),
    })),
  ];

  function mapField(field: MappableField, columnIndex: number | undefined): void {
    const nextMapping =
      columnIndex === undefined ? omit(mapping, [field]) : { ...mapping, [field]: columnIndex };
    onChange({ ...draft, mappings: { ...mappings, [recordType]: nextMapping } });
  }

  return (
    <>
      <ScrollContent>
        <Section title={t('dataImport.recordType')}>
          <SegmentedControl
            segments={RECORD_TYPES.map((value) => ({ value, label: t(`${value}.title`) }))}
            selectedValue={recordType}
            onSelect={(value) => onChange({ ...draft, recordType: value })}
          />
        </Section>
        <Section title={t('dataImport.matchColumns')}>
          <Card>
            {MAPPABLE_FIELDS[recordType].map((field) => (
              <PickerRow
                key={field}
                title={t(`importFields.${field}`)}
                choices={choices}
                selectedValue={mapping[field]}
                onSelect={(columnIndex) => mapField(field, columnIndex)}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
      <ModalFooter>
        {missingFields.length > 0 && (
          <Text variant="footnote" color="danger" isCentered>
            {t('dataImport.missingFields', {
              fields: missingFields.map((field) => t(`importFields.${field}`)).join(', '),
            })}
          </Text>
        )}
        <Button
          label={t('dataImport.preview')}
          isDisabled={missingFields.length > 0}
          onPress={onContinue}
        />
      </ModalFooter>
    </>
  );
}
