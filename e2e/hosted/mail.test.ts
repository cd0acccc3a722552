import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client.ts';
import { startServer } from '../support/server.ts';

test('a sign-in link arrives by SMTP, and works', async () => {
  const server = await startServer({
    SMTP_URL: process.env.TEST_SMTP_URL,
    MAIL_FROM: 'Kavali <trace@example.org>',
  });
  onTestFinished(() => server.stop());
  const [anyone, org] = [
    new Client(server.url),
    await server.createOrg({ admin_email: 'by-mail@example.org' }),
  ];
  await anyone.ok('POST', '/auth/link', { email: 'by-mail@example.org' });

  const mail = await (await fetch(`${process.env.TEST_INBOX_URL}/api/v1/message/latest`)).json();
  expect(mail).toMatchObject({
    From: { Address: 'trace@example.org' },
    To: [{ Address: 'by-mail@example.org' }],
  });
  const { organizations } = await anyone.ok('POST', '/auth/admit', {
    token: /token=(\S+)/.exec(mail.Text)![1],
  });
  expect(organizations).toMatchObject([{ org_id: org.orgId }]);
});
