import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Returns the driver's error. Drizzle's wrapper holds the query parameters, which must stay out of logs. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
// pg raises these without an error code.
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|Query read timeout/;

/** True if the same statement can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) return false;
  const { code = '' } = cause as NodeJS.ErrnoException;
  return (
    /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(cause.message)
  );
}
