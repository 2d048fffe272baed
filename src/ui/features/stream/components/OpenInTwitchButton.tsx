import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';
import { openExternalUrl } from '@ui/shared/navigation/openExternalUrl';

export function OpenInTwitchButton({ channel }: { channel: string }): ReactElement {
  const { t } = useTranslation();
  const path = encodeURIComponent(channel);
  return (
    <Button
      variant="secondary"
      icon="twitch"
      label={t('stream.openInTwitch')}
      onPress={() => void openExternalUrl(t, `twitch://stream/${path}`, `https://www.twitch.tv/${path}`)}
    />
  );
}
