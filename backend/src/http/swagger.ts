import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export const DOCS_PATH = '/api/docs';

export function serveSwagger(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Food Delivery Management API')
    .setVersion('1')
    .setDescription(
      'Money is a string with two decimals, and instants are ISO 8601 in UTC. ' +
        'A list is `{items, next_cursor}`, and an error is `{code, message, fields?}`.',
    )
    .addBearerAuth()
    .addApiKey({ type: 'apiKey', in: 'header', name: 'X-Api-Key' }, 'partner')
    .build();
  // Built at the first visit, not at every start. The validator badge would call swagger.io.
  SwaggerModule.setup(
    DOCS_PATH,
    app,
    () => SwaggerModule.createDocument(app, outline),
    {
      customSiteTitle: outline.info.title,
      swaggerOptions: { validatorUrl: null },
    },
  );
}
