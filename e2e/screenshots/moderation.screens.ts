import {expect, test, type Page} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {sendVoiceNote} from '../support/chats';
import {connectSeededMember, createMember} from '../support/members';
import {
  applySanction,
  createPublicPost,
  createReportedMessage,
} from '../support/reports';
import {captureScreen} from './capture';

const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).first().waitFor();

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

test('report sheet', async ({page}) => {
  const author = await createMember('Rafael');
  const post = await createPublicPost(author, 'Cheap boots');
  const route = `/report/post/${post.id}?userId=${author.id}`;
  await openApp(page, await connectSeededMember('free@example.com'), route);
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await captureScreen(page, 'moderation-report');
  await getButton(page, 'Send report').click();
  await waitForText(page, 'Thanks for telling us');
  await captureScreen(page, 'moderation-report-sent');
  await page.goto('/standing');
  await waitForText(page, 'good standing');
  await captureScreen(page, 'moderation-standing-good');
  await openTab(page, 'Your reports');
  await waitForText(page, 'In review');
  await captureScreen(page, 'moderation-own-reports');
});

test('standing of a new member', async ({page}) => {
  await openApp(page, await createMember('Kim'), '/standing');
  await openTab(page, 'Your reports');
  await waitForText(page, 'No reports');
  await captureScreen(page, 'moderation-own-reports-empty');
  await page.goto('/moderation');
  await waitForText(page, 'Only moderators');
  await captureScreen(page, 'console-refused');
});

test('sanctions', async ({page}) => {
  const members = {
    author: await createMember('Viktor'),
    reporter: await createMember('Hanna'),
    moderator: await connectSeededMember('moderator@example.com'),
  };
  await applySanction(members, 'Replica harnesses, 70% off today only!', {
    action: 'remove',
    note: 'Clasp is not for advertising.',
  });
  await openApp(page, members.author, '/standing');
  await getButton(page, 'Appeal').click();
  await page.getByLabel('Why should we').fill('I only shared a friend’s shop.');
  await captureScreen(page, 'moderation-appeal');
  await getButton(page, 'Send appeal').click();
  await waitForText(page, 'Appeal in review');
  await applySanction(members, 'Message me for the link.', {action: 'warn'});
  await page.reload();
  await waitForText(page, 'Warning');
  await captureScreen(page, 'moderation-standing');
  await applySanction(members, 'Last chance!', {
    action: 'suspend',
    note: 'You kept advertising after a warning.',
  });
  await page.goto('/');
  await waitForText(page, 'Suspension');
  // The cached profile opens the feed until the server refuses its requests.
  await captureScreen(page, 'moderation-suspended', {
    expectedError: /status of 403/,
  });
});

test('public pages', async ({page}) => {
  for (const name of ['rules', 'terms', 'privacy', 'deletion', 'contact']) {
    await page.goto(`/legal/${name}`);
    await waitForText(
      page,
      name === 'rules' ? 'Adults only' : 'Send an e-mail',
    );
    await captureScreen(page, `moderation-legal-${name}`);
  }
});

test('console', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 800});
  const moderator = await connectSeededMember('moderator@example.com');
  await openApp(page, moderator, '/moderation');
  await page.getByRole('button', {name: /Post · Tom/}).click();
  await getButton(page, 'Show').waitFor();
  await captureScreen(page, 'console-case');
  await page.getByRole('button', {name: /Message · Tom/}).click();
  await waitForText(page, 'Please stop.');
  await getButton(page, 'Warn').click();
  await captureScreen(page, 'console-decision');
  await page.getByRole('tab', {name: 'Members'}).click();
  await waitForText(page, 'Unsuspend');
  await captureScreen(page, 'console-members');
  for (const [tab, text, name] of [
    ['New content', 'Approve', 'content'],
    ['Appeals', 'Grant', 'appeals'],
    ['Photo checks', 'Requested pose', 'verifications'],
    ['Audit log', 'Decision', 'audit'],
    ['Venues', 'Add to catalogue', 'venues'],
  ]) {
    await openTab(page, tab);
    await waitForText(page, text);
    await captureScreen(page, `console-${name}`);
  }
  await page.keyboard.press('e');
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'console-venue-edit');
});

test('console with a voice note and an empty list', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await createReportedMessage(page, await createMember('Wim'), sendVoiceNote);
  const moderator = await connectSeededMember('moderator@example.com');
  await openApp(page, moderator, '/moderation');
  const row = page.getByRole('button', {name: /Message · Wim/});
  await getButton(page, /Post · Tom/).hover();
  // The newest case is last, and the list renders only the rows in view.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await row.click({timeout: 1000});
  }).toPass();
  await page.getByLabel('Voice note').waitFor();
  await captureScreen(page, 'console-voice-note');
  await openTab(page, 'Members');
  await page.getByLabel('Name or exact e-mail').fill('zzz');
  await waitForText(page, 'Nobody found');
  await captureScreen(page, 'console-empty');
});
