import {test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {createEvent, sendRsvp} from '../support/events';
import {connectSeededMember, createMember} from '../support/members';
import {captureScreen, preloadLanguages} from './capture';

const openEvent = async (
  page: Page,
  email: string,
  search: string,
  subpath = '',
) => {
  const member = await connectSeededMember(email);
  const {items} = await member.request('GET', `/events?${search}`);
  await openApp(page, member, `/events/${items[0].id}${subpath}`);
};

/** Keeps the events that these tests create out of the seeded lists. */
const REYKJAVIK = {lat: 64.146, lng: -21.942, timeZone: 'Atlantic/Reykjavik'};

const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).locator('visible=true').first().waitFor();

const scrollToHeading = (page: Page, name: string) =>
  page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());

test('browsing', async ({page}) => {
  await openApp(page, await connectSeededMember('free@example.com'), '/events');
  await waitForText(page, 'Second Skin: Winter Edition');
  await captureScreen(page, 'events-upcoming');

  await getButton(page, 'Any date').click();
  await page.getByRole('checkbox', {name: 'Next week'}).click();
  await captureScreen(page, 'events-date-filter');
  await page.getByRole('checkbox', {name: 'Today'}).click();
  await getButton(page, 'Show events').click();
  await getButton(page, /^Berlin/)
    .first()
    .click();
  await captureScreen(page, 'events-area-filter');
  await getButton(page, 'Show events').click();
  await waitForText(page, 'No events here yet');
  await captureScreen(page, 'events-empty');
  await getButton(page, 'All types').click();
  await captureScreen(page, 'events-type-filter');
  await getButton(page, 'Show events').click();

  await page.getByRole('tab', {name: 'Calendar', exact: true}).click();
  await waitForText(page, 'Rope basics');
  await captureScreen(page, 'events-calendar');
  await getButton(page, 'Next month').click({clickCount: 9});
  await waitForText(page, 'No events to show this month');
  await captureScreen(page, 'events-calendar-empty');

  await getButton(page, 'Search events').click();
  await page.getByLabel('Event, venue or city').fill('antwerp');
  await page
    .getByText('Rope basics')
    .locator('visible=true')
    .waitFor({state: 'hidden'});
  await waitForText(page, 'Welcome drinks');
  await captureScreen(page, 'events-search');
  await page.getByLabel('Event, venue or city').fill('zzz');
  await waitForText(page, 'No events found');
  await captureScreen(page, 'events-search-empty');
});

test('loading and failing', async ({page}) => {
  const eventsPattern = /\/events\?.*radiusKm/;
  await page.route(eventsPattern, () => {});
  await openApp(page, await createMember('Newcomer'), '/events');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'events-loading');
  await page.route(eventsPattern, route => route.abort());
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'events-error', {expectedError: /net::ERR_/});
});

test('event page', async ({page}) => {
  await openEvent(page, 'free@example.com', 'query=Winter Edition');
  await waitForText(page, '40 going');
  await captureScreen(page, 'events-detail');
  await scrollToHeading(page, 'About');
  await captureScreen(page, 'events-detail-about');
  await scrollToHeading(page, 'Hosts');
  await captureScreen(page, 'events-detail-posts');
  await getButton(page, 'Add to calendar').click();
  await captureScreen(page, 'events-export');
  await page.keyboard.press('Escape');
  await getButton(page, /40 going/).click();
  await waitForText(page, 'See the full guest list');
  await captureScreen(page, 'events-guests-locked');
});

test('full, cancelled and missing events', async ({page}) => {
  await openEvent(page, 'free@example.com', 'query=Bootblacking');
  await waitForText(page, 'Join waitlist');
  await captureScreen(page, 'events-full');
  await page.getByRole('radio', {name: 'Join waitlist'}).click();
  await waitForText(page, /number \d on the waitlist/);
  await captureScreen(page, 'events-waitlisted');
  await page.getByRole('radio', {name: 'Waitlisted'}).click();
  await captureScreen(page, 'events-give-up');
  await getButton(page, 'Give up place').click();
  await waitForText(page, 'Join waitlist');
  await openEvent(page, 'paid@example.com', 'query=Autumn&isPast=true');
  await waitForText(page, 'has ended');
  await captureScreen(page, 'events-ended');
  await openEvent(page, 'paid@example.com', 'query=lake&scope=attending');
  await waitForText(page, 'was cancelled');
  await captureScreen(page, 'events-cancelled');
  await page.goto('/events/00000000-0000-0000-0000-000000000000');
  await waitForText(page, 'Not available');
  await captureScreen(page, 'events-not-found', {
    expectedError: /status of 404/,
  });
});

