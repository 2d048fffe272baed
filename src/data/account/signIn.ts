import { getRandomValues } from 'expo-crypto';

import { isSameEmail } from '@domain/credentials';
import type { FollowTarget } from '@domain/followChanges';
import type { MagicLinkSession, Session } from '@domain/types';

import type { DataLayer } from '../dataContext';
import { queueChange } from '../store/queue';
import { sessionStarted } from '../store/session';
import {
  magicLinkRequested,
  selectMagicLinkRequest,
  selectSignInPrompt,
  type MagicLinkRequest,
  type SignInIntent,
} from '../store/signIn';

export interface SignInOutcome extends Omit<MagicLinkSession, keyof Session> {
  /** True after a sign-up that no star or bell began. */
  shouldPickTeams: boolean;
}

function startSession(
  { store }: DataLayer,
  { token, user, ...outcome }: MagicLinkSession,
  pendingTarget: FollowTarget | null,
): SignInOutcome {
  store.dispatch(sessionStarted({ token, user }));
  if (pendingTarget) store.dispatch(queueChange(user.userId, pendingTarget, true));
  return { ...outcome, shouldPickTeams: outcome.isNewAccount && !pendingTarget };
}

/** The star or bell that waits for a link sent to `email`. */
function getLinkTarget({ store }: DataLayer, email: string): FollowTarget | null {
  const request = selectMagicLinkRequest(store.getState());
  return request && isSameEmail(request.email, email) ? request.pendingTarget : null;
}

/** The star or bell that opened the sheet, or else the one that already waits for `email`. */
function getPendingTarget(dataLayer: DataLayer, email: string): FollowTarget | null {
  return selectSignInPrompt(dataLayer.store.getState())?.pendingTarget ?? getLinkTarget(dataLayer, email);
}

function generateRequestSecret(): string {
  return Array.from(getRandomValues(new Uint8Array(32)), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** `language` is that of the confirmation mail that follows a sign-up. */
export async function signInWithPassword(
  dataLayer: DataLayer,
  intent: SignInIntent,
  credentials: { email: string; password: string },
  language: string,
): Promise<SignInOutcome> {
  // The sheet can close before the response arrives.
  const pendingTarget = getPendingTarget(dataLayer, credentials.email);
  const api = dataLayer.getApi();
  const isNewAccount = intent === 'sign-up';
  const session = await (isNewAccount
    ? api.POST('/auth/signup', { body: { ...credentials, language } })
    : api.POST('/auth/login', { body: credentials }));
  return startSession(
    dataLayer,
    { ...session, isNewAccount, isPasswordReset: false, wasPasswordCleared: false },
    pendingTarget,
  );
}

/** The secret is stored before it is sent and is reused, so every mail's link works even if a response is lost. */
export async function requestMagicLink(
  dataLayer: DataLayer,
  { email, intent }: Pick<MagicLinkRequest, 'email' | 'intent'>,
  language: string,
): Promise<void> {
  const { store } = dataLayer;
  const requestSecret = selectMagicLinkRequest(store.getState())?.requestSecret ?? generateRequestSecret();
  const pendingTarget = getPendingTarget(dataLayer, email);
  store.dispatch(magicLinkRequested({ email, intent, requestSecret, pendingTarget }));
  await dataLayer.getApi().POST('/auth/magic', { body: { email, intent, requestSecret, language } });
}

export async function redeemMagicLink(dataLayer: DataLayer, token: string): Promise<SignInOutcome> {
  const requestSecret = selectMagicLinkRequest(dataLayer.store.getState())?.requestSecret;
  const session = await dataLayer.getApi().POST('/auth/magic/redeem', { body: { token, requestSecret } });
  return startSession(dataLayer, session, getLinkTarget(dataLayer, session.user.email));
}
