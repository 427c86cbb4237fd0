import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { CallerRequest } from '../access/caller';

/** Logs refused requests, and at the debug level all of them. Never a query string, a header or a body. */
export function requestLog(logger: Logger): RequestHandler {
  return (request: CallerRequest, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const level = status >= 400 ? 'info' : 'debug';
      if (!logger.isLevelEnabled(level)) return;
      logger[level](
        {
          method: request.method,
          path: request.originalUrl.split('?', 1)[0],
          status,
          ms: Math.round(performance.now() - started),
          caller: request.caller?.id,
        },
        'request',
      );
    });
    next();
  };
}
