import {selectRangeDay} from './days';

const ONE_DAY = {fromDate: '2040-09-12', toDate: '2040-09-12'};

test('a later day extends a one-day range', () => {
  expect(selectRangeDay(ONE_DAY, '2040-09-15')).toEqual({
    fromDate: '2040-09-12',
    toDate: '2040-09-15',
  });
});

test('an earlier day starts a new range', () => {
  expect(selectRangeDay(ONE_DAY, '2040-09-10')).toEqual({
    fromDate: '2040-09-10',
    toDate: '2040-09-10',
  });
});

test('a day after a complete range starts a new range', () => {
  const range = {fromDate: '2040-09-01', toDate: '2040-09-03'};

  expect(selectRangeDay(range, '2040-09-12')).toEqual(ONE_DAY);
});
