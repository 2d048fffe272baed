import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@platform/services';
import type { IconName } from '@ui/shared/components/Icon';

import { usePlayerPage } from '../hooks/usePlayerPage';
import { OpenInTwitchButton } from './OpenInTwitchButton';
import { PlayerNotice, PlayerSpinner } from './PlayerNotice';
import { ReloadButton } from './ReloadButton';

const ICONS = {
  offline: 'access-point-off',
  ended: 'flag-checkered',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type Props = {
  channel: string;
  /** An offline channel has then ended its stream, rather than not begun it. */
  isMatchOver: boolean;
  isFullScreen: boolean;
};

export function StreamPlayer({ channel, isMatchOver, isFullScreen }: Props): ReactElement {
  const { t } = useTranslation();
  const { StreamView } = useServices();
  const { status, loadCount, viewProps, reload } = usePlayerPage(`/streams/${encodeURIComponent(channel)}`);
  const kind = status === 'offline' && isMatchOver ? 'ended' : status;
  return (
    <>
      {status !== 'failed' && <StreamView key={loadCount} {...viewProps} />}
      {kind === 'loading' && <PlayerSpinner label={t('stream.loading')} />}
      {kind !== 'loading' && kind !== 'playing' && (
        <PlayerNotice icon={ICONS[kind]} title={t(`stream.${kind}`)} hint={t(`stream.${kind}Hint`)}>
          <ReloadButton onPress={reload} />
          {isFullScreen && <OpenInTwitchButton target={{ channel }} />}
        </PlayerNotice>
      )}
    </>
  );
}
