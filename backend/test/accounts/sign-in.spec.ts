import { JwtService } from '@nestjs/jwt';
import { Secrets } from '../../src/access/secrets';
import { SqlPool } from '../../src/database/sql-pool';
import { FIRST_ADMIN, uniqueEmail, useApi } from '../support';

const api = useApi();
const password = 'conch and rice';
const signIn = (body: object) => api.nobody.post('/auth/sign-in', body);

describe('signing in', () => {
  it('creates a vendor the first time, and finds it however the address is typed', async () => {
    const first = await signIn({
      email: ' Cook@Example.com ',
      password,
    }).expect(200);
    expect(first.body.profile).toEqual({
      id: expect.any(String),
      role: 'vendor',
      full_name: '',
      email: 'cook@example.com',
      phone: '',
      push_token: null,
      notif_orders: true,
      notif_chat: true,
      created_at: expect.stringMatching(/Z$/),
    });
    const again = await signIn({
      email: 'COOK@example.com',
      password,
      existing_only: true,
    }).expect(200);
    expect(again.body.profile.id).toBe(first.body.profile.id);
    await api.as(again.body).get('/profile').expect(200, first.body.profile);
  });

  it('makes no account with existing_only', async () => {
    const email = uniqueEmail();
    await signIn({ email, password, existing_only: true }).expect(404);
    expect(
      await api.sql('select from profiles where email = $1', [email]),
    ).toEqual([]);
  });

  it('makes one account from a double tap', async () => {
    const email = uniqueEmail();
    const replies = await Promise.all(
      [1, 2, 3].map(() => signIn({ email, password }).expect(200)),
    );
    expect(new Set(replies.map(({ body }) => body.profile.id)).size).toBe(1);
  });

  it('refuses a wrong password', async () => {
    const { email } = await api.vendor();
    const { body } = await signIn({ email, password }).expect(401);
    expect(body).toEqual({
      code: 'wrong_password',
      message: expect.any(String),
    });
  });

  it('never claims a customer', async () => {
    const customer = await api.customer();
    await signIn({
      email: customer.email,
      password,
      existing_only: true,
    }).expect(404);
    const { body } = await signIn({ email: customer.email, password }).expect(
      200,
    );
    expect(body.profile.id).not.toBe(customer.id);
    expect(
      await api.sql('select role from profiles where id = $1', [customer.id]),
    ).toEqual([{ role: 'customer' }]);
  });

  it.each([['short'], ['x'.repeat(73)], ['é'.repeat(37)], ['nul\0inside it']])(
    'refuses the password %j at its field',
    async (bad) => {
      const { body } = await signIn({
        email: uniqueEmail(),
        password: bad,
      }).expect(422);
      expect(Object.keys(body.fields)).toEqual(['password']);
    },
  );

  it('lets nobody choose their role', async () => {
    const { body } = await signIn({
      email: uniqueEmail(),
      password,
      role: 'admin',
    }).expect(422);
    expect(body.fields).toEqual({ role: 'This field cannot be set.' });
  });

  it('takes the first admin from the settings', async () => {
    expect((await signIn(FIRST_ADMIN).expect(200)).body.profile.role).toBe(
      'admin',
    );
  });
});

describe('tokens', () => {
  it('repeats a refresh whose reply was lost', async () => {
    const { refreshToken } = await api.vendor();
    await api.nobody.post('/auth/refresh', { refreshToken }).expect(200);
    const { body } = await api.nobody
      .post('/auth/refresh', { refreshToken })
      .expect(200);
    await api.as(body).get('/profile').expect(200);
    await api.nobody
      .post('/auth/refresh', { refreshToken: body.refreshToken })
      .expect(200);
  });

  it('refuses an expired, an unsigned and a foreign token', async () => {
    const vendor = await api.vendor();
    const claims = { sub: vendor.id, role: 'vendor', sid: vendor.signInId };
    const ours = new JwtService({ secret: api.app.get(Secrets).tokenKey });
    await api
      .as({ token: ours.sign(claims) })
      .get('/profile')
      .expect(200);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${vendor.token.split('.')[1]}.`;
    const foreign = new JwtService({ secret: 'another' }).sign(claims);
    for (const token of [
      ours.sign(claims, { expiresIn: -1 }),
      unsigned,
      foreign,
      vendor.refreshToken,
    ]) {
      await api.as({ token }).get('/profile').expect(401);
    }
  });

  it('checks a known token without asking the database', async () => {
    const vendor = await api.vendor();
    const query = jest.spyOn(api.app.get(SqlPool), 'query');
    await vendor.get('/profile').expect(200);
    expect(JSON.stringify(query.mock.calls)).not.toMatch(
      /from sign_ins where id/,
    );
    query.mockRestore();
  });

  it('ends one device at once on sign-out, and keeps both outcomes over a restart', async () => {
    const phone = await api.vendor();
    const tablet = await api.device(phone);
    const { partnerKey } = api;
    const { refreshToken } = phone;
    await api.nobody.post('/auth/sign-out', { refreshToken }).expect(204);
    await phone.get('/profile').expect(401);
    await api.nobody.post('/auth/refresh', { refreshToken }).expect(401);
    await api.nobody.post('/auth/sign-out', { refreshToken }).expect(204);

    await api.restart({ ADMIN_PASSWORD: 'ignored from now on' });
    await phone.get('/profile').expect(401);
    await tablet.get('/profile').expect(200);
    expect(api.partnerKey).toBe(partnerKey);
    await signIn(FIRST_ADMIN).expect(200);
  });
});
