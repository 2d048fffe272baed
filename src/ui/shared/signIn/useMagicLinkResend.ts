import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestMagicLink } from '@data/account/signIn';
import { useDataLayer } from '@data/dataContext';
import type { MagicLinkRequest } from '@data/store/signIn';

import { useLanguage } from '../i18n/useLanguage';

export function useMagicLinkResend(): UseMutationResult<void, Error, MagicLinkRequest> {
  const dataLayer = useDataLayer();
  const language = useLanguage();
  return useMutation({ mutationFn: request => requestMagicLink(dataLayer, request, language) });
}
