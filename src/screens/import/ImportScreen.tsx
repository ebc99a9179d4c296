import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvFlowScreen } from '../../components/csv/CsvFlowScreen';
import { CompletionStep, type Counts } from '../../components/csv/RecordCounts';
import { useCsvFlow } from '../../components/csv/useCsvFlow';
import { useAction } from '../../components/useAction';
import type { PickedFile } from '../../platform/filePicker';
import type { CsvAnswers } from '../../services/csv/preparation';
import { commitImport } from '../../services/import/commitImport';
import type { ImportSource } from '../../services/import/importFields';
import { inspectSpreadsheet } from '../../services/import/inspectSpreadsheet';
import { prepareImport, type ImportPlan } from '../../services/import/prepareImport';
import type { ImportRequest } from '../../services/import/readImportFile';
import { useAppContext } from '../../state/appContext';
import { ColumnMappingStep, type MappingDraft } from './ColumnMappingStep';
import { ImportPreview } from './ImportPreview';
import { SourceInstructions, SourceList } from './SourceSteps';

type MappingStep = { name: 'mapping'; file: PickedFile; answers: CsvAnswers; draft: MappingDraft };

type ImportStep =
  | { name: 'source' }
  | { name: 'instructions'; source: ImportSource }
  | MappingStep
  | { name: 'preview'; plan: ImportPlan }
  | { name: 'done'; counts: Counts };

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useAction();
  const flow = useCsvFlow<ImportStep>({ name: 'source' });
  const { step } = flow;

  function preview(request: ImportRequest, knownAnswers?: CsvAnswers): void {
    flow.prepareStep(
      (answers, options) => prepareImport(context, request, answers, options),
      (plan) => ({ name: 'preview', plan }),
      knownAnswers,
    );
  }

  async function chooseFile(source: ImportSource): Promise<void> {
    const [file] = await context.filePicker.pickFiles({ allowsMultiple: false });
    if (!file) return;
    if (source !== 'spreadsheet') {
      preview({ source, file });
      return;
    }
    flow.prepareStep(
      (answers) => inspectSpreadsheet(file, answers),
      ({ columns, suggestedMappings }, answers) => ({
        name: 'mapping',
        file,
        answers,
        draft: { columns, recordType: 'orders', mappings: suggestedMappings },
      }),
    );
  }

  function previewMapping({ file, answers, draft: { recordType, mappings } }: MappingStep): void {
    preview({ source: 'spreadsheet', file, recordType, mapping: mappings[recordType] }, answers);
  }

  function commit(plan: ImportPlan): void {
    flow.runTask(async (options) => {
      const { counts } = await commitImport(context, plan, options);
      flow.finishWith({ name: 'done', counts });
    });
  }

  return (
    <CsvFlowScreen title={t('dataImport.title')} flow={flow}>
      {step.name === 'source' && (
        <SourceList onSelect={(source) => flow.pushStep({ name: 'instructions', source })} />
      )}
      {step.name === 'instructions' && (
        <SourceInstructions
          source={step.source}
          onChooseFile={() => runAction(() => chooseFile(step.source))}
        />
      )}
      {step.name === 'mapping' && (
        <ColumnMappingStep
          draft={step.draft}
          onChange={(draft) => flow.replaceStep({ ...step, draft })}
          onContinue={() => previewMapping(step)}
        />
      )}
      {step.name === 'preview' && (
        <ImportPreview plan={step.plan} onImport={() => commit(step.plan)} />
      )}
      {step.name === 'done' && <CompletionStep title={t('dataImport.done')} counts={step.counts} />}
    </CsvFlowScreen>
  );
}
