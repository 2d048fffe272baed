import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isResultStory } from '@domain/spoilers';

import { OmissionNote } from '../spoilers/OmissionNote';
import { useTeamHistoryConcealment } from '../spoilers/useSpoilers';
import { NewsListSection } from './NewsListSection';

const STORY_COUNT = 5;

type Props = Omit<ComponentProps<typeof NewsListSection>, 'note'> & {
  /** The leagues of the teams that select the list; empty for any league. */
  homeLeagueIds: (string | null)[];
};

/**
 * News selected by team or player. Result stories are omitted, not masked, since often only the winner gets one.
 * So is a revealed one, which a later hidden story could displace from `items`.
 */
export function RelatedNewsSection({ homeLeagueIds, items, ...section }: Props): ReactElement {
  const { t } = useTranslation();
  const { isHidden, reveal } = useTeamHistoryConcealment(homeLeagueIds, items);
  if (!isHidden) return <NewsListSection {...section} items={items.slice(0, STORY_COUNT)} />;
  return (
    <NewsListSection
      {...section}
      items={items.filter(item => !isResultStory(item)).slice(0, STORY_COUNT)}
      note={
        <OmissionNote
          text={t('spoilers.omittedNews')}
          subject={t('spoilers.omittedNewsSubject')}
          onReveal={reveal}
        />
      }
    />
  );
}
