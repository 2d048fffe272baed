import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';

type Props = {
  /** Names what is revealed, for screen readers. */
  subject: string;
  onPress: () => void;
};

/** For the end of a tappable row, away from the centre where a tap that opens the row lands. */
export function RevealIconButton({ subject, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="eye-outline"
      size={20}
      color="textMuted"
      label={t('common.spoilers.showLabel', { subject })}
      onPress={onPress}
    />
  );
}
