import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { isNewsHidden } from '@domain/spoilers';

import { OmissionNote } from '../spoilers/OmissionNote';
import { useTeamHistoryConcealment } from '../spoilers/useSpoilers';
import { NewsListSection } from './NewsListSection';

type Props = Omit<ComponentProps<typeof NewsListSection>, 'note'> & {
  /** The leagues of the teams that select the list; empty for any league. */
  homeLeagueIds: (string | null)[];
};

/** News selected by team or player. A hidden story is omitted, not masked, since often only the winner gets one. */
export function RelatedNewsSection({ homeLeagueIds, items, ...section }: Props): ReactElement {
  const { t } = useTranslation();
  const settings = useStoreSelector(selectSpoilerSettings);
  const { isHidden, reveal } = useTeamHistoryConcealment(homeLeagueIds, items);
  if (!isHidden) return <NewsListSection {...section} items={items} />;
  return (
    <NewsListSection
      {...section}
      items={items.filter(item => !isNewsHidden(settings, item))}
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
