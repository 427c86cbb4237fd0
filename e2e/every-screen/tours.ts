import type { Page } from '@playwright/test';
import { en } from '../../frontend/src/locales/en';
import { es } from '../../frontend/src/locales/es';
import { expect } from '../support';
import { PHONE } from './inspector';
import {
  APPLICANT,
  ITEM,
  MESSAGE,
  NEWS,
  NOTE,
  PROBLEM,
  STORE,
  type Platform,
} from './platform';

export const WORDS = { en, es };

export type Visit = {
  page: Page;
  words: typeof en;
  platform: Platform;
  /** Called on each screen, once its content is there. */
  inspect: (screen: string) => Promise<void>;
};

/** A screen's name, its path, text that shows only once its data has come, and the buttons that open its sheets. */
type Stop = [name: string, path: string, loaded: string, ...sheets: string[]];

const shown = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function enter({ page, words }: Visit, password: string, button: string) {
  await page
    .getByLabel(words.accounts.password, { exact: true })
    .fill(password);
  await page.getByRole('button', { name: button, exact: true }).click();
}

async function signIn(visit: Visit, account: Platform['vendor']) {
  const { page, words } = visit;
  await page.getByLabel(words.accounts.email).fill(account.email);
  await enter(visit, account.password, words.accounts.signIn.action);
  await page.waitForURL(/orders|pending/);
}

async function openSheet({ page, inspect }: Visit, name: string) {
  await page.setViewportSize(PHONE);
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(`The sheet of ${name}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function walk(visit: Visit, stops: Stop[], unlock?: () => Promise<void>) {
  for (const [name, path, loaded, ...sheets] of stops) {
    await visit.page.goto(path);
    await unlock?.();
    await shown(visit.page, loaded);
    await expect(visit.page.getByRole('progressbar')).toHaveCount(0);
    await visit.inspect(name);
    for (const button of sheets) await openSheet(visit, button);
  }
}

async function applicant(visit: Visit) {
  const { page, words, platform } = visit;
  await walk(visit, [['Sign-in', '/sign-in', words.accounts.signIn.newHere]]);
  await signIn(visit, platform.applicant);
  await walk(visit, [
    [
      'Pending Approval',
      '/vendor/pending',
      words.accounts.pending.waitingTitle,
    ],
    ['Onboarding', '/vendor/onboarding', words.accounts.onboarding.intro],
  ]);
  await page.goto('/no/such/page');
  await expect(page.getByRole('button')).toBeVisible();
  await visit.inspect('Not found');
}

async function vendor(visit: Visit) {
  const { vendor, placed, accepted, delivered, item, chat } = visit.platform;
  const { hours, menu, orders, disputes } = visit.words;
  await visit.page.goto('/sign-in');
  await signIn(visit, vendor);
  await walk(visit, [
    ['Orders Board', '/vendor/orders', NOTE, hours.bar.pause],
    [
      'New order',
      `/vendor/orders/${placed.id}`,
      ITEM,
      orders.actions.accept,
      orders.actions.reject,
    ],
    ['Accepted order', `/vendor/orders/${accepted.id}`, ITEM, disputes.report],
    ['Disputed order', `/vendor/orders/${delivered.id}`, PROBLEM],
    ['Menu', '/vendor/menu', ITEM, menu.categories.title],
    ['Item Editor', `/vendor/menu/${item.id}`, 'Mains'],
    [
      'Store Settings',
      '/vendor/settings',
      hours.week.intro,
      hours.special.addTitle,
    ],
    ['Earnings', '/vendor/earnings', ITEM],
    ['Order History', '/vendor/history', 'Bartholomew'],
    ['Chats', '/vendor/chats', 'Bartholomew'],
    ['Chat Thread', `/vendor/chats/${chat.id}`, MESSAGE],
    ['Announcements', '/vendor/announcements', NEWS],
    ['Profile', '/vendor/profile', visit.words.accounts.profile.ordersHint],
  ]);
}

async function admin(visit: Visit) {
  const { page, words, platform } = visit;
  const { admin, placed, store, application, dispute, support } = platform;
  await page.goto('/sign-in');
  await signIn(visit, admin);
  await walk(visit, [['Gate', '/admin/orders', words.accounts.gate.password]]);
  await walk(
    visit,
    [
      ['Live Orders', '/admin/orders', 'Bartholomew'],
      ['Order Detail', `/admin/orders/${placed.id}`, ITEM],
      ['Vendors', '/admin/vendors', APPLICANT],
      ['Pending vendor', `/admin/vendors/${application.id}`, APPLICANT],
      ['Approved vendor', `/admin/vendors/${store.id}`, ITEM],
      ['Reports', '/admin/reports', STORE],
      ['Disputes', '/admin/disputes', PROBLEM],
      ['Dispute Detail', `/admin/disputes/${dispute.id}`, MESSAGE],
      ['Support Inbox', '/admin/support', STORE],
      ['Support thread', `/admin/support/${support.id}`, MESSAGE],
      ['Announcement Composer', '/admin/announcements', NEWS],
      ['Profile', '/admin/profile', words.accounts.audit.title],
    ],
    () => enter(visit, admin.password, words.accounts.gate.unlock),
  );
}

export const TOURS = { applicant, vendor, admin };
