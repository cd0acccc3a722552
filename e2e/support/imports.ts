import type { Client } from './client.ts';
import type { TestServer } from './server.ts';

/** Imports a file through the API. `codes` lists what was refused. */
export async function sendFile(api: Client, path: string, body: string | Uint8Array) {
  const response = await fetch(`${api.url}/api/imports/${path}`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${api.token}` },
  });
  const report: any = await response.json();
  if (!response.ok) throw new Error(JSON.stringify(report));
  return {
    ...report,
    codes: report.rows.flatMap(({ problems }: any) => problems.map(({ code }: any) => code)),
  };
}

/** A cooperative with one member, and a short way to import lines of CSV into it. */
export async function importOffice(server: TestServer) {
  const coop = await server.cooperative();
  const { api } = coop;
  const { id: producerId, code } = await api.get(`/api/producers/${await coop.addProducer('Aya')}`);
  const query = `commodity_id=${coop.cocoa}&facility_id=${coop.point}&currency=XOF`;
  const send = (path: string, ...lines: string[]) =>
    sendFile(api, `${path}${path.includes('?') ? '&' : '?'}${query}`, lines.join('\n'));
  const undo = (id: string, isDry = false) => api.ok('POST', `/api/imports/${id}/undo?dry_run=${isDry}`);
  return { coop, api, producerId, code, send, undo };
}
