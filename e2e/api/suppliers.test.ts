import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_DOCUMENT_BYTES } from '@trace/domain/documents/records';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { businesses } from '../support/businesses.ts';
import { dayFromNow } from '../support/certification.ts';
import { Client, newId } from '../support/client.ts';
import { farm, furnish, makePartners, sell, type Cooperative } from '../support/cooperative.ts';
import { addDocument, addGoods, cocoaBusiness, make, pdfOf, sendBytes, takeIn } from '../support/desk.ts';
import { box, CLEARED, STANDING, writeLossYears } from '../support/rasters.ts';
import { startServer } from '../support/server.ts';

const folder = mkdtempSync(join(tmpdir(), 'forest-'));
const server = await startServer();
await TASKS.addDataset(server.services, {
  kind: 'loss',
  name: 'Loss',
  path: writeLossYears(join(folder, 'loss.tif')),
});
afterAll(() => server.stop().then(() => rmSync(folder, { recursive: true })));

const anyone = new Client(server.url);
const newBuyer = () => cocoaBusiness(server, { type: 'processor', country: 'BE' });
const PLOTS = [{ ref: 'N-1', country: 'GH', geometry: STANDING }];
const sourcing = ({ api }: Cooperative, query = '') => api.get(`/api/dashboards/sourcing${query}`);

async function invite(api: Client, fields: object = {}) {
  const invitation = {
    id: newId(),
    invitee: 'supplier',
    name: 'Nyame Union',
    expires: dayFromNow(7),
    ...fields,
  };
  const { url } = await api.ok('POST', '/api/invitations', invitation);
  return { id: invitation.id, token: new URL(url).searchParams.get('token')! };
}

let founded = 0;
const found = (token: string, type = 'producer_org', by = anyone) =>
  by.request('POST', '/auth/invitation/organization', {
    token,
    organization: {
      name: 'Nyame Union',
      code: `NY${++founded}`,
      type,
      country: 'GH',
      admin_name: 'Efua',
      admin_email: 'efua@example.org',
    },
  });

describe('suppliers', () => {
  test('a name makes one record however it is typed, which keeps its plots for the next delivery', async () => {
    const buyer = await newBuyer();
    await takeIn(buyer, buyer.cocoa, 10, { supplier: 'Société Kablan', plots: PLOTS });
    const second = await takeIn(buyer, buyer.cocoa, 20, {
      supplier: 'SOCIETE KABLAN',
      uses_plots_on_file: true,
    });
    const [supplier, ...others] = await buyer.api.list('suppliers');
    expect([supplier, others]).toMatchObject([{ name: 'Société Kablan', plot_count: 1 }, []]);
    await buyer.api.apply('supplier.file_plots', {
      supplier_id: supplier.id,
      plots: [{ ...PLOTS[0], geometry: CLEARED }],
    });
    const third = await takeIn(buyer, buyer.cocoa, 30, { supplier: supplier.name, uses_plots_on_file: true });
    const isReady = async (id: string) => (await buyer.api.get(`/api/lots/${id}/eudr`)).ready;
    expect([await isReady(second), await isReady(third)]).toEqual([true, false]);
  });

  test('a merge adds two records up and can be undone, and an intake moves to its right supplier', async () => {
    const buyer = await newBuyer();
    const lot_id = await takeIn(buyer, buyer.cocoa, 10, { supplier: 'Kablan' });
    await takeIn(buyer, buyer.cocoa, 20, { supplier: 'Kablan SARL' });
    const bought = async () => (await sourcing(buyer)).suppliers.map(({ name, kg }: any) => `${name} ${kg}`);
    const [into_id, from_id] = (await sourcing(buyer)).suppliers.map(({ id }: any) => id);
    await buyer.api.apply('supplier.merge', { from_id, into_id });
    await takeIn(buyer, buyer.cocoa, 5, { supplier: 'Kablan' });
    expect(await bought()).toEqual(['Kablan SARL 35']);
    await buyer.api.apply('supplier.restore', { id: from_id });
    expect(await bought()).toEqual(['Kablan SARL 25', 'Kablan 10']);
    await buyer.api.apply('lot.correct_supplier', { lot_id, supplier_id: into_id, reason: 'Misread' });
    expect(await bought()).toEqual(['Kablan SARL 35', 'Kablan 0']);
  });
});

