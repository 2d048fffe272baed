import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';

export function ReloadButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button variant="plain" icon="refresh" label={t('stream.reload')} onPress={onPress} />;
}
