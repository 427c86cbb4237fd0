import { LIMITS } from '@food-delivery/domain';
import request from 'supertest';
import { useApi } from '../support';

const api = useApi({ CORS_ORIGINS: 'https://App.example.com/' });
const signIn = (body: string | object) =>
  api.nobody.post('/auth/sign-in').type('json').send(body);

it.each([
  ['broken JSON', '{"password": "a secret'],
  ['a list', '[]'],
  ['a bare value', 'null'],
  ['deep nesting', `{"email": ${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['a prototype key', '{"__proto__": {"existing_only": true}}'],
])('answers %s with 400, quoting nothing', (_name, body) =>
  signIn(body).expect(400, {
    code: 'bad_request',
    message: 'The request could not be read.',
  }),
);

it('never ignores a body that is not JSON', async () => {
  await (
    await api.vendor()
  )
    .patch('/profile')
    .type('form')
    .send({ full_name: 'Lost' })
    .expect(400);
});

it('answers a body past the limit with 413', () =>
  signIn({ email: 'x'.repeat(LIMITS.jsonBodyBytes) }).expect(413, {
    code: 'too_large',
    message: 'A request can be at most 256 KB.',
  }));

it('names the missing fields of an empty body', async () => {
  const { body } = await api.nobody.post('/auth/sign-in').expect(422);
  expect(body.fields).toEqual({
    email: 'Fill this in.',
    password: 'Fill this in.',
  });
});

it.each(['/nothing', '', '/'])(
  'answers the unknown route /api%s in the error shape',
  (path) =>
    api.nobody.get(path).expect(404, {
      code: 'not_found',
      message: 'That address was not found.',
    }),
);

it('answers a path that cannot be decoded with 400', async () => {
  await (await api.vendor()).get('/orders/%E0%A4').expect(400);
});

it('marks replies as data that is not to be cached', async () => {
  const { headers } = await api.nobody
    .get('/health')
    .expect(200, { status: 'ok' });
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(Object.keys(headers)).not.toEqual(
    expect.arrayContaining([expect.stringMatching(/etag|x-powered-by/)]),
  );
});

it('lets only the listed origins read replies', async () => {
  const allowedFor = async (origin: string) =>
    (await api.nobody.get('/health').set('Origin', origin)).headers[
      'access-control-allow-origin'
    ];
  expect(await allowedFor('https://app.example.com')).toBe(
    'https://app.example.com',
  );
  expect(await allowedFor('https://other.example.com')).toBeUndefined();
});

it('gives pages a policy that allows no inline script and works over plain HTTP', async () => {
  const policy = (await request(api.url).get('/')).headers[
    'content-security-policy'
  ];
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain(api.url.replace('http', 'ws'));
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
});

it('serves Swagger, with fields and access rules', async () => {
  await api.nobody.get('/docs').expect(200).expect('Content-Type', /html/);
  const { body } = await api.nobody.get('/docs-json').expect(200);
  expect(body.components.schemas.SignInDto.required).toEqual([
    'email',
    'password',
  ]);
  expect(body.paths['/api/partner/orders'].post.security).toEqual([
    { partner: [] },
  ]);
});

it('gives every route a one-line summary in Swagger', async () => {
  const { body } = await api.nobody.get('/docs-json').expect(200);
  const paths: Record<
    string,
    Record<string, { summary?: string }>
  > = body.paths;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { summary = '' }]) => ({
      method,
      path,
      summary,
    })),
  );
  expect(routes.length).toBeGreaterThan(80);
  expect(routes.filter(({ summary }) => !/^.{1,100}$/.test(summary))).toEqual(
    [],
  );
});
