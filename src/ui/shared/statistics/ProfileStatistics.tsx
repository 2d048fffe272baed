import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource } from '@data/queries/resource';
import { getLeagueCode } from '@domain/leagues';
import type { Split } from '@domain/types';

import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { SplitPicker } from '../components/SplitPicker';
import { HiddenCard } from '../spoilers/HiddenCard';
import { InternationalNote } from '../spoilers/InternationalNote';
import { useTeamHistoryConcealment } from '../spoilers/useSpoilers';
import { LoadFailedState } from '../states/LoadFailedState';
import { SkeletonRows } from '../states/Skeleton';
import { FigureCard, type Figure } from './FigureCard';

export type SplitChoice<Statistics> = {
  /** Undefined for the latest split. */
  splitId: string | undefined;
  selectSplit: (splitId: string | undefined) => void;
  /** The profile for `splitId`. */
  resource: Resource<{ statistics: Statistics | null }>;
};

type Props<Statistics> = {
  /** The statistics of the latest split, which came with the profile. */
  latest: Statistics;
  homeLeagueId: string | null;
  splitChoice: SplitChoice<Statistics>;
  listFigures: (statistics: Statistics) => Figure[];
  children: (statistics: Statistics) => ReactNode;
};

/** The statistics of a team or player, for a split of the user's choice. */
export function ProfileStatistics<Statistics extends { splitId: string; splits: Split[] }>({
  latest,
  homeLeagueId,
  splitChoice: { splitId, selectSplit, resource },
  listFigures,
  children,
}: Props<Statistics>): ReactElement {
  const { t } = useTranslation();
  const title = t('statistics.title');
  const leagueIds = [homeLeagueId, ...latest.splits.map(split => split.leagueId)];
  const { isHidden, reveal } = useTeamHistoryConcealment(leagueIds, latest);
  // The picker is hidden too, since its international events reveal who qualified.
  if (isHidden) {
    return (
      <Section title={title}>
        <HiddenCard text={t('statistics.hidden')} subject={title} onReveal={reveal} />
        <InternationalNote homeLeagueIds={leagueIds} />
      </Section>
    );
  }

  const { data, failure, retry } = resource;
  const statistics = data?.statistics;
  const splits = latest.splits.map(({ id, leagueId, name }) => ({
    id,
    name: `${getLeagueCode(leagueId)} ${name}`,
  }));
  return (
    <>
      <Section
        title={title}
        accessory={
          <SplitPicker
            splits={splits}
            splitId={splitId ?? latest.splitId}
            onSelect={id => selectSplit(id === latest.splitId ? undefined : id)}
          />
        }
      >
        {statistics && <FigureCard figures={listFigures(statistics)} />}
        {!statistics && failure && (
          <Card>
            <LoadFailedState isOffline={failure.kind === 'offline'} onRetry={retry} />
          </Card>
        )}
        {!data && !failure && (
          <View accessible role="progressbar" aria-label={t('common.loading')}>
            <SkeletonRows shape="list" count={4} />
          </View>
        )}
      </Section>
      {statistics && children(statistics)}
    </>
  );
}
