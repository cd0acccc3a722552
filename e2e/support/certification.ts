import { newId, type Client } from './client.ts';
import type { Cooperative } from './cooperative.ts';
import type { TestServer } from './server.ts';

export const dayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** Publishes a standard whose first requirement is critical. */
export async function publishStandard(
  author: Client,
  fields: object = {},
  texts = ['No child labour', 'Fair wages', 'Shade trees'],
) {
  const id = await author.create('standard', { name: 'Fair Canopy', version: '1.0', ...fields });
  const requirements: string[] = [];
  for (const [index, text] of texts.entries())
    requirements.push(
      await author.create('requirement', {
        standard_id: id,
        code: `R${index + 1}`,
        text,
        critical: index === 0,
        level: 1,
        position: index + 1,
      }),
    );
  await author.apply('standard.publish', { standard_id: id });

  /** `values` has one word for each requirement. */
  const inspection = (producer_id: string, values: string, date = dayFromNow(0)) => ({
    id: newId(),
    producer_id,
    standard_id: id,
    date,
    answers: values.split(' ').map((value, index) => ({ requirement_id: requirements[index], value })),
  });
  async function inspect(
    { api }: Cooperative,
    producer: string,
    values: string,
    status?: string,
    date?: string,
  ) {
    const { id: inspection_id } = await api.apply('inspection.submit', inspection(producer, values, date));
    if (status) await api.apply('inspection.approve', { inspection_id, status });
    return inspection_id;
  }
  /** `from` and `until` count days from today. */
  const certify = (group: Client, number: string, from: number, until: number) =>
    group.create('certificate', {
      standard_id: id,
      number,
      body: 'Verita',
      valid_from: dayFromNow(from),
      valid_until: dayFromNow(until),
    });
  return { id, requirements, inspection, inspect, certify };
}

export const grant = async (from: Client, to: Client, scope: string, expires = dayFromNow(30)) =>
  (await from.apply('share.grant', { id: newId(), to_org_id: to.orgId, scope, expires })).id;

export async function certifiedGroup(server: TestServer, fields?: object) {
  const coop = await server.cooperative(fields);
  return { coop, api: coop.api, standard: await publishStandard(coop.api) };
}
