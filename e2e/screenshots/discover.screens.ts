import {test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {connectSeededMember, createMember} from '../support/members';
import {captureScreen, preloadLanguages} from './capture';

const NETWORK_FAILURE = {expectedError: /net::ERR_/};

const openDiscover = async (
  page: Page,
  pane: string,
  email = 'free@example.com',
) => openApp(page, await connectSeededMember(email), `/discover?pane=${pane}`);

const waitForGrid = (page: Page) => getButton(page, /^Imani/).waitFor();

test('people and free filters', async ({page}) => {
  await openDiscover(page, 'people');
  await waitForGrid(page);
  await captureScreen(page, 'discover-people');

  await getButton(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', {name: 'Leather'}).click();
  await captureScreen(page, 'discover-filters-free');

  await getButton(page, 'More').click();
  await sheet.getByRole('checkbox', {name: 'Lycra'}).click();
  await sheet.getByRole('checkbox', {name: 'Denim'}).click();
  await captureScreen(page, 'discover-filters-kink-limit');
});

test('paid filters and the empty grid', async ({page}) => {
  await openDiscover(page, 'people', 'paid@example.com');
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', {name: 'Travelling here'}).click();
  await page.getByRole('checkbox', {name: 'Vouched member'}).click();
  await captureScreen(page, 'discover-filters-paid');

  await getButton(page, 'Show people').click();
  await page.getByText('Nobody matches').waitFor();
  await captureScreen(page, 'discover-people-empty');
});

test('an area without members', async ({page}) => {
  const home = {city: 'Tromsø', homeLat: 69.65, homeLng: 18.96};
  const member = await createMember('Kim', {
    ...home,
    privacyPreset: 'discreet',
  });
  await openApp(page, member, '/discover');
  await page.getByText('Nobody here yet').waitFor();
  await captureScreen(page, 'discover-people-none');

  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByText('Nothing in this area').waitFor();
  await captureScreen(page, 'discover-map-empty');

  await page.getByRole('tab', {name: 'Venues'}).click();
  await getButton(page, 'Search').click();
  await page.getByLabel('Search by name or city').fill('Tromsø');
  await page.getByText('No places found').waitFor();
  await captureScreen(page, 'discover-venues-empty');
});

test('search origin', async ({page}) => {
  await openDiscover(page, 'people');
  await getButton(page, /^Berlin/).click();
  await getButton(page, /^Antwerp/).waitFor();
  await captureScreen(page, 'discover-origin');

  await getButton(page, /^Use my location/).click();
  await captureScreen(page, 'discover-location-explanation');

  await getButton(page, 'Continue').click();
  await page.getByText('Location is off').waitFor();
  await captureScreen(page, 'discover-location-denied');
});

test('name search, offline and error', async ({page, context}) => {
  await openDiscover(page, 'people');
  await getButton(page, 'Search').click();
  await page.getByLabel('Search by name').fill('ma');
  await getButton(page, /^Malik/).waitFor();
  await captureScreen(page, 'discover-name-search');

  await page.route('**/discover/users*', route => route.abort());
  await page.getByLabel('Search by name').fill('mar');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'discover-people-error', NETWORK_FAILURE);

  await preloadLanguages(page);
  await context.setOffline(true);
  await page.getByLabel('Search by name').fill('mara');
  await captureScreen(page, 'discover-people-offline', NETWORK_FAILURE);
});

test('map', async ({page}) => {
  await openDiscover(page, 'map');
  await page.locator('.map-country').waitFor();
  await getButton(page, /\d+ people/)
    .first()
    .waitFor();
  await captureScreen(page, 'discover-map');

  await getButton(page, /Second Skin/).press('Enter');
  await captureScreen(page, 'discover-map-pins');
  await page.keyboard.press('Escape');

  for (let step = 0; step < 7; step++) {
    await getButton(page, 'Zoom out').click({delay: 400});
  }
  await page.getByText('Rome', {exact: true}).waitFor();
  await captureScreen(page, 'discover-map-europe');

  await getButton(page, /\d\d people/).press('Enter');
  // Members that other screenshot files create change who is in the first rows.
  await getButton(page, /, \d\d$/)
    .first()
    .waitFor();
  await captureScreen(page, 'discover-cluster');
});

test('clubs and venues', async ({page}) => {
  await openDiscover(page, 'clubs');
  await page.getByText('Spree Leather Club').first().waitFor();
  await captureScreen(page, 'discover-clubs');

  await page.getByRole('tab', {name: 'Venues'}).click();
  await getButton(page, /^Kesselhalle/).waitFor();
  await captureScreen(page, 'discover-venues');

  await getButton(page, /^Kesselhalle/).click();
  await page.locator('.map-country').waitFor();
  await captureScreen(page, 'discover-venue');
});

test('venue suggestion', async ({page}) => {
  await openDiscover(page, 'venues');
  await getButton(page, 'Suggest a place').click();
  await getButton(page, 'Send suggestion').click();
  await captureScreen(page, 'discover-venue-form');

  await getButton(page, /^Location/).click();
  await page.getByLabel('Search for a city').fill('ham');
  await getButton(page, /^Hamburg Germany/).waitFor();
  await captureScreen(page, 'discover-city-suggestions');

  await getButton(page, /^Hamburg Germany/).click();
  await page.locator('.map-country').waitFor();
  await captureScreen(page, 'discover-pin-picker');

  await getButton(page, 'Use this spot').click();
  await page.getByLabel('Name').fill('Zum Anker');
  await getButton(page, 'Send suggestion').click();
  await page.getByText('Thanks for the suggestion').waitFor();
  await captureScreen(page, 'discover-venue-suggested');
});
