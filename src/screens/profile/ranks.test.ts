import {getNextStep} from './ranks';

test.each([
  [0, 'not_submitted', false, 'addPhoto'],
  [0, 'not_submitted', true, 'takeSelfie'],
  [0, 'rejected', true, 'takeSelfie'],
  [0, 'pending', true, 'awaitReview'],
  [1, 'approved', true, 'collectVouches'],
  [2, 'approved', true, 'becomeMember'],
  [3, 'approved', true, 'complete'],
])(
  'rank %i with selfie %s and hasPhoto %s leads to %s',
  (rank, selfieState, hasPhoto, expectedStep) => {
    expect(getNextStep({rank, selfieState}, hasPhoto)).toBe(expectedStep);
  },
);
