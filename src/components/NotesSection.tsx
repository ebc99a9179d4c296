import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardContent } from '../ui/Card';
import { ActionRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const MAX_EXCERPT_LENGTH = 600;

interface NotesSectionProps {
  title: string;
  notes: string;
}

/** Draws nothing when `notes` is empty, and only the start of long notes until asked for all. */
export function NotesSection({ title, notes }: NotesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes === '') return null;

  // Slicing the string itself could split a surrogate pair.
  const excerpt = [...notes].slice(0, MAX_EXCERPT_LENGTH).join('');
  const isTruncated = !isExpanded && excerpt !== notes;
  return (
    <Section title={title}>
      <Card>
        <CardContent>
          <Text selectable>{isTruncated ? `${excerpt.trimEnd()}…` : notes}</Text>
        </CardContent>
        {isTruncated && (
          <ActionRow label={t('common.showAll')} onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}
