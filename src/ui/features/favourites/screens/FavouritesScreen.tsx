import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectUserId } from '@data/store/session';
import { signInPrompted } from '@data/store/signIn';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { TabScreen } from '@ui/shared/layout/TabScreen';
import { MessageState } from '@ui/shared/states/MessageState';

import { FavouriteTabs } from '../components/FavouriteTabs';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const userId = useStoreSelector(selectUserId);

  return (
    <TabScreen title={t('common.tabs.Favourites')}>
      {userId === null ? (
        <ScreenScroll>
          <MessageState
            icon="star-outline"
            title={t('favourites.guestTitle')}
            hint={t('favourites.guestHint')}
            action={{ label: t('auth.signIn'), onPress: () => dispatch(signInPrompted([])) }}
          />
        </ScreenScroll>
      ) : (
        <FavouriteTabs />
      )}
    </TabScreen>
  );
}
