import { afterAll, expect, test } from 'vitest';
import { sendDailyMails } from '../../apps/server/src/inbox/daily-mail.ts';
import { dayFromNow } from '../support/certification.ts';
import { Client } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { addDocument } from '../support/desk.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

test('each who asks gets one mail a morning, with their own matters and no names', async () => {
  const coop = await server.cooperative({ name: 'Kavali' });
  const buyer = await server.cooperative({ name: 'Morelle', time_zone: 'Africa/Abidjan' });
  await makePartners(coop.api, buyer.api);
  await coop.api.apply('lot.dispatch', {
    lot_id: await coop.buy(await coop.addProducer('Awa'), 50),
    to_org_id: buyer.api.orgId,
  });
  await addDocument(buyer.api, 'Licence of Nora', { valid_until: dayFromNow(12) });

  async function subscriber(roles: string[], mail_language: string) {
    const email = await server.addUser(buyer.api, roles);
    const api = new Client(server.url, (await server.signIn(email, buyer.api.orgId)).token);
    await api.apply('user.set_daily_mail', { mail_language });
    return { email, api };
  }
  const manager = await subscriber(['ims_manager'], 'en');
  const operator = await subscriber(['facility_operator'], 'fr');
  await subscriber(['project_manager'], 'en');
  async function mailsAt(days: number, time: string) {
    server.inbox.length = 0;
    const now = new Date(`${dayFromNow(days)}T${time}Z`);
    await Promise.all([sendDailyMails(server.services, now), sendDailyMails(server.services, now)]);
    return server.inbox.map(({ to, text }) => [to, text]);
  }

  expect(await mailsAt(1, '05:50')).toEqual([]);
  const morning = await mailsAt(1, '06:05');
  expect(morning).toHaveLength(2);
  expect(Object.fromEntries(morning)).toEqual({
    [manager.email]: expect.stringMatching(
      /Shipments to receive: 1\n.*shipments\?direction=in&state=sent[^]*Documents to renew: 1 \(Until /,
    ),
    [operator.email]: expect.stringMatching(
      /^Pour vous\n- Expéditions à réceptionner: 1\n.*\n\nPour arrêter/,
    ),
  });
  expect(morning.join()).not.toMatch(/Awa|Nora/);
  expect(await mailsAt(1, '18:00')).toEqual([]);
  await operator.api.apply('user.set_daily_mail', { mail_language: null });
  expect((await mailsAt(2, '06:05')).map(([to]) => to)).toEqual([manager.email]);
});
