import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {apiClient} from './client';

/**
 * Returns a function that posts to `path` with one `clientId` for the lifetime
 * of the component, so that a retry after a lost response creates no second row.
 */
export const useCreationRequest = <Created>(path: string) => {
  const [clientId] = useState(() => createUuid());
  return (body: object) =>
    apiClient.post<Created>(path, {...body, clientId}, {isIdempotent: true});
};
