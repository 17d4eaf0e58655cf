import { randomUUID } from 'node:crypto';

import { auditScreen } from './support/audit';
import { expect, openTab, test } from './support/fixtures';

test('first sign-in rejects a wrong code, asks for a name and survives a reload', async ({ openDevice, server }) => {
  const email = `${randomUUID().slice(0, 8)}@waypact.test`;
  const page = await openDevice();
  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await auditScreen(page, 'sign-in');
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  const code = server.mailServer.getLastCode(email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await auditScreen(page, 'sign-in-code');

  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Display name').fill('Ana Ruiz');
  await auditScreen(page, 'display-name');
  await page.getByRole('button', { name: 'Continue' }).click();
  await openTab(page, 'Settings');
  await page.reload();
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
});

test('an unreachable server shows Retry and stores no session', async ({ openDevice, server }) => {
  const email = `${randomUUID()}@waypact.test`;
  const page = await openDevice();
  await page.getByLabel('E-mail').fill(email);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Waypact");

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page.context().setOffline(true);
  await page.getByLabel('Code', { exact: true }).fill(server.mailServer.getLastCode(email));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
