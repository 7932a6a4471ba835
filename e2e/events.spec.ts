import {expect, test, type Page} from '@playwright/test';
import {format} from 'date-fns';
import {readFileSync} from 'node:fs';
import {getButton, openApp} from './support/browser';
import {chooseFiles} from './support/media';
import {createEvent, NEXT_WEEK, sendRsvp} from './support/events';
import {
  createFriendship,
  createMember,
  getDemoImagePath,
  type Member,
} from './support/members';

const GUEST_COUNT = 40;

const getGuestNames = (page: Page) => page.getByText(/^Guest \d+$/);

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});

test.describe('an event with 40 going, 2 of them friends', () => {
  // Tall enough for the virtualised list to render every guest.
  test.use({viewport: {width: 390, height: 3000}});
  let eventId: string;
  let guests: Member[];

  test.beforeAll(async () => {
    test.setTimeout(300_000);
    eventId = (await createEvent(await createMember('Jonas'))).id;
    guests = [];
    for (let number = 1; number <= GUEST_COUNT; number++) {
      const guest = await createMember(`Guest ${number}`);
      await sendRsvp(guest, eventId);
      guests.push(guest);
    }
  });

  test.beforeEach(async ({page}) => {
    const member = await createMember('Robin');
    await createFriendship(member, guests[2]);
    await createFriendship(member, guests[6]);
    await openApp(page, member, `/events/${eventId}`);
    await getButton(page, /40 going/).click();
  });

  test('acceptance check 5: a free member sees the count and only their friends', async ({
    page,
  }) => {
    await expect(page.getByRole('heading', {name: '40 going'})).toBeVisible();
    await expect(getGuestNames(page)).toHaveText(['Guest 3', 'Guest 7']);
  });

  test('acceptance check 6: after a purchase the member sees all 40 names and a badge', async ({
    page,
  }) => {
    await getButton(page, 'See the full guest list').click();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Done').click();

    await expect(getGuestNames(page)).toHaveCount(GUEST_COUNT);
    await page.goto('/me');
    await expect(
      page.getByRole('img', {name: 'Verified member'}).first(),
    ).toBeVisible();
  });
});

test('a member finds an event and says that they are going', async ({page}) => {
  const organiser = await createMember('Jonas');
  const title = `Party ${organiser.id.slice(0, 8)}`;
  await createEvent(organiser, {title});
  await openApp(page, await createMember('Robin'), '/events');

  await getButton(page, 'Search events').click();
  await page.getByLabel('Event, venue or city').fill(title);
  await getButton(page, new RegExp(`^${title}`)).click();
  await page.getByRole('radio', {name: 'Going'}).click();
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, new RegExp(`^${title}.*Going$`))).toBeVisible();
});

test('a guest adds two photos to the gallery', async ({page}) => {
  const event = await createEvent(await createMember('Jonas'));
  const guest = await createMember('Robin');
  await sendRsvp(guest, event.id);
  await openApp(page, guest, `/events/${event.id}/gallery`);

  await getButton(page, 'Add photos').click();
  await chooseFiles(
    page,
    'Choose from library',
    ['party-1', 'bar-1'].map(getDemoImagePath),
  );

  await expect(getButton(page, /^Photo \d/)).toHaveCount(2);
});

test('a discreet calendar file has a neutral title', async ({page}) => {
  const event = await createEvent(await createMember('Jonas'));
  await openApp(page, await createMember('Robin'), `/events/${event.id}`);

  await getButton(page, 'Add to calendar').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Keep it discreet/).click();

  const content = readFileSync(await (await download).path(), 'utf8');
  expect(content).toContain('SUMMARY:Appointment');
});

test('an organiser duplicates an event and publishes the copy', async ({
  page,
}) => {
  const organiser = await createMember('Jonas');
  const event = await createEvent(organiser, {
    coverKey: await organiser.uploadImage(),
  });
  await openApp(page, organiser, `/events/${event.id}/manage`);

  await getButton(page, /^Duplicate/).click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Manage event').waitFor();
  await page.goto('/hosting');

  await expect(getButton(page, /^Second Skin.*0 going$/)).toHaveCount(2);
});

test('an organiser bans a guest and lifts the ban', async ({page}) => {
  const organiser = await createMember('Jonas');
  const event = await createEvent(organiser);
  await sendRsvp(await createMember('Piet'), event.id);
  await openApp(page, organiser, `/events/${event.id}/guests`);

  await getButton(page, 'Ban Piet').click();
  await getButton(page, 'Ban').click();
  await page.getByText('Nobody here yet').waitFor();
  await page.getByRole('tab', {name: 'Banned'}).click();
  await getButton(page, 'Lift ban').click();

  await expect(page.getByText('Nobody is banned')).toBeVisible();
});

test('an organiser founds a club, publishes a party, fills it, moves it and cancels it', async ({
  page,
}) => {
  test.slow();
  const guest = await createMember('Amara');
  await openApp(page, await createMember('Jonas'), '/discover?pane=clubs');

  await test.step('found a club', async () => {
    await getButton(page, /^Start a club/).click();
    await page.getByLabel('Name', {exact: true}).fill('Night Shift');
    await page.getByRole('radio', {name: /^International/}).click();
    await getButton(page, 'Create club').click();
  });

  await test.step('publish a party for it', async () => {
    await page.getByRole('tab', {name: 'Events'}).last().click();
    await getButton(page, 'Create an event').click();
    await page.getByLabel('Title').fill('Opening night');
    await getButton(page, /^Place:/).click();
    await getButton(page, /^Drop a pin/).click();
    await getButton(page, 'Choose on the map').click();
    await getButton(page, 'Use this spot').click();
    await page.getByLabel('Address or meeting point').fill('Uferweg 7');
    await page.getByLabel('Start date').fill(format(NEXT_WEEK, 'yyyy-MM-dd'));
    await page.getByLabel('Capacity').fill('1');
    await getButton(page, 'Publish').click();
    await expect(page.getByText('Hosted by Night Shift')).toBeVisible();
  });

  await test.step('fill it', async () => {
    const eventId = page.url().split('/').at(-1)!;
    await sendRsvp(guest, eventId);
    await sendRsvp(await createMember('Piet'), eventId);
    await page.reload();
    await expect(page.getByText('Full · 1 on the waitlist')).toBeVisible();
  });

  await test.step('move its time', async () => {
    await getButton(page, 'Edit').click();
    await page.getByLabel('Start time').fill('22:00');
    await getButton(page, 'Save').click();
    await getButton(page, 'Save and notify').click();
    await expect(page.getByText('22:00 – 01:00')).toBeVisible();
  });

  await test.step('cancel it', async () => {
    await getButton(page, 'Manage event').click();
    await getButton(page, 'Cancel event').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Cancel event'})
      .click();
    await expect(
      getVisibleText(page, 'This event was cancelled.'),
    ).toBeVisible();
  });

  await test.step('the guest is told of both', async () => {
    await openApp(page, guest, '/notifications');
    await expect(
      page.getByText('Opening night has a new time or place'),
    ).toBeVisible();
    await expect(page.getByText('Opening night was cancelled')).toBeVisible();
  });
});
