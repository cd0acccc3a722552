/** Where a poster or a receipt leads. A poster names its site. */
export const grievanceUrl = (publicUrl: string, orgId: string, facilityId?: string | null): string =>
  `${publicUrl}/g/${orgId}${facilityId ? `?site=${facilityId}` : ''}`;
