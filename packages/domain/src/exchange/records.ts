import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { coded, input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { geometrySchema } from '../farms/plots/geometry.ts';
import { isGtin } from '../values/gs1.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';

export const gtinInput = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(isGtin, coded('gtin_invalid'));

/** How a brand presents the lots of one of its commodities on their public pages. */
export const products = defineRecord({
  name: 'products',
  columns: {
    commodity_id: open(column.id, msg('Commodity'), input.id),
    name: open(column.text, msg('Name'), input.name),
    gtin: open(optional(column.text), msg('GTIN'), gtinInput.nullish()),
    photo_key: open(optional(column.photo), msg('Photo'), photoKeySchema.nullish()),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  indexes: ['commodity_id'],
  searchable: ['name'],
});
export type Product = Row<typeof products>;

/** A plot on the word of a supplier outside the platform: behind an intake, or in a file that is kept for the next ones. */
export const supplierPlots = defineRecord({
  name: 'supplier_plots',
  columns: {
    lot_id: open(optional(column.id)),
    file_id: open(optional(column.id)),
    ref: personal(column.text),
    country: open(column.text),
    producer_name: personal(optional(column.text)),
    geometry: personal(column.json(geometrySchema)),
    area_ha: open(column.real),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id', 'file_id'],
});

/** The certificate on which an intake's claim rests, on the word of its supplier. */
export const supplierCertificates = defineRecord({
  name: 'supplier_certificates',
  columns: {
    lot_id: open(column.id),
    /** A standard's `family_id`. */
    standard_id: open(column.id),
    number: open(column.text),
    body: open(column.text),
    valid_from: open(column.day),
    valid_until: open(column.day),
    photo_key: open(optional(column.photo)),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});

/** A due diligence statement that was filed with the EU for a lot. */
export const statements = defineRecord({
  name: 'statements',
  columns: {
    lot_id: open(column.id, msg('Lot'), input.id),
    reference_number: open(column.text, msg('Reference number'), input.text(14).toUpperCase()),
    verification_number: open(column.text, msg('Verification number'), input.code),
    net_mass_kg: open(optional(column.real), msg('Net mass declared'), input.kg.nullish()),
    is_suppliers: open(
      withDefault(column.boolean, false),
      msg('The supplier filed it'),
      z.boolean().optional(),
    ),
  },
  readers: LOT_ROLES,
  indexes: ['lot_id'],
});
export type Statement = Row<typeof statements>;
