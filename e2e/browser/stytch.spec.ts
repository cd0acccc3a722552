import { startServer } from '../support/server.ts';
import { startStytch } from '../support/stytch.ts';
import { test } from '@playwright/test';
import { button, expect, field } from './fixtures.ts';

test('through Stytch: single sign-on, a second factor, a refreshed token, and an outage', async ({
  page,
}) => {
  const stytch = await startStytch();
  const server = await startServer({ ...stytch.env, LOG_LEVEL: 'silent' });
  server.services.publicUrl = server.url;
  await server.createOrg({ code: 'SSO', admin_email: 'admin@example.org' });
  await server.services.identity.hosted!.syncMembers();
  stytch.ssoUser.email = 'admin@example.org';
  stytch.members[0].totp = '123456';

  await page.goto(server.url);
  stytch.isDown = true;
  await field(page, 'Email').fill('admin@example.org');
  await button(page, 'Send me a link').click();
  await expect(page.getByText('Sign-in unavailable, try again')).toBeVisible();

  stytch.isDown = false;
  await button(page, 'Use single sign-on').click();
  await field(page, 'Organization code').fill('sso');
  await button(page, 'Continue').click();
  await field(page, 'Code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(page.getByText(/^Last sync/)).toBeVisible();

  stytch.isDown = true;
  await page.reload();
  await expect(page.getByText('Server busy')).toBeVisible();
  await expect(page.getByText('Add first facility')).toBeVisible();
  await server.stop().then(stytch.stop);
});
