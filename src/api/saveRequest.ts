import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {apiClient} from './client';
import {toApiError} from './errors';

/**
 * Returns a function that creates a row at `path`, or updates the row `id`.
 *
 * Creation sends one `clientId` for the lifetime of the component. After a lost
 * response the server therefore returns the first attempt's row, which is then
 * updated, since the form may have changed between the attempts.
 */
export const useSaveRequest = <Saved extends {id: string}>(
  path: string,
  updateMethod: 'put' | 'patch',
  id: string | undefined,
) => {
  const [clientId] = useState(() => createUuid());
  const mayExistRef = useRef(false);

  const updateRow = async (rowId: string, body: object) =>
    (await apiClient[updateMethod]<Saved>(`${path}/${rowId}`, body)).data;

  const createRow = async (body: object) => {
    try {
      const {data} = await apiClient.post<Saved>(
        path,
        {...body, clientId},
        {isIdempotent: true},
      );
      return data;
    } catch (error) {
      const {status} = toApiError(error);
      mayExistRef.current ||= status === undefined || status >= 500;
      throw error;
    }
  };

  return async (body: object): Promise<Saved> => {
    if (id) {
      return updateRow(id, body);
    }
    const row = await createRow(body);
    return mayExistRef.current ? updateRow(row.id, body) : row;
  };
};
