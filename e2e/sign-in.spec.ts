import { randomUUID } from 'node:crypto';

import { auditScreen } from './support/audit';
import { getButton, getField, openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test('first sign-in survives an unreachable server and a wrong code, and asks for a name', async ({
  openDevice,
  server,
}) => {
  const email = `${randomUUID().slice(0, 8)}@waypact.test`;
  const page = await openDevice();
  await getField(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await auditScreen(page, 'sign-in');
  await page.context().setOffline(true);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Waypact");
  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();

  const codeField = getField(page, 'Code');
  await codeField.waitFor();
  const code = server.mailServer.getLastCode(email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await auditScreen(page, 'sign-in-code');

  await page.context().setOffline(true);
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('alert')).toContainText("Can't reach Waypact");
  expect(await page.evaluate(() => localStorage.getItem('waypact.session-token'))).toBeNull();
  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();

  await getField(page, 'Display name').fill('Ana Ruiz');
  await auditScreen(page, 'display-name');
  await getButton(page, 'Continue').click();
  await openTab(page, 'Settings');
  await page.reload();
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
});
