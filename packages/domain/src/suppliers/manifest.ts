import { defineManifest } from '../engine/manifest.ts';
import { correctSupplier, mergeSuppliers, supplierCommands } from './commands.ts';
import { followSuppliers } from './follow.ts';
import { revokeInvitation } from './invitations.ts';
import { invitations, supplierRequests, suppliers } from './records.ts';
import { answerRequest, askSupplier, reviewRequest } from './requests.ts';

export const suppliersManifest = defineManifest({
  records: [suppliers, invitations, supplierRequests],
  commands: [
    ...Object.values(supplierCommands),
    mergeSuppliers,
    correctSupplier,
    revokeInvitation,
    askSupplier,
    answerRequest,
    reviewRequest,
  ],
  followers: [followSuppliers],
});
