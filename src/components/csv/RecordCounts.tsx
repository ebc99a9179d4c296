import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { useFormatters } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyStateContent } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';

const RECORD_KINDS = ['orders', 'customers', 'products', 'statuses', 'payments'] as const;

export type Counts = Partial<Record<(typeof RECORD_KINDS)[number], number>>;

/** Lists each kind of record whose count is not 0. */
export function RecordCountsCard({ counts }: { counts: Counts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card>
      {RECORD_KINDS.filter((kind) => counts[kind]).map((kind) => (
        <Row key={kind} label={t(`${kind}.title`)} value={formatNumber(counts[kind] ?? 0)} />
      ))}
    </Card>
  );
}

/** The last step of a restore or an import. */
export function CompletionStep({ title, counts }: { title: string; counts: Counts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnchanged = Object.values(counts).every((count) => count === 0);
  return (
    <ScrollContent>
      <EmptyStateContent
        icon={CircleCheck}
        isSuccess
        title={title}
        message={isUnchanged ? t('backup.alreadyHere') : undefined}
      />
      <RecordCountsCard counts={counts} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ScrollContent>
  );
}
