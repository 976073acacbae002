import {createContext, useContext} from 'react';
import type {PlatformServices} from '../platform/types';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform must be called inside PlatformContext');
  }
  return platform;
}
