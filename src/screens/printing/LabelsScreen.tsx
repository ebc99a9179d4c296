import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormScreen';
import { QueryView } from '../../components/QueryView';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { readLabelOptions, type LabelOptions } from '../../services/printing/labels/labelOptions';
import {
  listLabelRecipients,
  type LabelOmission,
  type LabelSource,
} from '../../services/printing/labels/labelRecipients';
import { printLabels, shareLabelsPdf } from '../../services/printing/labels/printLabels';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { EmptyStateContent } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/Row';
import { ModalScreen, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { LabelOptionsCard } from './LabelOptionsCard';
import { LabelPreview } from './LabelPreview';
import { PrintActions } from './PrintActions';

export function LabelsScreen({ route: { params: source } }: ScreenProps<'Labels'>): ReactElement {
  const selectedCount = ('orderIds' in source ? source.orderIds : source.customerIds).length;
  return (
    <FormLoader load={({ database }) => readLabelOptions(database, selectedCount)}>
      {(options) => <LabelEditor source={source} initialOptions={options} />}
    </FormLoader>
  );
}

interface LabelEditorProps {
  source: LabelSource;
  initialOptions: LabelOptions;
}

function LabelEditor({ source, initialOptions }: LabelEditorProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [options, setOptions] = useState(initialOptions);
  const query = useDatabaseQuery(['labelRecipients', source], ({ database }) =>
    listLabelRecipients(database, source),
  );
  const job = { recipients: query.data?.recipients ?? [], sender: useSettings(), options };
  const hasRecipients = job.recipients.length > 0;
  const changeOptions = (changes: Partial<LabelOptions>): void =>
    setOptions({ ...options, ...changes });

  return (
    <ModalScreen
      title={t('labels.title')}
      dismissAction={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      footer={
        <PrintActions
          isDisabled={!hasRecipients}
          print={() => printLabels(context, job)}
          sharePdf={(anchor) => shareLabelsPdf(context, job, anchor)}
        />
      }
    >
      <QueryView query={query}>
        {({ omissions }) => (
          <ScrollContent>
            {!hasRecipients && (
              <EmptyStateContent icon={MapPinOff} title={t('labels.emptyTitle')} />
            )}
            {omissions.length > 0 && <Omissions omissions={omissions} />}
            {hasRecipients && (
              <LabelPreview
                job={job}
                onSelectStart={(startIndex) => changeOptions({ startIndex })}
              />
            )}
            {hasRecipients && <LabelOptionsCard options={options} onChange={changeOptions} />}
          </ScrollContent>
        )}
      </QueryView>
    </ModalScreen>
  );
}

/** Names who gets no label. Each row leads to the form that adds what is missing. */
function Omissions({ omissions }: { omissions: readonly LabelOmission[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('labels.leftOut')} titleColor="danger" detail={String(omissions.length)}>
      <Card>
        {omissions.map((omission, index) => (
          <LinkRow
            key={index}
            label={omission.name}
            description={t(
              omission.reason === 'noAddress' ? 'labels.needsAddress' : 'labels.needsCustomer',
            )}
            onPress={() =>
              omission.reason === 'noAddress'
                ? navigation.navigate('CustomerForm', { id: omission.customerId })
                : navigation.navigate('OrderForm', { id: omission.orderId })
            }
          />
        ))}
      </Card>
    </Section>
  );
}
