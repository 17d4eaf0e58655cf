import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { formatPublicId } from '@waypact/core';
import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import { addTestMember, createTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestTrip } from '@waypact/dev/testing/test-trips';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { expect, getButton, openTab, test } from './support/fixtures';

const MARKUP_NAME = '<img src=x onerror=alert(1)> Ana & Ruiz';

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

async function signOut(page: Page) {
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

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
  await pressButton(page, 'Privacy & Data');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);
  expect((await readFile(await (await download).path())).toString('latin1')).toMatch(/^PK.*profile\.json/s);
  await auditScreen(page, 'privacy');

  await pressButton(page, /^Delete account/);
  await expect(page.getByRole('button', { name: /^Transfer/ })).toHaveCount(2);
  await auditScreen(page, 'delete-account');
  await pressButton(page, 'Transfer Ridge weekend');
  await page.getByRole('radio', { name: 'Ben Okafor' }).click();
  await pressButton(page, 'Make owner');
  await expect(page.getByRole('button', { name: /^Transfer/ })).toHaveCount(1);

  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);

  const { items: plans } = await friend.requestBody('GET', '/plans');
  expect(plans).toMatchObject([{ title: 'Ridge weekend', role: 'owner' }]);
  const friendPage = await openDevice({ user: friend, path: `/plans/${plans[0].id}?section=people` });
  await friendPage.getByLabel('User ID').fill(user.publicId);
  await pressButton(friendPage, 'Invite');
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
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText(/^Added /)).toBeVisible();
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('This device already has a passkey')).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);

  await pressButton(page, 'Sign in with a passkey');
  await openTab(page, 'Settings');
  await pressButton(page, 'Passkeys');
  await expect(page.getByText('Last used')).toBeVisible();
  await auditScreen(page, 'passkeys');
  await pressButton(page, /^Remove /);
  await pressButton(page, 'Remove passkey');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);
  await pressButton(page, 'Sign in with a passkey');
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
  await pressButton(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(formatPublicId(user.publicId));

  await pressButton(page, 'Edit profile');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createLandscapeJpeg() });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByLabel('Display name').fill(MARKUP_NAME);
  await auditScreen(page, 'edit-profile');
  await pressButton(page, 'Save');

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Plan changes' }).click();
  await page.getByText('When a friend invites you').click();
  await openTab(page, 'Trips');
  await expect(page.getByRole('button', { name: /^Test trip/ })).toContainText(/\d\smi\b/);
  await page.goto('/settings');
  await expect(page.getByText(MARKUP_NAME)).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await page.getByRole('radio', { name: 'System' }).click();

  await pressButton(page, 'Blocked users');
  await page.getByText('Max Power').waitFor();
  await auditScreen(page, 'blocked-users');
  await pressButton(page, 'Unblock Max Power');
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'About and safety');
  await expect(page.getByText('SOS never contacts emergency services')).toBeVisible();
  await auditScreen(page, 'about');
});

test('a reported plan stays visible until it is hidden, and can be shown again', async ({ openDevice, server }) => {
  const [owner, user] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const plan = await addTestMember(owner, (await createTestPlan(owner, { title: 'Cheap watches' })).id, user, 'view');
  const page = await openDevice({ user, path: `/plans/${plan.id}` });
  await pressButton(page, 'Options for Cheap watches');
  await pressButton(page, 'Report plan');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await auditScreen(page, 'report');
  await page.getByLabel('Details (optional)').fill('An advert');
  await pressButton(page, 'Send report');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  const planCard = page.getByRole('button', { name: /^Cheap watches/ });
  await expect(planCard).toBeVisible();

  for (const [action, expectedCardCount] of [
    ['Hide', 0],
    ['Show', 1],
  ] as const) {
    await openTab(page, 'Settings');
    await pressButton(page, 'Reported and hidden');
    await pressButton(page, `${action} Cheap watches`);
    if (action === 'Hide') await auditScreen(page, 'reports');
    await pressButton(page, 'Back');
    await openTab(page, 'Plans');
    await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
    await expect(planCard).toHaveCount(expectedCardCount);
  }
  expect((await user.requestBody('GET', '/reports')).items).toMatchObject([{ reason: 'spam', text: 'An advert' }]);
});
