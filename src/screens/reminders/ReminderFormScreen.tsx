import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '../../components/forms/DateTimeInput';
import { FormTextField } from '../../components/forms/FormFields';
import { FormLoader, FormScreen } from '../../components/forms/FormScreen';
import { useEditForm } from '../../components/forms/useEditForm';
import { usePermissionPrompt } from '../../components/reminders/usePermissionPrompt';
import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import type { Timestamp } from '../../domain/entities';
import {
  calculateDefaultFireAt,
  reminderInputSchema,
  type ReminderInput,
} from '../../domain/reminders';
import { formatDaysBefore } from '../../i18n/reminderText';
import type { ScreenProps } from '../../navigation/routes';
import {
  removeReminder,
  saveReminder,
  undoReminderRemoval,
} from '../../services/reminders/saveReminder';
import { useAppContext } from '../../state/appContext';
import { useNow } from '../../state/currentTime';
import { useFormatters } from '../../state/settings';
import { Card } from '../../ui/Card';
import { FilterChip } from '../../ui/Chip';
import { FieldError } from '../../ui/fields/FieldError';
import { ActionRow, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { HStack } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { loadReminderForm, SUGGESTED_DAY_COUNTS, type ReminderFormData } from './loadReminderForm';
import { ReminderOrderField } from './ReminderOrderField';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactElement {
  return (
    <FormLoader load={(context) => loadReminderForm(context, route.params)}>
      {(data) => <ReminderForm {...data} />}
    </FormLoader>
  );
}

function ReminderForm({ id, isNew, input: loadedInput, order }: ReminderFormData): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { formatDateTime } = useFormatters();
  const showUndoToast = useUndoToast();
  const promptForPermission = usePermissionPrompt();
  const { runAction } = useAction();
  const now = useNow();
  const deadline = order?.deadline ?? null;
  const { form, submit, finish } = useEditForm({
    schema: reminderInputSchema.refine(({ fireAt }) => fireAt > context.clock.now(), {
      path: ['fireAt'],
    }),
    initialValues: loadedInput,
    async save(input) {
      await saveReminder(context, { id, input, initialInput: isNew ? undefined : loadedInput });
      promptForPermission();
    },
  });
  const { control } = form;

  async function remove(): Promise<void> {
    await removeReminder(context, id);
    finish();
    showUndoToast(t('reminders.removed'), () => undoReminderRemoval(context, id));
  }

  const deadlineText =
    deadline === null ? undefined : t('orders.dueOn', { date: formatDateTime(deadline, now) });
  return (
    <FormScreen title={t(isNew ? 'reminders.new' : 'reminders.edit')} onSubmit={submit}>
      <Section footer={deadline === null ? undefined : t('reminders.followsDeadline')}>
        <Card>
          {order ? (
            <Row label={order.title} description={deadlineText} />
          ) : (
            <FormTextField
              control={control}
              name="title"
              label={t('orders.fields.title')}
              placeholder={t('reminders.titlePlaceholder')}
              autoFocus={isNew}
            />
          )}
          <FireAtField control={control} deadline={deadline} />
          {!order && <ReminderOrderField control={control} />}
        </Card>
      </Section>
      {!isNew && (
        <Card>
          <ActionRow
            icon={Trash}
            label={t('reminders.remove')}
            labelColor="danger"
            onPress={() => runAction(remove)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

interface FireAtFieldProps {
  control: Control<ReminderInput, unknown, ReminderInput>;
  deadline: Timestamp | null;
}

function FireAtField({ control, deadline }: FireAtFieldProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'fireAt' });
  const label = t('reminders.date');
  const shortcuts = SUGGESTED_DAY_COUNTS.flatMap((dayCount) =>
    deadline === null ? [] : [{ dayCount, fireAt: calculateDefaultFireAt(deadline, dayCount) }],
  ).filter(({ fireAt }) => fireAt > now);

  return (
    <>
      <Row
        label={label}
        hasControl
        value={
          <DateTimeInput label={label} hasTime value={field.value} onChange={field.onChange} />
        }
      />
      <View style={styles.below}>
        <FieldError message={fieldState.error && t('errors.refusals.reminderInPast')} />
        {shortcuts.length > 0 && (
          <HStack style={styles.shortcuts}>
            {shortcuts.map(({ dayCount, fireAt }) => (
              <FilterChip
                key={dayCount}
                label={formatDaysBefore(t, dayCount)}
                isSelected={fireAt === field.value}
                onPress={() => field.onChange(fireAt)}
              />
            ))}
          </HStack>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: spacing.lg },
  shortcuts: {
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
