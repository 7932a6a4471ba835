import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import VenueScreen from './VenueScreen';

const renderVenue = (state: string) => {
  mockRoute('get', '/events', buildPage([]));
  mockRoute('get', '/venues/hall', {
    id: 'hall',
    kind: 'venue',
    name: 'Kesselhalle',
    address: 'Am Heizwerk 4',
    city: 'Berlin',
    lat: 52.5,
    lng: 13.4,
    state,
  });
  return renderScreen(VenueScreen, {params: {venueId: 'hall'}});
};

test('the address is copied with its city', async () => {
  const {platform} = renderVenue('listed');

  await userEvent.press(
    await screen.findByRole('button', {name: 'Copy address'}),
  );

  expect(platform.device.copyText).toHaveBeenCalledWith(
    'Am Heizwerk 4, Berlin',
  );
});

test('a listed venue can be reported', async () => {
  const {onNavigate} = renderVenue('listed');

  await userEvent.press(await screen.findByRole('button', {name: 'Report'}));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Report',
    params: {targetType: 'venue', targetId: 'hall'},
  });
});

test('a suggestion says that it awaits a moderator', async () => {
  renderVenue('suggested');

  expect(await screen.findByText(/until a moderator/)).toBeTruthy();
});
