import {renderHook, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/fakes/platform';
import {createWrapper} from '../../../test/render';
import {store} from '../../store';
import {setSearchOrigin} from '../../store/discoverSlice';
import {snapToGrid} from '../../utils/geo';
import {useSearchOrigin} from './useSearchOrigin';

const resolveOrigin = async (permission: string) => {
  const platform = createFakePlatform();
  platform.location.getPermission.mockResolvedValue(permission);
  const {result} = renderHook(useSearchOrigin, {
    wrapper: createWrapper({platform}),
  });
  await waitFor(() => expect(result.current.isPending).toBe(false));
  return {origin: result.current, location: platform.location};
};

test('with permission the origin is the snapped position', async () => {
  const {origin, location} = await resolveOrigin('granted');

  expect(origin).toMatchObject(snapToGrid(await location.requestPosition()));
});

test('the system is never asked unprompted', async () => {
  const {origin, location} = await resolveOrigin('undetermined');

  expect(location.requestPosition).not.toHaveBeenCalled();
  expect(origin).toMatchObject({city: 'Berlin', failure: undefined});
});

test('a denied permission falls back to the home city', async () => {
  const {origin} = await resolveOrigin('denied');

  expect(origin).toMatchObject({city: 'Berlin', failure: 'denied'});
});

test('a chosen city takes precedence over the position', async () => {
  const antwerp = {city: 'Antwerp', lat: 51.22, lng: 4.4};
  store.dispatch(setSearchOrigin(antwerp));

  const {origin} = await resolveOrigin('granted');

  expect(origin).toMatchObject(antwerp);
});
