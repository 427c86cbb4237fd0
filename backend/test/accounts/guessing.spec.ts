import { uniqueEmail, useApi } from '../support';

const api = useApi({ TRUST_PROXY: 'loopback' });
beforeAll(() => api.setClock('2027-01-15T18:00:00Z'));

const WRONG = 'not the password';
const signInFrom = (address: string, email: string, password: string) =>
  api.nobody
    .post('/auth/sign-in', { email, password, existing_only: true })
    .set('X-Forwarded-For', address);

async function statusesOf(
  times: number,
  call: () => PromiseLike<{ status: number }>,
) {
  const replies = await Promise.all(Array.from({ length: times }, call));
  return replies.map(({ status }) => status).sort();
}

it('allows 10 wrong passwords per account and address in 15 minutes, even when sent at once', async () => {
  const [{ email, password }, neighbour] = [
    await api.vendor(),
    await api.vendor(),
  ];
  expect(
    await statusesOf(14, () => signInFrom('192.0.2.1', email, WRONG)),
  ).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  const refused = await signInFrom('192.0.2.1', email, password)
    .expect(429)
    .expect('Retry-After', '900');
  expect(refused.body.message).toBe(
    'Too many wrong passwords. Try again in 15 minutes.',
  );

  await signInFrom('192.0.2.2', email, password).expect(200);
  await signInFrom('192.0.2.1', neighbour.email, password).expect(200);
  await api.advanceClock(899);
  await signInFrom('192.0.2.1', email, password).expect(429);
  await api.advanceClock(1);
  await signInFrom('192.0.2.1', email, password).expect(200);
});

it('counts guesses through a signed-in device too, and a temporary password lifts the block', async () => {
  const vendor = await api.vendor();
  const check = (password: string) =>
    vendor
      .post('/profile/password-check', { password })
      .set('X-Forwarded-For', '192.0.2.3');
  await check(vendor.password).expect(204);
  expect(await statusesOf(11, () => check(WRONG))).toEqual([
    ...Array(10).fill(422),
    429,
  ]);
  await signInFrom('192.0.2.3', vendor.email, vendor.password).expect(429);

  const { body } = await (
    await api.admin()
  ).post(`/vendors/${vendor.id}/temporary-password`);
  await signInFrom('192.0.2.3', vendor.email, body.password).expect(200);
});

it('allows 120 sign-ins per address a minute', async () => {
  const attempt = () => signInFrom('192.0.2.4', uniqueEmail(), WRONG);
  expect(await statusesOf(121, attempt)).toEqual([
    ...Array(120).fill(404),
    429,
  ]);
  await api.advanceClock(60);
  await attempt().expect(404);
});

it('believes no forwarded address by default, and keeps its counts over a restart', async () => {
  await api.restart({ TRUST_PROXY: '' });
  const { email, password } = await api.vendor();
  await statusesOf(10, () => signInFrom('192.0.2.5', email, WRONG));
  await api.restart();
  await signInFrom('192.0.2.6', email, password).expect(429);
});
