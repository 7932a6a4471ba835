import {randomUUID} from 'node:crypto';
import type {Member} from './members';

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
