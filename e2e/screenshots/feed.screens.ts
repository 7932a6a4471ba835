import {test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {
  connectSeededMember,
  createMember,
  getDemoImagePath,
} from '../support/members';
import {chooseFiles} from '../support/media';
import {apiUrl} from '../support/stack';
import {captureScreen, preloadLanguages} from './capture';

const openAsRobin = async (page: Page, route = '/') =>
  openApp(page, await connectSeededMember('free@example.com'), route);

const chooseImages = async (page: Page, button: string, names: string[]) => {
  await chooseFiles(page, button, names.map(getDemoImagePath));
  await getButton(page, 'Remove')
    .nth(names.length - 1)
    .waitFor();
};

test('feed and post', async ({page}) => {
  await openAsRobin(page);
  await page.getByText('What a night').waitFor();
  await captureScreen(page, 'feed-list');
  await page.getByText('What a night').click();
  await page.getByText('Best one yet').waitFor();
  await captureScreen(page, 'feed-post');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'feed-post-menu');
});

test('composer', async ({page}) => {
  await openAsRobin(page, '/new-post');
  await page.getByRole('textbox').fill('Saturday, in three pictures.');
  await chooseImages(page, 'Add photos or a video', [
    'party-2',
    'bar-2',
    'city-2',
  ]);
  await captureScreen(page, 'feed-composer');
  await page.route('**/posts', route => route.abort());
  await getButton(page, 'Post').click();
  await page.getByText('Your draft is saved').waitFor();
  await captureScreen(page, 'feed-composer-failed', {expectedError: /\/posts/});
  await getButton(page, 'Friends').click();
  await captureScreen(page, 'feed-audience');
});

test('composer during an upload', async ({page}) => {
  // The upload never receives a response.
  await page.route(`${apiUrl}/media`, () => {});
  await openAsRobin(page, '/new-post');
  await chooseFiles(page, 'Add photos or a video', getDemoImagePath('bar-2'));
  await getButton(page, 'Cancel upload').waitFor();
  await captureScreen(page, 'feed-composer-uploading');
});

test('moments', async ({page}) => {
  await openAsRobin(page);
  await getButton(page, /moments by Amara/i).click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'feed-moment');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add a moment').click();
  await captureScreen(page, 'feed-moment-capture');
  await chooseImages(page, 'Choose from library', ['festival-2']);
  await captureScreen(page, 'feed-moment-composer');
});

test('empty and offline feed', async ({page, context}) => {
  await openApp(page, await createMember('Newcomer'));
  await page.getByText('Follow people or join a club').waitFor();
  await preloadLanguages(page);
  await context.setOffline(true);
  await captureScreen(page, 'feed-empty-offline', {
    expectedError: /ERR_INTERNET_DISCONNECTED/,
  });
});

test('feed that is loading', async ({page}) => {
  // The requests never receive a response.
  await page.route(`${apiUrl}/{feed,moments}*`, () => {});
  await openAsRobin(page);
  await getButton(page, 'Add a moment').waitFor();
  await captureScreen(page, 'feed-loading');
});

test('long post under review, and newer posts', async ({page}) => {
  const author = await createMember('Maximiliane von Hohenzollern');
  const post = await author.request('POST', '/posts', {
    clientId: 'long',
    text: 'Notes from my first bootblacking class. '.repeat(12),
    audience: 'friends',
  });
  await page.route(`${apiUrl}/feed?*`, route => {
    const isPoll = route.request().url().endsWith('limit=1');
    const changes = isPoll
      ? {createdAt: new Date().toISOString()}
      : {isUnderReview: true};
    return route.fulfill({
      json: {items: [{...post, ...changes}], nextCursor: null},
    });
  });
  await openApp(page, author);
  await getButton(page, 'New posts').waitFor();
  await captureScreen(page, 'feed-new-posts');
});

test('composer without text and with too much', async ({page}) => {
  await openAsRobin(page, '/new-post');
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'feed-composer-empty');
  await page
    .getByRole('textbox')
    .fill('One more thing about boots. '.repeat(72));
  await captureScreen(page, 'feed-composer-too-long');
});

test('expired moment', async ({page}) => {
  const member = await createMember('Newcomer');
  await openApp(page, member, `/moments/${member.id}`);
  await page.getByText('This moment has passed').waitFor();
  await captureScreen(page, 'feed-moment-expired');
});

test('feed that failed to load', async ({page}) => {
  await page.route('**/feed?*', route => route.abort());
  await openAsRobin(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'feed-error', {expectedError: /\/feed/});
});

test('video post', async ({page}) => {
  const robin = await connectSeededMember('free@example.com');
  const {items} = await robin.request('GET', '/feed');
  const post = items.find(item => item.media[0]?.kind === 'video');
  await openApp(page, robin, `/posts/${post.id}`);
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime,
  );
  await captureScreen(page, 'feed-video');
});

test('removed post', async ({page}) => {
  const author = await createMember('Newcomer');
  const post = await author.request('POST', '/posts', {
    clientId: 'removed',
    text: 'Cheap boots, this week only',
    audience: 'public',
  });
  await page.route(`${apiUrl}/posts/${post.id}`, route =>
    route.fulfill({json: {...post, state: 'removed', removalReason: 'spam'}}),
  );
  await openApp(page, author, `/posts/${post.id}`);
  await page.getByRole('article').getByText('Cheap boots').waitFor();
  await captureScreen(page, 'feed-removed');
});
