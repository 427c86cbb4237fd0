import { STORE_STATUSES } from '@food-delivery/domain';
import { useApi } from '../support';

const api = useApi();
const details = {
  name: ' Café Conch 🐚 ',
  phone: '231-1234',
  island: 'grand_turk',
  address: '1 Front Street',
  category: 'Seafood',
};

describe('creating a store', () => {
  it('cleans what was typed, starts pending, and tells a socket that was already open', async () => {
    const vendor = await api.vendor();
    const socket = await api.socket(vendor);
    const photos = {
      logo_url: await api.photo(vendor, 'logo'),
      document_urls: [await api.photo(vendor, 'document')],
    };
    const { body } = await vendor
      .post('/stores', { ...details, ...photos })
      .expect(201);
    expect(body).toMatchObject({
      ...photos,
      name: 'Café Conch 🐚',
      phone: '+16492311234',
      status: 'pending',
      owner_email: vendor.email,
      min_order: '0.00',
      commission_rate: '0.150',
      rating: null,
      has_hours: false,
      availability: {
        accepting: false,
        reason: 'not_approved',
        accepting_at: null,
      },
    });
    expect(await socket.next('store.status')).toEqual(body);
  });

  it.each([
    { name: ' ' },
    { phone: '12' },
    { island: 'bermuda' },
    { status: 'approved' },
    { logo_url: 'https://example.com/a.png' },
  ])('refuses %j at its field', async (wrong) => {
    const { body } = await (
      await api.vendor()
    )
      .post('/stores', { ...details, ...wrong })
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(wrong));
  });

  it('refuses someone else’s document', async () => {
    const document_urls = [await api.photo(await api.vendor(), 'document')];
    await (
      await api.vendor()
    )
      .post('/stores', { ...details, document_urls })
      .expect(422);
  });
});

describe('changing a store', () => {
  it('changes only what was sent', async () => {
    const vendor = await api.vendor();
    const { body: store } = await vendor.post('/stores', {
      ...details,
      logo_url: await api.photo(vendor, 'logo'),
    });
    const { body } = await vendor
      .patch(`/stores/${store.id}`, {
        min_order: '$12.5',
        usual_prep_minutes: 35,
        logo_url: null,
      })
      .expect(200);
    expect(body).toEqual({
      ...store,
      version: store.version + 1,
      min_order: '12.50',
      usual_prep_minutes: 35,
      logo_url: null,
    });
  });

  it.each([
    { commission_rate: 0 },
    { rating: 5 },
    { status: 'approved' },
    { admin_pause_reason: null },
    { name: null },
    { usual_prep_minutes: 91 },
    { min_order: '12.505' },
  ])('refuses %j from the owner', async (wrong) => {
    const vendor = await api.vendor();
    const store = await api.store(vendor);
    const { body } = await vendor
      .patch(`/stores/${store.id}`, wrong)
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(wrong));
  });

  it('lets an admin set the commission rate, and audits it', async () => {
    const admin = await api.admin();
    const { id } = await api.store(await api.vendor());
    for (const commission_rate of [1.5, '0.1234', -0.1, [0.1]])
      await admin.patch(`/stores/${id}`, { commission_rate }).expect(422);
    const { body } = await admin
      .patch(`/stores/${id}`, { commission_rate: 0.125 })
      .expect(200);
    expect(body.commission_rate).toBe('0.125');
    expect(
      await api.sql('select detail from audit_logs where target_id = $1', [id]),
    ).toEqual([{ detail: 'commission_rate: 0.125' }]);
  });
});

