import {isAxiosError} from 'axios';
import {i18n, NAMESPACES} from '../i18n';
import type {ErrorResponse} from './schema';

export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** Undefined when no response arrived. */
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }
}

export const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorResponse>>(error)) {
    return new ApiError('unknown');
  }
  if (!error.response) {
    return new ApiError(
      error.code === 'ERR_CANCELED' ? 'cancelled' : 'unreachable',
    );
  }
  const {status, data, headers} = error.response;
  // A body over the size limit is refused in plain text.
  const fallbackCode = status === 413 ? 'payload_too_large' : 'unknown';
  return new ApiError(
    data?.code ?? fallbackCode,
    status,
    Number(headers['retry-after']) || undefined,
  );
};

export const getErrorCode = (error: unknown): string => toApiError(error).code;

/** Translates the error's code, which any namespace may define under `errors`. */
export const getErrorMessage = (error: unknown): string => {
  const {code, retryAfterSeconds = 60} = toApiError(error);
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    minutes: Math.ceil(retryAfterSeconds / 60),
    defaultValue: i18n.t('errors.unknown'),
  });
};
