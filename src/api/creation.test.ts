import {renderHook} from '@testing-library/react-native';
import {mockRoute} from '../../test/api';
import {createWrapper} from '../../test/render';
import {useCreationRequest} from './creation';

const renderCreationRequest = () =>
  renderHook(() => useCreationRequest('/trips'), {wrapper: createWrapper()});

test('a second attempt from one form repeats the clientId', async () => {
  const requests = mockRoute('post', '/trips', {});
  const form = renderCreationRequest();

  await form.result.current({});
  form.rerender({});
  await form.result.current({});

  expect(requests[0].body).toEqual({clientId: expect.any(String)});
  expect(requests[1].body).toEqual(requests[0].body);
});

test('another form sends another clientId', async () => {
  const requests = mockRoute('post', '/trips', {});

  await renderCreationRequest().result.current({});
  await renderCreationRequest().result.current({});

  expect(requests[1].body).not.toEqual(requests[0].body);
});
