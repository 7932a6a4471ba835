import {expect, test, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getButton, openApp} from './support/browser';
import {
  createFriendship,
  createMember,
  getDemoImagePath,
  type Member,
} from './support/members';
import {chooseFiles, createVideoFile} from './support/media';
import {apiUrl} from './support/stack';

const createPost = (author: Member, text: string, fields = {}) =>
  author.request('POST', '/posts', {
    clientId: randomUUID(),
    text,
    audience: 'public',
    ...fields,
  });

const createFriend = async (member: Member, displayName: string) => {
  const friend = await createMember(displayName);
  await createFriendship(member, friend);
  return friend;
};

const createMoment = async (author: Member, text: string) =>
  createPost(author, text, {
    kind: 'moment',
    mediaKeys: [await author.uploadImage()],
  });

const composePhotoPost = async (page: Page, text: string) => {
  await getButton(page, 'New post').click();
  await page.getByRole('textbox').fill(text);
  await chooseFiles(page, 'Add photos or a video', getDemoImagePath('party-1'));
  await getButton(page, 'Remove').waitFor();
};

const publishWithLostResponse = async (page: Page) => {
  await page.route(`${apiUrl}/posts`, async route => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Post').click();
  await page.getByText('Your draft is saved').waitFor();
  await page.unrouteAll();
};

const getPosts = (page: Page) => page.getByRole('article');

let viewer: Member;

test.beforeEach(async () => {
  viewer = await createMember('Robin');
});

test('acceptance check 3: the later of two posts comes first', async ({
  page,
}) => {
  await createPost(await createFriend(viewer, 'Amara'), 'Earlier post');
  await createPost(await createFriend(viewer, 'Piet'), 'Later post');

  await openApp(page, viewer);

  await expect(getPosts(page)).toContainText(['Later post', 'Earlier post']);
});

test('acceptance check 4: the friends filter hides a followed stranger', async ({
  page,
}) => {
  const stranger = await createMember('Greta');
  await viewer.request('PUT', `/users/${stranger.id}/follow`);
  await createPost(stranger, 'From a stranger');
  await createPost(await createFriend(viewer, 'Amara'), 'From a friend');
  await openApp(page, viewer);
  await expect(page.getByText('From a stranger')).toBeVisible();

  await page.getByRole('tab', {name: 'Friends, clubs & events'}).click();

  await expect(getPosts(page)).toHaveText([/From a friend/]);
});

test('a friend sees a new photo post first', async ({page}) => {
  const author = await createFriend(viewer, 'Amara');
  await createPost(viewer, 'An older post');
  await openApp(page, author);
  await composePhotoPost(page, 'Last night');
  await getButton(page, 'Post').click();
  await getPosts(page).getByText('Last night').waitFor();

  await openApp(page, viewer);

  const firstPost = getPosts(page).first();
  await expect(firstPost).toContainText('Last night');
  await expect(
    firstPost.getByLabel('Photo 1 of 1').locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('a draft whose response was lost is posted once after a restart', async ({
  page,
}) => {
  await openApp(page, viewer);
  await composePhotoPost(page, 'Only once');
  await publishWithLostResponse(page);

  await page.reload();
  await getButton(page, 'Remove').waitFor();
  await getButton(page, 'Post').click();

  await expect(getPosts(page)).toHaveText([/Only once/]);
});

test('a draft edited after its response was lost is posted once, with the edit', async ({
  page,
}) => {
  await openApp(page, viewer);
  await composePhotoPost(page, 'First wording');
  await publishWithLostResponse(page);

  await page.getByRole('textbox').fill('Second wording');
  await getButton(page, 'Post').click();

  await expect(getPosts(page)).toHaveText([/Second wording/]);
});

const openAndSaveFeed = async (page: Page) => {
  await createPost(viewer, 'Saved post');
  await openApp(page, viewer);
  await page.waitForFunction(() =>
    localStorage.getItem('clasp.queries')?.includes('Saved post'),
  );
};

test('a restart paints the saved feed before any request returns', async ({
  page,
}) => {
  await openAndSaveFeed(page);
  // A handler that never answers leaves every request pending.
  await page.route(`${apiUrl}/**`, () => {});

  await page.reload();

  // Shorter than the app's request timeout.
  await expect(getPosts(page)).toHaveText([/Saved post/], {timeout: 10_000});
});

test('the saved feed is shown after a restart without a connection', async ({
  page,
  context,
}) => {
  await openAndSaveFeed(page);
  await page.route(`${apiUrl}/**`, route => route.abort());

  await page.reload();
  await getPosts(page).waitFor();
  await context.setOffline(true);

  await expect(
    page.getByText("You're offline. Showing what was saved."),
  ).toBeVisible();
  await expect(getPosts(page)).toHaveText([/Saved post/]);
});

test('scrolling loads the next page', async ({page}) => {
  for (let number = 1; number <= 25; number++) {
    await createPost(viewer, `Post ${number}.`);
  }
  await openApp(page, viewer);
  await page.getByText('Post 25.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Post 1.')).toBeInViewport({timeout: 1000});
  }).toPass();
});

test('a sideways swipe in the moment viewer skips to the next author', async ({
  page,
}) => {
  await createMoment(await createFriend(viewer, 'Piet'), 'By Piet');
  const amara = await createFriend(viewer, 'Amara');
  await createMoment(amara, 'First by Amara');
  await createMoment(amara, 'Second by Amara');
  await openApp(page, viewer);
  await getButton(page, 'New moments by Amara').click();
  await getButton(page, 'Pause').click();

  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(160, 400, {steps: 8});
  await page.mouse.up();

  await expect(page.getByText('By Piet', {exact: true})).toBeVisible({
    timeout: 5000,
  });
});

test('a comment on a post with several pages of comments is shown at once', async ({
  page,
}) => {
  const post = await createPost(viewer, 'Popular post');
  for (let number = 1; number <= 55; number++) {
    await viewer.request('POST', `/posts/${post.id}/comments`, {
      clientId: randomUUID(),
      text: `Comment ${number}`,
    });
  }
  await openApp(page, viewer, `/posts/${post.id}`);
  await page.getByText('Comment 1', {exact: true}).waitFor();

  await page.getByLabel('Add a comment').fill('The latest word');
  await getButton(page, 'Send comment').click();

  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  await expect(page.getByText('The latest word')).toBeInViewport();
});

test('a deleted post leaves the feed', async ({page}) => {
  await createPost(viewer, 'Kept post');
  await createPost(viewer, 'Regretted post');
  await openApp(page, viewer);

  await getButton(page, 'More options').first().click();
  await getButton(page, 'Delete').click();
  await page.getByText('Delete this for everyone?').waitFor();
  await getButton(page, 'Delete').click();

  await expect(getPosts(page)).toHaveText([/Kept post/]);
});

test('a post written after the feed loaded is offered by the pill', async ({
  page,
}) => {
  const friend = await createFriend(viewer, 'Amara');
  await createPost(friend, 'Earlier post');
  await page.clock.install();
  await openApp(page, viewer);
  await getPosts(page).waitFor();
  await createPost(friend, 'Later post');

  await page.clock.fastForward('00:31');
  await getButton(page, 'New posts').click();

  await expect(page.getByText('Later post')).toBeInViewport();
});

test('a post is sent without the photo whose upload was cancelled', async ({
  page,
}) => {
  // The upload never receives a response.
  await page.route(`${apiUrl}/media`, () => {});
  await openApp(page, viewer);
  await getButton(page, 'New post').click();
  await page.getByRole('textbox').fill('Text only');
  await chooseFiles(page, 'Add photos or a video', getDemoImagePath('party-1'));

  await getButton(page, 'Cancel upload').click();
  await getButton(page, 'Post').click();

  await expect(getPosts(page)).toHaveText([/Text only/]);
  await expect(page.getByLabel('Photo 1 of 1')).toHaveCount(0);
});

test('a video moment plays to its end and closes the viewer', async ({
  page,
}) => {
  await openApp(page, viewer);
  await getButton(page, 'Add a moment').click();
  await chooseFiles(page, 'Choose from library', createVideoFile());
  await getButton(page, 'Share for 24 hours').click();

  await page.getByText('Moment shared').waitFor();
  await getButton(page, 'Your moment').click();

  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime,
  );
  await expect(getButton(page, 'Pause')).toBeHidden();
});

