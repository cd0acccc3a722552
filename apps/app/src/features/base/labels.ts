import type { FacilityKind } from '@trace/domain/base/organizations/records';
import type { Module, OrgType } from '@trace/domain/engine/organization';
import type { Role } from '@trace/domain/engine/roles';
import type { Language } from '@trace/domain/locales/languages';
import { currencySign } from '@trace/domain/values/money';
import { compareNames } from '@trace/domain/values/order';
import type { Unit } from '@trace/domain/values/quantity';
import { fold } from '@trace/domain/values/text';
import { countries } from 'countries-list';
import Factory from 'lucide-react-native/icons/factory';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { countryName } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { msg, t } from '~/i18n/t';
import type { Option } from '~/ui/choice';
import type { Glyph } from '~/ui/icon';

export const ORG_TYPE_LABELS: Record<OrgType, string> = {
  producer_org: msg('Producer organization'),
  trader: msg('Trader'),
  processor: msg('Processor'),
  retailer: msg('Retailer'),
  auditor: msg('Auditing body'),
  standard_body: msg('Standard body'),
};

export const ROLE_LABELS: Record<Role, string> = {
  admin: msg('Admin'),
  field_officer: msg('Field officer'),
  facility_operator: msg('Facility operator'),
  project_manager: msg('Project manager'),
  ims_manager: msg('IMS manager'),
  auditor: msg('Auditor'),
  standard_setter: msg('Standard setter'),
  case_worker: msg('Case worker'),
};

export const ROLE_HINTS: Record<Role, string> = {
  admin: msg('Settings, users and partners'),
  field_officer: msg('Registers producers, maps plots, buys and inspects'),
  facility_operator: msg('Receives, processes and dispatches lots'),
  project_manager: msg('Runs projects and their budgets'),
  ims_manager: msg('Leads the internal management system: approves inspections, corrects and recalls'),
  auditor: msg('Audits the organizations that share their records'),
  standard_setter: msg('Writes standards, and follows how they are met'),
  case_worker: msg('Alone reads and follows up cases of child labour, abuse and grievances'),
};

export const FACILITY_KIND_LOOKS: Record<FacilityKind, { label: string; icon: Glyph }> = {
  collection_point: { label: msg('Collection point'), icon: Scale },
  warehouse: { label: msg('Warehouse'), icon: Warehouse },
  processing: { label: msg('Processing'), icon: Factory },
  retail: { label: msg('Retail'), icon: Store },
};

export const MEASURED_LABELS = { weight: msg('Weight'), area: msg('Area') };

export const UNIT_LABELS: Record<Unit, string> = { kg: msg('Kilograms'), t: msg('Tonnes'), l: msg('Litres') };

const sortedCountries: Partial<Record<Language, Option[]>> = {};

/** With the country's name for itself, so that a search for "Côte" finds the Ivory Coast. */
export function countryOptions(): Option[] {
  const { language } = reader();
  if (sortedCountries[language]) return sortedCountries[language];
  return (sortedCountries[language] = Object.entries(countries)
    .map(([code, { native }]) => {
      const label = countryName(code);
      return { value: code, label, detail: fold(native) === fold(label) ? undefined : native };
    })
    .sort((a, b) => compareNames(a.label, b.label, language)));
}

export const currencyOptions = (): Option[] =>
  [...new Set(Object.values(countries).flatMap(({ currency }) => currency))].sort().map((code) => ({
    value: code,
    label: currencySign(code) === code ? code : `${currencySign(code)} (${code})`,
  }));

export const sayRoles = (roles: readonly Role[]): string =>
  roles.map((role) => t(ROLE_LABELS[role])).join(', ');

export const MODULE_WORDS: Record<Module, [label: string, detail: string]> = {
  traceability: [msg('Traceability'), msg('Purchases, lots, shipments and recalls')],
  certification: [msg('Certification'), msg('Standards, inspections and audits')],
  projects: [msg('Projects'), msg('Activities, trainings and inputs')],
  planning: [msg('Resource planning'), msg('Budgets, inputs and staff days of projects')],
  payments: [
    msg('Payments'),
    msg('What producers are owed and paid, and the harvest estimates that limit their certified sales'),
  ],
  eudr: [msg('EUDR'), msg('Deforestation screening and geolocation files')],
};
