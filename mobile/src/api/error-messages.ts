import { MAX_MEMBER_COUNT } from '@waypact/core';

import { RequestError } from './client';

export type ErrorMessages = Partial<Record<RequestError['code'], string>>;

const DEFAULT_MESSAGES: ErrorMessages = {
  // General
  unreachable: "Can't reach Waypact. Check your connection.",
  service_unavailable: 'Waypact is unavailable right now. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_input: "Some of the details aren't valid. Check them and try again.",
  forbidden: "You don't have permission to do that.",
  not_found: 'This is no longer available.',
  payload_too_large: 'That is too large to send.',

  // Accounts
  code_invalid: "That code isn't right. Check the latest e-mail and try again.",
  code_expired: 'That code has expired or was already used. Send a new one.',
  mail_unavailable: "We couldn't send the e-mail. Check the address, or try again in a moment.",

  // Plans
  plan_ended: 'This trip has ended.',

  // Members and invitations
  member_limit_reached: `This plan is full. It can have ${MAX_MEMBER_COUNT} people.`,
};

/** Returns the user-facing text for any failure. `overrides` holds the wording particular to one screen. */
export function describeError(error: unknown, overrides: ErrorMessages = {}): string {
  const message = error instanceof RequestError ? (overrides[error.code] ?? DEFAULT_MESSAGES[error.code]) : undefined;
  return message ?? 'Something went wrong. Try again.';
}
