import certification from '../../../../../docs/certification.md';
import claims from '../../../../../docs/claims.md';
import contracts from '../../../../../docs/contracts.md';
import credits from '../../../../../docs/credits.md';
import crops from '../../../../../docs/crops.md';
import eudr from '../../../../../docs/eudr.md';
import fairWork from '../../../../../docs/fair-work.md';
import fieldKit from '../../../../../docs/field-kit.md';
import files from '../../../../../docs/files.md';
import finishedGoods from '../../../../../docs/finished-goods.md';
import forms from '../../../../../docs/forms.md';
import glossary from '../../../../../docs/glossary.md';
import admin from '../../../../../docs/guides/admin.md';
import auditor from '../../../../../docs/guides/auditor.md';
import caseWorker from '../../../../../docs/guides/case-worker.md';
import consumer from '../../../../../docs/guides/consumer.md';
import facilityOperator from '../../../../../docs/guides/facility-operator.md';
import fieldOfficer from '../../../../../docs/guides/field-officer.md';
import imsManager from '../../../../../docs/guides/ims-manager.md';
import projectManager from '../../../../../docs/guides/project-manager.md';
import standardSetter from '../../../../../docs/guides/standard-setter.md';
import lists from '../../../../../docs/lists.md';
import lots from '../../../../../docs/lots.md';
import mistakes from '../../../../../docs/mistakes.md';
import otherSystems from '../../../../../docs/other-systems.md';
import payments from '../../../../../docs/payments.md';
import projects from '../../../../../docs/projects.md';
import publicPage from '../../../../../docs/public-page.md';
import sections from '../../../../../docs/sections.md';
import settings from '../../../../../docs/settings.md';
import suppliers from '../../../../../docs/suppliers.md';

/** The pages that users read, in the order of the contents, by their paths in `docs`. */
export const PAGES = {
  'guides/admin': admin,
  'guides/field-officer': fieldOfficer,
  'guides/facility-operator': facilityOperator,
  'guides/ims-manager': imsManager,
  'guides/project-manager': projectManager,
  'guides/case-worker': caseWorker,
  'guides/auditor': auditor,
  'guides/standard-setter': standardSetter,
  'guides/consumer': consumer,
  mistakes,
  lists,
  lots,
  crops,
  payments,
  claims,
  certification,
  credits,
  contracts,
  suppliers,
  'finished-goods': finishedGoods,
  'public-page': publicPage,
  eudr,
  projects,
  'fair-work': fairWork,
  forms,
  'field-kit': fieldKit,
  sections,
  files,
  settings,
  'other-systems': otherSystems,
  glossary,
};

export type PageName = keyof typeof PAGES;
