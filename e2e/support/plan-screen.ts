import { expect, type Page } from '@playwright/test';

import { getButton } from './fixtures';

export async function selectMenuAction(page: Page, subjectName: string, actionName: string) {
  await getButton(page, `Options for ${subjectName}`).click();
  await getButton(page, actionName).click();
}

export function expectCheckpointOrder(page: Page, expectedNames: string[], options = {}) {
  const expectedTexts = expectedNames.map((name) => new RegExp(`^${name}`));
  return expect(page.getByRole('button', { name: /^Stop \d+: / })).toHaveText(expectedTexts, options);
}
