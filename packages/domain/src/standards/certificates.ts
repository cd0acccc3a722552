import { z } from 'zod';
import { closeException } from '../base/exceptions/causes.ts';
import { openException } from '../base/exceptions/open.ts';
import { exceptions, type Exception } from '../base/exceptions/records.ts';
import { facilities } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { msg } from '../values/text.ts';
import { certificates, standards, type Certificate } from './records.ts';
import { needFamily } from './standards.ts';
import { endedCertificates, isSameLine } from './validity.ts';

const plain = plainCommands({
  noun: 'certificate',
  labels: {
    create: msg('New certificate'),
    update: msg('Certificate edited'),
  },
  record: certificates,
  roles: ['admin', 'ims_manager'],
  module: 'certification',
  fields: inputsOf(certificates),
  reads: (_, view) => view.all(standards),
  settle(fields, context) {
    if (fields.valid_until < fields.valid_from) refuse('ends_before_start', { field: 'valid_until' });
    const { family_id, inspects } = needFamily(context, fields.standard_id);
    if (fields.facility_id) context.need(facilities, fields.facility_id, 'facility_id');
    else if (inspects === 'sites') refuse('standard_for_sites', { field: 'standard_id' });
    return { ...fields, standard_id: family_id };
  },
  beforeRestore: () => ({ mistake: false }),
});

const archiveCertificate = defineCommand({
  type: 'certificate.archive',
  label: msg('Certificate archived'),
  summary:
    'Archives a certificate, which covers no day from now on. Sent again for an archived one, it corrects why.',
  schema: z.strictObject({
    id: input.id,
    mistake: z.boolean().nullish().describe('The group never held it, so it counts as not recorded.'),
  }),
  roles: plain.archive.roles,
  module: 'certification',
  reads: ({ id }, view) => void view.get(certificates, id),
  decide({ id, mistake }, context) {
    const { deleted_at } = context.need(certificates, id, 'id');
    context.update(certificates, id, {
      deleted_at: deleted_at ?? context.now,
      mistake: mistake ?? undefined,
    });
  },
});

export const certificateCommands = { ...plain, archive: archiveCertificate };

/** Sent by the server alone. */
export const noteCertificateEnd = defineCommand({
  type: 'certificate.note_end',
  summary: 'Opens an exception for a certificate that has ended with no other in its place.',
  schema: z.strictObject({ id: input.id }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(certificates, id),
  decide({ id }, context) {
    const { number, valid_until, standard_id, facility_id } = context.need(certificates, id, 'id');
    const [details, site] = [{ number, valid_until, standard_id }, context.get(facilities, facility_id)];
    if (!site) openException(context, 'certificate_ended', {}, details);
    else if (!site.deleted_at)
      openException(
        context,
        'site_certificate_ended',
        {},
        { ...details, facility_id: site.id, site: site.name },
      );
  },
});

export const ENDED_KINDS = ['certificate_ended', 'site_certificate_ended'] as const;

/**
 * The open exceptions about an ended certificate whose standard has a valid certificate again on this day.
 */
export const renewedSince = (
  opened: readonly Exception[],
  held: readonly Certificate[],
  day: string,
): Exception[] =>
  opened.filter(
    ({ state, details }) =>
      state === 'open' && !endedCertificates(held, day).some((ended) => isSameLine(ended, details)),
  );

export const followRenewals: Follower = {
  follow(written, context) {
    if (written.of(certificates).length === 0) return;
    const opened = ENDED_KINDS.flatMap((kind) => context.where(exceptions, 'kind', kind));
    for (const exception of renewedSince(opened, context.all(certificates), context.today))
      closeException(context, exception);
  },
};
