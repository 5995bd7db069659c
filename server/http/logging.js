// Logs hold no health data. Addresses carry record ids and error texts quote values, so neither is ever written.
import { LogController } from 'fastify';

function describeError(error) {
  const { name, code, message = '', stack = '' } = error ?? {};
  const afterMessage = stack.slice(stack.indexOf(message) + message.length);
  return { type: name, code, stack: afterMessage.match(/^ +at .*$/gm)?.join('\n') };
}

class LogWithoutAddresses extends LogController {
  headersAlreadySent(error, request) {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}

const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: { err: describeError, req: ({ method }) => ({ method }), res: ({ statusCode }) => ({ statusCode }) },
  hooks: {
    // Pino and Fastify both use an error's text as the line's message.
    logMethod([first, ...rest], write) {
      const error = first instanceof Error ? first : first?.err;
      if (error && (rest[0] ?? error.message) === error.message) write.call(this, first, 'error');
      else write.call(this, first, ...rest);
    },
  },
});

export const loggingOptions = (level, stream) => ({
  logger: loggerOptions(level, stream),
  logController: new LogWithoutAddresses({ disableRequestLogging: true }),
});

/** Refusals and failures are logged at `info`, everything else at `debug`. */
export async function logReply(request, reply) {
  const level = reply.statusCode >= 400 ? 'info' : 'debug';
  if (request.log.isLevelEnabled(level)) {
    const { method, routeOptions } = request;
    request.log[level]({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}
