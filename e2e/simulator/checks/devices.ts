import assert from 'node:assert/strict';
import { readableColumns } from '@trace/domain/engine/clearance';
import { RECORDS } from '@trace/domain/modules';
import type { Phone } from '../phone.ts';
import type { Image } from '../storage.ts';
import type { World } from '../world.ts';

const contentsOf = (phone: Phone) => RECORDS.map(({ name }) => phone.storedRows(name));

/** Once its user gives up what the server did not take, a device holds what a new one pulls, as far as its roles read. */
export async function checkDevices(world: World, blank: Image) {
  for (const orgId of world.orgIds) {
    const phones = world.phones.filter(({ login }) => login.org_id === orgId);
    const fresh = await world.openPhone(phones[0].login, blank);
    assert(await world.sync(fresh));
    const [pulled, users] = [contentsOf(fresh), await fresh.rows('users')];
    await fresh.device.close();

    for (const phone of phones) {
      for (const { id } of await phone.entries('waiting', 'held', 'conflict')) await phone.device.discard(id);
      const { roles } = users.find(({ id }) => id === phone.login.user_id);
      for (const [index, held] of contentsOf(phone).entries()) {
        const record = RECORDS[index];
        const readable = readableColumns(record, roles);
        const hidden = readableColumns(record, ['admin']).filter((name) => !readable.includes(name));
        const blanks = Object.fromEntries(hidden.map((name) => [name, null]));
        const expected = readable.length > 0 ? pulled[index].map((row) => ({ ...row, ...blanks })) : [];
        // Comparing text is several times quicker, and the assertion then says where they differ.
        if (JSON.stringify(held) !== JSON.stringify(expected))
          assert.deepEqual({ [record.name]: held.map((row) => ({ ...row })) }, { [record.name]: expected });
      }
    }
  }
}
