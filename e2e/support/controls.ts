import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(container: Page | Locator, name: string | RegExp) {
  return container.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, label: 'Map' | 'Plans' | 'Trips' | 'Invites' | 'Settings') {
  return page.getByRole('navigation').getByRole('button', { name: label }).click();
}

export function openPlanSection(page: Page, label: 'Route' | 'Map' | 'People' | 'Prep') {
  return page.getByRole('tab', { name: label }).click();
}

export async function selectMenuAction(page: Page, subjectName: string, actionName: string) {
  await getButton(page, `Options for ${subjectName}`).click();
  await getButton(page, actionName).click();
}

/** Starts from Settings. */
export async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

export function expectCheckpointOrder(page: Page, expectedNames: string[], options = {}) {
  const expectedTexts = expectedNames.map((name) => new RegExp(`^${name}`));
  return expect(getButton(page, /^Stop \d+: /)).toHaveText(expectedTexts, options);
}