test.describe('an open moment', () => {
  test.beforeEach(async ({page}) => {
    await createMoment(await createFriend(viewer, 'Amara'), 'Golden hour');
    await openApp(page, viewer);
    await getButton(page, 'New moments by Amara').click();
    await getButton(page, 'Next').hover();
  });

  test('stays open while it is held', async ({page}) => {
    await page.mouse.down();

    // Longer than a photo is shown.
    await page.waitForTimeout(7000);

    await expect(page.getByText('Golden hour')).toBeVisible();
  });

  test('stays open after a swipe that is taken back', async ({page}) => {
    await getButton(page, 'Pause').click();

    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(200, 500, {steps: 8});
    await page.mouse.move(200, 310, {steps: 8});
    await page.mouse.up();

    await expect(getButton(page, 'Play')).toBeVisible();
  });

  test('closes on a downward swipe', async ({page}) => {
    await getButton(page, 'Pause').click();

    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(200, 500, {steps: 8});
    await page.mouse.up();

    await expect(page.getByText('Golden hour')).toBeHidden();
  });
});

test('the saved feed is shown with a notice while the server is unreachable', async ({
  page,
}) => {
  await createPost(viewer, 'Saved post');
  await page.clock.install();
  await openApp(page, viewer);
  await page.waitForFunction(() =>
    localStorage.getItem('clasp.queries')?.includes('Saved post'),
  );
  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.clock.fastForward('01:00');

  await page.reload();

  await expect(page.getByText("We can't reach Clasp")).toBeVisible();
  await expect(getPosts(page)).toHaveText([/Saved post/]);
});
