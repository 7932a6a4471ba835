import axios, {isAxiosError, type AxiosError, type AxiosInstance} from 'axios';
import axiosRetry, {exponentialDelay} from 'axios-retry';
import type {TokenStore} from '../services/types';
import {ApiError, toApiError} from './errors';
import type {TokenPair} from './schema';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Allows retries of a POST or PATCH, such as one with a `clientId`. */
    isIdempotent?: boolean;
    /** Set on the single repeat of a request after a token refresh. */
    hasRefreshedToken?: boolean;
  }
}

interface ClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  /** Called when the server no longer accepts the stored tokens. */
  onSessionEnd: () => Promise<void>;
}

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 200;
const IDEMPOTENT_METHODS = ['get', 'put', 'delete'];

let options: ClientOptions;
let pendingRefresh: Promise<string> | null = null;

const canRetry = ({config, response, code}: AxiosError): boolean => {
  const isTransient = response
    ? response.status >= 500
    : code !== 'ERR_CANCELED';
  const isIdempotent =
    config?.isIdempotent ?? IDEMPOTENT_METHODS.includes(config?.method ?? '');
  return isTransient && isIdempotent;
};

const createClient = (): AxiosInstance => {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats array parameters as `kinkIds=a&kinkIds=b`.
    paramsSerializer: {indexes: null},
  });
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: canRetry,
    retryDelay: (count, error) =>
      exponentialDelay(count, error, RETRY_DELAY_FACTOR_MS),
    shouldResetTimeout: true,
  });
  return client;
};

/** For routes that need no token. Requests reject with ApiError. */
export const publicClient = createClient();
/** Sends the access token and refreshes it. Requests reject with ApiError. */
export const apiClient = createClient();

export const configureApiClient = (newOptions: ClientOptions): void => {
  options = newOptions;
  publicClient.defaults.baseURL = apiClient.defaults.baseURL = options.apiUrl;
};

/** Turns a path from the API, such as a signed media path, into a URL. */
export const resolveApiUrl = (path: string): string => options.apiUrl + path;

export const getAccessToken = async (): Promise<string | undefined> =>
  (await options.tokenStore.loadTokens())?.accessToken;

const rotateTokens = async (rejectedToken?: string): Promise<string> => {
  const tokens = await options.tokenStore.loadTokens();
  if (!tokens) {
    throw new ApiError('unauthorized', 401);
  }
  if (tokens.accessToken !== rejectedToken) {
    // An earlier request or another tab has refreshed already.
    return tokens.accessToken;
  }
  const {data} = await publicClient.post<TokenPair>(
    '/auth/refresh',
    {refreshToken: tokens.refreshToken},
    {isIdempotent: true},
  );
  if (!(await options.tokenStore.loadTokens())) {
    // The member signed out while the request was in flight.
    throw new ApiError('unauthorized', 401);
  }
  await options.tokenStore.saveTokens(data);
  return data.accessToken;
};

/** Replaces a token that the server rejected. Concurrent calls share a request. */
export const refreshAccessToken = (rejectedToken?: string): Promise<string> => {
  pendingRefresh ??= rotateTokens(rejectedToken)
    .catch(async error => {
      if (toApiError(error).status === 401) {
        await options.onSessionEnd();
      }
      throw error;
    })
    .finally(() => {
      pendingRefresh = null;
    });
  return pendingRefresh;
};

publicClient.interceptors.response.use(undefined, error => {
  throw toApiError(error);
});

apiClient.interceptors.request.use(async config => {
  config.headers.setAuthorization(`Bearer ${await getAccessToken()}`);
  return config;
});

apiClient.interceptors.response.use(undefined, async error => {
  const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
  const config = isUnauthorized ? error.config : undefined;
  if (!config || config.hasRefreshedToken) {
    throw toApiError(error);
  }
  await refreshAccessToken(
    String(config.headers.Authorization).replace('Bearer ', ''),
  );
  return apiClient.request({...config, hasRefreshedToken: true});
});

export const fetchJson = async <Body>(
  path: string,
  params?: object,
): Promise<Body> => (await apiClient.get<Body>(path, {params})).data;
