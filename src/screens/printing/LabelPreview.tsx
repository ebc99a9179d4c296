import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  countLabelPages,
  layOutLabelPage,
  type Label,
  type LabelJob,
} from '../../services/printing/labels/labelLayout';
import { countSheetLabels, LABEL_SHEETS } from '../../services/printing/labels/labelSheets';
import { PagingButtons } from '../../ui/PagingButtons';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { LabelPageDrawing } from './LabelPageDrawing';

/** The share of the window's height that the paper takes, which leaves the options in view. */
const PAPER_HEIGHT_FRACTION = 0.43;

interface LabelPreviewProps {
  job: LabelJob;
  onSelectStart: (labelIndex: number) => void;
}

export function LabelPreview({ job, onSelectStart }: LabelPreviewProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const sheet = LABEL_SHEETS[job.options.sheetId];
  const { paperSize } = sheet;
  const pageCount = countLabelPages(job);
  const pageIndex = Math.min(chosenPageIndex, pageCount - 1);
  const labels = layOutLabelPage(job, pageIndex);
  const isSheet = countSheetLabels(sheet) > 1;
  const canChooseStart = isSheet && pageIndex === 0;
  const scale = Math.min(
    (windowSize.height * PAPER_HEIGHT_FRACTION) / paperSize.height,
    (windowSize.width - 2 * GUTTER) / paperSize.width,
  );

  function describeLabel({ index, state, lines }: Label): string {
    const content =
      state === 'filled' ? lines.map((line) => line.text).join(', ') : t(`labels.${state}`);
    return `${t('labels.labelNumber', { number: index + 1 })}: ${content}`;
  }

  const summary = [
    t('labels.labelCount', { count: job.recipients.length }),
    isSheet &&
      (pageCount === 1
        ? t('labels.oneSheet')
        : t('labels.sheetPosition', { number: pageIndex + 1, pageCount })),
  ];
  return (
    <VStack gap="sm" style={styles.preview}>
      <View
        style={[styles.paper, { width: paperSize.width * scale, height: paperSize.height * scale }]}
      >
        <LabelPageDrawing paperSize={paperSize} labels={labels} hasOutlines={isSheet} />
        {labels.map((label) => {
          const { x, y, width, height } = label.rectangle;
          const frame = {
            position: 'absolute',
            left: x * scale,
            top: y * scale,
            width: width * scale,
            height: height * scale,
          } as const;
          return canChooseStart ? (
            <Touchable
              key={label.index}
              aria-label={describeLabel(label)}
              accessibilityHint={t('labels.startHere')}
              onPress={() => onSelectStart(label.index)}
              style={frame}
            />
          ) : (
            <View key={label.index} accessible aria-label={describeLabel(label)} style={frame} />
          );
        })}
      </View>
      <HStack gap="sm">
        <Text variant="footnote" color="secondaryText" isCentered style={styles.caption}>
          {summary.filter(Boolean).join(' · ')}
          {canChooseStart && `\n${t('labels.tapToStart')}`}
        </Text>
        {pageCount > 1 && (
          <PagingButtons
            unit="page"
            onPrevious={pageIndex > 0 ? () => setChosenPageIndex(pageIndex - 1) : undefined}
            onNext={pageIndex < pageCount - 1 ? () => setChosenPageIndex(pageIndex + 1) : undefined}
          />
        )}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingTop: spacing.xs },
  // Paper is white in both themes.
  paper: { backgroundColor: 'white', boxShadow: '0 2px 12px #00000024' },
  caption: { flexShrink: 1 },
});
