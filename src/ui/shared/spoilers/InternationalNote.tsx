import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { isProtectedOnlyAsInternational } from '@domain/spoilers';

import { Footnote } from '../components/Footnote';

/** Explains why something stays hidden although its teams' own leagues are not protected. */
export function InternationalNote({
  homeLeagueIds,
}: {
  homeLeagueIds: (string | null)[];
}): ReactElement | null {
  const { t } = useTranslation();
  const isShown = useStoreSelector(state =>
    isProtectedOnlyAsInternational(selectSpoilerSettings(state), homeLeagueIds),
  );
  return isShown ? <Footnote icon="earth" text={t('spoilers.international')} /> : null;
}
