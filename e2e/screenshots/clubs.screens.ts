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

test('no clubs, and the form', async ({page}) => {
  await openApp(page, await createMember('Newcomer'), '/my-clubs');
  await getButton(page, 'Find clubs').waitFor();
  await captureScreen(page, 'clubs-own-empty');
  await getButton(page, 'Start a club').click();
  await getButton(page, 'Create club').click();
  await captureScreen(page, 'clubs-form-errors');
});
