import { z } from 'zod';
import { FIELD_ROLES, LOT_ROLES } from '../organizations/roles.ts';
import { geometrySchema } from '../plots/geometry.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

/** A plot behind an intake, on the word of a supplier outside the platform. */
export const supplierPlots = defineRecord({
  name: 'supplier_plots',
  columns: {
    lot_id: column.id,
    ref: column.text,
    country: column.text,
    producer_name: optional(column.text),
    geometry: column.json(geometrySchema),
    area_ha: column.real,
  },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});

/** The certificate on which an intake's claim rests, on the word of its supplier. */
export const supplierCertificates = defineRecord({
  name: 'supplier_certificates',
  columns: {
    lot_id: column.id,
    /** A standard's `family_id`. */
    standard_id: column.id,
    number: column.text,
    body: column.text,
    valid_from: column.day,
    valid_until: column.day,
    photo_key: optional(column.text),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});

/** A manager's decision on a plot. It holds while the boundary is the same and no more is found than was seen. */
export const overrules = defineRecord({
  name: 'overrules',
  columns: {
    plot_id: column.id,
    /** A supplier's plot has none. */
    producer_id: optional(column.id),
    result: column.oneOf(['clear', 'loss']),
    reason: column.text,
    photo_keys: withDefault(column.json(z.array(z.string())), []),
    geometry: column.json(geometrySchema),
    area_ha: column.real,
    loss_ha: column.real,
    protected_ha: column.real,
    actor_id: optional(column.id),
  },
  readers: FIELD_ROLES,
  indexes: ['plot_id', 'producer_id'],
});

/** A due diligence statement that was filed with the EU for a lot. */
export const statements = defineRecord({
  name: 'statements',
  columns: { lot_id: column.id, reference_number: column.text, verification_number: column.text },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});
export type Statement = Row<typeof statements>;

export const EUDR_RECORDS = [supplierPlots, supplierCertificates, overrules, statements] as const;
