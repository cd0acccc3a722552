import { auditsManifest } from './audits/manifest.ts';
import { backupManifest } from './backup/manifest.ts';
import { baseManifest } from './base/manifest.ts';
import { claimsManifest } from './claims/manifest.ts';
import { creditsManifest } from './credits/manifest.ts';
import { documentsManifest } from './documents/manifest.ts';
import { eudrManifest } from './eudr/manifest.ts';
import { exchangeManifest } from './exchange/manifest.ts';
import { fairWorkManifest } from './fair-work/manifest.ts';
import { filesManifest } from './files/manifest.ts';
import { filingManifest } from './filing/manifest.ts';
import { formsManifest } from './forms/manifest.ts';
import { goodsManifest } from './goods/manifest.ts';
import type { ServerManifest } from './http/manifest.ts';
import { inboxManifest } from './inbox/manifest.ts';
import { inspectionsManifest } from './inspections/manifest.ts';
import { invitationsManifest } from './invitations/manifest.ts';
import { ledgerManifest } from './ledger/manifest.ts';
import { moneyManifest } from './money/manifest.ts';
import { monitoringManifest } from './monitoring/manifest.ts';
import { photosManifest } from './photos/manifest.ts';
import { privacyManifest } from './privacy/manifest.ts';
import { publicPageManifest } from './public-page/manifest.ts';
import { recordsManifest } from './records/manifest.ts';
import type { Services } from './services.ts';
import { signInManifest } from './sign-in/manifest.ts';
import { sourcingManifest } from './sourcing/manifest.ts';
import { standardsManifest } from './standards/manifest.ts';
import { standingsManifest } from './standings/manifest.ts';
import { syncManifest } from './sync/manifest.ts';
import { webhooksManifest } from './webhooks/manifest.ts';

/** Monitoring comes first, since it times the routes that are added after it. */
export const MANIFESTS: readonly ServerManifest<Services>[] = [
  monitoringManifest,
  syncManifest,
  baseManifest,
  signInManifest,
  photosManifest,
  recordsManifest,
  formsManifest,
  standardsManifest,
  inspectionsManifest,
  standingsManifest,
  ledgerManifest,
  claimsManifest,
  moneyManifest,
  exchangeManifest,
  goodsManifest,
  creditsManifest,
  auditsManifest,
  publicPageManifest,
  fairWorkManifest,
  documentsManifest,
  eudrManifest,
  sourcingManifest,
  filingManifest,
  invitationsManifest,
  privacyManifest,
  filesManifest,
  inboxManifest,
  webhooksManifest,
  backupManifest,
];
