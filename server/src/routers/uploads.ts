import type { FastifyError, FastifyRequest } from 'fastify';

import { ApiError } from '../errors';

interface Upload {
  /** The text fields that precede the file. */
  fields: Record<string, unknown>;
  readFile(): Promise<Buffer>;
}

/** The multipart parser reports a malformed body without a status code. */
function rethrowMultipartError(error: FastifyError): never {
  throw error.statusCode ? error : new ApiError('invalid_input', `multipart body is malformed: ${error.message}`);
}

/** Parses a multipart request up to the start of its file. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const part = await request.file().catch(rethrowMultipartError);
  if (!part) throw new ApiError('invalid_input', 'multipart body has no file part');
  return {
    fields: Object.fromEntries(
      Object.entries(part.fields).map(([name, field]) => [name, field && 'value' in field ? field.value : null]),
    ),
    readFile: () => part.toBuffer().catch(rethrowMultipartError),
  };
}
