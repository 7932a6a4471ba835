import {expect, test} from '@playwright/test';
import {getButton, openApp, openSecondDevice} from './support/browser';
import {createEmail, createMember, readLatestCode} from './support/members';

const confirmInDialog = (page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name}).click();

test('a test purchase shows the badge', async ({page}) => {
  await openApp(page, await createMember('Buyer'), '/me');

  await getButton(page, /Become a member/).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('img', {name: 'Verified member'})).toBeVisible();
});

test('a notification created in the worker reaches an open app', async ({
  page,
}) => {
  const [host, guest] = [
    await createMember('Host'),
    await createMember('Guest'),
  ];
  const event = await host.request('POST', '/events', {
    type: 'social',
    title: 'Sunday table',
    startAt: '2031-05-04T12:00:00Z',
    endAt: '2031-05-04T15:00:00Z',
    timeZone: 'Europe/Lisbon',
    lat: 38.72,
    lng: -9.14,
    state: 'published',
  });
  await guest.request('PUT', `/events/${event.id}/rsvp`, {status: 'going'});
  await openApp(page, guest, '/notifications');
  await page.getByText('Nothing new yet').waitFor();

  await host.request('POST', `/events/${event.id}/cancel`, {});

  await expect(page.getByText('Sunday table was cancelled')).toBeVisible();
});

test('an edited profile shows on the Me tab', async ({page}) => {
  await openApp(page, await createMember('Before'), '/me');

  await getButton(page, /^Edit/).click();
  await page.getByLabel('Display name').fill('After');
  await getButton(page, 'Save').click();

  await expect(page.getByText('After', {exact: true})).toBeVisible();
});

test('signing out leaves nothing of the member in the browser', async ({
  page,
}) => {
  const member = await createMember('Leaver');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, member, '/settings');
  await expect.poll(readStorage).toContain('Leaver');

  await getButton(page, 'Sign out').click();
  await confirmInDialog(page, 'Sign out');
  await page.getByLabel('Your e-mail').waitFor();

  await expect.poll(readStorage).not.toMatch(/Leaver|Token|example\.com/);
});

test('signing out everywhere signs out another device', async ({
  page,
  browser,
}) => {
  const member = await createMember('Careful');
  const otherDevice = await openSecondDevice(browser, member);
  await otherDevice.getByRole('tab', {name: 'Feed'}).waitFor();
  await openApp(page, member, '/settings');

  await getButton(page, 'Sign out everywhere').click();
  await confirmInDialog(page, 'Sign out everywhere');

  await expect(otherDevice.getByLabel('Your e-mail')).toBeVisible();
  await otherDevice.context().close();
});

test('a member changes their e-mail address with a code', async ({page}) => {
  const email = createEmail();
  await openApp(page, await createMember('Mover'), '/settings');

  await getButton(page, /^E-mail address/).click();
  await page.getByLabel('New e-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));

  await expect(getButton(page, `E-mail address ${email}`)).toBeVisible();
});

test('a member downloads their data', async ({page}) => {
  await openApp(page, await createMember('Archivist'), '/settings');

  const download = page.waitForEvent('download');
  await getButton(page, /^Download my data/).click();

  expect((await download).suggestedFilename()).toBe('clasp-data.zip');
});

test('a deleted account is gone for others', async ({page}) => {
  const [member, other] = [
    await createMember('Gone'),
    await createMember('Other'),
  ];
  await openApp(page, member, '/settings/delete');

  await getButton(page, 'Delete account').click();
  await confirmInDialog(page, 'Delete for good');
  await page.getByLabel('Your e-mail').waitFor();

  await expect(other.request('GET', `/users/${member.id}`)).rejects.toThrow(
    '404',
  );
});
