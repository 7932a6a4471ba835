import type {Moment, UserSummary} from '../../api/schema';

type AuthorMoments = [Moment, ...Moment[]];

export interface MomentGroup {
  author: UserSummary;
  /** Oldest first. */
  moments: AuthorMoments;
  isViewed: boolean;
}

/** Groups newest-first moments by author. Authors with unviewed moments come first. */
export const groupMoments = (moments: Moment[]): MomentGroup[] => {
  const momentsByAuthorId = new Map<string, AuthorMoments>();
  for (const moment of moments) {
    const newerMoments = momentsByAuthorId.get(moment.author.id) ?? [];
    momentsByAuthorId.set(moment.author.id, [moment, ...newerMoments]);
  }
  const groups = [...momentsByAuthorId.values()].map(authorMoments => ({
    author: authorMoments[0].author,
    moments: authorMoments,
    isViewed: authorMoments.every(moment => moment.isViewed),
  }));
  return [
    ...groups.filter(group => !group.isViewed),
    ...groups.filter(group => group.isViewed),
  ];
};

/** The author's first unviewed moment, or else their first. */
export const getEntryMoment = (group: MomentGroup): Moment =>
  group.moments.find(moment => !moment.isViewed) ?? group.moments[0];
