import type { Device } from '@trace/device/device';
import { readSettings, writeSettings } from '@trace/device/storage/settings';
import type { LocalDb } from '@trace/device/storage/tables';
import type { LocalUnit } from '@trace/domain/base/crops/units';
import type { CustomField } from '@trace/domain/base/custom-fields/records';
import type { Commodity, Facility, Section, User } from '@trace/domain/base/organizations/records';
import { readableColumns } from '@trace/domain/engine/clearance';
import { isSectioned, type Command } from '@trace/domain/engine/command';
import { isModuleOn, type Organization } from '@trace/domain/engine/organization';
import type { RecordType } from '@trace/domain/engine/record-type';
import { hasAnyRole } from '@trace/domain/engine/roles';
import { createContext, use } from 'react';

/** With the local unit that it is weighed in, if any. */
export type WeighedCommodity = Commodity & { unit_symbol: string | null; unit_kg: number | null };

/** The few small records that nearly every screen needs. Archived ones are included, since old rows name them. */
export interface WorkplaceRecords {
  org: Organization;
  user: User;
  sections: Section[];
  facilities: Facility[];
  commodities: WeighedCommodity[];
  /** The local units that are not archived. */
  localUnits: LocalUnit[];
  customFields: CustomField[];
  /** Whether the organization is of a type that works with farms, or has producers all the same. */
  hasFarms: boolean;
  hasSuppliers: boolean;
  /** What the user chose last time, by field. */
  remembered: Record<string, string | undefined>;
}

export interface Workplace extends WorkplaceRecords {
  /** Whether the user's roles and the organization's modules allow a command. */
  can: (command: Pick<Command, 'roles' | 'module'>) => boolean;
  /** Whether the user may read a record type, or one column of it. */
  reads: (record: RecordType, column?: string) => boolean;
  facility: (id: string | null | undefined) => Facility | undefined;
  commodity: (id: string | null | undefined) => WeighedCommodity | undefined;
  /** What plots are shown in, if not in hectares. */
  areaUnit: LocalUnit | undefined;
  /** The live sections that the user works in. */
  ownSections: Section[];
  /** False for a user who was given only some. */
  hasAllSections: boolean;
  liveFacilities: Facility[];
  /** The live facilities that the user may write at. */
  ownFacilities: Facility[];
  liveCommodities: WeighedCommodity[];
}

export async function readWorkplace(db: LocalDb, userId: string): Promise<WorkplaceRecords | null> {
  const org = await db.selectFrom('organizations').selectAll().executeTakeFirst();
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!org || !user) return null;
  const localUnits = await db
    .selectFrom('local_units')
    .selectAll()
    .where('deleted_at', 'is', null)
    .orderBy('search')
    .execute();
  const commodities = await db.selectFrom('commodities').selectAll().orderBy('search').execute();
  return {
    org,
    user,
    sections: await db.selectFrom('sections').selectAll().orderBy('search').execute(),
    facilities: await db.selectFrom('facilities').selectAll().orderBy('search').execute(),
    commodities: commodities.map((commodity) => {
      const unit = localUnits.find(({ id }) => id === commodity.local_unit_id);
      return { ...commodity, unit_symbol: unit?.symbol ?? null, unit_kg: unit?.size ?? null };
    }),
    localUnits,
    customFields: await db.selectFrom('custom_fields').selectAll().orderBy('created_at').execute(),
    hasFarms:
      org.type === 'producer_org' ||
      org.type === 'trader' ||
      Boolean(await db.selectFrom('producers').select('id').limit(1).executeTakeFirst()),
    hasSuppliers: Boolean(await db.selectFrom('suppliers').select('id').limit(1).executeTakeFirst()),
    remembered: JSON.parse((await readSettings(db)).remembered ?? '{}') as Record<string, string>,
  };
}

export function workplaceOf(records: WorkplaceRecords): Workplace {
  const { org, user, facilities, commodities } = records;
  const liveFacilities = facilities.filter((facility) => !facility.deleted_at);
  const isOwn = (sectionId: string | null): boolean =>
    !sectionId || !isSectioned(user) || user.section_ids.includes(sectionId);
  return {
    ...records,
    ownSections: records.sections.filter(({ id, deleted_at }) => !deleted_at && isOwn(id)),
    hasAllSections: !isSectioned(user),
    areaUnit: records.localUnits.find(({ id }) => id === org.area_unit_id),
    can: ({ roles, module }) => hasAnyRole(user.roles, roles) && (!module || isModuleOn(org, module)),
    reads: (record, column = 'id') =>
      (!record.module || isModuleOn(org, record.module)) &&
      readableColumns(record, user.roles).includes(column),
    facility: (id) => facilities.find((facility) => facility.id === id),
    commodity: (id) => commodities.find((commodity) => commodity.id === id),
    liveFacilities,
    ownFacilities: liveFacilities.filter(({ id, section_id }) =>
      user.facility_ids.length === 0 ? isOwn(section_id) : user.facility_ids.includes(id),
    ),
    liveCommodities: commodities.filter((commodity) => !commodity.deleted_at),
  };
}

export const WorkplaceContext = createContext<Workplace | null>(null);

export const useWorkplace = (): Workplace => use(WorkplaceContext) as Workplace;

export type Choices = Record<string, string | null | undefined>;

export async function storeChoices(db: LocalDb, choices: Choices): Promise<void> {
  const { remembered = '{}' } = await readSettings(db);
  await writeSettings(db, {
    remembered: JSON.stringify({ ...(JSON.parse(remembered) as object), ...choices }),
  });
}

export const remember = (device: Device, choices: Choices): Promise<void> =>
  device.write((db) => storeChoices(db, choices));

/** The record chosen last time if it is still on offer, or the only one that is. */
export const usualChoice = (
  offered: readonly { id: string }[],
  last: string | undefined,
): string | undefined => (offered.length === 1 ? offered[0] : offered.find(({ id }) => id === last))?.id;
