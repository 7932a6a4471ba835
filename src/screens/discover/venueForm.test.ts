import {INITIAL_VALUES, toVenueInput, venueSchema} from './venueForm';

const PLACE = {city: 'Berlin', lat: 52.5, lng: 13.4};
const VALUES = {...INITIAL_VALUES, name: 'Café Samt', place: PLACE};

test('a name and a location are enough', () => {
  expect(venueSchema.isValidSync(VALUES)).toBe(true);
});

test.each([{name: ' '}, {place: null}, {website: 'not a site'}])(
  '%j is invalid',
  fields => {
    expect(venueSchema.isValidSync({...VALUES, ...fields})).toBe(false);
  },
);

test.each([
  ['example.com', 'https://example.com'],
  ['http://example.com/bar', 'http://example.com/bar'],
  [' ', null],
])('the website %j is sent as %j', (website, expected) => {
  expect(toVenueInput({...VALUES, website}, PLACE).websiteUrl).toBe(expected);
});
