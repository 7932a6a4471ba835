import {useState} from 'react';
import type {Moment} from '../../../api/schema';
import {getEntryMoment, groupMoments} from '../momentGroups';

/** Steps through `moments` in the rail's order, starting with one author's. */
export const useMomentSequence = (
  moments: Moment[],
  firstAuthorId: string,
  isOwn: boolean,
) => {
  // Fixed when the viewer opens, because viewing a moment reorders the rail.
  const [groups] = useState(() =>
    groupMoments(moments).filter(
      group => !isOwn || group.author.id === firstAuthorId,
    ),
  );
  const orderedIds = groups.flatMap(group => group.moments.map(({id}) => id));
  const getEntryIndex = (groupIndex: number): number =>
    groups[groupIndex]
      ? orderedIds.indexOf(getEntryMoment(groups[groupIndex]).id)
      : orderedIds.length;
  const findGroupIndex = (authorId?: string): number =>
    groups.findIndex(group => group.author.id === authorId);

  const [startIndex, setStartIndex] = useState(() =>
    getEntryIndex(findGroupIndex(firstAuthorId)),
  );
  // A moment that was deleted meanwhile is undefined, and is skipped.
  const sequence = orderedIds.map(id => moments.find(item => item.id === id));
  const index = sequence.findIndex((item, i) => item && i >= startIndex);
  const moment: Moment | undefined = sequence[index];
  const groupIndex = findGroupIndex(moment?.author.id);
  const previousMoment = sequence.slice(0, index).filter(Boolean).at(-1);

  return {
    /** Undefined after the last moment. */
    moment,
    authorMomentIds: sequence.flatMap(item =>
      item && item.author.id === moment?.author.id ? [item.id] : [],
    ),
    showNext: () => setStartIndex(index + 1),
    showPrevious: () =>
      setStartIndex(sequence.indexOf(previousMoment ?? moment)),
    showNextAuthor: () => setStartIndex(getEntryIndex(groupIndex + 1)),
    showPreviousAuthor: () =>
      setStartIndex(getEntryIndex(Math.max(groupIndex - 1, 0))),
  };
};

export type MomentSequence = ReturnType<typeof useMomentSequence>;
