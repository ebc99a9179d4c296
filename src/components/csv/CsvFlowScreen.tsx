import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { TEXT_ENCODINGS } from '../../services/csv/preparation';
import { useFormatters } from '../../state/settings';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/Row';
import { ModalScreen, ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TaskProgress } from './TaskProgress';
import type { CsvFlow, CsvInterruption } from './useCsvFlow';

interface CsvFlowScreenProps<Step> {
  title: string;
  flow: CsvFlow<Step>;
  /** The current step. Progress, a question or a refusal takes its place. */
  children: ReactNode;
}

export function CsvFlowScreen<Step>({
  title,
  flow,
  children,
}: CsvFlowScreenProps<Step>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress, interruption, goBack } = flow;
  const closeAction = { label: t('common.close'), onPress: () => navigation.goBack() };

  function renderContent(): ReactNode {
    if (progress !== null) {
      return (
        <ScrollContent>
          <TaskProgress
            label={t('backup.working')}
            progress={progress}
            onCancel={flow.cancelTask}
          />
        </ScrollContent>
      );
    }
    return interruption && goBack ? <Interruption {...interruption} onBack={goBack} /> : children;
  }

  return (
    <ModalScreen
      title={title}
      dismissAction={
        goBack && progress === null ? { label: t('common.back'), onPress: goBack } : closeAction
      }
    >
      {renderContent()}
    </ModalScreen>
  );
}

function Interruption({
  preparation,
  answers,
  retry,
  onBack,
}: CsvInterruption & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { problem } = preparation;
  const message = t(`csvProblems.${problem.code}`, problem);

  if (preparation.kind === 'refused') {
    return (
      <EmptyState
        icon={FileX}
        title={t('backup.refusedTitle')}
        message={`${message}\n\n${t('backup.nothingChanged')}`}
      >
        <Button label={t('backup.chooseAnother')} onPress={onBack} />
      </EmptyState>
    );
  }
  return (
    <ScrollContent>
      <Banner message={message} />
      <Section title={t(`backup.questions.${preparation.kind}`)}>
        <Card>
          {preparation.kind === 'encoding'
            ? TEXT_ENCODINGS.map((encoding) => (
                <LinkRow
                  key={encoding}
                  label={t(`backup.encodings.${encoding}.name`)}
                  description={t(`backup.encodings.${encoding}.hint`)}
                  onPress={() =>
                    retry({
                      ...answers,
                      encodings: { ...answers.encodings, [problem.fileName]: encoding },
                    })
                  }
                />
              ))
            : preparation.choices.map(({ dateOrder, date }) => (
                <LinkRow
                  key={dateOrder}
                  label={formatCalendarDate(date)}
                  onPress={() => retry({ ...answers, dateOrder })}
                />
              ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}
