import {test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {connectSeededMember, createMember} from '../support/members';
import {captureScreen} from './capture';

const openClub = async (page: Page, email: string, name: string) => {
  const member = await connectSeededMember(email);
  const query = encodeURIComponent(name);
  const {items} = await member.request('GET', `/clubs?query=${query}`);
  await openApp(page, member, `/clubs/${items[0].id}`);
  await page.getByRole('heading', {name}).waitFor();
};

const openTab = async (page: Page, name: string | RegExp) => {
  await page.getByRole('tab', {name}).click();
  await page.getByRole('progressbar').first().waitFor({state: 'hidden'});
};

test('club search', async ({page}) => {
  const robin = await connectSeededMember('free@example.com');
  await openApp(page, robin, '/discover?pane=clubs');
  await page.getByText('Spree Leather Club').waitFor();
  await captureScreen(page, 'clubs-search');
});

test('club as a member', async ({page}) => {
  await openClub(page, 'free@example.com', 'Spree Leather Club');
  await openTab(page, 'Posts');
  await captureScreen(page, 'clubs-posts');
  await openTab(page, 'Events');
  await captureScreen(page, 'clubs-events');
  await openTab(page, 'Members');
  await captureScreen(page, 'clubs-members');
  await page.getByRole('tab', {name: 'Members'}).hover();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'clubs-scrolled');
});

test('club as a visitor', async ({page}) => {
  await openClub(page, 'free@example.com', 'Leather Riders International');
  await openTab(page, 'Posts');
  await captureScreen(page, 'clubs-visitor');
  await getButton(page, 'Ask to join').click();
  await getButton(page, 'Withdraw request').waitFor();
  await captureScreen(page, 'clubs-requested');
  await getButton(page, 'Withdraw request').click();
  await getButton(page, 'Ask to join').waitFor();
});

test('club as its owner', async ({page}) => {
  await openClub(page, 'organiser@example.com', 'Spree Leather Club');
  await getButton(page, 'More options').first().click();
  await captureScreen(page, 'clubs-menu');
  await getButton(page, 'Manage members').click();
  await getButton(page, 'Manage Amara').click();
  await captureScreen(page, 'clubs-member-actions');
  await page.keyboard.press('Escape');
  await openTab(page, /Requests/);
  await captureScreen(page, 'clubs-requests');
  await openTab(page, 'Banned');
  await captureScreen(page, 'clubs-bans-empty');
});

test('a new club', async ({page}) => {
  const owner = await createMember('Sigrun');
  const member = await createMember('Newcomer');
  const club = await owner.request('POST', '/clubs', {
    name: 'North Atlantic Rubber and Leather Appreciation Society',
    scope: 'international',
  });
  const clubPath = `/clubs/${club.id}`;
  await member.request('PUT', `${clubPath}/membership`);
  await member.request('PUT', `/users/${owner.id}/block`);
  await openApp(page, owner, clubPath);
  await openTab(page, 'Events');
  await captureScreen(page, 'clubs-new');

  await page.goto(`${clubPath}/members`);
  await getButton(page, 'Ban').waitFor();
  await captureScreen(page, 'clubs-hidden-members');
  await getButton(page, 'Ban').click();
  await captureScreen(page, 'clubs-hidden-members-ban');
  await getButton(page, 'Ban from club').click();
  await getButton(page, 'Ban').waitFor({state: 'hidden'});

  await openApp(page, member, clubPath);
  await page.getByText('have banned you').waitFor();
  await captureScreen(page, 'clubs-banned');

  await owner.request('PUT', `${clubPath}/archive`);
  await openApp(page, owner, clubPath);
  await page.getByText('This club is archived').waitFor();
  await captureScreen(page, 'clubs-archived');
  await page.goto('/my-clubs');
  await page.getByText(club.name).waitFor();
  await captureScreen(page, 'clubs-own');
});

test('no clubs, and the form', async ({page}) => {
  await openApp(page, await createMember('Newcomer'), '/my-clubs');
  await getButton(page, 'Find clubs').waitFor();
  await captureScreen(page, 'clubs-own-empty');
  await getButton(page, 'Start a club').click();
  await getButton(page, 'Create club').click();
  await captureScreen(page, 'clubs-form-errors');
});
