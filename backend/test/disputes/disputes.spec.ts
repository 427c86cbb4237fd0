import { orderScene } from '../chat/scene';
import { useApi } from '../support';

const api = useApi();

async function disputeScene() {
  const scene = await orderScene(api);
  const admin = await api.admin();
  const report = (rest = {}) =>
    scene.vendor.post('/disputes', {
      order_id: scene.order.id,
      reason: 'Never collected',
      ...rest,
    });
  const open = async (): Promise<string> =>
    `/disputes/${(await report().expect(201)).body.id}`;
  return { ...scene, admin, report, open };
}
const partial = (refund_amount: unknown) => ({
  status: 'resolved',
  outcome: 'partial_refund',
  refund_amount,
});
const FULL = { status: 'resolved', outcome: 'full_refund' };

it('goes from open to closed, audited, with the vendor told the outcome but not the notes', async () => {
  const { vendor, admin, order, open } = await disputeScene();
  const socket = await api.socket(vendor);
  const path = await open();
  expect(await socket.next('dispute.updated')).toMatchObject({
    order_id: order.id,
  });

  await admin.patch(path, { status: 'closed' }).expect(409);
  expect(
    (await admin.patch(path, { note: 'Called the courier' }).expect(200)).body
      .status,
  ).toBe('investigating');
  const { body: noted } = await admin
    .patch(path, { note: "It's 100% theirs" })
    .expect(200);
  expect(noted.admin_notes).toBe("Called the courier\n\nIt's 100% theirs");
  await vendor.patch(path, FULL).expect(403);
  await admin.patch(path, partial('$7,50')).expect(200);
  await admin.patch(path, partial('7.50')).expect(409);
  await admin.patch(path, { status: 'closed' }).expect(200);
  await admin.patch(path, { status: 'closed' }).expect(409);
  await admin.patch(path, { note: 'One more thing' }).expect(409);

  expect(
    (await vendor.get(`/disputes?order_id=${order.id}`).expect(200)).body.items,
  ).toMatchObject([
    {
      status: 'closed',
      outcome: 'partial_refund',
      refund_amount: '7.50',
      resolved_at: expect.any(String),
      admin_notes: '',
    },
  ]);
  const audit = await api.sql(
    'select action from audit_logs where target_id = $1 order by created_at',
    [noted.id],
  );
  expect(audit.map(({ action }) => action)).toEqual([
    'dispute.note',
    'dispute.note',
    'dispute.resolve',
    'dispute.close',
  ]);
});

it('takes refunds of 10, refuses 25, and makes a full refund the 20.00 that remains', async () => {
  const { admin, open } = await disputeScene();
  await admin.patch(await open(), partial(10)).expect(200);
  const second = await open();
  const { body: refusal } = await admin.patch(second, partial(25)).expect(422);
  expect(refusal.fields).toEqual({
    refund_amount: 'Enter a refund between $0.00 and $20.00.',
  });
  expect((await admin.patch(second, FULL).expect(200)).body).toMatchObject({
    refund_amount: '20.00',
    refundable: '0.00',
  });
});

it.each([
  [partial(35), 'refund_amount'],
  [partial('30.01'), 'refund_amount'],
  [partial(-1), 'refund_amount'],
  [partial('12.505'), 'refund_amount'],
  [partial('99999999999999'), 'refund_amount'],
  [partial(undefined), 'refund_amount'],
  [{ ...FULL, refund_amount: 5 }, 'refund_amount'],
  [{ status: 'resolved', outcome: 'none', refund_amount: 5 }, 'refund_amount'],
  [{ status: 'resolved' }, 'outcome'],
  [{ outcome: 'none' }, 'status'],
  [{ status: 'open' }, 'status'],
  [{ note: ' ' }, 'note'],
  [{}, 'note'],
])('refuses %j and changes nothing', async (change, field) => {
  const { admin, open } = await disputeScene();
  const path = await open();
  expect(
    Object.keys((await admin.patch(path, change).expect(422)).body.fields),
  ).toEqual([field]);
  expect((await admin.get(path)).body).toMatchObject({
    status: 'open',
    outcome: null,
    refundable: '30.00',
  });
});

