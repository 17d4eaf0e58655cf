import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { formatPublicId } from '@waypact/core';
import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import { addTestMember, createTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestTrip } from '@waypact/dev/testing/test-trips';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { getButton, getField, openTab, selectMenuAction, signOut } from './support/controls';
import { expect, test } from './support/fixtures';

const MARKUP_NAME = '<img src=x onerror=alert(1)> Ana & Ruiz';

/** Lists the keys of `localStorage` and of every IndexedDB store. */
function listStoredKeys(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        keys.push(...(await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())));
      }
      database.close();
    }
    return keys;
  });
}

test('acceptance check 12: Account deletion', async ({ openDevice, server }) => {
  const [user, friend] = await Promise.all([createTestUser(server, 'Ana Ruiz'), createTestUser(server, 'Ben Okafor')]);
  for (const title of ['Ridge weekend', 'Four cars around the lake, with a long stop at the old mill']) {
    await addTestMember(user, (await createTestPlan(user, { title })).id, friend, 'edit');
  }
  const page = await openDevice({ user, path: '/settings' });
  await getButton(page, 'Privacy & Data').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export my data/).click();
  expect((await readFile(await (await download).path())).toString('latin1')).toMatch(/^PK.*profile\.json/s);
  await auditScreen(page, 'privacy');

  await getButton(page, /^Delete account/).click();
  await expect(getButton(page, /^Transfer/)).toHaveCount(2);
  await auditScreen(page, 'delete-account');
  await getButton(page, 'Transfer Ridge weekend').click();
  await page.getByRole('radio', { name: 'Ben Okafor' }).click();
  await getButton(page, 'Make owner').click();
  await expect(getButton(page, /^Transfer/)).toHaveCount(1);

  await getField(page, 'Type DELETE to confirm').fill('delete');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);

  const { items: plans } = await friend.requestBody('GET', '/plans');
  expect(plans).toMatchObject([{ title: 'Ridge weekend', role: 'owner' }]);
  const friendPage = await openDevice({ user: friend, path: `/plans/${plans[0].id}?section=people` });
  await getField(friendPage, 'User ID').fill(user.publicId);
  await getButton(friendPage, 'Invite').click();
  await expect(friendPage.getByRole('alert')).toContainText(/^No.* ID/);
  await friendPage.goto(`/plans/${plans[0].id}/history`);
  await expect(friendPage.getByText(/Former member/)).toBeVisible();
});

test('a passkey is added, signs in, and stops working once removed', async ({ openDevice, server }) => {
  const page = await openDevice({ user: await createTestUser(server, 'Ana Ruiz'), path: '/settings/passkeys' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText(/^Added /)).toBeVisible();
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey')).toBeVisible();
  await getButton(page, 'Back').click();
  await signOut(page);

  await getButton(page, 'Sign in with a passkey').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Passkeys').click();
  await expect(page.getByText('Last used')).toBeVisible();
  await auditScreen(page, 'passkeys');
  await getButton(page, /^Remove /).click();
  await getButton(page, 'Remove passkey').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await signOut(page);
  await getButton(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText("That passkey didn't work");
});

test('the profile and preferences take effect and survive a reload', async ({ openDevice, server }) => {
  const [user, blockedUser] = await Promise.all([
    createTestUser(server, 'Ana Ruiz'),
    createTestUser(server, 'Max Power'),
  ]);
  await Promise.all([createTestTrip(user), user.requestBody('PUT', `/blocks/${blockedUser.id}`)]);
  const page = await openDevice({ user, path: '/settings', permissions: ['clipboard-read', 'clipboard-write'] });
  await page.getByText('Your ID').waitFor();
  await auditScreen(page, 'settings');
  await getButton(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(formatPublicId(user.publicId));

  await getButton(page, 'Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createLandscapeJpeg() });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getField(page, 'Display name').fill(MARKUP_NAME);
  await auditScreen(page, 'edit-profile');
  await getButton(page, 'Save').click();

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Plan changes' }).click();
  await page.getByText('When a friend invites you').click();
  await openTab(page, 'Trips');
  await expect(getButton(page, /^Test trip/)).toContainText(/\d\smi\b/);
  await page.goto('/settings');
  await expect(page.getByText(MARKUP_NAME)).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await page.getByRole('radio', { name: 'System' }).click();

  await getButton(page, 'Blocked users').click();
  await page.getByText('Max Power').waitFor();
  await auditScreen(page, 'blocked-users');
  await getButton(page, 'Unblock Max Power').click();
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'About and safety').click();
  await expect(page.getByText('SOS never contacts emergency services')).toBeVisible();
  await auditScreen(page, 'about');
});

test('a reported plan stays visible until it is hidden, and can be shown again', async ({ openDevice, server }) => {
  const [owner, user] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const plan = await addTestMember(owner, (await createTestPlan(owner, { title: 'Cheap watches' })).id, user, 'view');
  const page = await openDevice({ user, path: `/plans/${plan.id}` });
  await selectMenuAction(page, 'Cheap watches', 'Report plan');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await auditScreen(page, 'report');
  await getField(page, 'Details (optional)').fill('An advert');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  const planCard = getButton(page, /^Cheap watches/);
  await expect(planCard).toBeVisible();

  for (const [action, expectedCardCount] of [
    ['Hide', 0],
    ['Show', 1],
  ] as const) {
    await openTab(page, 'Settings');
    await getButton(page, 'Reported and hidden').click();
    await getButton(page, `${action} Cheap watches`).click();
    if (action === 'Hide') await auditScreen(page, 'reports');
    await getButton(page, 'Back').click();
    await openTab(page, 'Plans');
    await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
    await expect(planCard).toHaveCount(expectedCardCount);
  }
  expect((await user.requestBody('GET', '/reports')).items).toMatchObject([{ reason: 'spam', text: 'An advert' }]);
});
