import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HonorificRow } from '../../components/pickers/HonorificRow';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_LABEL_OFFSET, type LabelOptions } from '../../services/printing/labels/labelOptions';
import {
  countSheetLabels,
  LABEL_SHEET_IDS,
  LABEL_SHEETS,
} from '../../services/printing/labels/labelSheets';
import { hasSender } from '../../services/printing/mailingAddresses';
import { useFormatters, useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { PickerRow } from '../../ui/fields/PickerRow';
import { Stepper } from '../../ui/fields/Stepper';
import { LinkRow, Row, SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const OFFSET_STEP_MM = 0.5;
const NO_BREAK_SPACE = '\u00A0';

interface LabelOptionsCardProps {
  options: LabelOptions;
  onChange: (changes: Partial<LabelOptions>) => void;
}

export function LabelOptionsCard({ options, onChange }: LabelOptionsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const { sheetId, offset, includeSender, honorific } = options;
  const { canHoldSender } = LABEL_SHEETS[sheetId];
  const sheetChoices = LABEL_SHEET_IDS.map((value) => {
    const sheet = LABEL_SHEETS[value];
    const label =
      sheet.productName === null
        ? t('labels.single')
        : t('labels.sheet', { paper: sheet.paperName, labelCount: countSheetLabels(sheet) });
    const size = [sheet.firstLabel.width, '×', sheet.firstLabel.height, 'mm'].join(NO_BREAK_SPACE);
    return { value, label, description: `${sheet.productName ?? sheet.paperName} · ${size}` };
  });

  return (
    <>
      <Card>
        <PickerRow
          title={t('labels.layout')}
          description={LABEL_SHEETS[sheetId].productName ?? undefined}
          choices={sheetChoices}
          selectedValue={sheetId}
          onSelect={(value) => onChange({ sheetId: value, startIndex: 0 })}
        />
        <HonorificRow honorific={honorific} onSelect={(value) => onChange({ honorific: value })} />
        {hasSender(settings) ? (
          <SwitchRow
            label={t('labels.includeSender')}
            description={canHoldSender ? undefined : t('labels.senderDoesNotFit')}
            isOn={includeSender && canHoldSender}
            isDisabled={!canHoldSender}
            onChange={(isOn) => onChange({ includeSender: isOn })}
          />
        ) : (
          <LinkRow
            label={t('labels.includeSender')}
            description={t('labels.needsSender')}
            onPress={() => navigation.navigate('SenderForm')}
          />
        )}
      </Card>
      <Section title={t('labels.alignment')} footer={t('labels.alignmentHint')}>
        <Card>
          <OffsetRow
            axis="x"
            value={offset.x}
            onChange={(x) => onChange({ offset: { ...offset, x } })}
          />
          <OffsetRow
            axis="y"
            value={offset.y}
            onChange={(y) => onChange({ offset: { ...offset, y } })}
          />
        </Card>
      </Section>
    </>
  );
}

interface OffsetRowProps {
  axis: 'x' | 'y';
  value: number;
  onChange: (value: number) => void;
}

function OffsetRow({ axis, value, onChange }: OffsetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row
      label={t(`labels.offset.${axis}.label`)}
      hasControl
      value={
        <Stepper
          decrement={{
            label: t(`labels.offset.${axis}.decrease`),
            isDisabled: value <= -MAX_LABEL_OFFSET,
            onPress: () => onChange(value - OFFSET_STEP_MM),
          }}
          increment={{
            label: t(`labels.offset.${axis}.increase`),
            isDisabled: value >= MAX_LABEL_OFFSET,
            onPress: () => onChange(value + OFFSET_STEP_MM),
          }}
        >
          <Text variant="callout" weight="semibold" isTabular isCentered style={styles.offset}>
            {`${formatNumber(value)} mm`}
          </Text>
        </Stepper>
      }
    />
  );
}

const styles = StyleSheet.create({ offset: { minWidth: 68 } });
