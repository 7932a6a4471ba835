import {expect, test, type Page} from '@playwright/test';
import {getButton, openApp, openSecondDevice} from './support/browser';
import {getBubble, openThreadOnBothDevices, sendText} from './support/chats';
import {createFriendship, createMember} from './support/members';

const LONG_PRESS_MS = 800;

const chooseLevel = async (page: Page, field: string, level: string) => {
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'PATCH',
  );
  await page
    .getByRole('radiogroup', {name: field, exact: true})
    .getByRole('radio', {name: level})
    .click();
  await response;
};

test('an accepted request makes two members friends', async ({
  page,
  browser,
}) => {
  const alice = await createMember('Alice');
  const bob = await createMember('Bob');
  await openApp(page, alice, `/users/${bob.id}`);
  await getButton(page, 'Add friend').click();
  await expect(getButton(page, 'Requested')).toBeVisible();

  const bobPage = await openSecondDevice(browser, bob, '/me');
  await getButton(bobPage, /1 request/).click();
  await getButton(bobPage, 'Accept').click();
  await bobPage.getByRole('tab', {name: 'Friends'}).click();

  await expect(getButton(bobPage, /Alice/)).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Friends')).toBeVisible();
  await bobPage.context().close();
});

test('a field limited to friends is hidden from a stranger', async ({page}) => {
  const alice = await createMember('Alice', {kinkIds: ['rope']});
  await openApp(page, alice, '/me/privacy');
  await chooseLevel(page, 'Kinks', 'Friends');

  await openApp(page, await createMember('Bob'), `/users/${alice.id}`);

  await expect(page.getByRole('heading', {name: /^Alice/})).toBeVisible();
  await expect(page.getByText('Rope')).toBeHidden();
});

test('the preview differs between a stranger and a friend', async ({page}) => {
  const alice = await createMember('Alice', {kinkIds: ['rope']});
  await openApp(page, alice, '/me/privacy');
  await chooseLevel(page, 'Kinks', 'Friends');

  await getButton(page, /Preview my profile/).click();
  await expect(page.getByRole('heading', {name: /^Alice/})).toBeVisible();
  await expect(page.getByText('Rope')).toBeHidden();
  await page.getByRole('radio', {name: 'As a friend'}).click();

  await expect(page.getByText('Rope')).toBeVisible();
});

test('a block from the profile can be lifted from the blocked list', async ({
  page,
}) => {
  const alice = await createMember('Alice');
  const bob = await createMember('Bob');
  await createFriendship(alice, bob);
  await openApp(page, alice, '/me/friends');
  await getButton(page, /Bob/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await page.getByRole('dialog').getByText('Block', {exact: true}).click();
  await expect(page.getByText('No friends yet')).toBeVisible();

  await page.goto('/me/blocked');
  await getButton(page, 'Unblock').click();
  await page.getByRole('dialog').getByText('Unblock', {exact: true}).click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test('the blocker reports a message from the blocked list', async ({
  page,
  browser,
}) => {
  const alice = await createMember('Alice');
  const bob = await createMember('Bob');
  const bobPage = await openThreadOnBothDevices(page, browser, [alice, bob]);
  await sendText(bobPage, 'Buy my course');
  await expect(getBubble(page, 'Buy my course')).toBeVisible();
  await bobPage.context().close();
  await alice.request('PUT', `/users/${bob.id}/block`);

  await page.goto('/me/blocked');
  await getButton(page, 'Options for Bob').click();
  await getButton(page, /Report your chat/).click();
  await getBubble(page, 'Buy my course').click({delay: LONG_PRESS_MS});
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', {name: /Spam/}).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});
