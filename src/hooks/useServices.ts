import { useContext } from 'react';

import { ServicesContext } from '../contexts/ServicesContext';

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppProviders');
  return services;
}
