import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';

const COLLAPSED_ROW_COUNT = 5;

/** Shows the first rows until the user asks for all. It renders nothing without rows. */
export function ExpandableSection({
  title,
  rows,
}: {
  title: string;
  rows: ReactElement[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const toggle = {
    label: t(isExpanded ? 'statistics.showFewer' : 'statistics.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={rows.length > COLLAPSED_ROW_COUNT ? toggle : undefined}>
      <CardList>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</CardList>
    </Section>
  );
}