it('keeps one unresolved dispute an order, whoever reports at once', async () => {
  const { order, report } = await disputeScene();
  const replies = await Promise.all([
    report(),
    report(),
    api.partner.post('/partner/disputes', {
      order_id: order.id,
      reason: 'Cold',
    }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(replies.find(({ status }) => status === 409)?.body.code).toBe(
    'dispute_already_open',
  );
});

it('never lets two admins refunding at once pass the total', async () => {
  const { vendor, store, admin } = await disputeScene();
  const colleague = await api.admin();
  for (let race = 0; race < 15; race += 1) {
    const order = await api.order(store, {
      subtotal: 25,
      delivery_fee: 5,
      total: 30,
    });
    // Each tries the open dispute, then a second one of their own.
    const { body: first } = await vendor
      .post('/disputes', { order_id: order.id, reason: 'First' })
      .expect(201);
    const statuses = await Promise.all(
      [admin, colleague].map(async (who) => {
        const shared = await who.patch(`/disputes/${first.id}`, partial(20));
        const own = await who.post('/disputes', {
          order_id: order.id,
          reason: 'Again',
        });
        if (own.status === 201)
          await who.patch(`/disputes/${own.body.id}`, partial(20)).expect(422);
        return shared.status;
      }),
    );
    expect(statuses.sort()).toEqual([200, 409]);
    expect(
      await api.sql(
        'select sum(refund_amount) from disputes where order_id = $1',
        [order.id],
      ),
    ).toEqual([{ sum: '20.00' }]);
  }
});

it('holds a direct writer to the same rules', async () => {
  const { admin, order, customer, open } = await disputeScene();
  const { body: dispute } = await admin.get(await open());
  const update = (change: string) =>
    api.sql(`update disputes set ${change} where id = $1`, [dispute.id]);
  await expect(
    update(
      `status = 'resolved', outcome = 'partial_refund', refund_amount = 31`,
    ),
  ).rejects.toThrow('between $0.00 and $30.00');
  await update(
    `status = 'resolved', outcome = 'partial_refund', refund_amount = 30`,
  );
  for (const change of [
    'refund_amount = 60',
    `status = 'open'`,
    'resolved_at = null',
  ])
    await expect(update(change)).rejects.toThrow('not possible');
  await expect(
    api.insert('disputes', {
      order_id: order.id,
      opened_by: customer.id,
      reason: 'x',
      status: 'resolved',
      outcome: 'full_refund',
    }),
  ).rejects.toThrow('A new dispute is open');
});

it('gathers evidence from the report and the order’s chat', async () => {
  const { vendor, admin, thread, report } = await disputeScene();
  const [reported, chatted] = await Promise.all([
    api.photo(vendor, 'evidence'),
    api.photo(vendor, 'chat'),
  ]);
  await api.insert('messages', {
    thread_id: thread.id,
    sender_id: vendor.id,
    photo_url: chatted,
  });
  await report({ photo_urls: [await api.photo(admin, 'evidence')] }).expect(
    422,
  );
  const { body: dispute } = await report({ photo_urls: [reported] }).expect(
    201,
  );
  expect((await admin.get(`/disputes/${dispute.id}`)).body).toMatchObject({
    thread_id: thread.id,
    evidence_urls: [reported, chatted],
  });
});

it('files a customer’s report under the customer, by status, out of other vendors’ sight', async () => {
  const { admin, order, customer } = await disputeScene();
  const { body: dispute } = await api.partner
    .post('/partner/disputes', { order_id: order.id, reason: 'Cold' })
    .expect(201);
  expect(dispute).toMatchObject({
    opened_by: customer.id,
    opened_by_role: 'customer',
    order_total: '30.00',
  });
  expect((await admin.get('/disputes?status=open&limit=1')).body.items).toEqual(
    [dispute],
  );
  expect(
    (await admin.get(`/disputes?status=resolved&order_id=${order.id}`)).body
      .items,
  ).toEqual([]);

  const outsider = await api.vendor();
  await outsider.get(`/disputes/${dispute.id}`).expect(404);
  await outsider
    .post('/disputes', { order_id: order.id, reason: 'Mine' })
    .expect(404);
  expect((await outsider.get('/disputes')).body.items).toEqual([]);
});
