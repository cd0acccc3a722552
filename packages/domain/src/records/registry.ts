import { CERTIFICATION_RECORDS, standings } from '../certification/records.ts';
import { customFields } from '../custom-fields/records.ts';
import { EUDR_RECORDS } from '../eudr/records.ts';
import { PAYMENT_RECORDS } from '../payments/records.ts';
import { LOT_RECORDS } from '../lots/records.ts';
import { ORGANIZATION_RECORDS } from '../organizations/records.ts';
import { plots } from '../plots/records.ts';
import { erasures, producers } from '../producers/records.ts';
import { PROJECT_RECORDS } from '../projects/records.ts';
import { seasons } from '../seasons/records.ts';
import type { RecordType, Row } from './record-type.ts';

/** In the order of a first sync: what a user needs soonest comes first. */
export const RECORDS = [
  ...ORGANIZATION_RECORDS,
  customFields,
  // Before producers, so that a device cut off in its first sync knows of any suspension of those it has.
  standings,
  producers,
  plots,
  seasons,
  ...CERTIFICATION_RECORDS,
  ...LOT_RECORDS,
  ...PAYMENT_RECORDS,
  ...PROJECT_RECORDS,
  erasures,
  ...EUDR_RECORDS,
] as const;

type Declared = (typeof RECORDS)[number];

/** Each table's row type by name, for the query builders of server and device. */
export type Tables = { [R in Declared as R['name']]: Row<R> };

const byName = new Map<string, RecordType>(RECORDS.map((record) => [record.name, record]));

export const recordNamed = (name: string): RecordType | undefined => byName.get(name);
