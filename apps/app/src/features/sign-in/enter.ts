import { Unreachable } from '@trace/device/link/server-api';
import type { Session, SignInStep } from '@trace/domain/base/organizations/session';
import { refuse } from '@trace/domain/engine/refusals';
import { router } from 'expo-router';
import { serverApi, startSession } from '~/data/session';
import { leaveFor } from '~/platform/pages';
import { createStore } from '~/platform/store';
import { forgetVerifier, returnHere } from './pkce';

/** Before sign-in there is no offline work to fall back on, so an absent server has one plain answer. */
export async function askToSignIn<Result = SignInStep>(path: string, body: object): Promise<Result> {
  try {
    return await serverApi().post<Result>(path, body);
  } catch (error) {
    if (error instanceof Unreachable) refuse('sign_in_unavailable');
    throw error;
  }
}

/** The step that the sign-in screen is waiting for the user to take. */
export const openStep = createStore<Extract<SignInStep, { step: 'choose' | 'code' }> | null>(null);

export function enter(session: Session): void {
  startSession(session);
  forgetVerifier();
  router.replace('/');
  openStep.set(null);
}

export async function startSso(org_code: string): Promise<void> {
  leaveFor((await askToSignIn<{ url: string }>('/auth/sso', { org_code, ...(await returnHere()) })).url);
}

/** Takes the next step of signing in, or shows it if it needs the user. */
export async function proceed(next: SignInStep): Promise<void> {
  if (next.step === 'done') return enter(next);
  if (next.step === 'sso') return startSso(next.org_code);
  if (next.step === 'choose' && next.organizations.length < 2) {
    const { org_id } = next.organizations[0] ?? refuse('no_access');
    return proceed(await askToSignIn('/auth/session', { ticket: next.ticket, org_id }));
  }
  openStep.set(next);
  router.replace('/sign-in');
}
