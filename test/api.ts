import {http, HttpResponse} from 'msw';
import {setupServer} from 'msw/native';

export const API_URL = 'http://localhost:9';

export const mockServer = setupServer();

/**
 * Answers a route with `body`, or with what the function `body` returns.
 * Returns the list that receives each request's URL and JSON body.
 */
export const mockRoute = (
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  body: unknown = null,
  init: ResponseInit = {},
) => {
  const requests: {url: URL; body: unknown}[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({request}) => {
      const received = {
        url: new URL(request.url),
        body: await request.json().catch(() => null),
      };
      requests.push(received);
      const result =
        typeof body === 'function' ? await body(received, request) : body;
      return result instanceof Response
        ? result
        : HttpResponse.json(result, init);
    }),
  );
  return requests;
};

export const buildPage = (items: unknown[]) => ({items, nextCursor: null});
