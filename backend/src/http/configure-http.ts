import { LIMITS } from '@food-delivery/domain';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { json, Router, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ErrorFilter } from '../errors/error.filter';
import { DtoPipe } from '../input/dto.pipe';
import type { Settings } from '../settings/settings';
import { requestLog } from './request-log';
import { apiHeaders, pageHeaders } from './security-headers';
import { DOCS_PATH, serveSwagger } from './swagger';
import { WEB_APP_DIR, webApp } from './web-app';

/** Longer than the idle limit of common proxies, which must be the side that closes. */
const KEEP_ALIVE_MS = 75_000;

/** An API call goes straight on to its route, and never touches the disk or the page headers. */
function byDestination(): RequestHandler {
  const pages = Router().use(pageHeaders, webApp(WEB_APP_DIR));
  return (request, response, next) => {
    if (request.url.startsWith(DOCS_PATH))
      return pageHeaders(request, response, next);
    return (/^\/api(\/|\?|$)/.test(request.url) ? apiHeaders : pages)(
      request,
      response,
      next,
    );
  };
}

export function configureHttp(
  app: NestExpressApplication,
  settings: Settings,
  logger: Logger,
): void {
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.trustedProxies);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  if (settings.corsOrigins.length > 0) {
    app.enableCors({
      origin: settings.corsOrigins,
      maxAge: 600,
      exposedHeaders: ['Date', 'Retry-After'],
    });
  }
  app.use(requestLog(logger), byDestination());
  // Whatever its label, a body that is not a photo is JSON or is refused: never silently ignored.
  app.use(
    json({
      limit: LIMITS.jsonBodyBytes,
      type: ({ headers }) => !headers['content-type']?.startsWith('multipart/'),
    }),
  );
  app.setGlobalPrefix('api');
  app.useGlobalPipes(new DtoPipe());
  app.useGlobalFilters(new ErrorFilter());
  serveSwagger(app);
}
