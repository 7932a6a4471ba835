import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {buildMoment} from '../../../test/posts';
import {renderScreen} from '../../../test/render';
import MomentsScreen from './MomentsScreen';

const mockGoBack = jest.fn();
jest.mock('../../hooks/useGoBack', () => ({useGoBack: () => mockGoBack}));

const renderViewer = newestFirstMoments => {
  mockRoute('get', '/moments', buildPage(newestFirstMoments));
  const viewRequests = mockRoute('put', '/moments/:id/view');
  renderScreen(MomentsScreen, {params: {userId: 'amara'}});
  return viewRequests;
};

const pressNext = async () =>
  userEvent.press(await screen.findByLabelText('Next'));

test('the viewer starts at the oldest unviewed moment and marks it', async () => {
  const viewRequests = renderViewer([
    buildMoment('c'),
    buildMoment('b'),
    buildMoment('a', {isViewed: true}),
  ]);

  await waitFor(() =>
    expect(viewRequests[0].url.pathname).toBe('/moments/b/view'),
  );
});

test("the next author follows an author's last moment", async () => {
  const piet = buildUserSummary({id: 'piet', displayName: 'Piet'});
  renderViewer([buildMoment('a'), buildMoment('b', {author: piet})]);

  await pressNext();

  expect(screen.getByText('Text of b')).toBeOnTheScreen();
});

test('the viewer closes after the last moment', async () => {
  renderViewer([buildMoment('a')]);

  await pressNext();

  expect(mockGoBack).toHaveBeenCalledTimes(1);
});

test('a link to expired moments explains why they are gone', async () => {
  renderViewer([]);

  expect(await screen.findByText('This moment has passed')).toBeOnTheScreen();
});
