import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilersConcealed, spoilersRevealed } from '@data/store/preferences';

import { showToast } from '../components/toast';

/** Returns a function that stores reveal keys and offers Undo, which keeps those revealed earlier. */
export function useReveal(): (keys: string[]) => void {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const revealedKeys = useStoreSelector(state => selectSpoilerSettings(state).revealedKeys);
  return keys => {
    const newKeys = keys.filter(key => !revealedKeys.includes(key));
    dispatch(spoilersRevealed(newKeys));
    showToast({
      message: t('spoilers.revealed'),
      action: { label: t('spoilers.undo'), onPress: () => dispatch(spoilersConcealed(newKeys)) },
    });
  };
}
