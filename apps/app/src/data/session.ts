import { ServerApi } from '@trace/device/server-api';
import type { Session } from '@trace/domain/organizations/session';
import { serverUrl } from '~/platform/server-url';
import { vault } from '~/platform/vault';
import { createStore } from './store';

const KEY = 'session';

function storedSession(): Session | null {
  const session = JSON.parse(vault.read(KEY) ?? 'null') as Session | null;
  return session && session.expires_at > new Date().toISOString() ? session : null;
}

const store = createStore(storedSession());

export const useSession = store.use;

/** The server, for signing in or for one session. */
export const serverApi = (session?: Session): ServerApi =>
  new ServerApi({ url: serverUrl(), token: () => session?.token });

export function startSession(session: Session): void {
  vault.write(KEY, JSON.stringify(session));
  store.set(session);
}

/** The user's database stays, with any unsent work, until they sign in again. */
export function signOut(): void {
  const session = store.get();
  vault.forget(KEY);
  store.set(null);
  if (session)
    serverApi(session)
      .post('/auth/sign-out')
      .catch(() => undefined);
}
