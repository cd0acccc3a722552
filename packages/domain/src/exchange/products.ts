import { commodities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { orgOfPhoto } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';
import { products } from './records.ts';

export const productCommands = plainCommands({
  noun: 'product',
  labels: {
    create: msg('New product page'),
    update: msg('Product page edited'),
    archive: msg('Product page archived'),
  },
  record: products,
  roles: ['admin'],
  module: 'traceability',
  fields: inputsOf(products),
  settle(fields, context) {
    needLive(context, commodities, fields.commodity_id, 'commodity_id');
    if (
      context
        .where(products, 'commodity_id', fields.commodity_id)
        .some(({ id, deleted_at }) => id !== fields.id && !deleted_at)
    )
      refuse('product_exists', { field: 'commodity_id' });
    // Only the organization's own photo is taken, since the public page shows it to anyone.
    if (fields.photo_key && orgOfPhoto(fields.photo_key) !== context.orgId)
      refuseValue('photo_key', 'own_file');
    return fields;
  },
});
