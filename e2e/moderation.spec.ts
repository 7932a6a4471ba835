import {randomUUID} from 'node:crypto';
import {expect, test, type Locator, type Page} from '@playwright/test';
import {getButton, openApp, openSecondDevice} from './support/browser';
import {sendVideo, sendVoiceNote} from './support/chats';
import {
  createFriendship,
  createMember,
  createModerator,
  type Member,
} from './support/members';
import {
  applySanction,
  createPublicPost,
  createReportedMessage,
  listOpenCases,
  sendReport,
} from './support/reports';

const DESKTOP = {width: 1280, height: 800};
const DAY_MS = 24 * 60 * 60 * 1000;

const createName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 6)}`;

/** Returns `[targetType, label in the console, targetId]` for five kinds of target. */
const createTargets = async (author: Member) => {
  const post = await createPublicPost(author, 'Advert', {
    mediaKeys: [await author.uploadImage()],
  });
  const comment = await author.request('POST', `/posts/${post.id}/comments`, {
    clientId: randomUUID(),
    text: 'Insult',
  });
  const event = await author.request('POST', '/events', {
    type: 'party',
    title: 'Scam night',
    startAt: new Date(Date.now() + 200 * DAY_MS).toISOString(),
    endAt: new Date(Date.now() + 201 * DAY_MS).toISOString(),
    timeZone: 'Europe/Lisbon',
    lat: 38.7,
    lng: -9.1,
    state: 'published',
  });
  const club = await author.request('POST', '/clubs', {
    name: 'Link exchange',
    scope: 'international',
  });
  return [
    ['post', 'Post', post.id],
    ['comment', 'Comment', comment.id],
    ['event', 'Event', event.id],
    ['club', 'Club', club.id],
    ['user', 'Profile', author.id],
  ];
};

test('acceptance check 10: three reports hide a post and queue it for moderators', async ({
  page,
  browser,
}) => {
  const text = createName('Cheap boots');
  const author = await createMember('Author');
  const reader = await createMember('Reader');
  const reporter = await createMember('Reporter');
  await createFriendship(author, reader);
  await createFriendship(author, reporter);
  const post = await createPublicPost(author, text);
  await sendReport(await createMember('First'), 'post', post.id);
  await sendReport(await createMember('Second'), 'post', post.id);
  const readerPage = await openSecondDevice(browser, reader);
  await expect(readerPage.getByText(text)).toBeVisible();

  await openApp(page, reporter);
  await getButton(page, 'More options').click();
  await page.getByRole('button', {name: /^Report/}).click();
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText(text)).toBeHidden();
  await readerPage.reload();
  await expect(readerPage.getByText('Follow people or join')).toBeVisible();
  await readerPage.context().close();
  await page.setViewportSize(DESKTOP);
  await openApp(page, await createModerator('Moderator'), '/moderation');
  await expect(page.getByRole('button', {name: text})).toContainText(
    '3 reports · Hidden',
  );
});

test('a moderator clears twenty mixed cases from the keyboard', async ({
  page,
}) => {
  test.slow();
  const moderator = await createModerator('Moderator');
  const reporter = await createMember('Reporter');
  const cases: {title: string; targetId: string}[] = [];
  for (let index = 0; index < 4; index++) {
    const name = createName('Author');
    const targets = await createTargets(await createMember(name));
    for (const [targetType, label, targetId] of targets) {
      // This reason sorts first, which keeps other tests' cases out of the run.
      await sendReport(reporter, targetType, targetId, 'underage');
      cases.push({title: `${label} · ${name}`, targetId});
    }
  }
  const keySequences = [['d'], ['r', '1'], ['w', '2', 'c'], ['s', '4']];
  await page.setViewportSize(DESKTOP);
  await openApp(page, moderator, '/moderation');
  await page.getByRole('button', {name: cases[0].title}).press('Enter');

  for (const [index, {title}] of cases.entries()) {
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
    await expect(getButton(page, 'Dismiss')).toBeVisible();
    for (const key of [...keySequences[index % keySequences.length], 'n']) {
      await page.keyboard.press(key);
    }
    await page.keyboard.type(`Decision ${index}`);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name: title})).toBeHidden();
  }

  const openIds = (await listOpenCases(moderator)).map(item => item.targetId);
  expect(cases.filter(({targetId}) => openIds.includes(targetId))).toEqual([]);
  const log = await moderator.request('GET', '/moderation/audit-log');
  expect(log.items).toContainEqual(
    expect.objectContaining({
      kind: 'suspend',
      reason: 'spam',
      note: 'Decision 19',
    }),
  );
});

test('a case that another moderator decided leaves the queue with a message', async ({
  page,
}) => {
  const text = createName('Advert');
  const moderator = await createModerator('Moderator');
  const post = await createPublicPost(await createMember('Author'), text);
  await sendReport(await createMember('Reporter'), 'post', post.id, 'underage');
  await page.setViewportSize(DESKTOP);
  await openApp(page, moderator, '/moderation');
  await page.getByRole('button', {name: text}).click();
  await getButton(page, 'Dismiss').click();
  const cases = await listOpenCases(moderator);
  const {id} = cases.find(({targetId}) => targetId === post.id);
  await moderator.request('POST', `/moderation/cases/${id}/decision`, {
    action: 'dismiss',
  });

  await page.keyboard.press('Enter');

  await expect(page.getByText('already decided this')).toBeVisible();
  await expect(page.getByRole('button', {name: text})).toBeHidden();
});

test('a suspended member appeals and regains access', async ({
  page,
  browser,
}) => {
  const appealText = createName('A misunderstanding');
  const members = {
    author: await createMember('Author'),
    reporter: await createMember('Reporter'),
    moderator: await createModerator('Moderator'),
  };
  await openApp(page, members.author);
  await page.getByRole('tab', {name: 'Feed'}).waitFor();
  await applySanction(members, 'Advert', {action: 'suspend'});
  await getButton(page, 'Appeal').click();
  await page.getByLabel('Why should we reconsider?').fill(appealText);
  await getButton(page, 'Send appeal').click();
  await page.getByText('Appeal in review').waitFor();

  const consolePage = await openSecondDevice(
    browser,
    members.moderator,
    '/moderation',
  );
  await consolePage.getByRole('tab', {name: 'Appeals'}).click();
  await consolePage.getByRole('button', {name: appealText}).click();
  await getButton(consolePage, 'Grant').click();
  await consolePage.keyboard.press('Enter');
  await consolePage.getByText('Decision saved').waitFor();
  await consolePage.context().close();

  await page.reload();
  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
});

const openSuggestedVenue = async (page: Page) => {
  const name = createName('Boot bar');
  const member = await createMember('Suggester');
  const {id} = await member.request('POST', '/venues', {
    kind: 'bar',
    name,
    lat: 38.7,
    lng: -9.1,
  });
  await page.setViewportSize(DESKTOP);
  await openApp(page, await createModerator('Moderator'), '/moderation');
  await page.getByRole('tab', {name: 'Venues'}).click();
  await page.getByRole('button', {name}).click();
  return {member, id};
};

test('a moderator corrects a suggested venue and lists it', async ({page}) => {
  const {member, id} = await openSuggestedVenue(page);

  await getButton(page, 'Edit venue').click();
  await page.getByLabel('Street address').fill('Rua Nova 1');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add to catalogue').click();
  await page.keyboard.press('Enter');

  await page.getByText('Decision saved').waitFor();
  expect(await member.request('GET', `/venues/${id}`)).toMatchObject({
    state: 'listed',
    address: 'Rua Nova 1',
  });
});

const openMessageCase = async (
  page: Page,
  sendMessage: (page: Page) => Promise<void>,
) => {
  const name = createName('Sender');
  await createReportedMessage(page, await createMember(name), sendMessage);
  await page.setViewportSize(DESKTOP);
  await openApp(page, await createModerator('Moderator'), '/moderation');
  await page.getByRole('button', {name}).click();
};

const getPlaybackTime = (player: Locator) =>
  player.evaluate((element: HTMLMediaElement) => element.currentTime);

test('a reported video plays once it is revealed', async ({page}) => {
  await openMessageCase(page, sendVideo);

  await getButton(page, 'Show').click();
  await page.getByRole('button', {name: /^Play/}).click();

  await expect
    .poll(() => getPlaybackTime(page.locator('video')))
    .toBeGreaterThan(0);
});

test('a reported voice note plays', async ({page}) => {
  await openMessageCase(page, sendVoiceNote);
  const player = page.getByLabel('Voice note');

  await player.press('Space');

  await expect.poll(() => getPlaybackTime(player)).toBeGreaterThan(0);
});

test('the suggester of a removed venue reads the reason', async ({page}) => {
  const {member, id} = await openSuggestedVenue(page);

  await getButton(page, 'Remove').click();
  await page.getByRole('radio', {name: /Spam or scam/}).click();
  await getButton(page, 'Remove').click();
  await page.getByText('Decision saved').waitFor();
  await openApp(page, member, `/venues/${id}`);

  await expect(page.getByText(/moderator: Spam or scam/)).toBeVisible();
});

test('narrowing the window keeps the note of a decision', async ({page}) => {
  const post = await createPublicPost(await createMember('Author'), 'Advert');
  await sendReport(await createMember('Reporter'), 'post', post.id);
  await page.setViewportSize(DESKTOP);
  await openApp(page, await createModerator('Moderator'), '/moderation');
  await page.getByRole('button', {name: /^Dismiss/}).click();
  await page.getByLabel(/^Note/).fill('Not an advert');

  await page.setViewportSize({width: 600, height: 800});

  await getButton(page, 'Back to the list').waitFor();
  await expect(page.getByLabel(/^Note/)).toHaveValue('Not an advert');
});
