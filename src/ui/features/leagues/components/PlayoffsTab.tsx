import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { layOutBracket } from '@domain/bracketLayout';
import { getRoundName, groupAdjacentMatches } from '@domain/matchGroups';
import type { Bracket } from '@domain/types';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MatchListSection } from '@ui/shared/match/MatchListSection';

import { BracketDiagram } from './BracketDiagram';
import { EmptyTab } from './EmptyTab';

type Props = { brackets: Bracket[]; onRefresh: () => Promise<void> };

export function PlayoffsTab({ brackets, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  if (brackets.length === 0) {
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
      {brackets.map(bracket => (
        <KnockoutStage key={bracket.stageId} bracket={bracket} hasTitle={brackets.length > 1} />
      ))}
    </ScreenScroll>
  );
}

function KnockoutStage({ bracket, hasTitle }: { bracket: Bracket; hasTitle: boolean }): ReactElement {
  const { t } = useTranslation();
  const layout = layOutBracket(bracket.matches);
  return (
    <>
      {hasTitle && (
        <Text variant="display" role="heading">
          {translateStageName(t, bracket.name)}
        </Text>
      )}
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
