import type { CopyStorage, KeyValueStorage } from '@alcove/shared/sync/storage';
import { createContext, use } from 'react';

export interface WallOptions {
  apiUrl: string;
  /** Names this wall's IndexedDB database and prefixes its other stores. */
  storageName: string;
}

export interface WallServices extends WallOptions {
  copyStorage: CopyStorage;
  keyValueStorage: KeyValueStorage;
}

export const ServicesContext = createContext<WallServices | null>(null);

export function useServices(): WallServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
