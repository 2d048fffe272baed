import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import type { KnockoutMatch, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { CardList } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Section } from '@ui/shared/components/Section';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import type { ColorName } from '@ui/shared/theme/palettes';

type Destination = NonNullable<NonNullable<KnockoutMatch['stakes']>['winner']>;
type Outcome = 'winner' | 'loser';

const ARTWORK_SIZE = 32;

function describeDestination(t: TFunction, destination: Destination): string {
  if (destination.kind === 'title') return t('stages.stakes.title');
  if (destination.name === null) return t('stages.stakes.nextRound');
  const name = translateStageName(t, destination.name);
  return destination.kind === 'elimination'
    ? t('stages.stakes.elimination', { stage: name })
    : t('stages.stakes.next', { name });
}

function getIcon(outcome: Outcome, { kind }: Destination): { name: IconName; color: ColorName } {
  if (kind === 'title') return { name: 'trophy', color: 'star' };
  if (kind === 'elimination') return { name: 'close-circle-outline', color: 'textMuted' };
  return outcome === 'winner'
    ? { name: 'arrow-top-right', color: 'win' }
    : { name: 'arrow-bottom-right', color: 'textMuted' };
}

/** Null until the match is completed, and while its score is hidden. */
function getTeam(match: ShownMatch<KnockoutMatch>, outcome: Outcome): Team | null {
  const losingSide = getLosingSide(match);
  if (losingSide === null) return null;
  return (losingSide === 'A') === (outcome === 'loser') ? match.teamA : match.teamB;
}

/** What a knockout match decides, and afterwards who went where. */
export function StakesSection({ match }: { match: ShownMatch<KnockoutMatch> }): ReactElement | null {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const entries = (['winner', 'loser'] as const).flatMap(outcome => {
    const destination = match.stakes?.[outcome];
    return destination ? [{ outcome, destination, team: getTeam(match, outcome) }] : [];
  });
  if (entries.length === 0 || match.status === 'cancelled') return null;

  function openDestination(destination: Destination): void {
    if (destination.kind === 'match') openScreen('Match', { matchId: destination.matchId });
    else openScreen('League', { leagueId: match.leagueId, splitId: match.splitId, tab: 'playoffs' });
  }

  return (
    <Section title={t(match.status === 'completed' ? 'stages.stakes.decided' : 'stages.stakes.open')}>
      <CardList>
        {entries.map(({ outcome, destination, team }) => (
          <ListRow
            key={outcome}
            leading={
              <View style={styles.artwork}>
                {team ? (
                  <LogoTile owner={team} size={ARTWORK_SIZE} />
                ) : (
                  <Icon {...getIcon(outcome, destination)} />
                )}
              </View>
            }
            title={team?.name ?? t(`stages.stakes.${outcome}`)}
            subtitle={describeDestination(t, destination)}
            onPress={() => openDestination(destination)}
          />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({ artwork: { width: ARTWORK_SIZE, alignItems: 'center' } });
