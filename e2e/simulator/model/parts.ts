type Tables = Record<string, any[]>;

const WITH_LOT = [
  'purchases',
  'lot_events',
  'lot_aliases',
  'supplier_plots',
  'supplier_certificates',
  'statements',
];

/** A supplier's own file of plots, and a document that is about no farmer, are for every section. */
const isOrganizations = (table: string, row: any) =>
  (table === 'supplier_plots' && !row.lot_id) || (table === 'documents' && !row.producer_id);

const ABOUT_SITES = ['inspections', 'corrective_actions', 'standings', 'findings', 'planned_visits'];

/** Says which rows a user's device holds, from the whole organization's records and without the product's code. */
export function modelOfPart(tables: Tables, user: any, since = '') {
  const find = (table: string, id: string) => tables[table].find((row) => row.id === id);
  const format = new Intl.DateTimeFormat('sv', { timeZone: tables.organizations[0].time_zone });
  const dayOf = (instant: string) => format.format(new Date(instant));
  const isOwn = (...sections: string[]) => sections.some((id) => user.section_ids.includes(id));

  const isMember = (id: string) =>
    isOwn(find('producers', find('producers', id)?.merged_into ?? id)?.section_id);
  const isOwnLot = (lot: any) => Boolean(lot) && (isOwn(...lot.section_ids) || isMember(lot.producer_id));

  function isOwnSite(table: string, row: any) {
    const section_id = find('facilities', row.facility_id)?.section_id;
    if (table === 'standings') return !section_id || isOwn(section_id);
    if (table === 'findings') return isOwn(section_id);
    return isOwn(section_id) || (find('inspections', row.inspection_id) ?? row).inspector_id === user.id;
  }

  function isInSections(table: string, row: any): boolean {
    if (table === 'producers') return isMember(row.id);
    if (table === 'lots') return isOwnLot(row);
    if (isOrganizations(table, row)) return true;
    if (WITH_LOT.includes(table)) return isOwnLot(find('lots', row.lot_id));
    if (table === 'claim_changes') return isOwnLot(find('lots', row.id));
    if (row.facility_id && ABOUT_SITES.includes(table)) return isOwnSite(table, row);
    if (table === 'processes') return isOwn(...row.section_ids);
    if (table === 'shipments')
      return isOwnLot(find('lots', row.lot_id)) || isOwn(find('facilities', row.to_facility)?.section_id);
    if (table === 'outside_shipments' || (table === 'submissions' && row.lot_id))
      return isOwnLot(find('lots', row.lot_id));
    if (table === 'exceptions' && !row.producer_id) return isOwnLot(find('lots', row.lot_id));
    if (table === 'recalls')
      return !(row.producer_id ?? row.plot_producer_id) || isMember(row.producer_id ?? row.plot_producer_id);
    if (table === 'cases') return row.owner_id === user.id || isMember(row.producer_id);
    if (table === 'submissions' && !row.producer_id) {
      const section = find('facilities', row.facility_id)?.section_id;
      return !section || isOwn(section);
    }
    if (table === 'imports') return row.actor_id === user.id;
    if ('agent_id' in row) return row.agent_id === user.id || isMember(row.producer_id);
    return !('producer_id' in row) || isMember(row.producer_id);
  }

  const isLotCurrent = (lot: any) =>
    lot.remaining_g > 0 ||
    lot.hold_ids.length > 0 ||
    [
      lot.made_at,
      ...tables.lot_events
        .filter(({ lot_id }) => lot_id === lot.id && lot.made_by !== 'purchase')
        .map(({ at }) => at),
    ].some((at) => dayOf(at) >= since);

  function isCurrent(table: string, row: any): boolean {
    if (table === 'lots') return isLotCurrent(row);
    if (isOrganizations(table, row)) return true;
    if (WITH_LOT.includes(table)) return isLotCurrent(find('lots', row.lot_id));
    if (table === 'claim_changes') return isLotCurrent(find('lots', row.id));
    if (table === 'inspections') return row.state === 'submitted' || row.date >= since;
    if (table === 'planned_visits')
      return row.done_on ? row.done_on >= since : !row.deleted_at || dayOf(row.deleted_at) >= since;
    if (table === 'corrective_actions')
      return ['open', 'overdue'].includes(row.state) || (row.closed_on ?? row.due) >= since;
    return (
      !['payments', 'cash_entries', 'purchase_corrections', 'submissions'].includes(table) ||
      row.date >= since
    );
  }

  return (table: string, row: any) =>
    (user.section_ids.length === 0 || isInSections(table, row)) && isCurrent(table, row);
}
