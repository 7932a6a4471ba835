import type {VerificationStatus} from '../../api/schema';

/** The ranks' translation keys, indexed by rank. */
export const RANK_NAMES = ['age', 'photo', 'vouched', 'member'] as const;

export const PHOTO_VERIFIED_RANK = 1;
export const VOUCHED_RANK = 2;

type VerificationStep =
  | 'addPhoto'
  | 'takeSelfie'
  | 'awaitReview'
  | 'collectVouches'
  | 'becomeMember'
  | 'complete';

export const getRankName = (rank: number) => RANK_NAMES[rank] ?? 'age';

export const getNextStep = (
  {rank, selfieState}: VerificationStatus,
  hasPhoto: boolean,
): VerificationStep => {
  switch (getRankName(rank)) {
    case 'age':
      if (selfieState === 'pending') {
        return 'awaitReview';
      }
      return hasPhoto ? 'takeSelfie' : 'addPhoto';
    case 'photo':
      return 'collectVouches';
    case 'vouched':
      return 'becomeMember';
    case 'member':
      return 'complete';
  }
};

/** Other members see rank 3 as rank 2 beside the membership badge. */
export const getPublicRankName = (rank: number) =>
  getRankName(Math.min(rank, VOUCHED_RANK));
