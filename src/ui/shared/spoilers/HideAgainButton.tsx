import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilersConcealed } from '@data/store/preferences';
import { findMatchRevealKeys } from '@domain/reveals';
import { isLeagueProtected } from '@domain/spoilers';
import type { Match } from '@domain/types';

import { Button } from '../components/Button';

/** Undoes every reveal of the match. It renders nothing without one. */
export function HideAgainButton({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSpoilerSettings);
  const keys = findMatchRevealKeys(settings.revealedKeys, match.id);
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
