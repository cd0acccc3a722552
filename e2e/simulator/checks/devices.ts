import assert from 'node:assert/strict';
import { readableColumns } from '@trace/domain/engine/clearance';
import { RECORDS } from '@trace/domain/modules';
import { modelOfPart } from '../model/parts.ts';
import type { Phone } from '../phone.ts';
import type { Image } from '../storage.ts';
import type { World } from '../world.ts';

const contentsOf = (phone: Phone) => RECORDS.map(({ name }) => phone.storedRows(name));

/** Once its user gives up what the server did not take, a device holds its part of the server, as far as its roles read. */
export async function checkDevices(world: World, blank: Image) {
  for (const orgId of world.orgIds) {
    const phones = world.phones.filter(({ login }) => login.org_id === orgId);
    const fresh = await world.openPhone(phones[0].login, blank);
    assert(await world.sync(fresh));
    assert(await fresh.device.reachBack('1900-01-01'));
    const pulled = contentsOf(fresh);
    const tables: Record<string, any[]> = {};
    for (const { name } of RECORDS) tables[name] = await fresh.rows(name);
    await fresh.device.close();

    for (const phone of phones) {
      for (const { id } of await phone.entries('waiting', 'held', 'conflict')) await phone.device.discard(id);
      const user = tables.users.find(({ id }) => id === phone.login.user_id);
      const { roles } = user;
      const isInPart = modelOfPart(tables, user, phone.device.status.held?.since);
      const borrowed = new Set((await phone.rows('borrowed')).map(({ record, id }) => record + id));
      for (const [index, stored] of contentsOf(phone).entries()) {
        const record = RECORDS[index];
        const held = stored.filter(({ id }) => !borrowed.has(record.name + id));
        const part = pulled[index].filter((_, place) => isInPart(record.name, tables[record.name][place]));
        const readable = readableColumns(record, roles);
        const hidden = readableColumns(record, ['admin']).filter((name) => !readable.includes(name));
        const blanks = Object.fromEntries(hidden.map((name) => [name, null]));
        const expected = readable.length > 0 ? part.map((row) => ({ ...row, ...blanks })) : [];
        // Comparing text is several times quicker, and the assertion then says where they differ.
        if (JSON.stringify(held) !== JSON.stringify(expected))
          assert.deepEqual({ [record.name]: held.map((row) => ({ ...row })) }, { [record.name]: expected });
      }
    }
  }
}
