import { useTranslation } from 'react-i18next';

import { useActionListener, useStoreDispatch } from '@data/store/hooks';
import { additionRefused } from '@data/store/queue';
import { sessionEnded } from '@data/store/session';
import { signInPrompted } from '@data/store/signIn';
import { FAVOURITE_LIMIT_PER_KIND, getTargetName } from '@domain/followChanges';

import { showToast } from '../components/toast';
import { useReminderNotice } from './useReminderNotice';

/** Shows the toasts for outcomes that can arrive after their star, bell or screen is gone. Mounted once. */
export function SyncNotices(): null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  useReminderNotice();

  useActionListener(additionRefused, ({ payload: { target, reason } }) => {
    if (target.kind === 'reminder') return showToast({ message: t('favourites.bell.unavailable') });
    const values = { name: getTargetName(target), limit: FAVOURITE_LIMIT_PER_KIND };
    showToast({
      message: t(
        reason === 'limit' ? `favourites.limit.${target.kind}` : 'favourites.star.unavailable',
        values,
      ),
    });
  });

  useActionListener(sessionEnded, ({ payload: { reason } }) => {
    const signIn = { label: t('auth.signIn'), onPress: () => dispatch(signInPrompted([])) };
    showToast({
      message: t(`auth.sessionEnded.${reason}`),
      action: reason === 'expired' ? signIn : undefined,
    });
  });

  return null;
}
