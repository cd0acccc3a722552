import { facilities, sections } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { overlaps } from '../engine/part.ts';
import { producers } from '../farms/producers/records.ts';
import { lots, processes, type Lot } from './records.ts';

type Hosted = Pick<Lot, 'section_ids' | 'facility_id'> & Partial<Pick<Lot, 'to_facility'>>;

/**
 * The sections that keep a lot or a process on their devices, beside its producer's own. They are those at whose
 * collection points it has been, or else those of the officer who made it, who would otherwise lose sight of it.
 */
function hostsOf(context: Context, hosted: Hosted, memberSection?: string | null, isNew = false): string[] {
  const visited = [hosted.facility_id, hosted.to_facility].map(
    (id) => context.get(facilities, id)?.section_id,
  );
  const hosts = [...hosted.section_ids, ...visited.flatMap((id) => id ?? [])];
  const own = context.actor.section_ids ?? [];
  const isOutOfSight = isNew && !overlaps([...hosts, memberSection ?? ''], own);
  return [...new Set(isOutOfSight ? [...hosts, ...own] : hosts)];
}

export const followHosts: Follower = {
  reads: (_type, _data, view) => void view.all(sections),
  follow(written, context) {
    if (context.all(sections).length === 0) return;
    const sectionOf = (lot?: Lot): string | null | undefined =>
      context.get(producers, lot?.producer_id)?.section_id;
    for (const write of written.of(lots)) {
      const { before, after } = write;
      if (after.org_id !== context.orgId || !changes(write, 'facility_id', 'to_facility', 'producer_id'))
        continue;
      // A voided purchase's lot names no producer any more, and stays with the section that it was bought in.
      const former = after.producer_id ? undefined : sectionOf(before);
      const hosted = former ? { ...after, section_ids: [...after.section_ids, former] } : after;
      storeVerdict(context, lots, after, {
        section_ids: hostsOf(context, hosted, sectionOf(after), !before),
      });
    }
    for (const { before, after } of written.of(processes))
      if (!before)
        storeVerdict(context, processes, after, { section_ids: hostsOf(context, after, null, true) });

    for (const write of written.of(facilities)) {
      const { id, section_id } = write.after;
      if (!write.before || !section_id || !changes(write, 'section_id')) continue;
      const there = [...context.where(lots, 'facility_id', id), ...context.where(lots, 'to_facility', id)];
      for (const lot of there.filter(({ remaining_g }) => remaining_g > 0))
        storeVerdict(context, lots, lot, { section_ids: hostsOf(context, lot) });
      for (const process of context
        .where(processes, 'state', 'open')
        .filter(({ facility_id }) => facility_id === id))
        storeVerdict(context, processes, process, { section_ids: hostsOf(context, process) });
    }
  },
};
