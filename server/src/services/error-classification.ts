import type { FastifyBaseLogger, FastifyError } from 'fastify';
import * as z from 'zod';

import { isTransientDatabaseError, unwrapQueryError } from '../db/errors';
import { ApiError } from '../errors';

const DATABASE_RETRY_AFTER_SEC = 2;
const MAX_MESSAGE_LENGTH = 500;

/** Maps any failure of a route or socket handler to what the caller is told, and logs the unexpected ones. */
export function classifyError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError)
    return new ApiError('invalid_input', z.prettifyError(error).slice(0, MAX_MESSAGE_LENGTH));

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));

  if (isTransientDatabaseError(error)) {
    logger.warn({ err: unwrapQueryError(error) }, 'database is unavailable');
    return new ApiError('service_unavailable', 'database is unavailable', DATABASE_RETRY_AFTER_SEC);
  }
  logger.error({ err: unwrapQueryError(error) }, 'unhandled error');
  return new ApiError('internal_error', 'internal server error');
}
