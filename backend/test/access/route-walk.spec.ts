import { RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { ExecutionContextHost } from '@nestjs/core/helpers/execution-context-host';
import { posix } from 'node:path';
import { ACCESS, type Audience } from '../../src/access/access.decorator';
import { AccessGuard } from '../../src/access/access.guard';
import { Secrets } from '../../src/access/secrets';
import { TokenService } from '../../src/access/token.service';
import { httpClient, samplePhoto, useApi, type HttpClient } from '../support';
import { ROUTE_SAMPLES, type Call } from './route-samples';
import { makeScene, type Scene } from './scene';

const api = useApi();
beforeAll(() => api.setClock('2027-01-15T18:00:00Z'));

const routesFor = (audience: Audience) =>
  Object.keys(ROUTE_SAMPLES).filter((route) =>
    ROUTE_SAMPLES[route]!.who.includes(audience),
  );
const guardedRoutes = Object.keys(ROUTE_SAMPLES).filter(
  (route) => !routesFor('public').includes(route),
);

function declaredRoutes() {
  const routes: Record<string, Audience[] | undefined> = {};
  const controllers = [...api.app.get(ModulesContainer).values()].flatMap(
    (module) => [...module.controllers.values()],
  );
  for (const { metatype: controller } of controllers) {
    for (const name of new MetadataScanner().getAllMethodNames(
      controller!.prototype,
    )) {
      const handler = controller!.prototype[name];
      const method =
        RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)];
      if (!method) continue;
      const path = posix.join(
        '/',
        ...[controller, handler].map((part) =>
          Reflect.getMetadata(PATH_METADATA, part),
        ),
      );
      routes[`${method} ${path.replace(/\/$/, '')}`] =
        new Reflector().getAllAndOverride(ACCESS, [handler, controller!]);
    }
  }
  return routes;
}

async function send(
  client: HttpClient,
  route: string,
  { id = '', query = {}, body, form }: Call,
) {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern
    .replace(':id', id)
    .replace(':date', '2027-12-25')
    .replace(':island', 'salt_cay');
  const photo = form && (await samplePhoto().jpeg().toBuffer());
  const request = client[method.toLowerCase() as keyof HttpClient](
    path,
    body,
  ).query(query);
  return photo
    ? request.field(form).attach('file', photo, 'photo.jpg')
    : request;
}

function sampleCall(route: string, scene: Scene) {
  return ROUTE_SAMPLES[route]!.call(scene);
}

function expectSuccess({ status, body }: { status: number; body: unknown }) {
  expect(status < 300 ? 'success' : body).toBe('success');
}

function idsOf({
  admin: _admin,
  announcement: _announcement,
  ...owned
}: Scene) {
  return [...Object.values(owned).map(({ id }) => id), owned.item.category_id];
}

/** Every row that mentions anything of the scene's vendor. */
async function rowsOf(scene: Scene) {
  const tables = await api.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.map(
    ({ tablename }) =>
      `select whole::text from ${tablename} whole where whole::text ~ $1`,
  );
  return api.sql(`${selects.join(' union all ')} order by 1`, [
    idsOf(scene).join('|'),
  ]);
}

describe('declaring access', () => {
  it('finds a rule and a sample for every route', () => {
    const expected = Object.fromEntries(
      Object.entries(ROUTE_SAMPLES).map(([route, { who }]) => [route, who]),
    );
    expect(declaredRoutes()).toStrictEqual(expected);
  });

  it('refuses a route that declares nothing, even to an admin', async () => {
    const guard = new AccessGuard(
      new Reflector(),
      api.app.get(Secrets),
      api.app.get(TokenService),
    );
    const request = {
      headers: { authorization: `Bearer ${(await api.admin()).token}` },
    };
    const context = new ExecutionContextHost(
      [request],
      class Forgetful {},
      () => undefined,
    );
    await expect(guard.canActivate(context)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('the wrong caller', () => {
  let scene: Scene;
  beforeAll(async () => {
    scene = await makeScene(api);
  });

  it.each(guardedRoutes)(
    '%s refuses nobody and the wrong role',
    async (route) => {
      const { who } = ROUTE_SAMPLES[route]!;
      const statusFor = async (client: HttpClient) =>
        (await send(client, route, sampleCall(route, scene))).status;
      expect(await statusFor(api.nobody)).toBe(401);
      expect(
        await statusFor(
          httpClient(() => api.url, {
            'X-Api-Key': 'wrong',
            Authorization: 'Bearer wrong',
          }),
        ),
      ).toBe(401);
      const wrongRole = who.includes('partner') ? 401 : 403;
      if (!who.includes('partner'))
        expect(await statusFor(api.partner)).toBe(401);
      if (!who.includes('vendor'))
        expect(await statusFor(scene.owner)).toBe(wrongRole);
      if (!who.includes('admin'))
        expect(await statusFor(scene.admin)).toBe(wrongRole);
    },
  );

  it.each(routesFor('vendor'))(
    "%s shows and changes nothing of another vendor's",
    async (route) => {
      const stranger = await api.vendor();
      await api.store(stranger);
      const call = sampleCall(route, scene);
      // So that no periodic job is left with a change of its own to make.
      await api.sweep();
      const before = await rowsOf(scene);
      const reply = await send(stranger, route, call);
      const theirs = new RegExp(idsOf(scene).join('|'));
      if (theirs.test(JSON.stringify(call))) expect(reply.status).toBe(404);
      else expectSuccess(reply);
      expect(reply.text).not.toMatch(theirs);
      expect(await rowsOf(scene)).toEqual(before);
    },
  );
});

// These also prove that the refusals above were about the caller, and not about a faulty sample.
describe('the right caller', () => {
  it.each(routesFor('vendor'))('%s serves the owner', async (route) => {
    const scene = await makeScene(api);
    if (route === 'POST /stores/:id/status')
      scene.store = await api.store(scene.owner, { status: 'rejected' });
    expectSuccess(await send(scene.owner, route, sampleCall(route, scene)));
  });

  it.each(routesFor('partner'))('%s serves the partner', async (route) => {
    expectSuccess(
      await send(api.partner, route, sampleCall(route, await makeScene(api))),
    );
  });

  it.each(routesFor('admin'))(
    '%s serves an admin, and audits any change',
    async (route) => {
      const scene = await makeScene(api);
      const call = sampleCall(route, scene);
      if (call.after)
        expectSuccess(
          await send(
            await api.admin(),
            call.after,
            sampleCall(call.after, scene),
          ),
        );
      expectSuccess(
        await send(scene.admin, route, { ...call, ...call.asAdmin }),
      );

      const changesNothing =
        route.startsWith('GET ') || route === 'POST /profile/password-check';
      const entries = await api.sql(
        'select from audit_logs where admin_id = $1',
        [scene.admin.id],
      );
      expect(entries).toHaveLength(changesNothing ? 0 : 1);
    },
  );
});
