import {expect, test} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {createEvent} from './support/events';
import {createMember} from './support/members';

test('sharing an event copies its link', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const event = await createEvent(await createMember('Jonas'));
  await openApp(page, await createMember('Robin'), `/events/${event.id}`);

  await getButton(page, 'Share').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(page.url());
});

test('deleting a draft returns to the list of drafts', async ({page}) => {
  const organiser = await createMember('Jonas');
  await createEvent(organiser, {state: 'draft'});
  await openApp(page, organiser, '/hosting');
  await page.getByRole('tab', {name: 'Drafts'}).click();

  await getButton(page, /^Second Skin.*Draft$/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Manage event').click();
  await getButton(page, 'Delete draft').click();
  await page.getByRole('dialog').getByText('Delete draft').click();

  await expect(page.getByText('Save an event as a draft')).toBeVisible();
});

test('the organiser removes a photo from the gallery', async ({page}) => {
  const organiser = await createMember('Jonas');
  const galleryPath = `/events/${(await createEvent(organiser)).id}/gallery`;
  const mediaKey = await organiser.uploadImage();
  await organiser.request('POST', galleryPath, {mediaKey});
  await openApp(page, organiser, galleryPath);

  await getButton(page, /^Photo 1/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No photos yet')).toBeVisible();
});
