import { expect, test } from 'vitest';

import { hasPermission, inviteeFormSchema, isPlanEditable, type PlanAction } from '../src';

test.each(['unknownAction', 'constructor', '__proto__', ''])('denies the unlisted action %j to the owner', (action) => {
  expect(hasPermission('owner', action as PlanAction)).toBe(false);
});

test.each([
  ['owner', 'draft', true],
  ['edit', 'active', true],
  ['view', 'active', false],
  ['owner', 'ended', false],
] as const)('isPlanEditable with role=%s and status=%s is %s', (role, status, expectedResult) => {
  expect(isPlanEditable({ role, status })).toBe(expectedResult);
});

test('inviteeFormSchema checks the length of the normalized ID', () => {
  expect(inviteeFormSchema.parse({ publicId: ' abcd - 2345 ' })).toEqual({ publicId: 'ABCD2345' });
  expect(inviteeFormSchema.safeParse({ publicId: 'ABCD-234' }).success).toBe(false);
});
