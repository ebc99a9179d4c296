import { pick } from 'es-toolkit/object/pick';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSwitchRow, FormTextField } from '../../components/forms/FormFields';
import { FormLoader, FormScreen } from '../../components/forms/FormScreen';
import { useEditForm } from '../../components/forms/useEditForm';
import { listStatuses } from '../../database/queries/statuses';
import { createStatusFormSchema, statusInputSchema, type StatusInput } from '../../domain/inputs';
import { STATUS_COLORS } from '../../domain/statuses';
import type { ScreenProps } from '../../navigation/routes';
import type { ServiceContext } from '../../services/serviceContext';
import { saveStatus } from '../../services/statuses/saveStatus';
import { useAppContext } from '../../state/appContext';
import { Card } from '../../ui/Card';
import { ColorChip } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme/tokens';
import { BusyOverlay } from './BusyOverlay';
import { ColorSwatches } from './ColorSwatches';
import { StatusDeletion } from './StatusDeletion';
import { useStatusDeletion } from './useStatusDeletion';

interface StatusFormData {
  id: string;
  isNew: boolean;
  input: StatusInput;
  otherNames: string[];
}

export function StatusFormScreen({ route }: ScreenProps<'StatusForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadStatusForm(context, route.params.id)}>
      {(data) => <StatusForm {...data} />}
    </FormLoader>
  );
}

async function loadStatusForm(
  context: ServiceContext,
  id: string | undefined,
): Promise<StatusFormData | null> {
  const statuses = await listStatuses(context.database);
  const otherNames = statuses.filter((status) => status.id !== id).map(({ name }) => name);
  if (id !== undefined) {
    const status = statuses.find((candidate) => candidate.id === id);
    return status
      ? { id, isNew: false, input: pick(status, statusInputSchema.keyof().options), otherNames }
      : null;
  }
  const unusedColor = Object.values(STATUS_COLORS).find((color) =>
    statuses.every((status) => status.color !== color),
  );
  const input = {
    name: '',
    color: unusedColor ?? STATUS_COLORS.blue,
    countsAsSales: true,
    isFinished: false,
  };
  return { id: context.generateId(), isNew: true, input, otherNames };
}

function StatusForm({ id, isNew, input: loadedInput, otherNames }: StatusFormData): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { form, submit, finish } = useEditForm({
    schema: createStatusFormSchema(loadedInput.name, otherNames),
    initialValues: loadedInput,
    save: (input) =>
      saveStatus(context, { id, input, initialInput: isNew ? undefined : loadedInput }),
  });
  const { deleteWithReplacement, isDeleting } = useStatusDeletion(id, loadedInput.name, finish);
  const { control, formState } = form;
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const title = t(isNew ? 'statuses.new' : 'statuses.edit');

  return (
    <>
      <FormScreen title={title} onSubmit={submit}>
        <View aria-hidden style={styles.preview}>
          <ColorChip label={name.trim() || title} color={color} />
        </View>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('statuses.name')}
            autoCapitalize="words"
            autoFocus={isNew}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </Card>
        <Section title={t('statuses.color')}>
          <Card>
            <ColorSwatches
              selectedColor={color}
              onSelect={(value) => form.setValue('color', value, { shouldDirty: true })}
            />
          </Card>
        </Section>
        <Card>
          <FormSwitchRow
            control={control}
            name="countsAsSales"
            label={t('statuses.countsAsSales')}
            description={t('statuses.countsAsSalesHint')}
          />
          <FormSwitchRow
            control={control}
            name="isFinished"
            label={t('statuses.finished')}
            description={t('statuses.finishedHint')}
          />
        </Card>
        {!isNew && (
          <StatusDeletion statusId={id} name={loadedInput.name} onDelete={deleteWithReplacement} />
        )}
      </FormScreen>
      {(formState.isSubmitting || isDeleting) && (
        <BusyOverlay message={t('statuses.updatingOrders')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
});
