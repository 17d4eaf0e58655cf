/** Every API error code, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  // General
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  account_deleted: 401,
  code_invalid: 400,
  code_expired: 400,
  mail_unavailable: 503,
  passkey_invalid: 400,
  passkey_limit_reached: 409,

  // Plans
  plan_version_conflict: 409,
  plan_ended: 409,
  foreign_plan_resource: 400,
  photo_invalid: 400,
  photo_pending: 404,
  photo_deleted: 404,

  // Members and invitations
  user_not_found: 404,
  cannot_invite_self: 409,
  already_member: 409,
  already_invited: 409,
  member_limit_reached: 409,
  owner_must_transfer: 409,
  invitation_not_found: 404,
  invitation_expired: 409,
  invitation_revoked: 409,
  invitation_closed: 409,

  // Map data
  map_data_missing: 503,
  outside_coverage: 422,
  route_not_found: 422,
  weather_unavailable: 503,

  // Group trips
  plan_not_active: 409,
  plan_empty: 409,

  // Trips
  trip_deleted: 409,
  trip_incomplete: 409,
  video_not_ready: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string };
}
