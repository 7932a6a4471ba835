import {expect, test} from '@playwright/test';
import {addHours} from 'date-fns';
import {getButton, openApp} from './support/browser';
import {createEvent, sendRsvp} from './support/events';
import {createMember} from './support/members';
import {apiUrl} from './support/stack';

// One time zone keeps "today" the same day in the test, the app and the trip.
test.use({timezoneId: 'UTC'});

test.beforeEach(async ({page}) => {
  const member = await createMember('Robin');
  const now = new Date();
  const event = await createEvent(await createMember('Jonas'), {
    startAt: now,
    endAt: addHours(now, 8),
    timeZone: 'UTC',
  });
  await sendRsvp(member, event.id);
  const today = now.toISOString().slice(0, 10);
  const trip = await member.request('POST', '/trips', {
    city: 'Reykjavik',
    lat: 64.14,
    lng: -21.9,
    fromDate: today,
    toDate: today,
  });

  await openApp(page, member);
  const storedTexts = [
    `"detail","${event.id}"`,
    trip.id,
    '"calendar"',
    '"own"',
  ];
  await page.waitForFunction(
    texts => texts.every(text => localStorage['clasp.queries']?.includes(text)),
    storedTexts,
  );
  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.goto('/events?pane=myCalendar');
});

test('an own event opens after a reload with the API unreachable', async ({
  page,
}) => {
  await getButton(page, /^Second Skin/).click();

  await expect(page.getByText('Hosted by Jonas')).toBeVisible();
});

test('a trip opens after a reload with the API unreachable', async ({page}) => {
  await getButton(page, /^Trip to Reykjavik/).click();

  await expect(page.getByText('There now')).toBeVisible();
});
