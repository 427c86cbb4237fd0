import express from 'express';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync, brotliCompressSync } from 'node:zlib';
import request from 'supertest';
import { webApp } from '../../src/http/web-app';
import { removeFolder, scratchFolder } from '../support/databases';

const BUNDLE = `entry-${'a1'.repeat(16)}.js`;
const PAGE = '<!doctype html><title>App</title>';
const folder = scratchFolder();
for (const [name, text] of Object.entries({
  'index.html': PAGE,
  [BUNDLE]: 'start()',
  'service-worker.js': 'work()',
})) {
  writeFileSync(join(folder, name), text);
  writeFileSync(join(folder, `${name}.gz`), gzipSync(text));
  writeFileSync(join(folder, `${name}.br`), brotliCompressSync(text));
}
const site = express().use(webApp(folder));
afterAll(() => removeFolder(folder));

it.each(['/', '/index.html', '/vendor/orders/42?tab=new'])(
  'serves the app at %s, to be checked at each visit',
  (path) =>
    request(site)
      .get(path)
      .expect(200, PAGE)
      .expect('Content-Type', /html/)
      .expect('Cache-Control', 'no-cache'),
);

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'serves a hashed file for good, to a browser that accepts %s',
  async (accepted, encoding) => {
    const { headers, text } = await request(site)
      .get(`/${BUNDLE}`)
      .set('Accept-Encoding', accepted)
      .buffer()
      .expect(200);
    expect(text).toBe('start()');
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers['content-type']).toMatch(/javascript/);
    expect(headers['cache-control']).toContain('immutable');
  },
);

it('has the service worker checked at each visit', () =>
  request(site).get('/service-worker.js').expect('Cache-Control', 'no-cache'));

it.each(['/missing.js', '/%2e%2e/package.json'])(
  'answers %s with 404, not with the app',
  (path) => request(site).get(path).expect(404),
);
