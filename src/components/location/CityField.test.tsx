import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import {snapToGrid} from '../../utils/geo';
import {CityField} from './CityField';

const CENTER = {lat: 53.55, lng: 9.99};
const HAMBURG = {
  id: 1,
  name: 'Hamburg',
  countryName: 'Germany',
  timeZone: 'Europe/Berlin',
  ...CENTER,
};
const NAMED_PLACE = {city: 'Hamburg', timeZone: 'Europe/Berlin'};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', {name}));

const openPicker = async ({isExact = false} = {}) => {
  const onChange = jest.fn();
  mockRoute('get', '/cities', buildPage([HAMBURG]));
  const nearestRequests = mockRoute('get', '/cities/nearest', HAMBURG);
  const {platform} = renderScreen(
    () => <CityField label="City" value={null} {...{onChange, isExact}} />,
    {me: {homeLat: null, homeLng: null}},
  );
  await pressButton(/^City/);
  return {onChange, nearestRequests, location: platform.location};
};

const chooseHamburg = async () => {
  fireEvent.changeText(screen.getByLabelText('Search for a city'), 'ham');
  await pressButton(/Hamburg/);
};

test('a suggestion selects the centre of its city', async () => {
  const {onChange} = await openPicker();

  await chooseHamburg();

  expect(onChange).toHaveBeenCalledWith({...NAMED_PLACE, ...CENTER});
});

test('an exact field keeps the coordinates of the pin', async () => {
  const {onChange} = await openPicker({isExact: true});
  const pin = {lat: 53.54321, lng: 9.96543};

  await chooseHamburg();
  fireEvent(screen.getByLabelText('Map'), 'viewportChange', {center: pin});
  await pressButton('Use this spot');

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith({...NAMED_PLACE, ...pin}),
  );
});

test('the system is not asked when the explanation is declined', async () => {
  const {location} = await openPicker();

  await pressButton(/Use my location/);
  await pressButton('Cancel');

  expect(location.requestPosition).not.toHaveBeenCalled();
});

test('the position is snapped before it is sent', async () => {
  const {location, nearestRequests} = await openPicker();
  const {lat, lng} = snapToGrid(await location.requestPosition());

  await pressButton(/Use my location/);
  await pressButton('Continue');

  await waitFor(() => expect(nearestRequests).toHaveLength(1));
  expect(nearestRequests[0].url.search).toBe(`?lat=${lat}&lng=${lng}`);
});

test('a denied permission offers the system settings', async () => {
  const {location} = await openPicker();
  location.getPermission.mockResolvedValue('denied');
  location.requestPosition.mockResolvedValue('denied');

  await pressButton(/Use my location/);

  expect(
    await screen.findByRole('button', {name: 'Open settings'}),
  ).toBeTruthy();
});
