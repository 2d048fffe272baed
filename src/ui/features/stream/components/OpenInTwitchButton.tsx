import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTwitchUrls } from '@domain/twitch';
import { Button } from '@ui/shared/components/Button';
import { openExternalUrl } from '@ui/shared/navigation/openExternalUrl';

export function OpenInTwitchButton({ channel }: { channel: string }): ReactElement {
  const { t } = useTranslation();
  const { appUrl, websiteUrl } = getTwitchUrls(channel);
  return (
    <Button
      variant="secondary"
      icon="twitch"
      label={t('stream.openInTwitch')}
      onPress={() => void openExternalUrl(t, appUrl, websiteUrl)}
    />
  );
}
