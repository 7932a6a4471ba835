import {HttpResponse} from 'msw';
import {API_URL, mockRoute} from '../../test/api';
import {createFakePlatform} from '../../test/fakes/platform';
import {apiClient, configureApiClient, fetchJson} from './client';

const onSessionEnd = jest.fn();
let tokenStore;

const createErrorResponse = (status, code = 'unknown') =>
  HttpResponse.json({code}, {status});

/** Accepts only the token that a refresh returns. */
const mockProtectedRoute = () =>
  mockRoute('get', '/me', (_, request) =>
    request.headers.get('Authorization') === 'Bearer new'
      ? {id: 'robin'}
      : createErrorResponse(401, 'unauthorized'),
  );

const NEW_TOKENS = {accessToken: 'new', refreshToken: 'newRefresh'};

beforeEach(() => {
  tokenStore = createFakePlatform().tokenStore;
  configureApiClient({apiUrl: API_URL, tokenStore, onSessionEnd});
});

test('five parallel 401s share one refresh', async () => {
  mockProtectedRoute();
  const refreshes = mockRoute('post', '/auth/refresh', NEW_TOKENS);

  const profiles = await Promise.all(
    Array.from({length: 5}, () => fetchJson('/me')),
  );

  expect(profiles).toEqual(Array(5).fill({id: 'robin'}));
  expect(refreshes).toHaveLength(1);
});

test('a lost refresh response is retried', async () => {
  mockProtectedRoute();
  const responses = [HttpResponse.error(), NEW_TOKENS];
  mockRoute('post', '/auth/refresh', () => responses.shift());

  await expect(fetchJson('/me')).resolves.toEqual({id: 'robin'});
});

test('tokens that another tab refreshed are used without a second refresh', async () => {
  mockRoute('get', '/me', async (_, request) => {
    await tokenStore.saveTokens(NEW_TOKENS);
    return request.headers.get('Authorization') === 'Bearer new'
      ? {id: 'robin'}
      : createErrorResponse(401);
  });

  await expect(fetchJson('/me')).resolves.toEqual({id: 'robin'});
});

test('a rejected refresh token ends the session', async () => {
  mockProtectedRoute();
  mockRoute('post', '/auth/refresh', () =>
    createErrorResponse(401, 'unauthorized'),
  );

  await expect(fetchJson('/me')).rejects.toMatchObject({status: 401});

  expect(onSessionEnd).toHaveBeenCalledTimes(1);
});

test('a server outage during a refresh keeps the session', async () => {
  mockProtectedRoute();
  mockRoute('post', '/auth/refresh', () => createErrorResponse(503));

  await expect(fetchJson('/me')).rejects.toMatchObject({status: 503});

  expect(onSessionEnd).not.toHaveBeenCalled();
});

test('a read is retried after a 5xx', async () => {
  const responses = [createErrorResponse(503), {items: []}];
  mockRoute('get', '/feed', () => responses.shift());

  await expect(fetchJson('/feed')).resolves.toEqual({items: []});
});

test('a POST that is not idempotent is sent once', async () => {
  const requests = mockRoute('post', '/clubs', () => createErrorResponse(503));

  await expect(apiClient.post('/clubs', {})).rejects.toMatchObject({
    status: 503,
  });

  expect(requests).toHaveLength(1);
});
