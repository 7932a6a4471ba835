import {useEffect, type PropsWithChildren} from 'react';
import {maintainConnection} from './connection';

/** Connects the socket for as long as it is mounted. */
export const SocketProvider = ({children}: PropsWithChildren) => {
  useEffect(maintainConnection, []);
  return children;
};
