import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTwitchUrls, type TwitchTarget } from '@domain/twitch';
import { Button } from '@ui/shared/components/Button';
import { openExternalUrl } from '@ui/shared/navigation/openExternalUrl';

export function OpenInTwitchButton({ target }: { target: TwitchTarget }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="twitch"
      label={t('videosOf' in target ? 'stream.replay.openVideos' : 'stream.openInTwitch')}
      onPress={() => void openExternalUrl(t, ...listTwitchUrls(target))}
    />
  );
}
