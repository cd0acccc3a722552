import { CRITERIA, LEGALITY_AREAS } from '@trace/domain/due-diligence/criteria';
import { Client, newId } from './client.ts';
import type { Cooperative } from './cooperative.ts';
import type { TestServer } from './server.ts';

/** The smallest file that passes for a PDF. `words` tells one from another. */
export const pdfOf = (words = 'A paper') => Buffer.from(`%PDF-1.4\n% ${words}\n%%EOF\n`);

export async function sendBytes(api: Client, method: string, path: string, body: Buffer, headers = {}) {
  const answer = await fetch(api.url + path, {
    method,
    body: new Uint8Array(body),
    headers: { authorization: `Bearer ${api.token}`, 'content-type': 'application/octet-stream', ...headers },
  });
  return { status: answer.status, body: await answer.json() };
}

export async function addDocument(api: Client, title: string, fields: object = {}) {
  const { file_key } = (await sendBytes(api, 'PUT', '/api/documents/file', pdfOf(title))).body;
  return api.create('document', { kind: 'permit', title, file_key, ...fields });
}

export const addGoods = ({ api }: Cooperative, name: string, hs_code?: string) =>
  api.create('commodity', { name, unit: 'kg', hs_code });

export async function setCode({ api }: Cooperative, id: string, hs_code: string | null) {
  const { version } = await api.get(`/api/commodities/${id}`);
  return api.send('commodity.update', { id, base_version: version, hs_code });
}

/** A business whose `cocoa` has the code of beans. */
export async function cocoaBusiness(server: TestServer, fields?: object) {
  const business = await server.cooperative(fields);
  await setCode(business, business.cocoa, '1801');
  return business;
}

export const takeIn = async (
  { api, point }: Cooperative,
  commodity_id: string,
  qty: number,
  fields: object = {},
) =>
  (
    await api.apply('lot.intake', {
      lot_id: newId(),
      facility_id: point,
      commodity_id,
      qty,
      supplier: 'Importer',
      ...fields,
    })
  ).lot_id;

/** Makes goods of these inputs, and loses none of their mass. */
export async function make({ api, point }: Cooperative, commodity_id: string, ...inputs: [string, number][]) {
  const lot_id = newId();
  await api.apply('lot.transform', {
    facility_id: point,
    inputs: inputs.map(([id, qty]) => ({ lot_id: id, qty })),
    outputs: [{ lot_id, commodity_id, qty: inputs.reduce((total, [, qty]) => total + qty, 0) }],
  });
  return lot_id;
}

/** Cites a document for each area of law, and finds no concern under any criterion. */
export const answerAll = (api: Client, lot_id: string, document_id: string) =>
  api.apply('risk_assessment.answer', {
    lot_id,
    legality: Object.fromEntries(LEGALITY_AREAS.map((area) => [area, { document_ids: [document_id] }])),
    judgements: Object.fromEntries(
      CRITERIA.map((each) => [each, { risk: 'negligible', note: 'Looked into.' }]),
    ),
  });

export const diligenceOf = (api: Client, lot_id: string) => api.get(`/api/lots/${lot_id}/due-diligence`);

export const sign = async (api: Client, lot_id: string, fields: object = {}) =>
  api.request('POST', `/api/lots/${lot_id}/due-diligence/signature`, {
    conclusion: 'negligible',
    signer_name: 'Nora Claes',
    signer_function: 'Compliance lead',
    seen: (await diligenceOf(api, lot_id)).digest,
    ...fields,
  });

export async function setRole(api: Client, eudr_role: string) {
  const { version } = await api.get(`/api/organizations/${api.orgId}`);
  await api.apply('organization.update', { id: api.orgId, base_version: version, eudr_role });
}
