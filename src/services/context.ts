import {createContext, useContext} from 'react';
import type {Platform, Services} from './types';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
};

export const usePlatform = (): Platform => useServices().platform;