describe('links', () => {
  test('a supplier founds its organization as a partner, once, and finds what was asked of it', async () => {
    const buyer = await newBuyer();
    const { token } = await invite(buyer.api);
    const [{ id: supplier_id }] = await buyer.api.list('suppliers');
    const id = await buyer.api.create('supplier_request', {
      supplier_id,
      topic: 'legality',
      text: 'Your licence',
    });
    expect((await found(token, 'auditor')).body.code).toBe('invitation_for_other_kind');
    const { body: session } = await found(token);
    expect((await found(token)).body.code).toBe('invitation_ended');

    const coop = await furnish(new Client(server.url, session.token, session.org_id));
    await sell(coop, buyer, (await farm(coop, 'Awa', STANDING)).lot_id);
    expect((await sourcing(buyer)).suppliers).toMatchObject([
      { id: supplier_id, org_id: session.org_id, kg: 100 },
    ]);
    expect(await coop.api.list('supplier_requests')).toMatchObject([
      { id, direction: 'in', text: 'Your licence' },
    ]);
    expect((await coop.api.send('supplier_request.review', { id, state: 'closed' })).status).toBe(403);
    await coop.api.apply('supplier_request.answer', { id, answer: 'It is among our documents.' });
    expect(await buyer.api.get(`/api/supplier_requests/${id}`)).toMatchObject({ state: 'answered' });
  });

  test('auditing bodies and standard setters join the same way, and an existing organization accepts', async () => {
    const { api } = await newBuyer();
    for (const invitee of ['auditor', 'standard_body'])
      expect((await found((await invite(api, { invitee })).token, invitee)).status).toBe(200);
    expect(await api.list('partners')).toEqual([]);
    const trader = await server.createOrg({ type: 'trader' });
    await trader.ok('POST', '/api/invitations/accept', { token: (await invite(api)).token });
    expect(await trader.list('partners')).toMatchObject([{ added_by_us: true, added_by_them: true }]);
  });

  test('a link ends when it is revoked or its day has passed, and the operator can stop founding', async () => {
    const { api } = await newBuyer();
    const [revoked, expired] = [await invite(api), await invite(api)];
    await api.apply('invitation.revoke', { id: revoked.id });
    await server.services.db
      .updateTable('invitations')
      .set({ expires: dayFromNow(-2) })
      .where('id', '=', expired.id)
      .execute();
    for (const { token } of [revoked, expired]) {
      expect((await found(token)).body.code).toBe('invitation_ended');
      const sent = await sendBytes(anyone, 'POST', '/auth/invitation/file', pdfOf(), {
        'x-invitation': token,
      });
      expect(sent.body.code).toBe('invitation_ended');
    }
    await expect(invite(api, { expires: dayFromNow(100) })).rejects.toThrow('invitation_days');

    const closed = await startServer({ FOUNDING_BY_LINK: 'false' });
    onTestFinished(() => closed.stop());
    const { token } = await invite(await closed.createOrg());
    expect((await found(token, 'trader', new Client(closed.url))).body.code).toBe('founding_is_off');
  });

  test('without an account, a supplier sends plots, papers and answers, and sees only what it sent', async () => {
    const buyer = await newBuyer();
    const { api } = buyer;
    const definition = { items: [{ type: 'integer', name: 'members', label: { '': 'How many members?' } }] };
    const form_id = await api.create('form', { name: 'Onboarding', about: 'supplier', definition });
    await api.apply('form.publish', { id: form_id });
    const { token } = await invite(api, { form_id });
    const [{ id: supplier_id }] = await api.list('suppliers');
    const note = await addDocument(api, 'Our own note on them', { supplier_id });
    const id = await api.create('supplier_request', { supplier_id, topic: 'plots' });
    const headers = { 'x-invitation': token, 'content-type': 'application/json' };
    const send = (path: string, body: object) =>
      sendBytes(anyone, 'POST', `/auth/invitation/${path}`, Buffer.from(JSON.stringify(body)), headers);

    const { file_key } = (
      await sendBytes(anyone, 'POST', '/auth/invitation/file', pdfOf(), { 'x-invitation': token })
    ).body;
    for (const [path, body] of [
      ['plots', { plots: PLOTS }],
      ['documents', { kind: 'permit', title: 'Licence', file_key, valid_until: dayFromNow(10) }],
      ['replies', { id, answer: 'Sent today.' }],
      ['answers', { answers: { members: '410' } }],
      ['answers', { answers: { members: '401' } }],
    ] as const)
      expect([path, await send(path, body)]).toMatchObject([path, { status: 200 }]);
    expect((await send('withdrawals', { id: note })).status).toBe(404);
    expect((await anyone.ok('POST', '/auth/invitation', { token })).desk).toMatchObject({
      plot_count: 1,
      documents: [{ title: 'Licence' }],
      requests: [{ state: 'answered' }],
      form: { is_answered: true },
    });
    expect(await api.list('submissions')).toMatchObject([
      { supplier_id, answers_personal: { members: '401' } },
    ]);
    await takeIn(buyer, buyer.cocoa, 50, { supplier: 'Nyame Union', uses_plots_on_file: true });
    expect(await sourcing(buyer)).toMatchObject({
      total: { clear_share: 1 },
      expiring: [{ title: 'Licence' }],
    });
  });
});

