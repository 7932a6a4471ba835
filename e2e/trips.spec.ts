import {expect, test} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {createFriendship, createMember} from './support/members';

const YEAR = new Date().getFullYear() + 1;
const ANTWERP = {city: 'Antwerp', lat: 51.22, lng: 4.4};
const AUGUST_TRIP = {
  ...ANTWERP,
  fromDate: `${YEAR}-08-28`,
  toDate: `${YEAR}-08-30`,
};

test.use({timezoneId: 'America/Los_Angeles'});

test.beforeEach(({page}) =>
  page.clock.install({time: new Date(`${YEAR}-08-10T12:00:00Z`)}),
);

test('tapping 28 August in Los Angeles saves 28 August', async ({page}) => {
  const member = await createMember('Robin');
  await openApp(page, member, '/events?pane=trips');

  await getButton(page, 'Add a trip').last().click();
  await getButton(page, /^Destination/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Antwerp');
  await getButton(page, /^Antwerp.*Belgium/).click();
  await getButton(page, /\b28 August/).click();
  await getButton(page, /\b30 August/).click();
  await getButton(page, 'Save trip').click();

  await expect(page.getByRole('heading', {name: /^Antwerp/})).toBeVisible();
  const {items} = await member.request('GET', '/trips');
  expect(items).toMatchObject([
    {fromDate: AUGUST_TRIP.fromDate, toDate: AUGUST_TRIP.toDate},
  ]);
});

test('the trip page shows the dates of a friend who is there too', async ({
  page,
}) => {
  const member = await createMember('Robin');
  const friend = await createMember('Amara');
  await createFriendship(member, friend);
  await friend.request('POST', '/trips', AUGUST_TRIP);
  const trip = await member.request('POST', '/trips', AUGUST_TRIP);
  await openApp(page, member, `/trips/${trip.id}`);

  await page.getByRole('tab', {name: 'People'}).click();

  await expect(getButton(page, /Amara.*28 Aug – 30 Aug/)).toBeVisible();
});

test('a deleted trip leaves the list', async ({page}) => {
  const member = await createMember('Robin');
  await member.request('POST', '/trips', AUGUST_TRIP);
  await openApp(page, member, '/events?pane=trips');

  await getButton(page, /Antwerp/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Going somewhere?')).toBeVisible();
});

test('the calendar shows another month while offline', async ({
  page,
  context,
}) => {
  const member = await createMember('Robin');
  const friend = await createMember('Sasha', {birthday: '1990-09-03'});
  await createFriendship(member, friend);
  await member.request('POST', '/trips', AUGUST_TRIP);
  await openApp(page, member, '/events?pane=myCalendar');
  await page.getByText('Trip to Antwerp').waitFor();

  await context.setOffline(true);
  await getButton(page, 'Next month').click();

  await expect(page.getByText("Sasha's birthday")).toBeVisible();
});

test('swiping the calendar left shows the next month', async ({page}) => {
  await openApp(page, await createMember('Robin'), '/events?pane=myCalendar');
  const start = (await getButton(page, /\b18 August/).boundingBox())!;
  const y = start.y + start.height / 2;

  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(60, y, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('heading', {name: /^September/})).toBeVisible();
});
