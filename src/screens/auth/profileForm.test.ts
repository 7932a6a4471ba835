import {basicsSchema} from './profileForm';

const VALID_VALUES = {
  displayName: 'Sam',
  birthday: {year: '1990', month: '1', day: '5'},
  home: {city: 'Berlin', lat: 52.5, lng: 13.4},
};

const isValid = values =>
  basicsSchema.isValidSync({...VALID_VALUES, ...values});

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-10T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

test('an 18th birthday today is accepted', () => {
  expect(isValid({birthday: {year: '2009', month: '3', day: '10'}})).toBe(true);
});

test('an 18th birthday tomorrow is refused', () => {
  expect(isValid({birthday: {year: '2009', month: '3', day: '11'}})).toBe(
    false,
  );
});

test('a day that does not exist is refused', () => {
  expect(isValid({birthday: {year: '1990', month: '2', day: '30'}})).toBe(
    false,
  );
});

test('a name of 30 flags is accepted', () => {
  expect(isValid({displayName: '🇩🇪'.repeat(30)})).toBe(true);
});

test('a name of 31 flags is refused', () => {
  expect(isValid({displayName: '🇩🇪'.repeat(31)})).toBe(false);
});
