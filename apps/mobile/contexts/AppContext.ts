import { createContext, useContext } from 'react';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider: render this component inside <App>');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For calling actions. To render a store's state, use `useStoreState`. */
export function useStores(): Stores {
  return useAppContext().stores;
}
