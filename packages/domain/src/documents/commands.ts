import { facilities } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf, type RecordType } from '../engine/record-type.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { FIELD_ROLES, hasAnyRole, LOT_ROLES, MANAGER_ROLES, type Role } from '../engine/roles.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { lots, shipments } from '../ledger/records.ts';
import { suppliers } from '../suppliers/records.ts';
import { extensionOf, orgOfPhoto } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';
import { documents, type DocumentRecord, type DocumentSubject } from './records.ts';

const SUBJECT_FIELDS = {
  plot: ['plot_id', plots],
  producer: ['producer_id', producers],
  site: ['facility_id', facilities],
  lot: ['lot_id', lots],
  shipment: ['shipment_id', shipments],
  supplier: ['supplier_id', suppliers],
} as const;

type Given = Partial<Record<(typeof SUBJECT_FIELDS)[keyof typeof SUBJECT_FIELDS][0], string | null>>;

export const DOCUMENT_ROLES: readonly Role[] = ['admin', ...LOT_ROLES];

/** A farmer's papers are for those who work with farmers. */
export const mayHandle = (roles: readonly Role[], about: DocumentSubject): boolean =>
  hasAnyRole(roles, about === 'producer' || about === 'plot' ? ['admin', ...FIELD_ROLES] : DOCUMENT_ROLES);

function needSubject(given: Given, context: Context): DocumentSubject {
  const [first, second] = Object.entries(SUBJECT_FIELDS).filter(
    ([about, [field]]) => given[field] && !(about === 'producer' && given.plot_id),
  );
  if (second) refuse('document_has_one_subject', { field: second[1][0] });
  if (!first) return 'organization';
  const [about, [field, record]] = first;
  context.need<RecordType>(record, given[field] as string, field);
  return about as DocumentSubject;
}

function checkRights(context: Context, { about, travels }: Pick<DocumentRecord, 'about' | 'travels'>): void {
  const { roles } = context.actor;
  // Only a manager speaks for the whole organization, or lets more than the papers of some goods leave it.
  const needsManager = about === 'organization' || (travels && about !== 'lot' && about !== 'shipment');
  if (!mayHandle(roles, about) || (needsManager && !hasAnyRole(roles, MANAGER_ROLES)))
    refuse('role_not_allowed');
}

export const documentCommands = plainCommands({
  noun: 'document',
  labels: { create: msg('New document'), update: msg('Document edited'), archive: msg('Document archived') },
  record: documents,
  roles: DOCUMENT_ROLES,
  fields: inputsOf(documents),
  reads(given, view) {
    for (const [field, record] of Object.values(SUBJECT_FIELDS)) view.get<RecordType>(record, given[field]);
  },
  settle(fields, context, stored) {
    const about = needSubject(fields, context);
    if (stored) checkRights(context, stored);
    checkRights(context, { about, travels: fields.travels ?? false });
    const producer_id = context.get(plots, fields.plot_id)?.producer_id ?? fields.producer_id;
    if (context.get(producers, producer_id)?.consent === false) refuse('consent_withdrawn');
    if (fields.file_key && orgOfPhoto(fields.file_key) !== context.orgId) refuseValue('file_key', 'own_file');
    if (fields.valid_from && fields.valid_until && fields.valid_until < fields.valid_from)
      refuse('ends_before_start', { field: 'valid_until' });
    return { ...fields, about, producer_id, extension: extensionOf(fields.file_key ?? '') };
  },
  beforeArchive: (stored, context) => checkRights(context, stored),
});

/** A plot's papers go with it to its new owner, so that they are erased with the right person. */
export const followPlotOwners: Follower = {
  follow(written, context) {
    for (const { before, after } of written.of(plots)) {
      if (!before || before.producer_id === after.producer_id) continue;
      for (const document of context.where(documents, 'producer_id', before.producer_id))
        if (document.plot_id === after.id)
          storeVerdict(context, documents, document, { producer_id: after.producer_id });
    }
  },
};
