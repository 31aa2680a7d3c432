import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

interface ChartSectionProps {
  readonly title: string;
  readonly caption?: string;
  readonly isEmpty: boolean;
  /** Without it, an empty section is left out. */
  readonly emptyMessage?: string;
  readonly children: ReactNode;
}

export function ChartSection({
  title,
  caption,
  isEmpty,
  emptyMessage,
  children,
}: ChartSectionProps): ReactNode {
  if (isEmpty && emptyMessage === undefined) return null;
  return (
    <Section title={title}>
      {isEmpty ? (
        <Card>
          <AppText>{emptyMessage}</AppText>
        </Card>
      ) : (
        children
      )}
      {!isEmpty && Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
    </Section>
  );
}
