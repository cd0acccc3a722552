// Printed labels and cards are tried in the browser, in camera.spec.ts.
import { execFileSync, spawnSync } from 'node:child_process';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { writePaymentRun } from '../../packages/formats/src/payments/payment-run.ts';
import { publishStandard } from '../support/certification.ts';
import { SQUARE } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

/** A formula, markup, the end of a PDF string and of an XML section, and a translation's placeholder. */
const TRAP = `=1+1"><x-trap>) /JS (]]>{{link}}$t(a)'&`;

const server = await startServer();
afterAll(() => server.stop());
const coop = await server.cooperative({ name: TRAP });
const { api } = coop;
const commodity_id = await api.create('commodity', { name: TRAP, unit: 'kg' });
await api.create('product', { commodity_id, name: TRAP });
await api.create('custom_field', { applies_to: 'producers', key: 'trap', label: TRAP, kind: 'text' });
const standard = await publishStandard(api, { name: TRAP });
const producer_id = await coop.addProducer(TRAP, undefined, {
  code: TRAP,
  village: TRAP,
  region: TRAP,
  group: TRAP,
  custom: { trap: TRAP },
});
await standard.inspect(coop, producer_id, 'yes yes yes', 'compliant');
const plot_id = await api.create('plot', { producer_id, commodity_id, ref: TRAP, geometry: SQUARE });
const facility_id = await api.create('facility', { name: TRAP, kind: 'warehouse' });
const lot = await coop.buy(producer_id, 5, {
  commodity_id,
  plot_id,
  facility_id,
  grade: TRAP,
  lot_code: TRAP,
  receipt_no: TRAP,
});
await api.apply('lot.dispatch', { lot_id: lot, buyer: TRAP });

async function download(path: string) {
  const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${api.token}` } });
  expect([path, response.status]).toEqual([path, 200]);
  expect(response.headers.get('content-disposition') ?? '').toMatch(/^(attachment; filename="[\w.-]+")?$/);
  return Buffer.from(await response.arrayBuffer());
}

function expectText(markup: string, type: string) {
  const document = new DOMParser().parseFromString(markup, type as 'text/xml');
  expect(document.getElementsByTagName('x-trap')).toHaveLength(0);
  expect(document.documentElement!.textContent).toContain(TRAP);
}

function expectNoFormula(csv: Uint8Array) {
  const cells = Papa.parse<string[]>(strFromU8(csv)).data.flat();
  expect(cells).toContain(`'${TRAP}`);
  expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
}

const exportPaths = Object.keys((await api.get('/openapi.json')).paths).filter((path) =>
  /^\/api\/exports\/.*(csv|xlsx|kml)$/.test(path),
);

test('on the public page', async () => {
  expectText(String(await download(`/t/${lot}`)), 'text/html');
});

test.each(exportPaths)('in %s', async (path) => {
  const file = await download(path);
  if (path.endsWith('csv')) return expectNoFormula(file);
  if (path.endsWith('kml')) return expectText(String(file), 'text/xml');
  const parts = unzipSync(file);
  const sheets = Object.keys(parts).filter((name) => name.startsWith('xl/worksheets/'));
  expectText(
    sheets.map((name) => strFromU8(parts[name])).find((xml) => xml.includes('x-trap')) ?? '',
    'text/xml',
  );
  for (const part of Object.values(parts)) expect(strFromU8(part)).not.toMatch(/<f[ >]|<x-trap/);
});

test('in a payment run', () => {
  expectNoFormula(
    writePaymentRun('RUN-1', [{ code: TRAP, name: TRAP, number: TRAP, amount: '5', currency: 'XOF' }]),
  );
});

test('in a dossier', async ({ skip }) => {
  skip(Boolean(spawnSync('pdftotext', ['-v']).error), 'pdftotext is not installed');
  const input = await download(`/api/lots/${lot}/eudr.pdf`);
  expect(String(execFileSync('pdftotext', ['-', '-'], { input }))).toContain(TRAP);
  expect(String(execFileSync('pdfinfo', ['-'], { input }))).toMatch(/^JavaScript: +no$/m);
});

test('in mail, which is plain text, and whose headers hold nothing that a user wrote but the address', async () => {
  const id = await api.create('user', { name: TRAP, email: 'new@example.org', roles: ['admin'] });
  await api.ok('POST', `/api/users/${id}/invitation`);
  expect(server.inbox.at(-1)).toEqual({
    to: 'new@example.org',
    subject: 'You are invited to Commodity Trace',
    text: expect.stringContaining(TRAP),
  });
  const smuggled = await api.request('POST', '/auth/link', { email: 'a@example.org\r\nBcc: b@example.org' });
  expect(smuggled.status).toBe(400);
});
