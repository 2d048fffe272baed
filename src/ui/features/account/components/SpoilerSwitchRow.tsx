import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilerProtectionSwitched } from '@data/store/preferences';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';

export function SpoilerSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isEnabled } = useStoreSelector(selectSpoilerSettings);
  return (
    <PreferenceRow
      kind="switch"
      icon="eye-off-outline"
      title={t('account.spoilers.title')}
      subtitle={t('account.spoilers.hint')}
      isOn={isEnabled}
      onPress={() => dispatch(spoilerProtectionSwitched(!isEnabled))}
    />
  );
}
