import {expect, test} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {
  attachFile,
  getBubble,
  getComposer,
  openThreadOnBothDevices,
  sendDisappearingFile,
  sendText,
  sendVideo,
} from '../support/chats';
import {pressShutter} from '../support/media';
import {connectSeededMember, createMember} from '../support/members';
import {apiUrl} from '../support/stack';
import {captureScreen, preloadLanguages} from './capture';

const NETWORK_FAILURE = {expectedError: /net::ERR_/};

test('chats with history', async ({page}) => {
  await openApp(page, await connectSeededMember('free@example.com'), '/chats');
  await page.getByText('Antwerp it is').waitFor();
  await captureScreen(page, 'chats-list');

  await page.getByLabel('Search', {exact: true}).fill('zzz');
  await page.getByText('Nobody by that name').waitFor();
  await captureScreen(page, 'chats-no-match');
  await page.getByLabel('Search', {exact: true}).clear();

  await getButton(page, 'New chat').click();
  await page.getByRole('button', {name: /^Fleur/}).waitFor();
  await captureScreen(page, 'chats-new');
  await getButton(page, 'Close').click();

  await getBubble(page, 'See you at the door').click();
  await page.getByText('Tap to view once').waitFor();
  await page.getByRole('slider').click();
  await captureScreen(page, 'chats-thread');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'chats-menu');
  await page.keyboard.press('Escape');

  await getButton(page, 'Attach').click();
  await captureScreen(page, 'chats-attach');
  await page.keyboard.press('Escape');

  await getButton(page, 'Record a voice note').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[2-9]/);
  await captureScreen(page, 'chats-recording');
  await getButton(page, 'Discard recording').click();

  await preloadLanguages(page);
  await page.context().setOffline(true);
  await sendText(page, 'Ten it is');
  await captureScreen(page, 'chats-offline', NETWORK_FAILURE);
});

test('chats of a new member', async ({page}) => {
  await openApp(page, await createMember('Kim'), '/chats');
  await page.getByText('No chats yet').waitFor();
  await captureScreen(page, 'chats-empty');

  await getButton(page, 'Start a chat').click();
  await page.getByText('Your friends appear here').waitFor();
  await captureScreen(page, 'chats-new-empty');
});

test('chats between strangers', async ({page, browser}) => {
  const kim = await createMember('Kim', {privacyPreset: 'discreet'});
  const sam = await createMember('Sam');
  const samPage = await openThreadOnBothDevices(page, browser, [kim, sam]);
  await captureScreen(page, 'chats-empty-thread');

  await attachFile(page);
  await getComposer(page).fill(
    'I took this one last weekend, just before the lights came on. What do you think?',
  );
  await captureScreen(page, 'chats-attachment');
  await getButton(page, 'Send').click();
  await sendDisappearingFile(page);

  await getBubble(samPage, 'Tap to view once').click();
  await samPage.getByLabel('Disappearing photo').waitFor();
  await captureScreen(samPage, 'chats-view-once');
  await samPage.reload();
  await getButton(samPage, 'Back to the chat').waitFor();
  await captureScreen(samPage, 'chats-view-once-expired', {
    expectedError: /status of 410/,
  });
  await getButton(samPage, 'Back to the chat').click();

  await sendText(samPage, 'Lovely picture');
  await samPage.getByText('Tap to try again').waitFor();
  await captureScreen(samPage, 'chats-refused');

  await sam.request('PUT', `/users/${kim.id}/block`);
  await page.getByText('Unavailable member').waitFor();
  await captureScreen(page, 'chats-unavailable');
  await samPage.context().close();
});

test('a long chat', async ({page, browser}) => {
  const kim = await createMember('Kim');
  const peer = await createMember('Maximiliane von Hohenstein');
  const peerPage = await openThreadOnBothDevices(page, browser, [kim, peer]);
  await sendVideo(peerPage);
  await page.getByRole('img', {name: 'Video'}).waitFor({timeout: 60_000});

  // The indicator ends a few seconds after the last keystroke.
  const typingTimer = setInterval(() => getComposer(peerPage).press('a'), 1000);
  await page.getByText('typing…').waitFor();
  await captureScreen(page, 'chats-typing');
  clearInterval(typingTimer);

  for (let number = 1; number <= 20; number++) {
    await sendText(peerPage, `Packing list, item ${number}`);
  }
  await getBubble(page, 'item 20').hover();
  await page.mouse.wheel(0, -400);
  await getButton(page, 'Go to the latest message').waitFor();
  await sendText(peerPage, 'That is all');
  await getBubble(page, 'That is all').waitFor();
  await captureScreen(page, 'chats-scrolled');
  await peerPage.context().close();

  await getButton(page, 'Go to the latest message').click();
  await getComposer(page).fill('Thanks, I will bring the rest');
  await getButton(page, 'More options').click();
  await getButton(page, 'Mute notifications').click();
  await getButton(page, 'Back').click();
  await page.getByLabel(/^Chats/).click();
  await page.getByText('Draft:').waitFor();
  await captureScreen(page, 'chats-draft');
});

test('chat with a member who deletes their account', async ({
  page,
  browser,
}) => {
  const [kim, sam] = [await createMember('Kim'), await createMember('Sam')];
  const samPage = await openThreadOnBothDevices(page, browser, [kim, sam]);
  await getButton(samPage, 'Camera').click();
  await pressShutter(samPage);
  await getButton(samPage, 'Use photo').click();
  await samPage.getByRole('switch', {name: 'View once'}).waitFor();
  await sendText(samPage, 'Fresh from the camera');
  await getBubble(page, 'Fresh from the camera').waitFor();
  await sendDisappearingFile(samPage);
  await getBubble(page, 'Tap to view once').waitFor();
  await getBubble(page, 'Fresh from the camera').click();
  await captureScreen(page, 'chats-message-menu');
  await page.keyboard.press('Escape');

  await sam.request('DELETE', '/me');
  await samPage.context().close();
  await page.getByText('Deleted member').waitFor();
  await page.getByText('No longer available').first().waitFor();
  await captureScreen(page, 'chats-deleted-member');
});

test('chats without the server', async ({page}) => {
  await openApp(page, await connectSeededMember('free@example.com'), '/chats');
  await getBubble(page, 'See you at the door').click();
  await page.getByText('Tap to view once').waitFor();
  await page.waitForFunction(() =>
    localStorage.getItem('clasp.queries')?.includes('hasOlderMessages'),
  );

  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await page.getByText('Tap to view once').waitFor();
  await sendText(page, 'Ten it is');
  await page.getByText('Connecting').waitFor();
  await captureScreen(page, 'chats-unreachable', NETWORK_FAILURE);

  await page.goto('/chats');
  await getBubble(page, 'Antwerp it is').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'chats-thread-error', NETWORK_FAILURE);
});
