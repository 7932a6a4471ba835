import {test} from '@playwright/test';
import {addHours, format} from 'date-fns';
import {getButton, openApp} from '../support/browser';
import {createEvent, NEXT_WEEK, sendRsvp} from '../support/events';
import {connectSeededMember, createMember} from '../support/members';
import {captureScreen} from './capture';

test('trips', async ({page}) => {
  const robin = await connectSeededMember('free@example.com');
  await openApp(page, robin, '/events?pane=trips');
  await page.getByText('Antwerp', {exact: true}).waitFor();
  await captureScreen(page, 'trips-list');

  await page.getByText('Antwerp', {exact: true}).click();
  for (const name of ['Events', 'People', 'Venues']) {
    await page.getByRole('heading', {name: 'Antwerp'}).waitFor();
    await page.getByRole('tab', {name}).click();
    await page.getByRole('progressbar').first().waitFor({state: 'hidden'});
    await captureScreen(page, `trips-${name.toLowerCase()}`);
  }

  await page.getByRole('tab', {name: 'People'}).click();
  await page
    .getByRole('heading', {name: 'Locals'})
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'trips-locals');

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit trip').click();
  await getButton(page, 'Save trip').waitFor();
  await captureScreen(page, 'trips-form');
});

test('personal calendar', async ({page, context}) => {
  const robin = await connectSeededMember('free@example.com');
  await openApp(page, robin, '/events?pane=myCalendar');
  await getButton(page, /has entries/)
    .first()
    .waitFor();
  await captureScreen(page, 'trips-calendar');

  await context.setOffline(true);
  await getButton(page, /has entries/)
    .last()
    .click();
  await captureScreen(page, 'trips-calendar-offline', {
    expectedError: /net::ERR_/,
  });
});

test('no trips and an empty calendar', async ({page}) => {
  await openApp(page, await createMember('Newcomer'), '/events?pane=trips');
  await page.getByText('Going somewhere?').waitFor();
  await captureScreen(page, 'trips-empty');

  await page.getByRole('tab', {name: 'My calendar'}).click();
  await getButton(page, 'Find events').waitFor();
  await captureScreen(page, 'trips-calendar-empty');
});

test('a trip to a city without members', async ({page}) => {
  const member = await createMember('Newcomer');
  await openApp(page, member, '/trip-form');
  await getButton(page, 'Save trip').click();
  await captureScreen(page, 'trips-form-errors');

  const day = format(NEXT_WEEK, 'yyyy-MM-dd');
  const trip = await member.request('POST', '/trips', {
    city: 'Las Palmas de Gran Canaria',
    lat: 28.1,
    lng: -15.41,
    fromDate: day,
    toDate: day,
  });
  await openApp(page, member, `/trips/${trip.id}`);
  await page.getByText('No events on these days').waitFor();
  await captureScreen(page, 'trips-events-empty');
  await page.getByRole('tab', {name: 'People'}).click();
  await page.getByText(/^Nobody around/).waitFor();
  await captureScreen(page, 'trips-people-empty');
  await page.getByRole('tab', {name: 'Venues'}).click();
  await page.getByText('No venues listed yet').waitFor();
  await captureScreen(page, 'trips-venues-empty');
});

test('the RSVP to an event whose organiser has left', async ({page}) => {
  const organiser = await createMember('Sigrun');
  const member = await createMember('Newcomer');
  const startAt = new Date();
  const event = await createEvent(organiser, {
    startAt,
    endAt: addHours(startAt, 4),
  });
  await sendRsvp(member, event.id);
  await organiser.request('DELETE', '/me');
  await openApp(page, member, '/events?pane=myCalendar');
  await page.getByText(/^Your RSVP/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trips-calendar-cancelled');
});
