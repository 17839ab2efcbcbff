import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the pattern of the matched route, since a URL can hold coordinates, search text or a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const { method } = request;
      const path = (request.route as IRoute | undefined)?.path;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