describe('documents', () => {
  test('only a PDF or a picture within the limit is kept, and it is given as a download that cannot run', async () => {
    const { api } = await newBuyer();
    const put = (bytes: Buffer) => sendBytes(api, 'PUT', '/api/documents/file', bytes);
    expect((await put(Buffer.from('<svg onload="alert(1)"/>'))).body.code).toBe('not_a_document');
    expect((await put(Buffer.concat([pdfOf(), Buffer.alloc(MAX_DOCUMENT_BYTES)]))).status).toBe(413);
    const id = await addDocument(api, 'Licence');
    const answer = await fetch(`${api.url}/api/documents/${id}/file`, {
      headers: { authorization: `Bearer ${api.token}` },
    });
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringMatching(/^sandbox/),
      'x-content-type-options': 'nosniff',
    });
    expect(Buffer.from(await answer.arrayBuffer())).toEqual(pdfOf('Licence'));
  });

  test("only what its owner lets travel reaches a buyer, and a farmer's only with the farmer's name", async () => {
    const [coop, trader, maker] = await businesses(server, 'Coop', 'Trader', 'Maker');
    const { producer_id, plot_id, lot_id } = await farm(coop, 'Awa', STANDING);
    const kept = await addDocument(coop.api, 'Kept');
    await addDocument(coop.api, 'Licence', { travels: true });
    await addDocument(coop.api, 'Analysis', { lot_id, travels: true });
    const title = await addDocument(coop.api, 'Land title', { plot_id, travels: true });
    const titlesOn = async ({ api }: Cooperative, id: string) =>
      (await api.get(`/api/lots/${id}/documents`)).items.map((each: any) => each.title).toSorted();

    const unnamed = await sell(coop, trader, await coop.buy(producer_id, 10), { disclose: 'plots' });
    expect(await titlesOn(trader, unnamed)).toEqual(['Licence']);
    const named = await sell(coop, trader, lot_id, { disclose: 'producers' });
    expect(await titlesOn(trader, named)).toEqual(['Analysis', 'Land title', 'Licence']);
    const open = async (lot: string, id: string) =>
      (await trader.api.request('GET', `/api/lots/${lot}/documents/${id}`)).status;
    expect([await open(named, title), await open(unnamed, title), await open(named, kept)]).toEqual([
      200, 404, 404,
    ]);
    const resold = await sell(trader, maker, await make(trader, trader.cocoa, [named, 10]), {
      disclose: 'plots',
    });
    expect(await titlesOn(maker, resold)).toEqual([]);

    const { file_key } = await coop.api.get(`/api/documents/${title}`);
    await coop.api.apply('producer.withdraw_consent', { producer_id });
    expect(await titlesOn(trader, named)).toEqual(['Analysis', 'Licence']);
    await expect.poll(() => server.services.photos.read(file_key), { timeout: 20_000 }).toBeUndefined();
  });

  test('a document comes back from a backup', async () => {
    const own = await startServer();
    onTestFinished(() => own.stop());
    const api = await own.createOrg();
    const id = await addDocument(api, 'Licence');
    await TASKS.backUp(own.services, join(folder, 'papers.backup'));
    await own.replaceStore((services) => TASKS.restore(services, join(folder, 'papers.backup')));
    expect(await api.get(`/api/documents/${id}/file`)).toBe(String(pdfOf('Licence')));
  });
});

