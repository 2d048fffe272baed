import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/types';

import { FollowButton } from './FollowButton';

type Props = {
  match: Pick<Match, 'id'>;
  /** The match's title for screen readers, with spoiler protection applied. */
  label: string;
  isInHeader?: boolean;
};

export function ReminderBell({ match, label, isInHeader = false }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FollowButton
      target={{ kind: 'reminder', matchId: match.id }}
      size={isInHeader ? 24 : 22}
      on={{ icon: 'bell-ring', color: 'primary', label: t('favourites.bell.remove', { match: label }) }}
      off={{
        icon: 'bell-outline',
        color: isInHeader ? 'text' : 'textMuted',
        label: t('favourites.bell.add', { match: label }),
      }}
    />
  );
}
