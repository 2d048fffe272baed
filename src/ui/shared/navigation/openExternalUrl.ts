import type { TFunction } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '../components/toast';

/** Opens the first of `urls` that an installed app handles, and shows a toast when none does. */
export async function openExternalUrl(t: TFunction, ...urls: string[]): Promise<void> {
  for (const url of urls) {
    try {
      return await Linking.openURL(url);
    } catch {
      continue;
    }
  }
  showToast({ message: t('common.linkFailed') });
}
