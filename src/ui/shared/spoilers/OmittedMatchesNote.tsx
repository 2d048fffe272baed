import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../components/Footnote';
import { useTeamHistoryConcealment } from './useSpoilers';

/** Shown whether or not a match of the team was omitted, since its presence would be a spoiler too. */
export function OmittedMatchesNote({ homeLeagueId }: { homeLeagueId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const { isHidden } = useTeamHistoryConcealment([homeLeagueId]);
  return isHidden ? <Footnote icon="eye-off-outline" text={t('team.omittedMatches')} /> : null;
}
