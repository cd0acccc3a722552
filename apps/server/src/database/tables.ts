import type { EvidenceRead } from '@trace/domain/audits/reports';
import type { Actor } from '@trace/domain/engine/command';
import type { Provenance } from '@trace/domain/engine/record-type';
import type { Details, RefusalCode } from '@trace/domain/engine/refusals';
import type { Role } from '@trace/domain/engine/roles';
import type { Tables as RecordTables } from '@trace/domain/modules';
import type { Generated } from 'kysely';
import type { EudrTables } from './forest-tables.ts';
import type { WebhookTables } from './webhook-tables.ts';

/** Who sent a change, with the rights that it is decided by. */
export type Rights = Actor & {
  token_id?: string;
  /** It was accepted once, and a restore has lost it since. */
  is_resent?: true;
};

/** One entry of the audit log. */
export interface LoggedChange {
  org_id: string;
  id: string;
  type: string;
  device_id: string;
  user_id: string | null;
  schema_version: number | null;
  acted_at: string;
  received_at: string;
  seen_step: number | null;
  digest: string;
  /** JSON, less the personal fields. Null if it did not pass the command's schema. */
  data: string | null;
  status: number;
  code: RefusalCode | null;
  details: Details | null;
  /** Ids that it would have created, had it been applied. */
  makes: string[] | null;
  /** Ids of this organization's records that it wrote. */
  touched: string[] | null;
  /** While it is open: the id or code that it waits for, and the rights that it was sent with. */
  awaits: string | null;
  actor: Rights | null;
}

export type Tables = {
  [Name in keyof RecordTables]: RecordTables[Name] &
    Required<Pick<Provenance, 'step' | 'editor' | 'editor_base' | 'edits'>>;
} & {
  feeds: { org_id: string; step: Generated<number>; lot_serial: Generated<number> };
  feed_steps: { org_id: string; step: number; token: string; tables: string[] };
  changes: LoggedChange & { position: Generated<number> };
  change_personal: { org_id: string; change_id: string; subject_id: string | null; data: string };
  devices: {
    org_id: string;
    id: string;
    user_id: string | null;
    prefix: string;
    enrolled_at: Generated<string>;
    /** The session that it last enrolled with. */
    credential_id: string | null;
    last_sync_at: string | null;
  };
  credentials: {
    id: Generated<string>;
    secret_hash: string;
    kind: 'session' | 'token';
    org_id: string;
    user_id: string;
    /** For a session: the address that its holder proved, which lets them switch organization. */
    email: string | null;
    name: string | null;
    /** For a token. A session has its user's present roles. */
    roles: Role[] | null;
    facility_ids: string[] | null;
    section_ids: string[] | null;
    created_at: Generated<string>;
    expires_at: string | null;
    /** When its holder gave it up. An admin's revocation is a record, in `revocations`. */
    revoked_at: string | null;
    deactivated_at: string | null;
    last_used_at: string | null;
  };
  session_families: { credential_id: string; org_id: string; family_id: string };
  unused_photos: { key: string; since: string };
  one_time_secrets: {
    secret_hash: string;
    purpose: string;
    subject: string;
    created_at: Generated<string>;
    expires_at: string;
    used_at: string | null;
  };
  evidence_reads: EvidenceRead<Generated<string>> & { org_id: string };
  stytch_organizations: { org_id: string; stytch_id: string };
  stytch_members: {
    org_id: string;
    user_id: string;
    member_id: string;
    email: string;
    roles: Role[];
    agreed_at: string;
  };
  server_settings: { name: string; value: string };
} & EudrTables &
  WebhookTables;
