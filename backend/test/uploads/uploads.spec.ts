import { LIMITS } from '@food-delivery/domain';
import sharp from 'sharp';
import {
  samplePhoto,
  useApi,
  type HttpClient,
  type SignedIn,
} from '../support';

const api = useApi();
let vendor: SignedIn;
let stranger: SignedIn;
let admin: SignedIn;
beforeAll(async () => {
  [vendor, stranger, admin] = [
    await api.vendor(),
    await api.vendor(),
    await api.admin(),
  ];
});

const upload = (file: Buffer, name = 'photo.jpg') =>
  vendor
    .post('/uploads')
    .field('purpose', 'menu_item')
    .attach('file', file, name);
const fetchAs = (client: HttpClient, url: string) =>
  client.get(url.replace('/api', ''));

/** The status for nobody, another vendor, the vendor, an admin and the partner. */
function whoSees(url: string) {
  return Promise.all(
    [api.nobody, stranger, vendor, admin, api.partner].map(
      async (client) => (await fetchAs(client, url)).status,
    ),
  );
}

async function customerPhoto(customer_id: string, purpose: string) {
  const file = await samplePhoto().png().toBuffer();
  const reply = await api.partner
    .post('/partner/uploads')
    .field({ purpose, customer_id })
    .attach('file', file, 'a.png')
    .expect(201);
  return reply.body.url;
}

describe('taking a photo', () => {
  it('turns a sideways 48-megapixel photo upright, shrinks it and drops its location', async () => {
    const leftHalf = await sharp({
      create: { width: 4000, height: 6000, channels: 3, background: 'red' },
    })
      .jpeg()
      .toBuffer();
    const sideways = await sharp(leftHalf)
      .extend({ right: 4000, background: 'blue' })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 46/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({
      width: 8000,
      orientation: 6,
      exif: expect.anything(),
    });

    const { body } = await upload(sideways).expect(201);
    const served = await fetchAs(api.nobody, body.url)
      .expect('Content-Type', 'image/jpeg')
      .expect('Cache-Control', /immutable/);
    const { width, height, exif, xmp, orientation } = await sharp(
      served.body,
    ).metadata();
    expect({ width, height, exif, xmp, orientation }).toEqual({
      width: 1200,
      height: 1600,
    });
    const [red = 0, , blue = 0] = await sharp(served.body)
      .extract({ left: 1100, top: 100, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  });

  it('puts a transparent logo on white, at its own size', async () => {
    const clear = await sharp({
      create: { width: 20, height: 10, channels: 4, background: '#0000' },
    })
      .webp()
      .toBuffer();
    const served = await fetchAs(
      api.nobody,
      (await upload(clear, '../../x.webp').expect(201)).body.url,
    );
    expect([...(await sharp(served.body).raw().toBuffer())]).toEqual(
      Array(20 * 10 * 3).fill(255),
    );
  });

  it.each([
    ['a renamed text file', async () => Buffer.from('Conch fritters, $12.50')],
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a photo cut short',
      async () =>
        (await samplePhoto(900, 900).png().toBuffer()).subarray(0, 300),
    ],
  ])('says that %s is not a photo', async (_name, make) => {
    const { body } = await upload(await make()).expect(422);
    expect(body.fields.file).toMatch(/not a photo/);
  });

  it('names each limit that is passed', async () => {
    expect(
      (await upload(Buffer.alloc(LIMITS.photoBytes + 1)).expect(413)).body
        .message,
    ).toMatch(/15 MB/);
    const vast = await samplePhoto(8001, 8000)
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    expect((await upload(vast).expect(422)).body.fields.file).toMatch(
      /64 megapixels/,
    );
  });

  it('refuses a form that is incomplete or unreadable', async () => {
    expect(
      (await vendor.post('/uploads').field('purpose', 'logo').expect(422)).body
        .fields,
    ).toEqual({ file: 'Choose a photo.' });
    await vendor
      .post('/uploads')
      .field('purpose', 'selfie')
      .attach('file', Buffer.from('x'), 'x')
      .expect(422);
    await vendor
      .post('/uploads', 'nonsense')
      .type('multipart/form-data; boundary=x')
      .expect(400);
  });
});

describe('seeing a photo', () => {
  it('shows a logo to all, and a document only to its owner and admins', async () => {
    expect(await whoSees(await api.photo(vendor, 'logo'))).toEqual([
      200, 200, 200, 200, 200,
    ]);
    const document = await api.photo(vendor, 'document');
    expect(await whoSees(document)).toEqual([401, 404, 200, 200, 404]);
    await fetchAs(vendor, document).expect('Cache-Control', 'no-store');
  });

  it('shows a chat photo to the other side once it is sent', async () => {
    const order = await api.order(await api.store(vendor));
    const thread = await api.insert('chat_threads', {
      kind: 'order',
      order_id: order.id,
    });
    const [ours, theirs] = [
      await api.photo(vendor, 'chat'),
      await customerPhoto(order.customer_id, 'chat'),
    ];
    expect(await whoSees(ours)).toEqual([401, 404, 200, 200, 404]);
    expect(await whoSees(theirs)).toEqual([401, 404, 404, 200, 200]);
    await api.insert('messages', {
      thread_id: thread.id,
      sender_id: vendor.id,
      photo_url: ours,
    });
    await api.insert('messages', {
      thread_id: thread.id,
      sender_id: order.customer_id,
      photo_url: theirs,
    });
    for (const url of [ours, theirs])
      expect(await whoSees(url)).toEqual([401, 404, 200, 200, 200]);
  });

  it("shows a customer's evidence to the order's vendor", async () => {
    const order = await api.order(await api.store(vendor));
    const url = await customerPhoto(order.customer_id, 'evidence');
    await api.partner
      .post('/partner/disputes', {
        order_id: order.id,
        reason: 'Cold',
        photo_urls: [url],
      })
      .expect(201);
    expect(await whoSees(url)).toEqual([401, 404, 200, 200, 200]);
  });

  it("is not opened up by a direct writer's message that quotes a document's URL", async () => {
    const document = await api.photo(vendor, 'document');
    const order = await api.order(await api.store(stranger));
    const thread = await api.insert('chat_threads', {
      kind: 'order',
      order_id: order.id,
    });
    await api.insert('messages', {
      thread_id: thread.id,
      sender_id: order.customer_id,
      photo_url: document,
    });
    expect(await whoSees(document)).toEqual([401, 404, 200, 200, 404]);
  });

  it('lets a record point only at its writer’s own photo of the right purpose', async () => {
    const store = await api.store(vendor);
    const setLogo = (logo_url: string) =>
      vendor.patch(`/stores/${store.id}`, { logo_url });
    for (const url of [
      await api.photo(stranger, 'logo'),
      await api.photo(vendor, 'document'),
      'https://example.com/logo.jpg',
    ]) {
      expect(Object.keys((await setLogo(url).expect(422)).body.fields)).toEqual(
        ['logo_url'],
      );
    }
    await setLogo(await api.photo(vendor, 'logo')).expect(200);
  });

  it('serves no other file', () =>
    api.nobody.get('/uploads/..%2Fdatabase%2FPG_VERSION.jpg').expect(404));
});
