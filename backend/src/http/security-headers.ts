import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import type { IncomingMessage } from 'node:http';

/** Some browsers do not count a page's own socket as `'self'`. */
function ownSocket(request: IncomingMessage): string {
  const { host = '' } = request as Request;
  return /^[\w.:[\]-]+$/.test(host) ? `ws://${host} wss://${host}` : "'self'";
}

/** For the web app and Swagger. Nothing here forces HTTPS, so a tablet on the LAN can use plain HTTP. */
export const pageHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A picked or private photo is a blob, which the app also fetches in order to upload it.
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:', ownSocket],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Browsers ignore it over plain HTTP. The other hosts of the operator's domain are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
  // Over plain HTTP these two only put errors in the console.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

/** The API's replies are data, never pages, and need only these. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader(
    'Content-Security-Policy',
    "default-src 'none'; frame-ancestors 'none'",
  );
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('Cache-Control', 'no-store');
  next();
};
