import { afterAll, expect, test } from 'vitest';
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
