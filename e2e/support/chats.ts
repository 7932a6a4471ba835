import {expect, type Browser, type Page} from '@playwright/test';
import {getButton, openApp, openSecondDevice} from './browser';
import {chooseFiles, createVideoFile} from './media';
import {getDemoImagePath, type Member} from './members';

export const getComposer = (page: Page) =>
  page.getByRole('textbox', {name: 'Message', exact: true});

export const getBubble = (page: Page, text: string) =>
  page.getByRole('button', {name: text});

/** Opens the pair's thread on one device each and returns the second page. */
export const openThreadOnBothDevices = async (
  page: Page,
  browser: Browser,
  [first, second]: Member[],
) => {
  const {id} = await first.request('POST', '/conversations', {
    userId: second.id,
  });
  await openApp(page, first, `/chats/${id}`);
  const secondPage = await openSecondDevice(browser, second, `/chats/${id}`);
  for (const device of [page, secondPage]) {
    await expect(device.getByText('Say hello')).toBeVisible();
  }
  return secondPage;
};

export const sendText = async (page: Page, text: string) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
};

export const attachFile = async (
  page: Page,
  file: Parameters<typeof chooseFiles>[2] = getDemoImagePath('party-1'),
) => {
  await getButton(page, 'Attach').click();
  await chooseFiles(page, 'Library', file);
  await expect(page.getByRole('switch', {name: 'View once'})).toBeVisible();
};

export const sendDisappearingFile = async (page: Page, filePath?: string) => {
  await attachFile(page, filePath);
  await page.getByRole('switch', {name: 'View once'}).click();
  await getButton(page, 'Send').click();
};

export const sendVoiceNote = async (page: Page) => {
  await getButton(page, 'Record a voice note').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[3-9]/);
  await getButton(page, 'Send').click();
};

export const sendVideo = async (page: Page) => {
  await attachFile(page, createVideoFile());
  await getButton(page, 'Send').click();
};

/** Returns the messages of the member's latest conversation, newest first. */
export const listMessages = async (member: Member) => {
  const [{id}] = (await member.request('GET', '/conversations')).items;
  return (await member.request('GET', `/conversations/${id}/messages`)).items;
};
