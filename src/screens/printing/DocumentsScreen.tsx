import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { Language } from '../../platform/deviceLocale';
import type { DocumentKind } from '../../services/printing/documents/documentContent';
import {
  documentNumberSchema,
  saveDocumentNumber,
} from '../../services/printing/documents/documentNumbers';
import {
  loadDocumentPreview,
  MAX_PREVIEW_DOCUMENT_COUNT,
  printDocuments,
  shareDocumentsPdf,
} from '../../services/printing/documents/printDocuments';
import { hasSender } from '../../services/printing/mailingAddresses';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { useSettings } from '../../state/settings';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceSheet } from '../../ui/overlay/ChoiceSheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ContentColumn, ModalScreen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { HStack } from '../../ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/theme/tokens';
import { PrintActions } from './PrintActions';

const DOCUMENT_KINDS: readonly DocumentKind[] = ['packingSlip', 'invoice', 'receipt'];

/** Each language is named in itself. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

/** One order offers every kind of document. Several orders get their packing slips. */
export function DocumentsScreen({
  route: {
    params: { orderIds },
  },
}: ScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<DocumentKind>('packingSlip');
  const [language, setLanguage] = useState(context.locale.language);
  const request = { kind, orderIds, language };
  const query = useDatabaseQuery(['documentPreview', request], async () => {
    const preview = await loadDocumentPreview(context, request);
    return preview.status === 'ordersDeleted' ? null : preview;
  });
  const singleOrderId = orderIds.length === 1 ? orderIds[0] : undefined;
  const { HtmlView } = context.nativeViews;

  return (
    <ModalScreen
      title={t(singleOrderId ? 'documents.title' : 'documents.packingSlips')}
      dismissAction={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      footer={
        <PrintActions
          isDisabled={query.data?.status !== 'ready'}
          print={() => printDocuments(context, request)}
          sharePdf={(anchor) => shareDocumentsPdf(context, request, anchor)}
        />
      }
    >
      {singleOrderId && (
        <ContentColumn>
          <SegmentedControl
            segments={DOCUMENT_KINDS.map((value) => ({
              value,
              label: t(`documents.kinds.${value}`),
            }))}
            selectedValue={kind}
            onSelect={setKind}
          />
        </ContentColumn>
      )}
      <QueryView query={query}>
        {(preview) =>
          preview.status === 'ready' ? (
            <>
              <DocumentOptions
                orderId={singleOrderId}
                documentNumbers={preview.documentNumbers}
                language={language}
                onChangeLanguage={setLanguage}
              />
              <View style={styles.preview}>
                <HtmlView html={preview.html} accessibilityLabel={t('documents.preview')} />
              </View>
            </>
          ) : (
            <EmptyState
              icon={Wallet}
              title={t('documents.noPaymentTitle')}
              message={t('documents.noPaymentMessage')}
            >
              {singleOrderId && (
                <Button
                  variant="tinted"
                  label={t('payments.record')}
                  onPress={() => navigation.navigate('PaymentForm', { orderId: singleOrderId })}
                />
              )}
            </EmptyState>
          )
        }
      </QueryView>
    </ModalScreen>
  );
}

interface DocumentOptionsProps {
  /** The order whose number can be edited; absent when there are several. */
  orderId: string | undefined;
  documentNumbers: readonly string[];
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

function DocumentOptions({
  orderId,
  documentNumbers,
  language,
  onChangeLanguage,
}: DocumentOptionsProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  const settings = useSettings();
  const [documentNumber = ''] = documentNumbers;
  const limitedScale = { maxFontSizeMultiplier: LIMITED_FONT_SCALE };

  function editNumber(id: string): void {
    openSheet(
      <TextEntrySheet
        title={t('documents.number')}
        initialText={documentNumber}
        schema={documentNumberSchema}
        isCode
        save={async (text) =>
          (await saveDocumentNumber(context, id, text)) === 'duplicate'
            ? t('documents.duplicateNumber')
            : undefined
        }
      />,
    );
  }

  const languageSheet = (
    <ChoiceSheet
      title={t('documents.language')}
      choices={(['en', 'ja'] as const).map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      selectedValue={language}
      onSelect={onChangeLanguage}
    />
  );
  const countKey =
    documentNumbers.length > MAX_PREVIEW_DOCUMENT_COUNT
      ? 'documents.partialPreview'
      : 'documents.documentCount';

  return (
    <ContentColumn>
      <HStack style={styles.options}>
        {orderId ? (
          <TextButton
            icon={Hash}
            label={documentNumber}
            accessibilityLabel={t('documents.numberValue', { documentNumber })}
            onPress={() => editNumber(orderId)}
            {...limitedScale}
          />
        ) : (
          <Text variant="callout" color="secondaryText" {...limitedScale}>
            {t(countKey, {
              count: documentNumbers.length,
              previewCount: MAX_PREVIEW_DOCUMENT_COUNT,
            })}
          </Text>
        )}
        <TextButton
          icon={House}
          label={t(hasSender(settings) ? 'documents.editSender' : 'documents.addSender')}
          onPress={() => navigation.navigate('SenderForm')}
          {...limitedScale}
        />
        <TextButton
          icon={Languages}
          label={LANGUAGE_NAMES[language]}
          accessibilityLabel={`${t('documents.language')}: ${LANGUAGE_NAMES[language]}`}
          onPress={() => openSheet(languageSheet)}
          {...limitedScale}
        />
      </HStack>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  options: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  preview: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
