import { defineManifest } from '../engine/manifest.ts';
import { organizations } from '../engine/organization.ts';
import { followForms } from './crops/forms.ts';
import { localUnitCommands, localUnits } from './crops/units.ts';
import { customFieldCommands } from './custom-fields/commands.ts';
import { customFields } from './custom-fields/records.ts';
import { exceptions } from './exceptions/records.ts';
import { commodityCommands, facilityCommands } from './organizations/commands.ts';
import { addPartner, removePartner, setPartnerDisclosure } from './organizations/partners.ts';
import { commodities, facilities, partners, revocations, sections, users } from './organizations/records.ts';
import { revokeAccess } from './organizations/revocation.ts';
import { followScopes } from './organizations/scopes.ts';
import { sectionCommands } from './organizations/sections.ts';
import { updateOrganization } from './organizations/settings.ts';
import { userCommands } from './organizations/users.ts';
import { seasonCommands } from './seasons/commands.ts';
import { seasons } from './seasons/records.ts';
import { savedViews, viewCommands } from './views.ts';

export const baseManifest = defineManifest({
  records: [
    organizations,
    users,
    sections,
    facilities,
    commodities,
    localUnits,
    partners,
    revocations,
    customFields,
    seasons,
    savedViews,
    exceptions,
  ],
  commands: [
    ...Object.values(userCommands),
    ...Object.values(sectionCommands),
    ...Object.values(facilityCommands),
    ...Object.values(commodityCommands),
    ...Object.values(localUnitCommands),
    updateOrganization,
    revokeAccess,
    addPartner,
    removePartner,
    setPartnerDisclosure,
    // A field is retired and never archived, so that its values keep their label.
    customFieldCommands.create,
    customFieldCommands.update,
    ...Object.values(seasonCommands),
    ...Object.values(viewCommands),
  ],
  followers: [followScopes, followForms],
});
