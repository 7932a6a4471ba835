import {expect, test, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {purchaseMembership} from './support/billing';
import {getButton, openApp} from './support/browser';
import {createMember, createModerator, type Member} from './support/members';

// Each test has a city of its own, so members of other tests do not appear.
const DUBLIN = {city: 'Dublin', homeLat: 53.333, homeLng: -6.249};
const OSLO = {city: 'Oslo', homeLat: 59.913, homeLng: 10.746};
const PORTO = {city: 'Porto', homeLat: 41.15, homeLng: -8.61};
const RIGA = {city: 'Riga', homeLat: 56.946, homeLng: 24.106};
const VIENNA = {city: 'Vienna', lat: 48.208, lng: 16.372};
const DAY_MS = 24 * 60 * 60 * 1000;

const createName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 6)}`;

const getTile = (page: Page, name: string) =>
  getButton(page, new RegExp(`^${name}`));

const getIsoDay = (offsetDays: number) =>
  new Date(Date.now() + offsetDays * DAY_MS).toISOString().slice(0, 10);

const addViennaTrip = (member: Member, startOffsetDays: number) =>
  member.request('POST', '/trips', {
    ...VIENNA,
    fromDate: getIsoDay(startOffsetDays),
    toDate: getIsoDay(startOffsetDays + 3),
  });

test('acceptance check 11: a trip covering today shows the member under "Travelling here"', async ({
  page,
}) => {
  const [travellerName, laterName] = [createName('Now'), createName('Later')];
  await addViennaTrip(await createMember(travellerName), -1);
  await addViennaTrip(await createMember(laterName), 10);
  const viewer = await createMember('Viewer');
  await purchaseMembership(viewer);
  await openApp(page, viewer, '/discover');

  await getButton(page, /^Berlin/).click();
  await page.getByLabel('Search for a city').fill('Wien');
  await getButton(page, 'Vienna Austria').click();
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', {name: 'Travelling here'}).click();
  await getButton(page, 'Show people').click();

  await expect(getTile(page, travellerName)).toBeVisible();
  await expect(getTile(page, laterName)).toBeHidden();
});

test('a kink chip narrows the grid', async ({page}) => {
  const [leatherName, rubberName] = [createName('Lea'), createName('Rub')];
  await createMember(leatherName, {...DUBLIN, kinkIds: ['leather']});
  await createMember(rubberName, {...DUBLIN, kinkIds: ['rubber']});
  await openApp(page, await createMember('Viewer', DUBLIN), '/discover');
  await expect(getTile(page, rubberName)).toBeVisible();

  await page.getByRole('checkbox', {name: 'Leather'}).click();

  await expect(getTile(page, leatherName)).toBeVisible();
  await expect(getTile(page, rubberName)).toBeHidden();
});

test('dragging the slider to its end removes the radius', async ({page}) => {
  await openApp(page, await createMember('Viewer'), '/discover');
  await getButton(page, 'Filters').click();
  await getButton(page, 'Show people').hover();
  const thumb = await page
    .getByRole('slider', {name: 'Distance'})
    .boundingBox();

  await page.mouse.move(thumb!.x + 10, thumb!.y + 10);
  await page.mouse.down();
  await page.mouse.move(thumb!.x + 150, thumb!.y + 10, {steps: 5});
  await page.mouse.up();
  await getButton(page, 'Show people').click();

  await expect(getButton(page, 'Berlin')).toBeVisible();
});

test('with permission the grid starts from the device', async ({
  page,
  context,
}) => {
  const name = createName('Local');
  await createMember(name, OSLO);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: OSLO.homeLat,
    longitude: OSLO.homeLng,
  });

  await openApp(page, await createMember('Viewer'), '/discover');

  await expect(getTile(page, name)).toContainText('Less than 1 km');
});

test('denied location falls back to the home city and says so', async ({
  page,
}) => {
  await openApp(page, await createMember('Viewer'), '/discover');

  await getButton(page, /^Berlin/).click();
  await getButton(page, /^Use my location/).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('using your home city, Berlin')).toBeVisible();
});

test('a cluster on the map lists its members', async ({page}) => {
  const name = createName('Neighbour');
  await createMember(name, PORTO);
  await openApp(page, await createMember('Viewer', PORTO), '/discover');

  await page.getByRole('tab', {name: 'Map'}).click();
  await getButton(page, /^\d+ (person|people)$/).click();

  await expect(getTile(page, name)).toBeVisible();
});

test('a suggested venue joins the catalogue once it is listed', async ({
  page,
}) => {
  const name = createName('Bar');
  const moderator = await createModerator('Moderator');
  const member = await createMember('Suggester', RIGA);
  await openApp(page, member, '/discover?pane=venues');

  await getButton(page, 'Suggest a place').first().click();
  await page.getByLabel('Name', {exact: true}).fill(name);
  await getButton(page, /^Location/).click();
  await getButton(page, 'Choose on the map').click();
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Send suggestion').click();
  await expect(
    page.getByText('until a moderator has checked it'),
  ).toBeVisible();
  const venueId = page.url().split('/').at(-1);
  await moderator.request('PUT', `/moderation/venues/${venueId}/state`, {
    state: 'listed',
  });
  await page.goto('/discover?pane=venues');

  await expect(getTile(page, name)).toContainText('Riga · Less than 1 km');
});
