import { useContext } from 'react';

import { DeviceViewsContext } from '../contexts/DeviceViewsContext';

export function useDeviceViews() {
  const views = useContext(DeviceViewsContext);
  if (!views) throw new Error('useDeviceViews was called outside AppProviders');
  return views;
}
