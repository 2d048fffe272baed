import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@ui/shared/components/Icon';

import { PlayerNotice } from './PlayerNotice';

const ICONS = {
  start: 'television-play',
  external: 'television-play',
  notPlayed: 'flag-checkered',
  pending: 'timer-sand',
  expired: 'clock-remove-outline',
  noStream: 'television-off',
  ended: 'stop-circle-outline',
  failed: 'alert-circle-outline',
  offline: 'wifi-off',
} satisfies Record<string, IconName>;

type Props = { kind: keyof typeof ICONS; gameNumber: number; children?: ReactNode };

export function ReplayNotice({ kind, gameNumber, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerNotice
      icon={ICONS[kind]}
      title={t(`stream.replay.${kind}`, { number: gameNumber })}
      hint={t(`stream.replay.${kind}Hint`, { number: gameNumber })}
    >
      {children}
    </PlayerNotice>
  );
}
