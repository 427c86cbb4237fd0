import { expect, signIn, test } from './support';

// The composer takes island time wherever the device is.
test.use({ timezoneId: 'Asia/Tokyo' });
test.afterEach(({ api }) => api.resetClock());

test('check 12: an announcement 10 minutes ahead is listed as scheduled, then sent', async ({
  api,
  page,
}) => {
  await api.sql('truncate announcements');
  await api.setClock('2027-01-15T18:00:00Z');
  const vendor = await api.vendor();
  const kitchen = await api.socket(vendor);
  await signIn(page, await api.admin());
  await page.getByRole('navigation').getByText('Announcements').click();
  await expect(page.getByText('No announcements yet')).toBeVisible();

  await page.getByLabel('Title').fill('Storm watch');
  await page.getByLabel('Message').fill('The causeway closes at six.');
  await page.getByRole('radio', { name: 'All vendors' }).click();
  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Time', { exact: true }).fill('1:04 pm');
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(
    page.getByText('Choose a time at least 5 minutes from now.'),
  ).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('1:10 pm');
  await page.getByRole('button', { name: 'Schedule' }).click();

  const listed = page.getByTestId('announcement');
  await expect(listed).toContainText('Jan 15, 2027, 1:10 PM');
  await expect(listed).toContainText('Scheduled');
  expect((await vendor.get('/announcements')).body.items).toEqual([]);

  await api.advanceClock(600);
  await expect(listed).toContainText('Sent');
  expect(await kitchen.next('announcement.sent')).toMatchObject({
    title: 'Storm watch',
  });
});
