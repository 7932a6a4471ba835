import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildEvent} from '../../../test/eventFixtures';
import {renderScreen} from '../../../test/render';
import EventFormScreen from './EventFormScreen';

/** Returns the requests that save the event. */
const renderEditor = async (fields = {}) => {
  const event = buildEvent({canManage: true, ...fields});
  mockRoute('get', '/events/party', event);
  mockRoute('get', '/clubs', buildPage([]));
  renderScreen(EventFormScreen, {params: {eventId: 'party'}});
  await screen.findByLabelText('Title');
  return mockRoute('put', '/events/party', event);
};

const fillField = (label: string, value: string) =>
  fireEvent.changeText(screen.getByLabelText(label), value);

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

const getSavedBody = async requests => {
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body;
};

test('a start that the clock change skips is refused', async () => {
  const requests = await renderEditor();

  fillField('Start date', '2027-03-28');
  fillField('Start time', '02:30');
  await pressButton('Save');

  expect(await screen.findByText(/this time doesn't exist/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("local times are sent as instants of the event's zone", async () => {
  const requests = await renderEditor();

  fillField('Start time', '21:00');
  await pressButton('Save');

  expect(await getSavedBody(requests)).toMatchObject({
    startAt: '2097-07-10T19:00:00.000Z',
    endAt: '2097-07-11T03:00:00.000Z',
  });
});

test('an unedited time is sent as stored', async () => {
  const startAt = '2097-07-10T20:00:30Z';
  const requests = await renderEditor({startAt, goingCount: 5});

  fillField('Title', 'Renamed');
  await pressButton('Save');

  expect(await getSavedBody(requests)).toMatchObject({startAt});
});

test('a new time asks before guests are notified', async () => {
  const requests = await renderEditor({goingCount: 5});

  fillField('Start time', '21:00');
  await pressButton('Save');

  expect(await screen.findByText('Notify your guests?')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a ticket link without a scheme is sent as https', async () => {
  const requests = await renderEditor();

  fillField('Ticket link', 'example.com/tickets');
  await pressButton('Save');

  expect(await getSavedBody(requests)).toMatchObject({
    ticketUrl: 'https://example.com/tickets',
  });
});

test('"Save draft" does not publish', async () => {
  const requests = await renderEditor({state: 'draft'});

  await pressButton('Save draft');

  expect(await getSavedBody(requests)).toMatchObject({state: 'draft'});
});
