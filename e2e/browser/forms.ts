import type { Locator, Page } from '@playwright/test';
import { button, dialog, expect } from './fixtures.ts';

/** Presses a button that asks for a file, and gives it one. */
export async function give(page: Page, asker: Locator, name: string, content: Uint8Array | string) {
  const chooser = page.waitForEvent('filechooser');
  await asker.click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function publish(page: Page) {
  await button(page, 'Publish').click();
  await button(dialog(page, /^Publish/), 'Publish').click();
  await expect(page.getByText('No answers yet')).toBeVisible();
}

export async function sign(page: Page) {
  await button(page, 'Sign').first().click();
  const pad = page.getByRole('dialog').locator('div[role=img]');
  await pad.hover({ position: { x: 40, y: 150 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 220, y: 60 } });
  await page.mouse.up();
  await button(page, 'Keep signature').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
