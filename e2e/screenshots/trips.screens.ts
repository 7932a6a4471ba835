import {test} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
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
  await captureScreen(page, 'trips-calendar-offline');
});

test('no trips and an empty calendar', async ({page}) => {
  await openApp(page, await createMember('Newcomer'), '/events?pane=trips');
  await page.getByText('Going somewhere?').waitFor();
  await captureScreen(page, 'trips-empty');

  await page.getByRole('tab', {name: 'My calendar'}).click();
  await getButton(page, 'Find events').waitFor();
  await captureScreen(page, 'trips-calendar-empty');
});
