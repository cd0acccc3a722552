import { ServerApi } from '@trace/device/link/server-api';
import type { Session } from '@trace/domain/base/organizations/session';
import { Refusal } from '@trace/domain/engine/refusals';
import { reader } from '~/i18n/language';
import { onConnectionChange } from '~/platform/network';
import { serverUrl } from '~/platform/server-url';
import { createStore } from '~/platform/store';
import { vault } from '~/platform/vault';

const KEY = 'session';
/** Sessions that were left while the server could not be told. */
const LEFT_KEY = 'left-sessions';
/** A short-lived token lasts five minutes. Its age is counted here, since the device's clock may be wrong. */
const TOKEN_LIFE_MS = 4 * 60_000;

function storedSession(): Session | null {
  const session = JSON.parse(vault.read(KEY) ?? 'null') as Session | null;
  return session && session.expires_at > new Date().toISOString() ? session : null;
}

const store = createStore(storedSession());
const freshTokens = new WeakMap<Session, { token: string; at: number }>();

export const useSession = store.use;

export function isStillSignedIn({ org_id, user_id }: Session): boolean {
  const current = store.get();
  return current?.org_id === org_id && current.user_id === user_id;
}

const hasEnded = (error: unknown): boolean => error instanceof Refusal && error.code === 'signed_out';

async function tokenOf(session: Session): Promise<string> {
  const { refresh_token } = session;
  if (!refresh_token) return session.token;
  const fresh = freshTokens.get(session);
  if (fresh && Math.abs(Date.now() - fresh.at) < TOKEN_LIFE_MS) return fresh.token;
  // A member who was removed gets no new token. With the old one the server can still tell the device why.
  const { token } = await serverApi()
    .post<Session>('/auth/refresh', { refresh_token })
    .catch((error: unknown) => (hasEnded(error) ? session : Promise.reject(error)));
  freshTokens.set(session, { token, at: Date.now() });
  return token;
}

/** The server, for signing in or for one session. */
export const serverApi = (session?: Session): ServerApi =>
  new ServerApi({
    url: serverUrl(),
    token: session && (() => tokenOf(session)),
    language: () => reader().language,
  });

export function startSession(session: Session): void {
  freshTokens.set(session, { token: session.token, at: Date.now() });
  vault.write(KEY, JSON.stringify(session));
  store.set(session);
  void endLeftSessions();
}

interface Left {
  url: string;
  session: Session;
}

const leftSessions = (): Left[] => JSON.parse(vault.read(LEFT_KEY) ?? '[]') as Left[];

async function endLeftSessions(): Promise<void> {
  for (const { session } of leftSessions().filter(({ url }) => url === serverUrl())) {
    const isOver = await serverApi(session)
      .post('/auth/sign-out')
      .then(() => true, hasEnded);
    if (isOver)
      vault.write(
        LEFT_KEY,
        JSON.stringify(leftSessions().filter((left) => left.session.token !== session.token)),
      );
  }
}

void endLeftSessions();
onConnectionChange(() => void endLeftSessions());

/** The user's unsent work stays in their database until they sign in again. */
export function signOut(): void {
  const session = store.get();
  if (session) vault.write(LEFT_KEY, JSON.stringify([...leftSessions(), { url: serverUrl(), session }]));
  vault.forget(KEY);
  store.set(null);
  void endLeftSessions();
}
