export const ROLES = [
  'admin',
  'field_officer',
  'facility_operator',
  'project_manager',
  'ims_manager',
  'auditor',
  'standard_setter',
  'case_worker',
] as const;

export type Role = (typeof ROLES)[number];

/** An IMS manager does whatever an officer does. */
export const FIELD_ROLES: readonly Role[] = ['field_officer', 'ims_manager'];
export const LOT_ROLES: readonly Role[] = [...FIELD_ROLES, 'facility_operator'];

export const hasAnyRole = (held: readonly Role[], wanted: readonly Role[]): boolean =>
  held.some((role) => wanted.includes(role));

/** The roles that exist in an organization of this type. */
export const rolesOpenTo = (orgType: string): Role[] =>
  ROLES.filter((role) => role !== 'auditor' || orgType === 'auditor');

/** Only their acts may raise a claim. */
export const MANAGER_ROLES: readonly Role[] = ['admin', 'ims_manager'];

/** A founder starts with every role but the one that reads cases, which someone must be given on purpose. */
export const founderRoles = (orgType: string): Role[] =>
  rolesOpenTo(orgType).filter((role) => role !== 'case_worker');
