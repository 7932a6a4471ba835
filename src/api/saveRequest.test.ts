import {renderHook} from '@testing-library/react-native';
import {mockRoute} from '../../test/api';
import {createWrapper} from '../../test/render';
import {useSaveRequest} from './saveRequest';

const renderSaveRequest = () =>
  renderHook(() => useSaveRequest('/trips', 'patch', undefined), {
    wrapper: createWrapper(),
  });

test('a second attempt from one form repeats the clientId', async () => {
  const requests = mockRoute('post', '/trips', {});
  const form = renderSaveRequest();

  await form.result.current({});
  form.rerender({});
  await form.result.current({});

  expect(requests[0].body).toEqual({clientId: expect.any(String)});
  expect(requests[1].body).toEqual(requests[0].body);
});

test('another form sends another clientId', async () => {
  const requests = mockRoute('post', '/trips', {});

  await renderSaveRequest().result.current({});
  await renderSaveRequest().result.current({});

  expect(requests[1].body).not.toEqual(requests[0].body);
});

test('an edit after a lost response updates the row of the first attempt', async () => {
  const form = renderSaveRequest();
  mockRoute('post', '/trips', {}, {status: 504});
  await expect(form.result.current({city: 'Berlin'})).rejects.toThrow();
  mockRoute('post', '/trips', {id: 'trip-1', city: 'Berlin'});
  const updates = mockRoute('patch', '/trips/trip-1', {});

  await form.result.current({city: 'Lisbon'});

  expect(updates.map(({body}) => body)).toEqual([{city: 'Lisbon'}]);
});

test('an attempt after a refusal sends no update', async () => {
  const form = renderSaveRequest();
  mockRoute('post', '/trips', {}, {status: 422});
  await expect(form.result.current({city: ''})).rejects.toThrow();
  mockRoute('post', '/trips', {id: 'trip-1', city: 'Lisbon'});
  const updates = mockRoute('patch', '/trips/trip-1', {});

  await form.result.current({city: 'Lisbon'});

  expect(updates).toEqual([]);
});
