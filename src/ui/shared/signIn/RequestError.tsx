import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@data/api/errors';
import { useIsOnline } from '@data/useIsOnline';

import { InlineError } from '../components/InlineError';

const TRANSLATED_CODES = [
  'invalid_credentials',
  'email_taken',
  'too_many_attempts',
  'invalid_request',
] as const;

/** Returns the message for a failed account request. */
export function useRequestErrorText(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error) return undefined;
  const code = getErrorCode(error) === 'rate_limited' ? 'too_many_attempts' : getErrorCode(error);
  const translatedCode = TRANSLATED_CODES.find(candidate => candidate === code);
  return t(`auth.errors.${translatedCode ?? (isOnline ? 'unreachable' : 'offline')}`);
}

export function RequestError({ error }: { error: Error | null }): ReactElement | null {
  const message = useRequestErrorText(error);
  return message === undefined ? null : <InlineError message={message} />;
}
