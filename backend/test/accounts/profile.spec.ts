import { CLOSE_UNAUTHORIZED } from '@food-delivery/domain';
import { uniqueEmail, useApi } from '../support';

const api = useApi();
const signIn = (email: string, password: string) =>
  api.nobody.post('/auth/sign-in', { email, password, existing_only: true });

describe('the profile', () => {
  it('stores the clean form of what was typed', async () => {
    const vendor = await api.vendor();
    const { body } = await vendor
      .patch('/profile', {
        full_name: '  Zoe\u0308 🐚 ',
        email: ' Zoe@Example.com',
        phone: '(649) 231-1234',
        notif_chat: false,
        push_token: 'device',
      })
      .expect(200);
    expect(body).toMatchObject({
      full_name: 'Zoë 🐚',
      email: 'zoe@example.com',
      phone: '+16492311234',
      notif_chat: false,
      notif_orders: true,
    });
    await signIn('zoe@example.com', vendor.password).expect(200);
    await vendor
      .patch('/profile', { push_token: null, phone: '' })
      .expect(200, { ...body, push_token: null, phone: '' });
  });

  it('names every field that is wrong or may not be set, and saves none', async () => {
    const vendor = await api.vendor();
    const { body } = await vendor
      .patch('/profile', {
        full_name: 'Fine',
        role: 'admin',
        phone: '12',
        notif_orders: null,
      })
      .expect(422);
    expect(Object.keys(body.fields).sort()).toEqual([
      'notif_orders',
      'phone',
      'role',
    ]);
    expect((await vendor.get('/profile')).body).toMatchObject({
      role: 'vendor',
      full_name: 'Sample Vendor',
    });
  });

  it("refuses another account's address", async () => {
    const { email } = await api.admin();
    const { body } = await (
      await api.vendor()
    )
      .patch('/profile', { email: email.toUpperCase() })
      .expect(409);
    expect(body).toMatchObject({
      code: 'email_taken',
      fields: { email: expect.any(String) },
    });
  });
});

describe('passwords', () => {
  it('ends the other devices on a change, and keeps this one', async () => {
    const phone = await api.vendor();
    const tablet = await api.device(phone);
    const socket = await api.socket(tablet);
    const change = {
      current_password: 'not the password',
      new_password: 'a new password',
    };
    const { body } = await phone.post('/profile/password', change).expect(422);
    expect(Object.keys(body.fields)).toEqual(['current_password']);
    await tablet.get('/profile').expect(200);

    await phone
      .post('/profile/password', {
        ...change,
        current_password: phone.password,
      })
      .expect(204);
    await tablet.get('/profile').expect(401);
    expect(await socket.closed).toBe(CLOSE_UNAUTHORIZED);
    await phone.get('/profile').expect(200);
    await signIn(phone.email, phone.password).expect(401);
    await signIn(phone.email, change.new_password).expect(200);
  });

  it('lets an admin issue a temporary one to a vendor, and to nobody else', async () => {
    const [admin, vendor] = [await api.admin(), await api.vendor()];
    const { body } = await admin
      .post(`/vendors/${vendor.id}/temporary-password`)
      .expect(201);
    await vendor.get('/profile').expect(401);
    await signIn(vendor.email, body.password).expect(200);
    expect((await admin.get('/audit-log')).text).not.toContain(body.password);
    for (const { id } of [
      await api.admin(),
      await api.customer(),
      { id: 'nonsense' },
    ]) {
      await admin.post(`/vendors/${id}/temporary-password`).expect(404);
    }
  });
});

describe('admins and the audit log', () => {
  const newAdmin = () => ({
    email: uniqueEmail(),
    full_name: 'Second Admin',
    password: 'a new password',
  });

  it('adds an admin who can sign in, once', async () => {
    const admin = await api.admin();
    const second = newAdmin();
    const { body } = await admin.post('/admins', second).expect(201);
    expect((await signIn(second.email, second.password)).body.profile).toEqual({
      ...body,
      role: 'admin',
    });
    await admin.post('/admins', second).expect(409);
    expect(
      (await admin.get(`/audit-log?target_id=${body.id}`)).body.items,
    ).toEqual([
      expect.objectContaining({
        admin_id: admin.id,
        admin_name: 'Sample Admin',
        action: 'admin.create',
        detail: second.email,
      }),
    ]);
  });

  it('undoes a change whose audit row cannot be written', async () => {
    const admin = await api.admin();
    const second = newAdmin();
    await api.sql(
      'alter table audit_logs add constraint closed check (false) not valid',
    );
    const { ok } = await admin.post('/admins', second);
    await api.sql('alter table audit_logs drop constraint closed');
    expect(ok).toBe(false);
    await signIn(second.email, second.password).expect(404);
  });

  it('pages newest first, with no row lost or repeated among equal times', async () => {
    const admin = await api.admin();
    await api.sql(
      `insert into audit_logs (admin_id, action, target_id, created_at)
       select $1, 'sample', $1, timestamptz '2027-01-01Z' + n * interval '300 microseconds' from generate_series(1, 20) n`,
      [admin.id],
    );
    const seen: { id: string }[] = [];
    let cursor = '';
    do {
      const { body } = await admin
        .get('/audit-log')
        .query({ target_id: admin.id, limit: 4, cursor })
        .expect(200);
      expect(body.items).toHaveLength(4);
      seen.push(...body.items.map(({ id }: { id: string }) => ({ id })));
      cursor = body.next_cursor;
    } while (cursor !== null);
    expect(seen).toEqual(
      await api.sql(
        'select id from audit_logs where target_id = $1 order by created_at desc, id desc',
        [admin.id],
      ),
    );
  });

  it.each(['limit=201', 'limit=0', 'cursor=nonsense', 'cursor=WyJhIiwiYiJd'])(
    'refuses %s',
    async (query) => {
      const { body } = await (
        await api.admin()
      )
        .get(`/audit-log?${query}`)
        .expect(422);
      expect(Object.keys(body.fields)).toEqual([query.split('=')[0]]);
    },
  );
});

it('adds a customer for the partner', async () => {
  const { body } = await api.partner
    .post('/partner/customers', {
      full_name: 'Ana',
      email: 'Ana@example.com',
      phone: '231-1234',
    })
    .expect(201);
  expect(body).toMatchObject({
    role: 'customer',
    email: 'ana@example.com',
    phone: '+16492311234',
  });
});