test('an event without a cover or guests', async ({page}) => {
  const organiser = await createMember('Alexandra-Maximiliane Lindberg');
  const event = await createEvent(organiser, {
    ...REYKJAVIK,
    type: 'social',
    title:
      'Midwinter coffee, cake and conversation for newcomers and old hands',
    capacity: 12,
  });
  await openApp(page, await createMember('Newcomer'), `/events/${event.id}`);
  await waitForText(page, 'Midwinter');
  await captureScreen(page, 'events-without-guests');

  await openApp(page, organiser, `/events/${event.id}/gallery`);
  await waitForText(page, 'No photos yet');
  await captureScreen(page, 'events-gallery-empty');
  await page.goto(`/events/${event.id}/guests`);
  await waitForText(page, 'Nobody here yet');
  await captureScreen(page, 'events-guests-empty');
});

test('bans', async ({page}) => {
  const organiser = await createMember('Sigrun');
  const guest = await createMember('Newcomer');
  const event = await createEvent(organiser, {
    ...REYKJAVIK,
    title: 'Hot tub social',
  });
  await sendRsvp(guest, event.id);
  await organiser.request('PUT', `/events/${event.id}/bans/${guest.id}`);
  await openApp(page, organiser, `/events/${event.id}/guests?pane=banned`);
  await getButton(page, 'Lift ban').waitFor();
  await captureScreen(page, 'events-bans');
  await openApp(page, guest, `/events/${event.id}`);
  await waitForText(page, "aren't taking your RSVP");
  await captureScreen(page, 'events-banned');
  await page.goto('/hosting');
  await waitForText(page, 'Nothing here yet');
  await captureScreen(page, 'events-hosting-empty');
});

test('guest list of a paying member', async ({page}) => {
  await openEvent(page, 'paid@example.com', 'query=Winter Edition', '/guests');
  await waitForText(page, '40 going');
  await captureScreen(page, 'events-guests');
});

test('event page offline', async ({page, context}) => {
  await openEvent(page, 'free@example.com', 'query=Rope basics');
  await waitForText(page, 'Getting there');
  await preloadLanguages(page);
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'events-offline', {expectedError: /net::ERR_/});
});

test('gallery', async ({page}) => {
  const search = 'query=Autumn&isPast=true';
  await openEvent(page, 'organiser@example.com', search, '/gallery');
  await getButton(page, /^Photo 1/).waitFor();
  await captureScreen(page, 'events-gallery');
  await getButton(page, /^Photo 1/).click();
  // The viewer becomes a dialog once it has faded in.
  await page.getByRole('dialog').getByLabel('More options').click();
  await captureScreen(page, 'events-gallery-viewer');
});

test('organising', async ({page}) => {
  await openEvent(page, 'organiser@example.com', 'query=Bootblacking');
  await getButton(page, 'Manage event').waitFor();
  await captureScreen(page, 'events-as-organiser');
  await getButton(page, 'Manage event').click();
  await waitForText(page, 'Places taken');
  await captureScreen(page, 'events-management');
  await getButton(page, 'Cancel event').click();
  await captureScreen(page, 'events-cancel');
  await getButton(page, 'Keep event').click();
  await getButton(page, /^3\s*Waitlist/).click();
  await waitForText(page, 'No. 1');
  await captureScreen(page, 'events-waitlist');

  await page.goto('/hosting');
  await waitForText(page, 'Bootblacking');
  await captureScreen(page, 'events-hosting');
  await page.getByRole('tab', {name: 'Drafts'}).click();
  await getButton(page, /Spring Edition/).click();
  await captureScreen(page, 'events-draft');
  await getButton(page, 'Edit').click();
  await scrollToHeading(page, 'Where and when');
  await captureScreen(page, 'events-form-filled');
  await page.getByLabel('Capacity').evaluate(field => field.scrollIntoView());
  await captureScreen(page, 'events-form-host');
});

test('new event', async ({page}) => {
  const member = await connectSeededMember('organiser@example.com');
  await openApp(page, member, '/event-form');
  await waitForText(page, 'Where and when');
  await captureScreen(page, 'events-form');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'events-form-errors');
  await getButton(page, /^Place:/).click();
  await waitForText(page, 'Kesselhalle');
  await captureScreen(page, 'events-form-venues');
  await getButton(page, /^Drop a pin/).click();
  await getButton(page, 'Choose on the map').click();
  await getButton(page, 'Use this spot').click();
  await page
    .getByLabel('Address or meeting point')
    .evaluate(field => field.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'events-form-pin');
});
