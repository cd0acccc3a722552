import { makePartners, type Cooperative } from './cooperative.ts';
import type { TestServer } from './server.ts';

/** Each is the partner of the next. */
export async function businesses(server: TestServer, ...names: string[]) {
  const all: Cooperative[] = [];
  for (const name of names) all.push(await server.cooperative({ name }));
  for (const [index, buyer] of all.slice(1).entries()) await makePartners(all[index].api, buyer.api);
  return all;
}

/** Publishes a standard, and makes the producers compliant under it. */
export async function certify({ api }: Cooperative, name: string, custody: string, producers: string[]) {
  const standard_id = await api.create('standard', { name, version: '1', custody });
  await api.create('requirement', { standard_id, code: '1', text: 'Shade trees stand on the plot.' });
  await api.apply('standard.publish', { standard_id });
  for (const producer_id of producers)
    await api.apply('producer.set_status', {
      producer_id,
      standard_id,
      status: 'compliant',
      reason: 'Farm visit',
    });
  return standard_id;
}
