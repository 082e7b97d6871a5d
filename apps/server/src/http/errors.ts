import { ValidationError } from '@books/ledger';
import type { ErrorResponse } from '@books/ledger';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class HttpError extends Error implements ErrorResponse {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class RateLimitError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(limitName: string, retryAfterSeconds: number) {
    super(429, 'rate_limited', `limit=${limitName} is reached, retry in ${retryAfterSeconds} s`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
  429: 'rate_limited',
};

/** Gives every failure the `{code, message}` body. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const httpError = convertToHttpError(error);
  if (!httpError) request.log.error({ req: request, err: error }, 'request failed');
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  const { statusCode, code, message } =
    httpError ?? new HttpError(500, 'server_error', 'internal server error');
  return reply.code(statusCode).send({ code, message });
}

function convertToHttpError(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof ValidationError) return new HttpError(400, 'invalid_request', error.message);
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return undefined;
  return new HttpError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_request', message);
}
