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
  /** True after a sign-up that no star, bell or picked team began. */
  shouldPickTeams: boolean;
}

function startSession(
  { store }: DataLayer,
  { token, user, ...outcome }: MagicLinkSession,
  pendingTargets: FollowTarget[],
): SignInOutcome {
  store.dispatch(sessionStarted({ token, user }));
  for (const target of pendingTargets) store.dispatch(queueChange(user.userId, target, true));
  return { ...outcome, shouldPickTeams: outcome.isNewAccount && pendingTargets.length === 0 };
}

/** What waits to be followed after a link sent to `email`. */
function getLinkTargets({ store }: DataLayer, email: string): FollowTarget[] {
  const request = selectMagicLinkRequest(store.getState());
  return request && isSameEmail(request.email, email) ? request.pendingTargets : [];
}

/** What opened the sheet, or else what already waits for `email`. */
function getPendingTargets(dataLayer: DataLayer, email: string): FollowTarget[] {
  const promptTargets = selectSignInPrompt(dataLayer.store.getState())?.pendingTargets ?? [];
  return promptTargets.length > 0 ? promptTargets : getLinkTargets(dataLayer, email);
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
  const pendingTargets = getPendingTargets(dataLayer, credentials.email);
  const api = dataLayer.getApi();
  const isNewAccount = intent === 'sign-up';
  const session = await (isNewAccount
    ? api.POST('/auth/signup', { body: { ...credentials, language } })
    : api.POST('/auth/login', { body: credentials }));
  return startSession(
    dataLayer,
    { ...session, isNewAccount, isPasswordReset: false, wasPasswordCleared: false },
    pendingTargets,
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
  const pendingTargets = getPendingTargets(dataLayer, email);
  store.dispatch(magicLinkRequested({ email, intent, requestSecret, pendingTargets }));
  await dataLayer.getApi().POST('/auth/magic', { body: { email, intent, requestSecret, language } });
}

export async function redeemMagicLink(dataLayer: DataLayer, token: string): Promise<SignInOutcome> {
  const requestSecret = selectMagicLinkRequest(dataLayer.store.getState())?.requestSecret;
  const session = await dataLayer.getApi().POST('/auth/magic/redeem', { body: { token, requestSecret } });
  return startSession(dataLayer, session, getLinkTargets(dataLayer, session.user.email));
}
