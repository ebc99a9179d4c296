import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvFlowScreen } from '../../components/csv/CsvFlowScreen';
import { CompletionStep, RecordCountsCard, type Counts } from '../../components/csv/RecordCounts';
import { useCsvFlow } from '../../components/csv/useCsvFlow';
import { useAction } from '../../components/useAction';
import { commitRestore, type MatchPolicy } from '../../services/backup/commitRestore';
import { prepareRestore, type RestorePlan } from '../../services/backup/prepareRestore';
import { useAppContext } from '../../state/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceRow } from '../../ui/Row';
import { ModalFooter, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';

type RestoreStep =
  { name: 'start' } | { name: 'preview'; plan: RestorePlan } | { name: 'done'; counts: Counts };

const MATCH_POLICIES: readonly MatchPolicy[] = ['skip', 'replace'];

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useAction();
  const flow = useCsvFlow<RestoreStep>({ name: 'start' });
  const { step } = flow;

  async function chooseFiles(): Promise<void> {
    const files = await context.filePicker.pickFiles({ allowsMultiple: true });
    if (files.length === 0) return;
    flow.prepareStep(
      (answers, options) => prepareRestore(context, files, answers, options),
      (plan) => ({ name: 'preview', plan }),
    );
  }

  function restore(plan: RestorePlan, policy: MatchPolicy): void {
    flow.runTask(async (options) => {
      const { counts } = await commitRestore(context, plan, policy, options);
      flow.finishWith({ name: 'done', counts });
    });
  }

  return (
    <CsvFlowScreen title={t('common.restore')} flow={flow}>
      {step.name === 'start' && (
        <EmptyState
          icon={ArchiveRestore}
          title={t('backup.restore')}
          message={t('backup.restoreIntroduction')}
        >
          <Button label={t('backup.chooseFiles')} onPress={() => runAction(chooseFiles)} />
        </EmptyState>
      )}
      {step.name === 'preview' && (
        <RestorePreview plan={step.plan} onRestore={(policy) => restore(step.plan, policy)} />
      )}
      {step.name === 'done' && <CompletionStep title={t('backup.restored')} counts={step.counts} />}
    </CsvFlowScreen>
  );
}

interface RestorePreviewProps {
  plan: RestorePlan;
  onRestore: (policy: MatchPolicy) => void;
}

function RestorePreview({ plan, onRestore }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const [policy, setPolicy] = useState<MatchPolicy>('skip');
  const matchCount = Object.values(plan.matchCounts).reduce((sum, count) => sum + count, 0);
  return (
    <>
      <ScrollContent>
        <Section title={t('backup.found')}>
          <RecordCountsCard counts={plan.counts} />
        </Section>
        {plan.currencySwitch && (
          <Banner message={t('backup.currencySwitch', { ...plan.currencySwitch })} />
        )}
        {matchCount > 0 && (
          <Section
            title={t('backup.matches', { count: matchCount })}
            footer={t('backup.matchesHint')}
          >
            <Card>
              {MATCH_POLICIES.map((value) => (
                <ChoiceRow
                  key={value}
                  label={t(`backup.${value}.title`)}
                  description={t(`backup.${value}.message`)}
                  isSelected={value === policy}
                  onPress={() => setPolicy(value)}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
      <ModalFooter>
        <Button label={t('backup.restoreNow')} onPress={() => onRestore(policy)} />
      </ModalFooter>
    </>
  );
}
