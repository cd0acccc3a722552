import type { Actor } from '@trace/domain/engine/command';

export interface Caller {
  credentialId: string;
  orgId: string;
  /** The address that a session's holder proved. A token has none. */
  email: string | null;
  /** The token that Stytch issued, if it was Stytch. */
  jwt?: string;
  actor: Actor & { user_id: string };
}
