import { createContext, use } from 'react';

import type { DevicePlatform } from './types';

export const PlatformContext = createContext<DevicePlatform | null>(null);

export function usePlatform(): DevicePlatform {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}
