import { daysAfter } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import type { DocumentRecord } from './records.ts';

type Dated = Pick<DocumentRecord, 'valid_from' | 'valid_until'>;

export const isValidOn = ({ valid_from, valid_until }: Dated, day: string): boolean =>
  (valid_from ?? day) <= day && day <= (valid_until ?? day);

type Renewable = Pick<DocumentRecord, 'kind' | 'valid_until' | 'remind_days'> & Partial<DocumentRecord>;

const subjectKey = (each: Renewable): string =>
  [
    each.kind,
    each.facility_id,
    each.producer_id,
    each.plot_id,
    each.lot_id,
    each.shipment_id,
    each.supplier_id,
  ].join();

/** The documents that end soon or have ended, soonest first. A later one of the same kind and subject is its renewal. */
export function dueForRenewal<Each extends Renewable>(all: readonly Each[], today: string): Each[] {
  const dated = all.filter(({ deleted_at, valid_until }) => !deleted_at && valid_until);
  dated.sort((a, b) => compareKeys(a.valid_until ?? '', b.valid_until ?? ''));
  const lastEnds = new Map(dated.map((each) => [subjectKey(each), each.valid_until]));
  return dated.filter(
    (each) =>
      each.valid_until === lastEnds.get(subjectKey(each)) &&
      (each.valid_until ?? '') <= daysAfter(today, each.remind_days),
  );
}
