import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listTeamRevealKeys } from '@domain/reveals';
import type { Match } from '@domain/types';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import type { MatchView } from '@ui/shared/match/useMatchView';
import { RevealIconButton } from '@ui/shared/spoilers/RevealIconButton';
import { useReveal } from '@ui/shared/spoilers/useReveal';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';

/** Show and Play. Hidden teams are revealed without the score, so that the user can still choose to watch. */
export function CatchUpActions({ match, view }: { match: Match; view: MatchView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const reveal = useReveal();
  const { areTeamsHidden } = view.match;
  return (
    <>
      <RevealIconButton
        subject={areTeamsHidden ? t('spoilers.teams') : view.title}
        onPress={areTeamsHidden ? () => reveal(listTeamRevealKeys(match)) : view.reveal}
      />
      <Touchable
        label={t('home.catchUp.play', { match: view.title })}
        onPress={() => navigation.navigate('Replay', { matchId: match.id })}
        style={styles.target}
      >
        <View style={styles.disc}>
          <Icon name="play" size={24} color="onPrimary" />
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { alignItems: 'flex-end', justifyContent: 'center' },
  disc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
