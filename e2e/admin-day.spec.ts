import { inspector } from './every-screen/inspector';
import {
  APPLICANT,
  busyPlatform,
  ITEM,
  MESSAGE,
  PROBLEM,
  STORE,
} from './every-screen/platform';
import { expect, signIn, test } from './support';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 300_000 });

test('an admin’s day: each sheet and dialog is accessible, and each change is in the audit log', async ({
  api,
  page,
}) => {
  const { admin, placed } = await busyPlatform(api);
  const inspect = inspector(page);
  const dialog = page.getByRole('dialog');
  const text = (words: string) =>
    page.getByText(words).filter({ visible: true }).first();
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const choose = (name: string) =>
    page.getByRole('radio', { name, exact: true }).click();
  const write = (name: string, words: string) =>
    page.getByRole('textbox', { name }).fill(words);
  const open = (name: string) =>
    page.getByRole('navigation').getByRole('link', { name }).click();
  const confirm = async (name: string) => {
    await inspect(name);
    await dialog.getByRole('button', { name, exact: true }).click();
    await expect(dialog).toHaveCount(0);
  };
  await signIn(page, admin);

  await page.getByTestId(`order-card-${placed.number}`).click();
  await press('Cancel order');
  await choose('Store not responding');
  await confirm('Cancel this order');
  await expect(text('Cancelled by an administrator')).toBeVisible();

  await open('Vendors');
  await press('Approve');
  await expect(
    page.getByRole('button', { name: `${APPLICANT}, Approved` }),
  ).toBeVisible();
  await press('Pause an island');
  await choose('Salt Cay');
  await write('Reason', 'Tropical storm warning');
  await confirm('Pause orders');
  await inspect('Vendors, with an island paused');

  await press(`${STORE}, Approved`);
  await press(`Hide item: ${ITEM}`);
  await expect(
    page.getByRole('button', { name: `Unhide ${ITEM}` }),
  ).toBeVisible();
  await press('Issue temporary password');
  await confirm('Replace password');
  await press('Suspend');
  await confirm('Suspend');
  await inspect('A suspended vendor');
  await press('Reinstate');

  await open('Live Orders');
  await expect(text('Orders are paused on Salt Cay')).toBeVisible();
  await inspect('Live Orders, with an island paused');
  await press('Lift pause');
  await expect(text('Orders are paused on Salt Cay')).toBeHidden();

  await open('Disputes');
  await text(PROBLEM).click();
  await write('New note', 'Called the courier, who confirms it.');
  await press('Add note');
  await expect(page.getByTestId('dispute-report')).toContainText(
    'Investigating',
  );
  await choose('Partial refund');
  await write('Refund amount', '12,50');
  await press('Resolve');
  await expect(page.getByTestId('dispute-report')).toContainText('Resolved');
  await inspect('A resolved dispute');

  await open('Reports');
  await expect(text('$12.50')).toBeVisible();
  await choose('Custom');
  await page.getByRole('button', { name: /^From:/ }).click();
  await inspect('The calendar');

  await open('Support Inbox');
  await text(STORE).click();
  await expect(text(MESSAGE)).toBeVisible();
  await write('Message', 'The pin has been moved.');
  await press('Send');
  await expect(
    page.getByRole('img', { name: 'Sent', exact: true }),
  ).toHaveCount(2);

  await open('Announcements');
  await write('Title', 'The storm has passed');
  await write('Message', 'Deliveries are running on every island.');
  await press('Send now');
  await expect(
    page
      .getByTestId('announcement')
      .filter({ hasText: 'The storm has passed' }),
  ).toContainText('Sent');

  await open('Profile');
  await press('Add an admin');
  await inspect('Add an admin');
  await page.keyboard.press('Escape');
  for (const entry of ['Sent a message', 'Resolved a dispute'])
    await expect(text(entry)).toBeVisible();
  await inspect('The audit log');

  const { body } = await admin.get('/audit-log');
  expect(body.items.map(({ action }) => action)).toEqual(
    expect.arrayContaining([
      'order.cancel',
      'store.approve',
      'island.pause',
      'item.hide',
      'vendor.temporary_password',
      'store.suspend',
      'store.reinstate',
      'island.resume',
      'dispute.note',
      'dispute.resolve',
      'message.send',
      'announcement.create',
    ]),
  );
});
