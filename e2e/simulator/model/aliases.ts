/** The changes with each id of a merged producer, or of a device's stand-in for an own lot, replaced by the one it stands for. */
export function followAliases<Change extends { type: string; data: any }>(changes: Change[]): Change[] {
  const [aliases, transferred] = [new Map<string, string>(), new Set<string>()];
  const current = (value: any): any => (aliases.has(value) ? current(aliases.get(value)) : value);
  return changes.map((change) => {
    const { type } = change;
    const data = JSON.parse(JSON.stringify(change.data), (_, value) => current(value));
    if (type === 'producer.merge') aliases.set(data.from_id, data.into_id);
    if (type === 'lot.transfer') transferred.add(data.new_lot_id ?? data.lot_id);
    if (type === 'lot.close_day' && data.to_facility)
      for (const { lot_id } of data.loads) transferred.add(lot_id);
    if (type === 'lot.cancel') transferred.delete(data.lot_id);
    if (type === 'lot.receive' && transferred.delete(data.lot_id) && data.new_lot_id) {
      aliases.set(data.new_lot_id, data.lot_id);
      delete data.new_lot_id;
    }
    return { ...change, data };
  });
}
