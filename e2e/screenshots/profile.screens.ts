import {test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {pressShutter} from '../support/media';
import {connectSeededMember, createMember} from '../support/members';
import {captureScreen} from './capture';

const captureAfterText = async (
  page: Page,
  text: string | RegExp,
  name: string,
  options?: Parameters<typeof captureScreen>[2],
) => {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await page
    .getByRole('progressbar', {name: 'Loading'})
    .waitFor({state: 'hidden'});
  await captureScreen(page, `profile-${name}`, options);
};

const openAsRobin = async (page: Page, route: string) => {
  const robin = await connectSeededMember('free@example.com');
  await openApp(page, robin, route);
  return robin;
};

test('own screens', async ({page}) => {
  await openAsRobin(page, '/me');
  await captureAfterText(page, 'vouches for the next rank', 'me');
  await getButton(page, /Photo verified/).click();
  await captureAfterText(page, 'Friends who vouch', 'verification');
  await page.goto('/me/privacy');
  await captureAfterText(page, 'Preview my profile', 'privacy');
  await page.getByText('Nobody sees your e-mail').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-privacy-end');
  await getButton(page, /Preview my profile/).click();
  await captureAfterText(page, 'Hidden from them', 'preview');
  await page.goto('/me/friends');
  await captureAfterText(page, 'Amara', 'friends');
  await page.getByRole('tab', {name: /Requests/}).click();
  await captureAfterText(page, 'Mika', 'requests');
  await page.getByRole('tab', {name: 'Followers'}).click();
  await captureAfterText(page, 'Remove', 'followers');
});

test('other members', async ({page}) => {
  const robin = await openAsRobin(page, '/me');
  const openProfile = async (name: string) => {
    const {items} = await robin.request('GET', `/discover/users?query=${name}`);
    await page.goto(`/users/${items[0].id}`);
  };
  await openProfile('Amara');
  await captureAfterText(page, 'mutual friends', 'friend');
  await page.getByRole('heading', {name: 'Posts'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-friend-scrolled');
  await getButton(page, 'More options').first().click();
  await captureAfterText(page, 'Remove friend', 'menu');
  await getButton(page, 'Block').click();
  await captureAfterText(page, 'Block Amara?', 'block');
  await openProfile('Amara');
  await getButton(page, /mutual friends/).click();
  await captureAfterText(page, 'Mutual', 'mutual-friends');
  await openProfile('Mika');
  await captureAfterText(page, 'wants to be your friend', 'requester');
  await openProfile('Toni');
  await captureAfterText(page, 'Photos are private', 'discreet');
  await page.goto('/users/00000000-0000-4000-8000-000000000000');
  await captureAfterText(page, 'Not available', 'unavailable', {
    expectedError: /404/,
  });
});

test('a new member', async ({page}) => {
  const member = await createMember('Maximiliane von Hohenzollern');
  await member.request('PATCH', '/me', {
    photoKeys: [await member.uploadImage('portrait-07')],
  });
  await openApp(page, member, '/me/friends');
  await captureAfterText(page, 'No friends yet', 'friends-empty');
  await page.goto(`/users/${member.id}`);
  await captureAfterText(page, 'Edit profile', 'own');
  await page.goto('/me/verification');
  await captureAfterText(page, 'Verify with a selfie', 'unverified');
  await getButton(page, 'Verify with a selfie').click();
  await captureAfterText(page, 'Your pose', 'selfie');
  await getButton(page, 'Take selfie').click();
  await pressShutter(page);
  await getButton(page, 'Use photo').click();
  await captureAfterText(page, 'Send for review', 'selfie-taken');
  await getButton(page, 'Send for review').click();
  await captureAfterText(page, "We'll let you know", 'selfie-pending');
  await page.goto('/me/blocked');
  await captureAfterText(page, "haven't blocked anyone", 'blocked-empty');
  const {items} = await member.request('GET', '/discover/users?query=Stefan');
  await member.request('PUT', `/users/${items[0].id}/block`);
  await page.reload();
  await captureAfterText(page, 'Stefan', 'blocked');
  await member.request('DELETE', '/me');
});
