import {expect, test as base, type Page} from '@playwright/test';
import {getButton} from './support/browser';
import {
  attachFile,
  getBubble,
  getComposer,
  listMessages,
  openThreadOnBothDevices,
  sendDisappearingFile,
  sendText,
  sendVoiceNote,
} from './support/chats';
import {createMember, type Member} from './support/members';

interface Pair {
  alice: Member;
  bob: Member;
  alicePage: Page;
  bobPage: Page;
}

const LONG_PRESS_MS = 800;

/** Two members who are not friends, each with their shared thread open. */
const test = base.extend<Pair>({
  alice: async ({}, provideFixture) =>
    provideFixture(await createMember(`Alice ${Date.now()}`)),
  bob: async ({}, provideFixture) => provideFixture(await createMember('Bob')),
  bobPage: async ({page, browser, alice, bob}, provideFixture) => {
    const bobPage = await openThreadOnBothDevices(page, browser, [alice, bob]);
    await provideFixture(bobPage);
    await bobPage.context().close();
  },
  alicePage: async ({page}, provideFixture) => provideFixture(page),
});

test('acceptance check 7: the friends policy refuses a message from a non-friend', async ({
  bob,
  alicePage,
  bobPage,
}) => {
  await bob.request('PATCH', '/me', {messagePolicy: 'friends'});

  await sendText(alicePage, 'Hello there');

  await expect(alicePage.getByRole('alert')).toHaveText(
    'This member only accepts messages from friends.',
  );
  await expect(getBubble(alicePage, 'Hello there')).toContainText('Not sent');
  await expect(bobPage.getByText('Hello there')).toHaveCount(0);
});

test('acceptance check 8: a disappearing photo shows Expired once it was opened', async ({
  alicePage,
  bobPage,
}) => {
  await sendDisappearingFile(alicePage);

  await getBubble(bobPage, 'Tap to view once').click();
  await expect(bobPage.getByLabel('Disappearing photo')).toBeVisible();
  await getButton(bobPage, 'Close').click();
  await expect(getComposer(bobPage)).toBeVisible();
  await bobPage.reload();

  await expect(bobPage.getByText('Expired', {exact: true})).toBeVisible();
  await expect(alicePage.getByText('Expired', {exact: true})).toBeVisible();
});

test('acceptance check 9: a block hides the blocker from Discover and disables the composer', async ({
  alice,
  alicePage,
  bobPage,
}) => {
  const {displayName} = await alice.request('GET', '/me');
  const threadUrl = bobPage.url();
  const searchForAlice = async () => {
    await bobPage.goto('/discover');
    await getButton(bobPage, 'Search').click();
    await bobPage.getByLabel('Search by name').fill(displayName);
  };
  await sendText(alicePage, 'Hello there');
  await searchForAlice();
  await expect(bobPage.getByRole('button', {name: displayName})).toBeVisible();
  await bobPage.goto(threadUrl);
  await expect(getComposer(bobPage)).toBeEditable();

  await getButton(alicePage, 'More options').click();
  await getButton(alicePage, 'Block').click();
  await alicePage
    .getByRole('dialog', {name: /^Block/})
    .getByRole('button', {name: 'Block'})
    .click();

  await expect(getComposer(bobPage)).toBeDisabled();
  await expect(bobPage.getByText('Unavailable member')).toBeVisible();
  await searchForAlice();
  await expect(bobPage.getByText('Nobody by that name')).toBeVisible();
  await expect(bobPage.getByText(displayName)).toHaveCount(0);
});

test('acceptance check 12: a message written offline is pending, then sent once', async ({
  bob,
  alicePage,
  bobPage,
}) => {
  await alicePage.context().setOffline(true);

  await sendText(alicePage, 'Ten it is');
  await expect(getBubble(alicePage, 'Ten it is')).toContainText('Pending');
  await alicePage.context().setOffline(false);

  await expect(getBubble(bobPage, 'Ten it is')).toHaveCount(1);
  await expect(getBubble(alicePage, 'Ten it is')).not.toContainText('Pending');
  expect(await listMessages(bob)).toHaveLength(1);
});

test('a queued photo and text survive a restart in order', async ({
  bob,
  alicePage,
  bobPage,
}) => {
  await alicePage.route('**/media', () => {});
  await attachFile(alicePage);
  await sendText(alicePage, 'Look at this');
  await expect(getBubble(alicePage, 'Look at this')).toContainText('Pending');

  const restartedPage = await alicePage.context().newPage();
  const threadUrl = alicePage.url();
  await alicePage.close();
  await restartedPage.goto(threadUrl);

  await expect(getBubble(bobPage, 'Look at this')).toBeVisible();
  const kinds = (await listMessages(bob)).map(message => message.kind);
  expect(kinds).toEqual(['text', 'image']);
});

test('messages missed while offline arrive after reconnecting', async ({
  alicePage,
  bobPage,
}) => {
  await sendText(alicePage, 'Before');
  await expect(getBubble(bobPage, 'Before')).toBeVisible();
  await bobPage.context().setOffline(true);
  await sendText(alicePage, 'Meanwhile');
  await expect(getBubble(alicePage, 'Meanwhile')).not.toContainText('Pending');

  await bobPage.context().setOffline(false);

  await expect(getBubble(bobPage, 'Meanwhile')).toBeVisible();
});

test('the sender sees a read tick, then typing', async ({
  alicePage,
  bobPage,
}) => {
  await sendText(alicePage, 'Hello there');
  await expect(alicePage.getByRole('img', {name: 'Read'})).toBeVisible();

  await getComposer(bobPage).pressSequentially('Hi');

  await expect(alicePage.getByText('typing…')).toBeVisible();
});

test('a voice note recorded in one browser plays in another', async ({
  alicePage,
  bobPage,
}) => {
  await sendVoiceNote(alicePage);

  await getButton(bobPage, 'Play voice note').click();

  await expect(bobPage.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
});

test('a long press on a received message opens its report', async ({
  alicePage,
  bobPage,
}) => {
  await sendText(alicePage, 'Buy my course');

  await getBubble(bobPage, 'Buy my course').click({delay: LONG_PRESS_MS});
  await getButton(bobPage, 'Report message').click();

  await expect(bobPage.getByRole('radio', {name: /Spam/})).toBeVisible();
});

test('a reloaded viewer leads back to its thread', async ({
  alicePage,
  bobPage,
}) => {
  await sendDisappearingFile(alicePage);
  await getBubble(bobPage, 'Tap to view once').click();
  await bobPage.getByLabel('Disappearing photo').waitFor();
  await bobPage.reload();

  await getButton(bobPage, 'Back to the chat').click();

  await expect(getComposer(bobPage)).toBeVisible();
});

test('the viewer reports the disappearing photo on screen', async ({
  alicePage,
  bobPage,
}) => {
  await sendDisappearingFile(alicePage);
  await getBubble(bobPage, 'Tap to view once').click();

  await getButton(bobPage, 'Report').click();
  await bobPage.getByRole('radio', {name: /Spam/}).click();
  const evidenceUpload = bobPage.waitForResponse(/\/evidence$/);
  await getButton(bobPage, 'Send report').click();

  expect((await evidenceUpload).ok()).toBe(true);
});
