import type { Actor } from '@trace/domain/engine/command';

export interface Caller {
  credentialId: string;
  orgId: string;
  /** The address that a session's holder proved. A token has none. */
  email: string | null;
  /** The token that Stytch issued, if it was Stytch. */
  jwt?: string;
  /** Set for an API token, whose owner may have other tokens and sessions. */
  isToken?: boolean;
  /** A session that an admin has ended. It is good for nothing but handing in what its device still holds. */
  isEnded?: boolean;
  actor: Actor & { user_id: string };
}
