import { z } from 'zod';
import { isDiskFull } from '../db/diskFull.js';

class ApiError extends Error {
  constructor(status, code, message, headers) {
    super(message);
    Object.assign(this, { status, code, headers });
  }
}

/** An error to throw from a route. The reply is `{ error: code, message }`; the app translates the code. */
export const apiError = (status, code, message, headers = {}) => new ApiError(status, code, message, headers);

export const signedOutError = () => apiError(401, 'unauthorized', 'Sign in first.', { 'www-authenticate': 'Bearer' });

export const DISK_FULL = { error: 'server_full', message: 'The server’s disk is full. Tell whoever runs it.' };

export const diskFullError = () => apiError(507, DISK_FULL.error, DISK_FULL.message);

export const errorBody = z.object({ error: z.string(), message: z.string() });

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isDiskFull(error)) return diskFullError();
  if (error.statusCode === 413) return apiError(413, 'too_large', 'The request is too large.');
  if (error.statusCode >= 400 && error.statusCode < 500) return apiError(400, 'invalid_input', error.message);
  return apiError(500, 'server_error', 'Something went wrong on the server.');
}

export function replyWithError(error, request, reply) {
  const { status, code, message, headers } = toApiError(error);
  if (status === 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  reply.code(status).headers(headers).send({ error: code, message });
}
