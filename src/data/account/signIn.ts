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

export interface SignInOutcome {
  /** True after a sign-up that no star or bell began. */
  shouldPickTeams: boolean;
  wasPasswordCleared: boolean;
  isNewAccount: boolean;
}

function startSession(
  { store }: DataLayer,
  { isNewAccount, wasPasswordCleared, ...session }: MagicLinkSession,
  pendingTarget: FollowTarget | null,
): SignInOutcome {
  store.dispatch(sessionStarted(session));
  if (pendingTarget) store.dispatch(queueChange(session.user.userId, pendingTarget, true));
  return { isNewAccount, wasPasswordCleared, shouldPickTeams: isNewAccount && !pendingTarget };
}

function getPromptTarget({ store }: DataLayer): FollowTarget | null {
  return selectSignInPrompt(store.getState())?.pendingTarget ?? null;
}

export async function signInWithPassword(
  dataLayer: DataLayer,
  intent: SignInIntent,
  credentials: { email: string; password: string },
): Promise<SignInOutcome> {
  const isNewAccount = intent === 'sign-up';
  const session: Session = await dataLayer
    .getApi()
    .POST(isNewAccount ? '/auth/signup' : '/auth/login', { body: credentials });
  return startSession(
    dataLayer,
    { ...session, isNewAccount, isPasswordReset: false, wasPasswordCleared: false },
    getPromptTarget(dataLayer),
  );
}

/** Reuses the stored secret and pending action, so that the links of earlier emails stay valid. */
export async function requestMagicLink(
  dataLayer: DataLayer,
  { email, intent }: Pick<MagicLinkRequest, 'email' | 'intent'>,
): Promise<void> {
  const { store } = dataLayer;
  const body = { email, intent, requestSecret: selectMagicLinkRequest(store.getState())?.requestSecret };
  const { requestSecret } = await dataLayer.getApi().POST('/auth/magic', { body });
  const pendingTarget =
    getPromptTarget(dataLayer) ?? selectMagicLinkRequest(store.getState())?.pendingTarget ?? null;
  store.dispatch(magicLinkRequested({ email, intent, requestSecret, pendingTarget }));
}

export async function redeemMagicLink(dataLayer: DataLayer, token: string): Promise<SignInOutcome> {
  const request = selectMagicLinkRequest(dataLayer.store.getState());
  const body = { token, requestSecret: request?.requestSecret };
  const session = await dataLayer.getApi().POST('/auth/magic/redeem', { body });
  return startSession(dataLayer, session, request?.pendingTarget ?? null);
}