describe('a store’s status', () => {
  const legal = [
    'pending>approved',
    'pending>rejected',
    'approved>suspended',
    'suspended>approved',
    'rejected>pending',
  ];

  it('moves only as the database allows', async () => {
    const [vendor, admin] = [await api.vendor(), await api.admin()];
    for (const from of STORE_STATUSES) {
      for (const to of STORE_STATUSES) {
        const allowed = legal.includes(`${from}>${to}`);
        const { id } = await api.store(vendor, { status: from });
        const { status } = await admin.post(`/stores/${id}/status`, {
          to,
          reason: 'Because',
        });
        const audited = await api.sql(
          'select from audit_logs where target_id = $1',
          [id],
        );
        expect([from, to, status, audited.length]).toEqual([
          from,
          to,
          allowed ? 200 : 409,
          allowed ? 1 : 0,
        ]);
        if (!allowed && from !== to) {
          await expect(
            api.sql('update stores set status = $2 where id = $1', [id, to]),
          ).rejects.toMatchObject({ code: 'FD409' });
        }
      }
    }
  });

  it('is rejected with a reason, resubmitted by its owner, and approved live', async () => {
    const [vendor, admin] = [await api.vendor(), await api.admin()];
    const path = `/stores/${(await api.store(vendor, { status: 'pending' })).id}/status`;
    const socket = await api.socket(vendor);

    await vendor.post(path, { to: 'approved' }).expect(403);
    await admin.post(path, { to: 'rejected' }).expect(422);
    await admin
      .post(path, { to: 'rejected', reason: 'No licence' })
      .expect(200);
    expect(
      (await socket.next('store.status', ({ status }) => status === 'rejected'))
        .rejection_reason,
    ).toBe('No licence');

    expect(
      (await vendor.post(path, { to: 'pending' }).expect(200)).body
        .rejection_reason,
    ).toBeNull();
    await admin.post(path, { to: 'approved' }).expect(200);
    expect(
      (await socket.next('store.status', ({ status }) => status === 'approved'))
        .availability.accepting,
    ).toBe(true);
  });

  it('lets one of two admins win', async () => {
    const admin = await api.admin();
    const path = `/stores/${(await api.store(await api.vendor(), { status: 'pending' })).id}/status`;
    const replies = await Promise.all([
      admin.post(path, { to: 'approved' }),
      admin.post(path, { to: 'rejected', reason: 'No' }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('listing stores', () => {
  it('pages a vendor’s own stores, each once', async () => {
    const vendor = await api.vendor();
    const ids = [];
    for (let count = 0; count < 3; count++)
      ids.push((await api.store(vendor)).id);
    const first = (await vendor.get('/stores?limit=2').expect(200)).body;
    const last = (
      await vendor
        .get(`/stores?limit=2&cursor=${first.next_cursor}`)
        .expect(200)
    ).body;
    expect([...first.items, ...last.items].map(({ id }) => id).sort()).toEqual(
      ids.sort(),
    );
    expect(last.next_cursor).toBeNull();
  });

  it('lets an admin filter and search, taking the search as plain text', async () => {
    const [vendor, admin] = [await api.vendor(), await api.admin()];
    await api.store(vendor, {
      name: 'Señora’s 100% Grill',
      island: 'middle_caicos',
      status: 'suspended',
    });
    const names = async (query: Record<string, string>) =>
      (
        await admin
          .get(`/stores?${new URLSearchParams(query).toString()}`)
          .expect(200)
      ).body.items.map(({ name }: { name: string }) => name);

    for (const query of [
      { q: " SENORA's " },
      { q: '%' },
      { q: vendor.email },
      { island: 'middle_caicos', status: 'suspended' },
    ]) {
      expect(await names(query as Record<string, string>)).toEqual([
        'Señora’s 100% Grill',
      ]);
    }
    expect(
      await names({ island: 'middle_caicos', status: 'approved' }),
    ).toEqual([]);
  });
});

describe('the customer side', () => {
  it('lists approved stores, with nothing private', async () => {
    const vendor = await api.vendor();
    const { id } = await api.store(vendor, { island: 'south_caicos' });
    await api.store(vendor, { island: 'south_caicos', status: 'pending' });
    const { body } = await api.partner
      .get('/partner/stores?island=south_caicos')
      .expect(200);
    expect(body.items).toMatchObject([
      { id, availability: { accepting: true } },
    ]);
    expect(Object.keys(body.items[0]).join()).not.toMatch(
      /owner|commission|document|reason/,
    );
    expect(
      (await api.partner.get(`/partner/stores/${id}/availability`).expect(200))
        .body.open,
    ).toBe(true);
  });

  it('sets a rating from 1 to 5', async () => {
    const vendor = await api.vendor();
    const { id } = await api.store(vendor);
    for (const rating of [0.9, 5.1, 4.55, 'good'])
      await api.partner
        .put(`/partner/stores/${id}/rating`, { rating })
        .expect(422);
    await api.partner
      .put(`/partner/stores/${id}/rating`, { rating: 4 })
      .expect(200);
    expect((await vendor.get(`/stores/${id}`)).body.rating).toBe('4.0');
  });
});
