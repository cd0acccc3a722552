import type { OrgType } from './records.ts';
import type { Role } from './roles.ts';

/** An organization that a signed-in person may enter. */
export interface Membership {
  org_id: string;
  name: string;
  type: OrgType;
  roles: Role[];
}

/** The answer to an opened link: who it proved to be, and where they may go. */
export interface Admission {
  /** Exchanged for a session within ten minutes. */
  ticket: string;
  organizations: Membership[];
}

export interface Session {
  token: string;
  expires_at: string;
  user_id: string;
  user_name: string;
  org_id: string;
  org_name: string;
}

/** Someone whom the demo signs in with one click. */
export interface DemoPersona {
  user_id: string;
  org_name: string;
  roles: Role[];
}

export interface SignInOptions {
  /** How a requested link reaches the person. */
  delivery: 'email' | 'terminal';
  demo: DemoPersona[];
}
