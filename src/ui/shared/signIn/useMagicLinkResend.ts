import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestMagicLink } from '@data/account/signIn';
import { useDataLayer } from '@data/dataContext';
import type { MagicLinkRequest } from '@data/store/signIn';

export function useMagicLinkResend(): UseMutationResult<void, Error, MagicLinkRequest> {
  const dataLayer = useDataLayer();
  return useMutation({ mutationFn: request => requestMagicLink(dataLayer, request) });
}
