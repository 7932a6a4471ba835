import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildEvent} from '../../../test/eventFixtures';
import {buildUploadedMedia} from '../../../test/fakes/media';
import {buildMedia} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import EventScreen from './EventScreen';

const PHOTO = {
  id: 'photo',
  media: buildMedia(),
  state: 'visible',
  isOwn: false,
  canRemove: false,
};

const renderEvent = async (fields = {}, photos: object[] = []) => {
  mockRoute('get', '/events/party', buildEvent(fields));
  mockRoute('get', '/events/party/gallery', buildPage(photos));
  mockRoute('get', '/events/party/posts', buildPage([]));
  renderScreen(EventScreen, {params: {eventId: 'party'}});
  await screen.findByText('Second Skin');
};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', {name}));

const chooseRsvp = (name: string) =>
  userEvent.press(screen.getByRole('radio', {name}));

test('an RSVP is counted before the server answers', async () => {
  await renderEvent({goingCount: 39});
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  mockRoute('put', '/events/party/rsvp', () => response);

  await chooseRsvp('Going');

  expect(await screen.findByText('40 going')).toBeOnTheScreen();
  sendResponse(buildEvent());
});

test('a refused RSVP rolls back', async () => {
  await renderEvent();
  mockRoute('put', '/events/party/rsvp', {code: 'event_closed'}, {status: 409});

  await chooseRsvp('Going');

  await screen.findByText('This event is over or was cancelled.');
  await waitFor(() =>
    expect(screen.getByRole('radio', {name: 'Going'})).not.toBeChecked(),
  );
});

test('a full event offers the waitlist', async () => {
  await renderEvent({capacity: 8, goingCount: 8});

  expect(screen.getByRole('radio', {name: 'Join waitlist'})).toBeOnTheScreen();
});

test('leaving a full event asks first', async () => {
  await renderEvent({capacity: 8, goingCount: 8, rsvpStatus: 'going'});

  await chooseRsvp("Can't go");

  expect(await screen.findByText('Give up your place?')).toBeOnTheScreen();
});

test.each([
  ['is cancelled', {state: 'cancelled'}],
  ['has banned the member', {isBanned: true}],
  [
    'has ended',
    {startAt: '2020-01-01T20:00:00Z', endAt: '2020-01-01T23:00:00Z'},
  ],
])('an event that %s takes no RSVP', async (_description, fields) => {
  await renderEvent(fields);

  expect(screen.queryByRole('radio')).toBeNull();
});

test('"This is me" requests a review of the photo', async () => {
  await renderEvent({}, [PHOTO]);
  const requests = mockRoute('post', '/gallery/photo/review-request');

  await pressButton('Photo 1');
  // The event's own menu button comes first.
  await userEvent.press(
    screen.getAllByRole('button', {name: 'More options'}).at(-1)!,
  );
  await pressButton(/This is me/);
  await pressButton('Hide photo');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a photo that could not be added is retried without a second upload', async () => {
  await renderEvent({canAddPhotos: true});
  const uploads = mockRoute('post', '/media', buildUploadedMedia());
  mockRoute(
    'post',
    '/events/party/gallery',
    {code: 'rate_limited'},
    {status: 429},
  );
  await pressButton('Add photos');
  await pressButton('Choose from library');
  const retryButton = await screen.findByRole('button', {name: /again|retry/i});
  const additions = mockRoute('post', '/events/party/gallery', PHOTO);

  await userEvent.press(retryButton);

  await waitFor(() => expect(additions).toHaveLength(1));
  expect(uploads).toHaveLength(1);
});

test('a cancelled event does not invite a visitor to its posts', async () => {
  await renderEvent({state: 'cancelled'});

  expect(screen.queryByRole('heading', {name: 'Posts'})).toBeNull();
});

test('an empty guest list is not advertised as locked', async () => {
  await renderEvent({goingCount: 0});

  expect(screen.getByRole('button', {name: 'No guests yet'})).toBeOnTheScreen();
});

test('a waitlisted member sees their position', async () => {
  await renderEvent({rsvpStatus: 'waitlisted', waitlistPosition: 4});

  expect(screen.getByText(/number 4 on the waitlist/)).toBeOnTheScreen();
});

test('more than two friends are counted apart from the other guests', async () => {
  await renderEvent({goingCount: 8, friendCount: 3});

  expect(screen.getByText('Including 3 friends')).toBeOnTheScreen();
});
