import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCurrentBracket } from '@domain/brackets';
import { layOutBracket } from '@domain/bracketLayout';
import { getRoundName, groupAdjacentMatches } from '@domain/matchGroups';
import type { Bracket, LeagueDetail } from '@domain/types';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MatchListSection } from '@ui/shared/match/MatchListSection';

import { BracketDiagram } from './BracketDiagram';
import { ChampionCard } from './ChampionCard';
import { EmptyTab } from './EmptyTab';
import { StagePicker } from './StagePicker';

type Props = { league: LeagueDetail; onRefresh: () => Promise<void> };

export function PlayoffsTab({ league, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [stageId, setStageId] = useState<string>();
  const { brackets } = league;
  const bracket = brackets.find(option => option.stageId === stageId) ?? findCurrentBracket(brackets);
  if (bracket === undefined) {
    return (
      <EmptyTab
        icon="tournament"
        title={t('leagues.playoffs.emptyTitle')}
        hint={t('leagues.playoffs.emptyHint')}
        onRefresh={onRefresh}
      />
    );
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <ChampionCard league={league} />
      <StagePicker
        label={t('leagues.tabs.playoffs')}
        options={brackets.map(option => ({
          value: option.stageId,
          text: translateStageName(t, option.name),
        }))}
        value={bracket.stageId}
        onChange={setStageId}
      />
      <KnockoutStage key={bracket.stageId} bracket={bracket} />
    </ScreenScroll>
  );
}

function KnockoutStage({ bracket }: { bracket: Bracket }): ReactElement {
  const { t } = useTranslation();
  const layout = layOutBracket(bracket.matches);
  return (
    <>
      {layout.nodes.length > 0 && <BracketDiagram layout={layout} />}
      {groupAdjacentMatches(layout.unlinkedMatches, match => getRoundName(match) ?? bracket.name).map(
        ({ key, matches }) => (
          <MatchListSection
            key={matches[0].id}
            title={translateStageName(t, key)}
            matches={matches}
            detail="day"
          />
        ),
      )}
    </>
  );
}
