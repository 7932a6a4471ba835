import type {CommentDetail, Moment, PostDetail} from '../src/api/schema';
import {buildMedia, buildUserSummary} from './fixtures';

const buildContent = (id: string) => ({
  id,
  author: buildUserSummary(),
  text: `Text of ${id}`,
  state: 'visible',
  isUnderReview: false,
  createdAt: '2027-01-10T10:00:00Z',
});

export const buildPost = (id: string, fields: Partial<PostDetail> = {}) => ({
  ...buildContent(id),
  kind: 'post',
  media: [],
  audience: 'friends',
  clubId: null,
  eventId: null,
  audienceName: null,
  likeCount: 0,
  commentCount: 0,
  isLiked: false,
  ...fields,
});

export const buildMoment = (id: string, fields: Partial<Moment> = {}) => ({
  ...buildPost(id, {kind: 'moment', media: [buildMedia()]}),
  isViewed: false,
  ...fields,
});

export const buildComment = (
  id: string,
  fields: Partial<CommentDetail> = {},
) => ({
  ...buildContent(id),
  postId: 'post',
  ...fields,
});
