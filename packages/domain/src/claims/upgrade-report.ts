import { exceptions } from '../base/exceptions/records.ts';
import { changes, type Follower, type Write } from '../engine/follower.ts';
import type { RecordType } from '../engine/record-type.ts';
import { producers } from '../farms/producers/records.ts';
import { claimChanges, lots, purchases, reworks, type Purchase } from '../ledger/records.ts';
import { idFromName } from '../values/ids.ts';
import { sum, toGrams, toKg } from '../values/quantity.ts';

const certifiedGrams = ({ net_g, certified_share }: Purchase): number => Math.round(net_g * certified_share);

/** Adds up, in one exception for the manager, what the new rules have changed in each step of an upgrade's rework. */
export const reportUpgrade: Follower = {
  follow(written, context) {
    const upgrade = written.of(reworks).find(({ after }) => after.cause === 'upgrade')?.after;
    if (!upgrade) return;
    const own = <R extends RecordType>(record: R): Write<R>[] =>
      written.of(record).filter(({ after }) => after.org_id === context.orgId);
    const reclaimed = own(purchases).filter((write) => changes(write, 'certified_share', 'claims'));
    const gains = reclaimed.map(
      ({ before, after }) => certifiedGrams(after) - certifiedGrams(before ?? after),
    );
    const found = {
      statuses: own(producers).filter((write) => changes(write, 'status')).length,
      purchases: reclaimed.length,
      lost: toKg(sum(gains, (grams) => Math.max(0, -grams))),
      gained: toKg(sum(gains, (grams) => Math.max(0, grams))),
      lots: own(claimChanges).filter(({ before }) => !before).length,
      holds: own(lots).filter((write) => changes(write, 'hold_ids')).length,
    };
    if (!Object.values(found).some(Boolean)) return;
    const id = idFromName(`upgrade ${upgrade.id}`);
    const stored = context.get(exceptions, id);
    const details = Object.fromEntries(
      Object.entries(found).map(([name, amount]) => [
        name,
        toKg(toGrams(amount + Number(stored?.details[name] ?? 0))),
      ]),
    );
    if (stored) context.update(exceptions, id, { details });
    else context.insert(exceptions, { id, kind: 'claims_recomputed', change_id: context.changeId, details });
  },
};
