import type { OrgType } from '../../engine/organization.ts';
import type { Role } from '../../engine/roles.ts';

/** An organization that a signed-in person may enter. */
export interface Membership {
  org_id: string;
  name: string;
  type: OrgType;
  roles: Role[];
}

export interface Session {
  token: string;
  /** Until when the app may work offline. */
  expires_at: string;
  /** Present when `token` lasts only minutes. `POST /auth/refresh` exchanges it for a new one. */
  refresh_token?: string;
  user_id: string;
  user_name: string;
  org_id: string;
  org_name: string;
}

/** What a person who is signing in must do next. A ticket lasts ten minutes. */
export type SignInStep =
  | { step: 'choose'; ticket: string; organizations: Membership[] }
  | { step: 'code'; ticket: string; org_id: string; member_id: string; method: 'sms' | 'totp' }
  | { step: 'sso'; org_code: string }
  | ({ step: 'done' } & Session);

/** Someone whom the demo signs in with one click. */
export interface DemoPersona {
  user_id: string;
  org_name: string;
  roles: Role[];
}

/** The link that an empty server prints is `used` once the server has its first organization. */
export interface SetupLink {
  state: 'open' | 'used' | 'expired';
}

export interface SignInOptions {
  /** How a requested link reaches the person. */
  delivery: 'email' | 'terminal';
  has_sso: boolean;
  /** Whether the server itself can send mail, such as the daily one. */
  sends_mail: boolean;
  demo: DemoPersona[];
}
