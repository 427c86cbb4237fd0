import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { toApiError } from '../errors/to-api-error';

export const WEB_APP_DIR = join(__dirname, '../../../frontend/dist');

/** Expo puts a hash of the content in the name, so such a file never changes. */
const HASHED_NAME = /[.-][\da-f]{32}[.@][^/\\]*$/;

function plainText(status: number, text: string): RequestHandler {
  return (_request, response) =>
    void response.status(status).type('text').send(text);
}

/** Any path that names no file is one of the app's own screens. */
const toIndex: RequestHandler = (request, _response, next) => {
  if (extname(request.path) === '') request.url = '/index.html';
  next();
};

/** Express's own handler would show a stack trace. */
const withoutDetails: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { status, message } = toApiError(error);
  response.status(status).type('text').send(message);
};

/** Serves the exported web app, from the `.br` and `.gz` files that the build puts beside each file. */
export function webApp(folder: string): RequestHandler {
  if (!existsSync(folder))
    return plainText(404, 'The web app has not been built. Run npm run build.');
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(file)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return Router().use(
    toIndex,
    files,
    plainText(404, 'Not found.'),
    withoutDetails,
  );
}
