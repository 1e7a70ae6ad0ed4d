import { createContext } from 'react';

import type { DeviceViews } from '../types/deviceViews';

export const DeviceViewsContext = createContext<DeviceViews | null>(null);
