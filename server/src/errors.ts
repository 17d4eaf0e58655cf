import type { ErrorCode } from '@waypact/core';

/** A failure that is reported to the caller. `code` determines the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}
