import { z } from 'zod';
import { defineCommand } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { msg } from '../../values/text.ts';
import { revocations } from './records.ts';

/** A command, so that any admin's device sends it again if the server goes back to a backup. */
export const revokeAccess = defineCommand({
  type: 'credential.revoke',
  label: msg('Access revoked'),
  summary: "Ends a device's session or an API token for good.",
  schema: z.strictObject({
    credential_id: input.name.describe("A token's `id`, or a device's `credential_id`."),
  }),
  roles: ['admin'],
  reads: ({ credential_id }, view) => void view.where(revocations, 'credential_id', credential_id),
  decide({ credential_id }, context) {
    if (context.where(revocations, 'credential_id', credential_id).length === 0)
      context.insert(revocations, { credential_id });
  },
});

/** A row of `GET /api/devices`. A session that has never synced has no prefix, and its own id. */
export interface EnrolledDevice {
  id: string;
  user_id: string | null;
  prefix: string | null;
  credential_id: string | null;
  enrolled_at: string;
  last_sync_at: string | null;
  /** Its session was revoked, given up, or ended with its user. */
  is_ended: boolean;
}

/** A row of `GET /api/hand-ins`: a change that a device still held when its access ended. */
export interface HandedIn {
  id: string;
  type: string;
  user_id: string;
  acted_at: string;
  data: Record<string, unknown>;
}

/** Only the server sends it. It writes nothing: it is there for the audit log. */
export const noteHandInDecision = defineCommand({
  type: 'hand_in.decide',
  summary: 'Records who accepted or rejected changes that were handed in.',
  schema: z.strictObject({ user_id: input.id, accept: z.boolean(), ids: z.array(input.id) }),
  roles: ['admin'],
  reads: () => undefined,
  decide: () => undefined,
});
