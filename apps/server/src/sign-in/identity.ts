import type { Membership, SignInStep } from '@trace/domain/base/organizations/session';
import type { Config } from '../config.ts';
import type { Caller } from '../http/caller.ts';
import type { Committer } from '../sync/batch.ts';
import type { Journal } from '../sync/journal.ts';
import type { Mailer } from './mailer.ts';

/** Where a sign-in returns to. The phone app's own scheme needs a PKCE challenge. */
export interface Return {
  app?: boolean;
  challenge?: string;
}

export interface LinkRequest extends Return {
  email: string;
  language?: string;
  /** No mail is to go out, though the answer must look as if it had. */
  isMuted?: boolean;
}

export interface OpenedLink {
  token: string;
  /** Stytch's `stytch_token_type`. */
  kind?: string;
  verifier?: string;
}

/** Proves who someone is: by the built-in links, or through Stytch. */
export interface Identity {
  delivery: 'email' | 'terminal';
  sendLink(request: LinkRequest): Promise<void>;
  admit(link: OpenedLink): Promise<SignInStep>;
  enter(ticket: string, orgId: string): Promise<SignInStep>;
  membershipsOf(caller: Caller): Promise<Membership[]>;
  switchTo(caller: Caller, orgId: string): Promise<SignInStep>;
  signOut(caller: Caller): Promise<void>;
  callerWith(bearer: string): Promise<Caller>;
  hosted?: HostedIdentity;
}

/** What only a sign-in service has. */
export interface HostedIdentity {
  ssoUrl(request: Return & { org_code: string }): Promise<string>;
  confirmCode(
    step: Omit<Extract<SignInStep, { step: 'code' }>, 'step'> & { code: string },
  ): Promise<SignInStep>;
  refresh(refreshToken: string): Promise<SignInStep>;
  /** Brings the service's members into line with this server's users. */
  syncMembers(): Promise<void>;
}

export interface SignInNeeds extends Committer {
  config: Config;
  mailer: Mailer;
  journal: Journal;
  identity: Identity;
  publicUrl: string;
  isDemo: boolean;
}

export const APP_SCHEME = 'commoditytrace';
