import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { orgOfPhoto } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';
import { brands } from './records.ts';

export const brandCommands = plainCommands({
  noun: 'brand',
  labels: { create: msg('Brand set up'), update: msg('Brand edited') },
  record: brands,
  roles: ['admin'],
  module: 'traceability',
  fields: inputsOf(brands),
  reads: (_, view) => void view.all(brands),
  settle(fields, context) {
    if (context.all(brands).some(({ id, deleted_at }) => id !== fields.id && !deleted_at))
      refuse('brand_exists');
    // Only the organization's own photo is taken, since the public page shows it to anyone.
    if (fields.photo_key && orgOfPhoto(fields.photo_key) !== context.orgId)
      refuseValue('photo_key', 'own_file');
    return fields;
  },
});
