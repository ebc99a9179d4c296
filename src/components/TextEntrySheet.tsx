import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/fields/TextField';
import { Sheet } from '../ui/overlay/Sheet';
import { useSheets } from '../ui/overlay/SheetHost';
import { useValidationMessage } from './forms/useTextInput';
import { useAction } from './useAction';
import { useDiscardConfirmation } from './useConfirmation';

interface TextEntrySheetProps {
  title: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  /** The text is an identifier, which the keyboard must not correct. */
  isCode?: boolean;
  /** Resolves to a message when the text is refused, which keeps the sheet open. */
  save: (text: string) => Promise<string | void>;
}

/** Edits one short text, such as a caption. */
export function TextEntrySheet({
  title,
  initialText,
  schema,
  isCode,
  save,
}: TextEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const confirmDiscard = useDiscardConfirmation();
  const { runAction } = useAction();
  const [text, setText] = useState(initialText);
  const [issue, setIssue] = useState<{ message: string }>();
  const [refusal, setRefusal] = useState<string>();
  const validationMessage = useValidationMessage(issue);

  async function submitText(): Promise<void> {
    const result = schema.safeParse(text);
    setIssue(result.error?.issues[0]);
    if (!result.success) return;
    const message = await save(result.data);
    if (message) setRefusal(message);
    else closeSheet();
  }

  async function dismissSheet(): Promise<void> {
    if (text === initialText || (await confirmDiscard())) closeSheet();
  }

  return (
    <Sheet title={title} onDismiss={() => runAction(dismissSheet)}>
      <Card>
        <TextField
          label={title}
          isLabelHidden
          placeholder={title}
          value={text}
          onChangeText={setText}
          errorMessage={validationMessage ?? refusal}
          autoFocus
          autoCorrect={!isCode}
          autoCapitalize={isCode ? 'characters' : 'sentences'}
          returnKeyType="done"
          onSubmitEditing={() => runAction(submitText)}
        />
      </Card>
      <Button label={t('common.save')} onPress={() => runAction(submitText)} />
    </Sheet>
  );
}
