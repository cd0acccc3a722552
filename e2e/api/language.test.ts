import { execFileSync, spawnSync } from 'node:child_process';
import { CATALOGUES } from '@trace/domain/locales/catalogues';
import { afterAll, expect, test } from 'vitest';
import { change, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

test.each([
  ['fr-CI', 'Votre lien de connexion', 'vous a ajouté'],
  ['es', 'Su enlace de acceso', 'le ha añadido'],
  ['de', 'Your sign-in link', 'has added you'],
])('mails to an asker of %s', async (language, subject, invited) => {
  const { api } = await server.cooperative();
  const [id, email] = [crypto.randomUUID(), `${language}@example.org`];
  await api.create('user', { id, name: 'Awa', email, roles: ['admin'] });

  await api.ok('POST', '/auth/link', { email, language });
  expect(server.inbox.at(-1)?.subject).toBe(subject);
  await api.ok('POST', `/api/users/${id}/invitation?language=${language}`, {});
  expect(server.inbox.at(-1)?.text).toContain(invited);
});

test('refusals and the EUDR dossier follow Accept-Language', async () => {
  const coop = await server.cooperative();
  const call = (path: string, language: string, body?: object) =>
    fetch(server.url + path, {
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
      headers: {
        authorization: `Bearer ${coop.api.token}`,
        'accept-language': language,
        'content-type': 'application/json',
      },
    });
  const missing = async (language: string) =>
    (await (await call(`/api/lots/${newId()}`, language)).json()).message;
  expect(await missing('de, fr-CH;q=0.8, en;q=0.5')).toBe(CATALOGUES.fr['There is no such record.']);
  expect(await missing('de')).toBe('There is no such record.');

  const changes = [change('producer.create', { id: newId(), code: 'A', name: 'Aya' })];
  const { results } = await (await call('/sync', 'es', { device_id: 'erp', changes })).json();
  expect(results[0]).toMatchObject({
    code: 'consent_required',
    message: expect.stringMatching(/consentimiento/i),
  });

  const lot = await coop.buy(await coop.addProducer('Aya'), 10);
  // Of a PDF's words, only its title is stored as plain text.
  expect(await (await call(`/api/lots/${lot}/eudr.pdf`, 'es')).text()).toContain('Expediente EUDR');
});

test("a dossier writes an origin's mass as it does the lot's", async ({ skip }) => {
  skip(Boolean(spawnSync('pdftotext', ['-v']).error), 'pdftotext is not installed');
  const coop = await server.cooperative();
  const lot = await coop.buy(await coop.addProducer('Aya'), 43.5);
  const headers = { authorization: `Bearer ${coop.api.token}` };
  const input = await (await fetch(`${server.url}/api/lots/${lot}/eudr.pdf`, { headers })).bytes();
  expect(String(execFileSync('pdftotext', ['-layout', '-', '-'], { input }))).toMatch(/100% +43\.5 kg/);
});
