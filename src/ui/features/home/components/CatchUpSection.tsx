import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';

import type { CatchUp } from '../hooks/useCatchUp';
import { CatchUpRow } from './CatchUpRow';

const SERIES_PER_PAGE = 5;

/** "While you were away". It renders nothing when every series is cleared. */
export function CatchUpSection({
  catchUp: { series, clearSeries },
}: {
  catchUp: CatchUp;
}): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(SERIES_PER_PAGE);
  if (series.length === 0) return null;
  return (
    <Section
      title={t('home.catchUp.title')}
      action={{ label: t('home.catchUp.clear'), onPress: clearSeries }}
    >
      <CardList>
        {series.slice(0, shownCount).map(entry => (
          <CatchUpRow key={entry.match.id} series={entry} />
        ))}
        {series.length > shownCount && (
          <Button
            variant="plain"
            label={t('home.catchUp.earlier', { seriesCount: series.length - shownCount })}
            onPress={() => setShownCount(shownCount + 2 * SERIES_PER_PAGE)}
          />
        )}
      </CardList>
    </Section>
  );
}
