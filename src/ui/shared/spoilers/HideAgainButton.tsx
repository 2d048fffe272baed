import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilersConcealed } from '@data/store/preferences';
import { findMatchRevealKeys, listTeamRevealKeys } from '@domain/reveals';
import { isLeagueProtected, isRevealed } from '@domain/spoilers';
import type { Match } from '@domain/types';

import { Button } from '../components/Button';

/** Undoes every reveal of the match, or else that of its seeded phase. It renders nothing without one. */
export function HideAgainButton({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSpoilerSettings);
  const matchKeys = findMatchRevealKeys(settings.revealedKeys, match.id);
  const keys =
    matchKeys.length > 0 ? matchKeys : listTeamRevealKeys(match).filter(key => isRevealed(settings, key));
  if (keys.length === 0 || !isLeagueProtected(settings, match.leagueId)) return null;
  return (
    <Button
      variant="plain"
      icon="eye-off-outline"
      label={t('spoilers.hideAgain')}
      onPress={() => dispatch(spoilersConcealed(keys))}
    />
  );
}
