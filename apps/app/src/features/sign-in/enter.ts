import { Unreachable } from '@trace/device/server-api';
import type { Session } from '@trace/domain/organizations/session';
import { refuse } from '@trace/domain/refusals';
import { router } from 'expo-router';
import { serverApi, startSession } from '~/data/session';

/** Before sign-in there is no offline work to fall back on, so an absent server has one plain answer. */
export async function askToSignIn<Result>(path: string, body: object): Promise<Result> {
  try {
    return await serverApi().post<Result>(path, body);
  } catch (error) {
    if (error instanceof Unreachable) refuse('sign_in_unavailable');
    throw error;
  }
}

export function enter(session: Session): void {
  startSession(session);
  router.replace('/');
}
