import type { FastifyBaseLogger, FastifyError } from 'fastify';
import pg from 'pg';
import * as z from 'zod';

import { isTransientDatabaseError, unwrapQueryError } from '../db/errors';
import { ApiError } from '../errors';

const DATABASE_RETRY_AFTER_SEC = 2;
const MAX_MESSAGE_LENGTH = 500;
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/** The logger's `err` serializer. It keeps fixed fields only: others hold query parameters, rows and addresses. */
export function serializeLoggedError(error: unknown): Record<'type' | 'message' | 'stack', string> & { code?: string } {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause, message: '', stack: '' };
  const { message, stack = '', code } = cause as NodeJS.ErrnoException;
  const type = cause.constructor.name;
  // The message of a data exception quotes the value.
  if (cause instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS)) {
    return { type, code, message: `data exception in routine=${cause.routine}`, stack: stack.replace(message, '') };
  }
  return { type, code, message, stack };
}

/** True if a request wrote a row for a user whose account was deleted while the request ran. */
function isMissingProfileError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof pg.DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION_SQLSTATE) return false;
  return cause.constraint?.endsWith('_profiles_id_fk') ?? false;
}

/** Maps any failure of a route or socket handler to what the caller is told, and logs the unexpected ones. */
export function classifyError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError)
    return new ApiError('invalid_input', z.prettifyError(error).slice(0, MAX_MESSAGE_LENGTH));
  if (isMissingProfileError(error)) return new ApiError('user_not_found', 'account was deleted during the request');

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));

  if (isTransientDatabaseError(error)) {
    logger.warn({ err: error }, 'database is unavailable');
    return new ApiError('service_unavailable', 'database is unavailable', DATABASE_RETRY_AFTER_SEC);
  }
  logger.error({ err: error }, 'unhandled error');
  return new ApiError('internal_error', 'internal server error');
}
