import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type FieldPath,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useAppNavigation } from '../../navigation/routes';
import { useAppContext } from '../../state/appContext';
import { useSettings } from '../../state/settings';
import { useAction } from '../useAction';
import { useDiscardConfirmation } from '../useConfirmation';

interface EditFormOptions<Values extends FieldValues, Input> {
  /** Turns the values as typed into the service's input. */
  schema: z.ZodType<Input, Values>;
  initialValues: Values;
  save: (input: Input) => Promise<unknown>;
  /** Whether something outside the fields, such as a photo, would be lost by leaving. */
  hasOtherChanges?: boolean;
  /** The inputs from top to bottom, for a form whose inputs do not mount in that order. */
  listFieldNames?: (values: Values) => FieldPath<Values>[];
  /** Leaves the screen after a save. The default goes back. */
  leave?: () => void;
}

interface EditForm<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  submit: () => void;
  /** Leaves without asking about unsaved changes, for example after deleting the record. */
  finish: () => void;
}

/**
 * The behaviour that every form shares: validation on submit with focus on the first error, one
 * save per submission, values that survive a failed save, and a question before discarding them.
 */
export function useEditForm<Values extends FieldValues, Input>(
  options: EditFormOptions<Values, Input>,
): EditForm<Values, Input> {
  const { schema, initialValues, save, hasOtherChanges = false, listFieldNames, leave } = options;
  const { haptics } = useAppContext();
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { runAction } = useAction();
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
    shouldFocusError: !listFieldNames,
  });

  // The currency decides which amounts are valid, and a form can change it.
  const { currency } = useSettings();
  useEffect(() => {
    if (form.formState.isSubmitted) void form.trigger();
  }, [currency, form]);

  const hasChanges = form.formState.isDirty || hasOtherChanges;
  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    runAction(async () => {
      if (await confirmDiscard()) navigation.dispatch(data.action);
    }),
  );

  // Leaving waits for the render in which `usePreventRemove` is switched off.
  const hasLeft = useRef(false);
  useEffect(() => {
    if (!isFinished || hasLeft.current) return;
    hasLeft.current = true;
    if (leave) leave();
    else navigation.goBack();
  }, [isFinished, leave, navigation]);

  const handleSubmit = form.handleSubmit(
    async (input) => {
      await save(input);
      haptics.playFeedback('success');
      setIsFinished(true);
    },
    (errors) => {
      haptics.playFeedback('error');
      const invalidName = listFieldNames?.(form.getValues()).find((name) => get(errors, name));
      if (invalidName) form.setFocus(invalidName);
    },
  );

  return {
    form,
    submit() {
      if (!isFinished) runAction(() => handleSubmit());
    },
    finish: () => setIsFinished(true),
  };
}
