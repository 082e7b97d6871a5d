// A log line names a request by its route pattern. URLs, addresses, headers and bodies are never
// logged, because they can hold codes, tokens and personal details.

import { LogController } from 'fastify';
import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import { DatabaseError } from 'pg';

/** Writes one line for each request, where Fastify writes two. */
class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'request received');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, durationMs: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...fields, err: error }, 'response failed');
    else request.log.info(fields, 'request completed');
  }
}

export function createLogOptions(
  level: string,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level, serializers: { req: serializeRequest, err: serializeError } },
    logController: new RequestLogController(),
  };
}

function serializeRequest({ method, routeOptions }: FastifyRequest) {
  return { method, route: routeOptions.url };
}

function serializeError(error: FastifyError) {
  if (error instanceof DatabaseError) {
    // PostgreSQL's message, which the stack repeats, and its detail can quote the values of a row.
    const { code, table, constraint, routine } = error;
    return {
      type: 'DatabaseError',
      message: `SQLSTATE ${code}`,
      stack: '',
      code,
      table,
      constraint,
      routine,
    };
  }
  return { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code };
}
