import type { ReactElement } from 'react';

import { Card, CardContent } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** Draws nothing when `notes` is empty. */
export function NotesSection({
  title,
  notes,
}: {
  title: string;
  notes: string;
}): ReactElement | null {
  if (notes === '') return null;
  return (
    <Section title={title}>
      <Card>
        <CardContent>
          <Text selectable>{notes}</Text>
        </CardContent>
      </Card>
    </Section>
  );
}
