import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {openApp} from './browser';
import {listMessages} from './chats';
import {createMember, type Member} from './members';

export const createPublicPost = (author: Member, text: string, fields = {}) =>
  author.request('POST', '/posts', {
    clientId: randomUUID(),
    text,
    audience: 'public',
    ...fields,
  });

export const sendReport = (
  reporter: Member,
  targetType: string,
  targetId: string,
  reason = 'spam',
) => reporter.request('POST', '/reports', {targetType, targetId, reason});

export const listOpenCases = async (moderator: Member) =>
  (await moderator.request('GET', '/moderation/cases?limit=100')).items;

/** Reports a new post by `author` and decides its case. */
export const applySanction = async (
  {author, reporter, moderator}: Record<string, Member>,
  text: string,
  decision: object,
) => {
  const post = await createPublicPost(author, text);
  await sendReport(reporter, 'post', post.id);
  const cases = await listOpenCases(moderator);
  const {id} = cases.find(({targetId}) => targetId === post.id);
  await moderator.request('POST', `/moderation/cases/${id}/decision`, {
    reason: 'spam',
    ...decision,
  });
};

/** Sends a message as `author` with `sendMessage`, and has its recipient report it. */
export const createReportedMessage = async (
  page: Page,
  author: Member,
  sendMessage: (page: Page) => Promise<void>,
) => {
  const recipient = await createMember('Recipient');
  const {id} = await author.request('POST', '/conversations', {
    userId: recipient.id,
  });
  await openApp(page, author, `/chats/${id}`);
  await sendMessage(page);
  await expect(page.getByRole('img', {name: 'Sent'})).toBeVisible({
    timeout: 60_000,
  });
  const [message] = await listMessages(recipient);
  await sendReport(recipient, 'message', message.id);
};