test('the sourcing figures equal sums worked out by hand, open their rows, and follow late news', async () => {
  const buyer = await newBuyer();
  const coop = await cocoaBusiness(server, { name: 'Kavali' });
  await makePartners(coop.api, buyer.api);
  const clear = await farm(coop, 'Awa', STANDING, 400);
  await coop.api.apply('producer.set_status', {
    producer_id: clear.producer_id,
    status: 'compliant',
    reason: 'Visit',
  });
  const yao = await coop.addProducer('Yao');
  const lots = [
    await coop.buy(clear.producer_id, 400),
    (await farm(coop, 'Kofi', CLEARED, 300)).lot_id,
    await coop.buy(yao, 200),
  ];
  for (const lot_id of lots) await sell(coop, buyer, lot_id, { disclose: 'plots' });
  const unknown = await takeIn(buyer, buyer.cocoa, 100, { supplier: 'Roadside' });
  await takeIn(buyer, await addGoods(buyer, 'Sugar', '1701'), 500, { supplier: 'Refinery' });

  const figures = await sourcing(buyer);
  expect(figures.total).toEqual({
    kg: 1500,
    relevant_kg: 1000,
    traced_share: 0.9,
    mapped_share: 0.7,
    clear_share: 0.4,
    certified_share: 0.4,
    verified_share: 0,
  });
  expect(figures.origins).toMatchObject([
    { country: 'CI', kg: 900 },
    { country: 'exempt', kg: 500 },
    { country: null, kg: 100 },
  ]);
  expect(figures.blocked.map(({ supplier, kind, kg }: any) => `${supplier} ${kind} ${kg}`)).toEqual([
    'Kavali loss 300',
    'Kavali no_plot 200',
    'Roadside unknown_origin 100',
  ]);
  expect(JSON.stringify(figures)).not.toMatch(/Awa|Yao|Kofi/);
  const rows = async (query: string) =>
    (await sourcing(buyer, `/deliveries?${query}`)).items.map(({ kg }: any) => kg);
  expect([await rows('lacks=mapped'), await rows('blocker=loss')]).toEqual([[100, 200], [300]]);

  await coop.api.create('plot', { producer_id: yao, commodity_id: coop.cocoa, geometry: box(-5.97, 6.01) });
  expect((await sourcing(buyer)).total.clear_share).toBe(0.6);
  await buyer.api.apply('lot.declare_plots', { lot_id: unknown, plots: PLOTS });
  expect(await sourcing(buyer, '?country=GH')).toMatchObject({ total: { kg: 100, clear_share: 1 } });
});
