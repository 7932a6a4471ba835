import {expect, type Browser, type Page} from '@playwright/test';
import {getButton, openApp, openSecondDevice} from './browser';
import {chooseFiles} from './media';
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
  filePath = getDemoImagePath('party-1'),
) => {
  await getButton(page, 'Attach').click();
  await chooseFiles(page, 'Library', filePath);
  await expect(page.getByRole('switch', {name: 'View once'})).toBeVisible();
};

export const sendDisappearingFile = async (page: Page, filePath?: string) => {
  await attachFile(page, filePath);
  await page.getByRole('switch', {name: 'View once'}).click();
  await getButton(page, 'Send').click();
};
