import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const mark = (page: Page, name: 'Sending' | 'Sent') =>
  page.getByRole('img', { name, exact: true });
const bubbles = (page: Page) => page.getByTestId('message');

async function write(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill(text);
  await button(page, 'Send').click();
  await expect(field).toHaveValue('');
}

async function attach(page: Page, buffer: Buffer) {
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove Photo')).toBeVisible();
}

/** A vendor who has opened an order's chat from the order. */
async function inOrderChat(api, page: Page) {
  const vendor = await api.vendor();
  const order = await api.order(await api.store(vendor));
  await signIn(page, vendor);
  await page.goto(`/vendor/orders/${order.id}`);
  await button(page, 'Chat with customer').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  const threadId = page.url().split('/').at(-1);
  const delivered = async () => {
    const { body } = await api.partner.get(
      `/partner/threads/${threadId}/messages?customer_id=${order.customer_id}`,
    );
    return body.items
      .map((message) => message.body + (message.photo_url ? ' [photo]' : ''))
      .reverse();
  };
  return { order, threadId, delivered };
}

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(
    page.getByText('Messages will be sent when you are back online.'),
  ).toBeVisible({ timeout: 35_000 });
}

test('check 9: a message written offline is delivered exactly once', async ({
  api,
  page,
}) => {
  const { delivered } = await inOrderChat(api, page);
  await goOffline(page);
  await write(page, 'Ten more minutes');
  await expect(mark(page, 'Sending')).toBeVisible();
  expect(await delivered()).toEqual([]);

  await page.context().setOffline(false);
  await expect(mark(page, 'Sent')).toBeVisible();
  await expect(bubbles(page)).toHaveCount(1);
  expect(await delivered()).toEqual(['Ten more minutes']);
});

test('check 9: the queue, with its photo and its order, survives a reload while offline', async ({
  api,
  page,
}) => {
  const { delivered } = await inOrderChat(api, page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(page);
  await write(page, 'First');
  await attach(
    page,
    await sharp({
      create: { width: 80, height: 60, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer(),
  );
  await write(page, 'Second');
  await write(page, 'Third');

  await page.reload();
  await expect(mark(page, 'Sending')).toHaveCount(3);
  await page.context().setOffline(false);
  await expect(mark(page, 'Sent')).toHaveCount(3, { timeout: 35_000 });
  expect(await delivered()).toEqual(['First', 'Second [photo]', 'Third']);
});

test('check 9: a message whose ack was lost is sent again and stored once', async ({
  api,
  page,
}) => {
  let losing = true;
  let acks = 0;
  await page.routeWebSocket(/\/ws/, (socket) =>
    socket.connectToServer().onMessage((text) => {
      const { event } = JSON.parse(String(text));
      if (event === 'ack') acks += 1;
      if (!losing || !['ack', 'message.created'].includes(event))
        socket.send(text);
    }),
  );
  const { delivered } = await inOrderChat(api, page);
  await write(page, 'On its way');
  await expect.poll(() => acks).toBeGreaterThan(1);
  await expect(mark(page, 'Sending')).toBeVisible();

  losing = false;
  await expect(mark(page, 'Sent')).toBeVisible({ timeout: 35_000 });
  await expect(bubbles(page)).toHaveCount(1);
  expect(await delivered()).toEqual(['On its way']);
});

test('a customer’s message raises a badge, stays text, and is cleared by reading it', async ({
  api,
  page,
}) => {
  const { order, threadId } = await inOrderChat(api, page);
  await page.goto('/vendor/chats');
  await api.insert('messages', {
    thread_id: threadId,
    sender_id: order.customer_id,
    body: '<b>No onions</b>',
  });
  await expect(
    page.getByRole('img', { name: '1 unread message' }),
  ).toBeVisible();

  await page.getByTestId(`thread-${threadId}`).click();
  await expect(bubbles(page)).toContainText('<b>No onions</b>');
  await expect
    .poll(() =>
      api.sql('select vendor_unread from chat_threads where id = $1', [
        threadId,
      ]),
    )
    .toEqual([{ vendor_unread: 0 }]);
});

test('an admin answers a vendor from the Support Inbox', async ({
  api,
  page,
}) => {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  await signIn(page, await api.admin());
  await page.getByRole('navigation').getByText('Support Inbox').click();
  const { body: thread } = await vendor.post('/threads', {
    kind: 'support',
    store_id: store.id,
  });
  await api.insert('messages', {
    thread_id: thread.id,
    sender_id: vendor.id,
    body: 'When are payouts?',
  });

  await page.getByTestId(`thread-${thread.id}`).click();
  await write(page, 'On Fridays');
  await expect(mark(page, 'Sent')).toBeVisible();
  expect((await vendor.get(`/threads/${thread.id}`)).body).toMatchObject({
    vendor_unread: 1,
    last_message: { body: 'On Fridays' },
  });
});
